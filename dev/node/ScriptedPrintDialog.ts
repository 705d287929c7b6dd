import { readFile } from 'node:fs/promises';
import type { PrintDialog, PrintRequest, PrintResult } from '@/services/PrintDialog';
import type { NodeFileStorage } from './NodeFileStorage';

export interface RecordedPrintRequest extends PrintRequest {
  pdfBytes: Uint8Array;
}

/** Records each request with its PDF, and completes it unless another result is queued. */
export class ScriptedPrintDialog implements PrintDialog {
  readonly requests: RecordedPrintRequest[] = [];
  private readonly results: (PrintResult | Promise<PrintResult>)[] = [];

  constructor(private readonly fileStorage: NodeFileStorage) {}

  /** A pending promise keeps the dialog open. */
  queueResult(result: PrintResult | Promise<PrintResult>): void {
    this.results.push(result);
  }

  async printFile(request: PrintRequest): Promise<PrintResult> {
    if (!(await this.fileStorage.exists(request.path))) {
      return { status: 'failed', message: `${request.path} does not exist.` };
    }
    const pdfBytes = await readFile(this.fileStorage.getAbsolutePath(request.path));
    this.requests.push({ ...request, pdfBytes });
    return this.results.shift() ?? { status: 'completed' };
  }
}
