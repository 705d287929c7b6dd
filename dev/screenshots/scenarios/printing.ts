import { openDocuments, printAndAnswer } from '../../../e2e/support/printSteps';
import { readSampleBytes } from '../../node/createSampleFile';
import type { Scenario } from '../Scenario';

const LONG_NAME =
  'Residential tenancy agreement with all schedules and the inventory, final signed copy.pdf';

export const scenarios: Scenario[] = [
  {
    'preview-photos': async app => {
      await app.tap('Photos');
      await app.system.pickSamples('Sunset.jpg', 'Valley.jpg', 'Coast.jpg');
      await app.tap('2');
    },
    'preview-zoom': app => app.tap('Sheet 1 of 2'),
    'preview-more-options': async app => {
      await app.tap('Close');
      await app.tap(/^More options/);
      await app.tap('1');
      await app.tap('Fill');
      await app.tap('4 × 6 in');
    },
    'preview-printer-error': async app => {
      await printAndAnswer(app, 'Printer error');
      await app.waitForText('Printing failed');
    },
    'home-after-print': async app => {
      await app.tap('OK');
      await printAndAnswer(app, 'Print');
      await app.waitForText('Recent');
    },
    'preview-document': async app => {
      await app.getText(/^Sent/).waitFor({ state: 'hidden' });
      await app.tap('Documents');
      await app.system.pickFiles({
        name: LONG_NAME,
        bytes: await readSampleBytes('Lease agreement.pdf'),
      });
      await app.tap('More copies');
    },
    'pages-all': app => app.tap('All 4 pages'),
    'pages-edited': async app => {
      await app.tap('Page 2');
      await app.tap('Rotate page 1');
      await app.getField('Page range').fill('3-9');
      await app.tap('Apply');
    },
    'pages-add': app => app.tap('Add'),
    'preview-no-pages': async app => {
      await app.tap('Cancel');
      await app.tap('Select all');
      await app.tap('Select none');
      await app.tap('Done');
    },
    'preview-large-job': async app => {
      await app.tap('Choose pages');
      await app.tap('Select all');
      await app.tap('Done');
      await app.getField('Copies').fill('40');
      await app.tap('Print 160 sheets');
    },
    'preview-preparing': async app => {
      await app.tap('Cancel');
      await app.getField('Copies').fill('1');
      await app.device.updateSettings({ imagingDelayMs: 60_000 });
      await app.tap('Black & white');
      await app.tap('Print 4 sheets');
      await app.waitForText('Preparing to print');
    },
    'home-recent': async app => {
      await app.device.updateSettings({ imagingDelayMs: 0 });
      await app.system.closeWith('Cancel');
      await app.waitForText('Printing cancelled');
      await app.tap('Back');
      await app.getText('Printing cancelled').waitFor({ state: 'hidden' });
    },
    'history-jobs': app => app.tap('See all'),
    'settings-clear-history': async app => {
      await app.tap(/Settings/);
      await app.tap('Clear history');
    },
  },
  {
    'import-unsupported': async app => {
      await app.tap('Documents');
      await app.system.pickSamples('Letter.docx');
      await app.getControl('OK').waitFor();
    },
    'import-some-failed': async app => {
      await app.tap('OK');
      await app.tap('Documents');
      await app.system.pickSamples('Itinerary.pdf', 'Protected.pdf', 'Corrupt.pdf');
      await app.getControl('OK').waitFor();
    },
    'import-photos-denied': async app => {
      await app.tap('OK');
      await app.tap('Back');
      await app.device.updateSettings({ photoPermission: 'denied' });
      await app.tap('Photos');
    },
    'import-progress': async app => {
      await app.tap('Not now');
      await app.device.updateSettings({ photoPermission: 'granted', imagingDelayMs: 60_000 });
      await app.tap('Photos');
      await app.system.pickSamples('Sunset.jpg', 'Night.jpg');
      await app.waitForText('Opening your photos');
    },
  },
  {
    'preview-loading': async app => {
      await openDocuments(app, 'Lease agreement.pdf');
      await app.device.updateSettings({ imagingDelayMs: 60_000 });
      await app.tap('4');
      await app.tap('Black & white');
    },
    'preview-two-sided': async app => {
      await app.device.updateSettings({ imagingDelayMs: 0 });
      await app.tap('Colour');
      await app.tap(/^More options/);
      await app.tap('Two-sided');
      await app.waitForText('Sheet 1 of 1 · Front');
    },
    'preview-storage-full': async app => {
      await app.device.updateSettings({ storageSpace: 'full' });
      await app.tap('Landscape');
      await app.tap('Print 1 sheet');
      await app.waitForText('Your device is out of storage');
    },
  },
];
