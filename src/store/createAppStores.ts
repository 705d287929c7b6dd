import type { Services } from '@/services/Services';
import { createDraftsStore, type DraftsStore } from './draftsStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createFileReferences, type FileReferences } from './fileReferences';
import { createHistoryStore, type HistoryStore } from './historyStore';
import { createNotesStore, type NotesStore } from './notesStore';
import { createRecordStore, type RecordStore } from './recordStore';
import { createScansStore, type ScansStore } from './scansStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

export interface AppStores {
  records: RecordStore;
  files: FileReferences;
  settings: SettingsStore;
  entitlement: EntitlementStore;
  drafts: DraftsStore;
  history: HistoryStore;
  notes: NotesStore;
  scans: ScansStore;
}

export function createAppStores(services: Services): AppStores {
  const records = createRecordStore(services.keyValueStorage);
  const files = createFileReferences(services.fileStorage);
  const dependencies = { services, records, files };
  const settings = createSettingsStore(dependencies);
  const history = createHistoryStore(dependencies);
  return {
    records,
    files,
    settings,
    entitlement: createEntitlementStore(dependencies),
    drafts: createDraftsStore(dependencies, settings),
    history,
    notes: createNotesStore(dependencies),
    scans: createScansStore(dependencies, history),
  };
}
