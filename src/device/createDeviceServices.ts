import type { Services } from '@/services/Services';
import { CameraView } from './CameraView';
import { clock } from './clock';
import { createShareReceiver } from './createShareReceiver';
import { documentPicker } from './documentPicker';
import { deleteStaleFiles } from './files/deleteStaleFiles';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { imageResizer } from './imageResizer';
import { keyValueStorage } from './keyValueStorage';
import { pdfRasterizer } from './pdfRasterizer';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { printDialog } from './printDialog';
import { shareSheet } from './shareSheet';
import { skia } from './skia';
import { billing } from './unavailableBilling';

/** Call it once: it starts watching for shares and deletes earlier processes' temporary files. */
export function createDeviceServices(): Services {
  deleteStaleFiles(clock.getTime()).catch(console.warn);
  return {
    billing,
    camera: { CameraView },
    clock,
    documentPicker,
    fileStorage,
    fontProvider: undefined,
    haptics,
    imageResizer,
    keyValueStorage,
    locale: Intl.DateTimeFormat().resolvedOptions().locale,
    pdfRasterizer,
    permissions,
    photoPicker,
    printDialog,
    shareReceiver: createShareReceiver(),
    shareSheet,
    skia,
  };
}
