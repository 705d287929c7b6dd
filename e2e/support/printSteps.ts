import type { SampleName } from '../../dev/samples/samples';
import type { AppDriver } from './AppDriver';
import type { SystemSheets } from './SystemSheets';

export async function openPhotos(app: AppDriver, ...names: SampleName[]): Promise<void> {
  await app.tap('Photos');
  await app.system.pickSamples(...names);
}

export async function openDocuments(app: AppDriver, ...names: SampleName[]): Promise<void> {
  await app.tap('Documents');
  await app.system.pickSamples(...names);
}

/** Taps Print, which must show `sheetCount`, and reads the job from the open dialog. */
export async function openPrintDialog(
  app: AppDriver,
  sheetCount: number,
): ReturnType<SystemSheets['readPrintJob']> {
  await app.tap(new RegExp(`^Print ${sheetCount} sheets?$`));
  return app.system.readPrintJob();
}

/** Taps Print and closes the dialog with the button named `answer`. */
export async function printAndAnswer(
  app: AppDriver,
  answer: 'Print' | 'Cancel' | 'Printer error',
): Promise<void> {
  await app.tap(/^Print \d/);
  await app.system.closeWith(answer);
}

/** Goes from Home through one completed print and back. */
export async function printOnePhoto(app: AppDriver): Promise<void> {
  await openPhotos(app, 'Sunset.jpg');
  await app.tap('Print 1 sheet');
  await app.system.closeWith('Print');
  await app.waitForText('Recent');
}
