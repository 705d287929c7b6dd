import { clear } from 'idb-keyval';
import type { SampleName } from '../samples/samples';
import { setAppState } from './appState';
import { createIncomingFile } from './browserFiles';
import type { BrowserServices } from './createBrowserServices';
import { devSettings, type DevSettings } from './devSettings';
import { setCameraFile } from './services/browserCamera';
import { FILE_DATABASE, RECORD_DATABASE } from './services/databases';

/** What the workbench and the browser tests can do to the simulated phone. */
export interface DevControls {
  updateSettings(change: Partial<DevSettings>): void;
  shareFiles(sources: (SampleName | File)[]): Promise<void>;
  shareText(text: string): void;
  /** Points the camera at `file` until the scene setting changes or the page reloads. */
  setCameraFile(file: File): void;
  setAppState(state: 'active' | 'background'): void;
  /** Deletes the app's records and files. Reload the page afterwards. */
  eraseData(): Promise<void>;
  /** Deletes the files and keeps the records. Reload the page afterwards. */
  eraseFiles(): Promise<void>;
}

declare global {
  interface Window {
    devControls: DevControls;
  }
}

export function createDevControls({ shareReceiver }: BrowserServices): DevControls {
  return {
    updateSettings: change => devSettings.setState(change),
    async shareFiles(sources) {
      const files = await Promise.all(sources.map(createIncomingFile));
      shareReceiver.deliverShare({ type: 'files', files });
    },
    shareText: text => shareReceiver.deliverShare({ type: 'text', text }),
    setCameraFile,
    setAppState,
    eraseFiles: () => clear(FILE_DATABASE),
    async eraseData() {
      await Promise.all([clear(RECORD_DATABASE), clear(FILE_DATABASE)]);
    },
  };
}
