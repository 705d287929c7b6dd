import { StorageFullError } from '@/services/FileStorage';
import type { NodeServices } from '../../../dev/node/createNodeServices';

const WRITE_METHODS = {
  fileStorage: [
    'writeBase64',
    'appendBase64',
    'appendFile',
    'sliceFile',
    'moveFile',
    'deleteFile',
    'importFile',
  ],
  keyValueStorage: ['setItem', 'removeMany'],
  imageResizer: ['resizeImage'],
  pdfRasterizer: ['rasterizePage'],
} as const;

type AsyncMethods = Record<string, (...parameters: unknown[]) => Promise<unknown>>;

export interface WriteFault {
  /** False if the code under test made too few writes to reach the fault. */
  isTriggered: boolean;
}

/**
 * Makes the zero-based `writeIndex`th write from now on fail. `storageFull` fails that write alone.
 * `exit` fails every later one too, so that the disk holds what a killed process would leave.
 */
export function injectWriteFault(
  services: NodeServices,
  writeIndex: number,
  kind: 'storageFull' | 'exit',
): WriteFault {
  const fault = { isTriggered: false };
  let writeCount = 0;

  function checkWrite(): void {
    const index = writeCount++;
    if (kind === 'exit' ? index < writeIndex : index !== writeIndex) return;
    fault.isTriggered = true;
    throw kind === 'exit' ? new Error('The process has exited.') : new StorageFullError('ENOSPC');
  }

  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    const service = services[serviceName as keyof NodeServices] as unknown as AsyncMethods;
    for (const methodName of methodNames) {
      const write = service[methodName].bind(service);
      service[methodName] = async (...parameters) => {
        checkWrite();
        return write(...parameters);
      };
    }
  }
  return fault;
}
