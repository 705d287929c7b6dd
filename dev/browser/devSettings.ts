import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { BillingOutcome, Subscription } from '../billing/FakeBilling';
import type { ImageSampleName } from '../samples/samples';

/** The state of the simulated phone and store. */
export interface DevSettings {
  billingOutcome: BillingOutcome;
  /** What the store account owns. */
  subscription: Subscription | null;
  /** `ask` shows the system prompt at the next request. */
  cameraPermission: 'granted' | 'ask' | 'denied';
  photoPermission: 'granted' | 'denied';
  cameraHardware: 'working' | 'absent' | 'busy' | 'captureFails';
  /** `cycle` shows the next sample page after each capture. */
  cameraScene: 'cycle' | ImageSampleName;
  storageSpace: 'available' | 'full';
  /** `locked` fails the listing of records, which is the first read of a launch. */
  database: 'readable' | 'locked' | 'damaged';
  /** Delays every resize and PDF rasterisation, to show loading states. */
  imagingDelayMs: number;
  clockOffsetDays: number;
}

const DEFAULT_SETTINGS: DevSettings = {
  billingOutcome: 'success',
  subscription: null,
  cameraPermission: 'granted',
  photoPermission: 'granted',
  cameraHardware: 'working',
  cameraScene: 'cycle',
  storageSpace: 'available',
  database: 'readable',
  imagingDelayMs: 0,
  clockOffsetDays: 0,
};

export const devSettings = createStore(persist(() => DEFAULT_SETTINGS, { name: 'devSettings' }));

// The workbench and the app's frame each hold a copy of the store.
window.addEventListener('storage', () => void devSettings.persist.rehydrate());
