import type { JSHandle, Page } from 'playwright-core';
import type { DevControls } from '../../dev/browser/devControls';
import type { DevSettings } from '../../dev/browser/devSettings';
import type { SampleName } from '../../dev/samples/samples';
import type { TestFile } from './SystemSheets';

/** Operates the dev controls of the simulated phone. */
export class Device {
  constructor(private readonly page: Page) {}

  async updateSettings(change: Partial<DevSettings>): Promise<void> {
    await this.page.evaluate(value => window.devControls.updateSettings(value), change);
  }

  async shareFiles(...sources: (SampleName | TestFile)[]): Promise<void> {
    const handles = await Promise.all(
      sources.map(source => (typeof source === 'string' ? source : this.createFile(source))),
    );
    await this.page.evaluate(files => window.devControls.shareFiles(files), handles);
  }

  async shareText(text: string): Promise<void> {
    await this.page.evaluate(value => window.devControls.shareText(value), text);
  }

  async setCameraFile(photo: TestFile): Promise<void> {
    await this.page.evaluate(
      file => window.devControls.setCameraFile(file),
      await this.createFile(photo),
    );
  }

  async setAppState(state: Parameters<DevControls['setAppState']>[0]): Promise<void> {
    await this.page.evaluate(value => window.devControls.setAppState(value), state);
  }

  private createFile({ name, bytes }: TestFile): Promise<JSHandle<File>> {
    const file = { name, bytes: new Uint8Array(bytes) };
    return this.page.evaluateHandle(value => new File([value.bytes], value.name), file);
  }
}
