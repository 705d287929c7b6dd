import { discardFiles } from '@/core/fileCleanup';
import type { Services } from '@/services/Services';
import { createAppStores, type AppStores } from './createAppStores';

/** Loads every store and deletes leftover files. No import may start before it resolves. */
export async function loadAppStores(services: Services): Promise<AppStores> {
  const stores = createAppStores(services);
  await Promise.all([
    stores.settings.getState().loadSettings(),
    stores.entitlement.getState().loadEntitlement(),
    stores.history.getState().loadHistory(),
    stores.notes.getState().loadSummaries(),
    stores.scans.getState().loadScans(),
  ]);
  // Leftover files only take space, so a failure here must not keep the app closed.
  await deleteLeftoverFiles(services, stores).catch(() => undefined);
  return stores;
}

async function deleteLeftoverFiles(
  { fileStorage, keyValueStorage }: Services,
  stores: AppStores,
): Promise<void> {
  await discardFiles(fileStorage, await fileStorage.listFiles('cache'));

  // A record that is unreadable, or not restored from a backup yet, may refer to any asset file.
  const hasRecords = (await keyValueStorage.getAllKeys()).length > 0;
  if (hasRecords && stores.records.countUnreadableRecords() === 0) {
    await stores.files.releaseFiles(await fileStorage.listFiles('assets'));
  }
}
