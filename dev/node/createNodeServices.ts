import type { Services } from '@/services/Services';
import { FakeBilling } from '../billing/FakeBilling';
import { QueuedShareReceiver } from '../shared/QueuedShareReceiver';
import { createNodeImageResizer } from './createNodeImageResizer';
import { createNodePdfRasterizer } from './createNodePdfRasterizer';
import { getNodeFontProvider, loadNodeSkia } from './loadNodeSkia';
import { NodeFileStorage } from './NodeFileStorage';
import { NodeKeyValueStorage } from './NodeKeyValueStorage';
import { RecordingHaptics } from './RecordingHaptics';
import { RecordingShareSheet } from './RecordingShareSheet';
import { createScriptedCamera, type ScriptedCamera } from './ScriptedCamera';
import { ScriptedPermissions } from './ScriptedPermissions';
import { ScriptedDocumentPicker, ScriptedPhotoPicker } from './ScriptedPickers';
import { ScriptedPrintDialog } from './ScriptedPrintDialog';
import { SettableClock } from './SettableClock';
import { createTempDirectory } from './tempDirectories';

export interface NodeServices extends Services {
  rootDirectory: string;
  billing: FakeBilling;
  camera: ScriptedCamera;
  clock: SettableClock;
  documentPicker: ScriptedDocumentPicker;
  fileStorage: NodeFileStorage;
  haptics: RecordingHaptics;
  permissions: ScriptedPermissions;
  photoPicker: ScriptedPhotoPicker;
  printDialog: ScriptedPrintDialog;
  shareReceiver: QueuedShareReceiver;
  shareSheet: RecordingShareSheet;
}

/** Files and records live in `rootDirectory`, so passing the same one again is an app restart. */
export async function createNodeServices({
  rootDirectory = createTempDirectory(),
}: { rootDirectory?: string } = {}): Promise<NodeServices> {
  const skia = await loadNodeSkia();
  const clock = new SettableClock();
  const fileStorage = new NodeFileStorage(rootDirectory);
  return {
    rootDirectory,
    billing: new FakeBilling(clock),
    camera: createScriptedCamera(),
    clock,
    documentPicker: new ScriptedDocumentPicker(),
    fileStorage,
    get fontProvider() {
      return getNodeFontProvider(skia);
    },
    haptics: new RecordingHaptics(),
    imageResizer: createNodeImageResizer(fileStorage),
    keyValueStorage: new NodeKeyValueStorage(rootDirectory),
    locale: 'en-GB',
    pdfRasterizer: createNodePdfRasterizer(fileStorage),
    permissions: new ScriptedPermissions(),
    photoPicker: new ScriptedPhotoPicker(),
    printDialog: new ScriptedPrintDialog(fileStorage),
    shareReceiver: new QueuedShareReceiver(),
    shareSheet: new RecordingShareSheet(fileStorage),
    skia,
  };
}
