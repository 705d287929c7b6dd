import { useEffect, useEffectEvent } from 'react';
import { createSerialQueue } from '@/core/serialQueue';
import { createJobTitle } from '@/printing/jobTitle';
import { UNREADABLE_FILE_MESSAGE } from '@/printing/messages';
import { useServices } from '@/services/ServicesContext';
import type { IncomingShare } from '@/services/ShareReceiver';
import { useDialogs } from './useDialogs';
import { useImportFiles } from './useImportFiles';
import { useImportNote } from './useImportNote';
import { useOpenPreview } from './useOpenPreview';

/** Opens each share above the current screen, so that an open note or scan stays as it is. */
export function useShareIn(): void {
  const { shareReceiver } = useServices();
  const importFiles = useImportFiles();
  const { importNoteFromFile, importNoteFromText } = useImportNote();
  const openPreview = useOpenPreview();
  const { runAction } = useDialogs();

  const openShare = useEffectEvent(async (share: IncomingShare): Promise<void> => {
    if (share.type === 'text') return importNoteFromText(share.text);
    const { files } = share;
    // Text has no signature. The name only selects the text import, which checks the content.
    if (files.length === 1 && /\.txt$/i.test(files[0].name)) return importNoteFromFile(files[0]);

    const assets = await importFiles({ files, origin: 'share', jobAssets: [] });
    if (assets.length > 0)
      openPreview({ title: createJobTitle(assets), sourceType: 'shared', assets });
  });

  useEffect(() => {
    const enqueue = createSerialQueue();
    return shareReceiver.subscribe(share =>
      runAction(UNREADABLE_FILE_MESSAGE, () => enqueue(() => openShare(share))),
    );
  }, [shareReceiver, runAction]);
}
