import { EncodingSheet } from '@/components/notes/EncodingSheet';
import { useOpenOverlay } from '@/components/overlay/OverlayProvider';
import type { ImportSource } from '@/core/cachedFile';
import { decodeText, importText, UnknownEncodingError } from '@/notes/importText';
import type { LimitedText } from '@/notes/noteText';
import { useServices } from '@/services/ServicesContext';
import { useRunTask } from './useRunTask';

/** Asks for the encoding of a file that is not Unicode. Resolves undefined if the user declines. */
export function useReadTextFile(): (file: ImportSource) => Promise<LimitedText | undefined> {
  const services = useServices();
  const openOverlay = useOpenOverlay();
  const runTask = useRunTask();

  return async file => {
    try {
      return await runTask('Importing the text', task =>
        importText(services, file, undefined, task),
      );
    } catch (error) {
      if (!(error instanceof UnknownEncodingError)) throw error;
      const encoding = await openOverlay<string | undefined>(close => (
        <EncodingSheet error={error} onClose={close} />
      ));
      return encoding ? decodeText(error.bytes, encoding) : undefined;
    }
  };
}
