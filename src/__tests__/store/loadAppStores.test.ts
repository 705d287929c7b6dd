import { listJobFiles } from '@/printing/printJob';
import { loadAppStores } from '@/store/loadAppStores';
import { listStoredFiles } from '../support/files';
import { launchApp, openPhotoDraft, printPhoto } from '../support/printJobs';

it('starts empty and writes nothing', async () => {
  const { services, stores } = await launchApp();
  expect(stores.history.getState().jobs).toEqual([]);
  expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
});

it('deletes the cache and the files of a draft that the process left behind', async () => {
  const app = await launchApp();
  await printPhoto(app);
  await openPhotoDraft(app);
  await app.services.fileStorage.writeBase64('cache/built.pdf', '');

  const { services, stores } = await launchApp(app);
  expect((await listStoredFiles(services)).sort()).toEqual(
    listJobFiles(stores.history.getState().jobs[0]).sort(),
  );
});

it('keeps asset files when it finds no record', async () => {
  const app = await launchApp();
  await app.services.fileStorage.writeBase64('assets/restored.jpg', '');
  expect(await listStoredFiles((await launchApp(app)).services)).toEqual(['assets/restored.jpg']);
});

it('keeps asset files while any record is unreadable', async () => {
  const app = await launchApp();
  await app.services.fileStorage.writeBase64('assets/newer.jpg', '');
  await app.services.keyValueStorage.setItem('job/newer', '{"version":2}');
  expect(await listStoredFiles((await launchApp(app)).services)).toEqual(['assets/newer.jpg']);
});

it('launches although leftover files cannot be listed', async () => {
  const app = await launchApp();
  await printPhoto(app);
  jest.spyOn(app.services.fileStorage, 'listFiles').mockRejectedValue(new Error('EACCES'));
  expect((await loadAppStores(app.services)).history.getState().jobs).toHaveLength(1);
});
