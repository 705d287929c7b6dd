import type { AppDriver } from '../../../e2e/support/AppDriver';
import {
  captureBatch,
  capturePage,
  getCropHandle,
  openScanner,
  waitForEditedPage,
} from '../../../e2e/support/scanning';
import type { DevSettings } from '../../browser/devSettings';
import type { Scenario } from '../Scenario';

const LONG_TITLE = 'Signed tenancy agreement and inventory for 14 Harbour View, with both addenda';

async function reopenScanner(
  app: AppDriver,
  settings: Partial<DevSettings>,
  text: string,
): Promise<void> {
  await app.device.updateSettings(settings);
  await app.restart();
  await app.tap(/^Scan\b/);
  await app.waitForText(text);
}

const editing: Scenario = {
  'scan-camera': openScanner,
  'scan-edit-crop': capturePage,
  'scan-edit-straightened': async app => {
    await app.tap('Straighten it');
    await app.tap('Document');
    await waitForEditedPage(app);
  },
  'scan-edit-render-error': async app => {
    await app.device.updateSettings({ storageSpace: 'full' });
    await app.tap('Enhanced');
    await app.waitForText('Your device is out of storage');
  },
  'scan-camera-second-page': async app => {
    await app.device.updateSettings({ storageSpace: 'available' });
    await app.tap('Add page');
    await app.tap('Torch');
  },
  'scan-edit-rotated': async app => {
    await capturePage(app);
    await app.tap('Rotate');
  },
  'scan-edit-unsaved': app => app.tap('Back'),
  'scan-edit-delete': async app => {
    await app.tap('Cancel');
    await app.tap('Delete page');
  },
  'scan-edit-apply-to-all': async app => {
    await app.tap('Cancel');
    await app.tap('Grayscale');
    await waitForEditedPage(app);
  },
};

const dragging: Scenario = {
  'scan-edit-magnifier': async app => {
    await openScanner(app);
    await capturePage(app);
    await getCropHandle(app, 'Bottom left corner').hover();
    await app.page.mouse.down();
  },
};

const batch: Scenario = {
  'scan-list-empty': app => app.tap('Your scans'),
  'scan-camera-batch': async app => {
    await openScanner(app);
    await captureBatch(app, 3);
  },
  'scan-review': async app => {
    await app.tap('Done');
    await app.getControl(/^Page 3, (Edges|No edges) found/).waitFor();
  },
  'scan-document-interrupted': async app => {
    await app.restart();
    await app.tap(/^Your scans/);
    await app.tap(/3 pages/);
  },
  'scan-document': async app => {
    await app.tap('Review');
    await app.tap('Straighten');
    await app.tap('Crop all');
    await app.getControl('Reorder').waitFor();
  },
  'scan-document-page-menu': app => app.tap('More for page 2'),
  'scan-document-reorder': async app => {
    await app.tap('Cancel');
    await app.tap('Reorder');
  },
  'scan-rename': async app => {
    await app.tap('More');
    await app.tap('Rename');
    await app.getField('Name').fill(LONG_TITLE);
  },
  'scan-list': async app => {
    await app.tap('Save');
    await app.tap('Back');
    for (const filter of ['Black & White', 'Document']) {
      await openScanner(app);
      await capturePage(app);
      await app.tap(filter);
      await app.tap('Save');
      await app.waitForText('Scans');
    }
  },
  'scan-list-no-match': app => app.page.getByRole('searchbox').fill('receipt'),
};

const idCard: Scenario = {
  'scan-id-camera': async app => {
    await app.device.updateSettings({ cameraScene: 'ID card front.jpg' });
    await openScanner(app);
    await app.tap('ID card');
  },
  'scan-id-edit': capturePage,
  'scan-id-preview': async app => {
    await app.device.updateSettings({ cameraScene: 'ID card back.jpg' });
    await app.tap('Scan back');
    await capturePage(app);
    await app.tap('Done');
    await app.getControl(/^Print 1 sheet/).waitFor();
  },
};

const photosOnly: Scenario = {
  'scan-photos-progress': async app => {
    await reopenScanner(
      app,
      { cameraPermission: 'denied', imagingDelayMs: 60_000 },
      'Camera access is off',
    );
    await app.tap('Choose photos');
    await app.system.pickSamples('Night.jpg', 'Lease on desk.jpg');
    await app.waitForText('Adding photos');
  },
  'scan-camera-denied-with-pages': async app => {
    await app.device.updateSettings({ imagingDelayMs: 0 });
    await app.tap('Add page');
    await app.waitForText('Camera access is off');
  },
};

const failures: Scenario = {
  'scan-camera-asking': app =>
    reopenScanner(app, { cameraPermission: 'ask' }, 'Allow camera access'),
  'scan-camera-denied': app =>
    reopenScanner(app, { cameraPermission: 'denied' }, 'Camera access is off'),
  'scan-camera-absent': app =>
    reopenScanner(
      app,
      { cameraPermission: 'granted', cameraHardware: 'absent' },
      'No camera found',
    ),
  'scan-camera-busy': app => reopenScanner(app, { cameraHardware: 'busy' }, 'The camera stopped'),
  'scan-camera-capture-error': async app => {
    await reopenScanner(app, { cameraHardware: 'captureFails' }, 'Page 1');
    await app.tap('Take photo');
    await app.waitForText(/could not be taken/);
  },
};

export const scenarios: Scenario[] = [editing, dragging, batch, idCard, photosOnly, failures];
