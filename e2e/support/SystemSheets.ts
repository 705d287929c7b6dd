import type { Locator, Page } from 'playwright-core';
import type { PrintRequest } from '@/services/PrintDialog';
import type { SampleName } from '../../dev/samples/samples';

/** A file that a test generates or reads from disk. */
export interface TestFile {
  name: string;
  bytes: Uint8Array;
}

/** Operates the stand-ins for system UI: pickers, the print dialog, the share sheet and prompts. */
export class SystemSheets {
  /** The open sheet. */
  readonly sheet: Locator;

  constructor(page: Page) {
    this.sheet = page.locator('dialog.system-sheet');
  }

  /** Presses a button that closes the open sheet, such as Print, Cancel, Printer error or Allow. */
  async closeWith(buttonName: string): Promise<void> {
    const button = await this.sheet
      .locator('footer')
      .getByText(buttonName, { exact: true })
      .elementHandle();
    await button?.click();
    await button?.waitForElementState('hidden');
  }

  async pickSamples(...names: SampleName[]): Promise<void> {
    for (const name of names) await this.sheet.getByRole('button', { name }).click();
    await this.closeWith('Add');
  }

  async pickFiles(...files: TestFile[]): Promise<void> {
    const payloads = files.map(({ name, bytes }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    }));
    await this.sheet.locator('input[type=file]').setInputFiles(payloads);
  }

  /** Waits for the print dialog and leaves it open. */
  async readPrintJob(): Promise<{ request: PrintRequest; pdfBytes: Uint8Array }> {
    const requestJson = await this.sheet.locator('[data-request]').getAttribute('data-request');
    const { bytes } = await this.readPdf();
    return { request: JSON.parse(requestJson ?? '') as PrintRequest, pdfBytes: bytes };
  }

  /** Waits for the print dialog or the share sheet and leaves it open. */
  readPdf(): Promise<TestFile> {
    return this.sheet.locator('a[download]').evaluate(async (link: HTMLAnchorElement) => {
      const response = await fetch(link.href);
      return { name: link.download, bytes: new Uint8Array(await response.arrayBuffer()) };
    });
  }

  /** Switches a permission on in the system settings that the app opened, and returns to the app. */
  async grantInSettings(permission: 'Camera' | 'Photos'): Promise<void> {
    await this.sheet.getByLabel(permission).check();
    await this.closeWith('Back to Platen');
  }
}
