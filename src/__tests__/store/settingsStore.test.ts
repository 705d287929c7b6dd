import { createDefaultOptions } from '@/printing/printOptions';
import { launchApp, openPhotoDraft } from '../support/printJobs';
import { createOptions } from '../support/printPages';
import { injectWriteFault } from '../support/writeFaults';

it.each([
  ['en-US', 'Letter'],
  ['fr-CA', 'Letter'],
  ['zh-Hans-US', 'Letter'],
  ['en-GB', 'A4'],
  ['ca', 'A4'],
])('defaults the paper for %s to %s', (locale, expectedPaper) => {
  expect(createDefaultOptions(locale).paper).toBe(expectedPaper);
});

it('starts a draft with the stored default options', async () => {
  const app = await launchApp();
  const defaultOptions = createOptions({ color: 'mono', copies: 3 });
  await app.stores.settings.getState().updateSettings({ defaultOptions });

  const restartedApp = await launchApp(app);
  await openPhotoDraft(restartedApp);
  expect(restartedApp.stores.drafts.getState().drafts[0].options).toEqual(defaultOptions);
});

it('reverts a setting that could not be written', async () => {
  const { services, stores } = await launchApp();
  injectWriteFault(services, 0, 'storageFull');
  await expect(stores.settings.getState().updateSettings({ appearance: 'dark' })).rejects.toThrow();
  expect(stores.settings.getState().settings.appearance).toBe('system');
});
