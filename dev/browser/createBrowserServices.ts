import type { Services } from '@/services/Services';
import { QueuedShareReceiver } from '../shared/QueuedShareReceiver';
import { browserCamera } from './services/browserCamera';
import { browserClock } from './services/browserClock';
import { BrowserFileStorage } from './services/BrowserFileStorage';
import { createImageResizer, createPdfRasterizer } from './services/browserImaging';
import { browserKeyValueStorage } from './services/browserKeyValueStorage';
import { browserPermissions } from './services/browserPermissions';
import { browserDocumentPicker, browserPhotoPicker } from './services/browserPickers';
import { createBrowserBilling } from './services/createBrowserBilling';
import { loadBrowserSkia } from './services/loadBrowserSkia';
import { createPrintDialog, createShareSheet } from './services/pdfDestinations';

export interface BrowserServices extends Services {
  shareReceiver: QueuedShareReceiver;
}

export async function createBrowserServices(): Promise<BrowserServices> {
  const [fileStorage, skiaServices] = await Promise.all([
    BrowserFileStorage.open(),
    loadBrowserSkia(),
  ]);
  return {
    ...skiaServices,
    billing: createBrowserBilling(),
    camera: browserCamera,
    clock: browserClock,
    documentPicker: browserDocumentPicker,
    fileStorage,
    haptics: { playEffect: effect => console.debug(`Haptic effect: ${effect}`) },
    imageResizer: createImageResizer(fileStorage),
    keyValueStorage: browserKeyValueStorage,
    locale: navigator.language,
    pdfRasterizer: createPdfRasterizer(fileStorage),
    permissions: browserPermissions,
    photoPicker: browserPhotoPicker,
    printDialog: createPrintDialog(fileStorage),
    shareReceiver: new QueuedShareReceiver(),
    shareSheet: createShareSheet(fileStorage),
  };
}
