import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { BillingService } from './BillingService';
import type { CameraService } from './CameraService';
import type { Clock } from './Clock';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStorage } from './FileStorage';
import type { Haptics } from './Haptics';
import type { ImageResizer } from './ImageResizer';
import type { KeyValueStorage } from './KeyValueStorage';
import type { PdfRasterizer } from './PdfRasterizer';
import type { PermissionService } from './PermissionService';
import type { PhotoPicker } from './PhotoPicker';
import type { PrintDialog } from './PrintDialog';
import type { ShareReceiver } from './ShareReceiver';
import type { ShareSheet } from './ShareSheet';
import type { SkiaApi } from './SkiaApi';

/** Everything that the app needs from its platform. An entry point passes it to `App`. */
export interface Services {
  billing: BillingService;
  camera: CameraService;
  clock: Clock;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  /** Undefined on a phone, where Paragraph finds the system fonts. */
  fontProvider: SkTypefaceFontProvider | undefined;
  haptics: Haptics;
  imageResizer: ImageResizer;
  keyValueStorage: KeyValueStorage;
  /** The device's BCP 47 tag, such as "en-GB". */
  locale: string;
  pdfRasterizer: PdfRasterizer;
  permissions: PermissionService;
  photoPicker: PhotoPicker;
  printDialog: PrintDialog;
  shareReceiver: ShareReceiver;
  shareSheet: ShareSheet;
  skia: SkiaApi;
}
