import type { StoragePath } from '@/services/FileStorage';
import type { PrintDialog, PrintResult } from '@/services/PrintDialog';
import type { ShareSheet } from '@/services/ShareSheet';
import type { PdfPreview } from '../sheets/PdfPages';
import { PdfShareSheet } from '../sheets/PdfShareSheet';
import { PrintSheet } from '../sheets/PrintSheet';
import { showSheet } from '../sheets/showSheet';
import type { BrowserFileStorage } from './BrowserFileStorage';
import { countPdfPages, renderPdfPage } from './browserPdfium';

const MAX_PREVIEW_PAGE_COUNT = 12;
const PREVIEW_LONG_EDGE_PX = 480;

async function createPreview(
  fileStorage: BrowserFileStorage,
  path: StoragePath,
): Promise<PdfPreview> {
  const pdf = fileStorage.getBlob(path);
  const pageCount = await countPdfPages(pdf);
  const pages = Array.from({ length: Math.min(pageCount, MAX_PREVIEW_PAGE_COUNT) }, (_, index) =>
    renderPdfPage(pdf, index, PREVIEW_LONG_EDGE_PX),
  );
  // Its own URL, because the app deletes the file before the browser starts a download.
  return { uri: URL.createObjectURL(pdf), pageCount, pages: await Promise.all(pages) };
}

export function createPrintDialog(fileStorage: BrowserFileStorage): PrintDialog {
  return {
    async printFile(request) {
      try {
        const preview = await createPreview(fileStorage, request.path);
        return await showSheet<PrintResult>(close => (
          <PrintSheet request={request} preview={preview} onClose={close} />
        ));
      } catch (error) {
        return { status: 'failed', message: String(error) };
      }
    },
  };
}

export function createShareSheet(fileStorage: BrowserFileStorage): ShareSheet {
  return {
    async sharePdf(path, fileName) {
      const preview = await createPreview(fileStorage, path);
      await showSheet<void>(close => (
        <PdfShareSheet fileName={fileName} preview={preview} onClose={close} />
      ));
    },
  };
}
