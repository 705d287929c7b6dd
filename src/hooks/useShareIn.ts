import { useEffect, useEffectEvent } from 'react';
import { withCachedFile, type ImportSource } from '@/core/cachedFile';
import { createSerialQueue } from '@/core/serialQueue';
import { hasTextFileName, startsWithSignature } from '@/printing/fileType';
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
  const { fileStorage, shareReceiver } = useServices();
  const importFiles = useImportFiles();
  const { importNoteFromFile, importNoteFromText } = useImportNote();
  const openPreview = useOpenPreview();
  const { runAction } = useDialogs();

  async function previewFiles(files: ImportSource[]): Promise<void> {
    const assets = await importFiles({ files, origin: 'share', jobAssets: [] });
    if (assets.length === 0) return;
    openPreview({ title: createJobTitle(assets), sourceType: 'shared', assets });
  }

  const openShare = useEffectEvent(async (share: IncomingShare): Promise<void> => {
    if (share.type === 'text') return importNoteFromText(share.text);
    const { files } = share;
    if (files.length !== 1 || !hasTextFileName(files[0].name)) return previewFiles(files);
    await withCachedFile(fileStorage, files[0], async file => {
      if (await startsWithSignature(fileStorage, file.path)) await previewFiles([file]);
      else await importNoteFromFile(file);
    });
  });

  useEffect(() => {
    const enqueue = createSerialQueue();
    return shareReceiver.subscribe(share =>
      runAction(UNREADABLE_FILE_MESSAGE, () => enqueue(() => openShare(share))),
    );
  }, [shareReceiver, runAction]);
}
