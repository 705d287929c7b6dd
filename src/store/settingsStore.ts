import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createDefaultOptions, PrintOptionsSchema } from '@/printing/printOptions';
import { SINGLE_RECORD_ID } from './recordStore';
import type { StoreDependencies } from './storeDependencies';

const SettingsSchema = v.object({
  defaultOptions: PrintOptionsSchema,
  freeDailyLimit: v.optional(v.number(), 2),
  appearance: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  /** The last position of Scan Edit's Straighten switch. */
  perspectiveCorrection: v.optional(v.boolean(), false),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

interface SettingsState {
  settings: Settings;
  loadSettings: () => Promise<void>;
  /** Applies `changes` at once, and reverts them if the write fails. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}
export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ services, records }: StoreDependencies): SettingsStore {
  const collection = records.openCollection('settings', SettingsSchema);
  let savedSettings = v.parse(SettingsSchema, {
    defaultOptions: createDefaultOptions(services.locale),
  });

  return createStore<SettingsState>((set, get) => ({
    settings: savedSettings,

    loadSettings: async () => {
      savedSettings = (await collection.loadAllRecords()).get(SINGLE_RECORD_ID) ?? savedSettings;
      set({ settings: savedSettings });
    },

    updateSettings: async changes => {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      try {
        await collection.saveRecord(SINGLE_RECORD_ID, settings);
        savedSettings = settings;
      } catch (error) {
        if (get().settings === settings) set({ settings: savedSettings });
        throw error;
      }
    },
  }));
}
