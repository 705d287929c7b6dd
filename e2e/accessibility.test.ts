import { VIEWPORTS } from '../dev/shared/viewports';
import type { AppDriver } from './support/AppDriver';
import { findControlProblems } from './support/controls';
import { openApp } from './support/openApp';
import { openDocuments, printOnePhoto } from './support/printSteps';
import { captureBatch, capturePage, openScanner } from './support/scanning';

/** A step opens a screen, which is ready once it has the control named `readyControl`. */
type Step = [
  screenName: string,
  openScreen: (app: AppDriver) => Promise<void>,
  readyControl: string | RegExp,
];

function tapControls(...names: (string | RegExp)[]): Step[1] {
  return async app => {
    for (const name of names) await app.tap(name);
  };
}

async function importNote(app: AppDriver): Promise<void> {
  await app.tap('Notes');
  await app.tap('Import .txt');
  await app.system.pickSamples('Packing list.txt');
}

const WALKS: Record<string, Step[]> = {
  tabs: [
    ['Home', printOnePhoto, 'See all'],
    ['History', tapControls('See all'), 'Failed'],
    ['Settings', tapControls(/Settings/, /^More options/), 'Legal'],
    ['Confirmation', tapControls('Clear history'), 'Cancel'],
    ['Paywall', tapControls('Cancel', 'Go Premium'), /^Yearly/],
  ],
  printing: [
    ['Print Preview', app => openDocuments(app, 'Itinerary.pdf'), 'Sheet 1 of 2'],
    ['Sheet zoom', tapControls('Sheet 1 of 2'), 'Next sheet'],
    ['Pages', tapControls('Close', 'All 2 pages'), 'Rotate page 1'],
    ['Action sheet', tapControls('Add'), 'Cancel'],
  ],
  notes: [
    ['Note editor', importNote, 'More actions'],
    ['Notes', tapControls('Back'), /^Actions for/],
  ],
  scanning: [
    ['Scanner', openScanner, 'Take photo'],
    ['Scan Edit', capturePage, 'Rotate'],
    ['Scans', tapControls('Save'), /^More for/],
    ['Scan', tapControls(/1 page · Today$/), 'Edit page 1'],
    ['Rename', tapControls('More', 'Rename'), 'Save'],
  ],
  'batch scanning': [
    ['Scanner', app => openScanner(app).then(() => captureBatch(app, 2)), 'Done'],
    ['Crop review', tapControls('Done'), /^Page 2/],
  ],
};

describe.each(['smallPhone', 'landscapePhone'] as const)('on a %s', viewportName => {
  it.each(Object.keys(WALKS))(
    'every control of %s has a name, a state and a 44-point target',
    async walkName => {
      const app = await openApp({ viewport: VIEWPORTS[viewportName] });
      const problems: string[] = [];
      for (const [screenName, openScreen, readyControl] of WALKS[walkName]) {
        await openScreen(app);
        await app.getControl(readyControl).waitFor();
        problems.push(
          ...(await findControlProblems(app)).map(problem => `${screenName}: ${problem}`),
        );
      }
      expect(problems).toEqual([]);
    },
  );
});
