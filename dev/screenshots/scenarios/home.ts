import { openDocuments, printAndAnswer } from '../../../e2e/support/printSteps';
import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    'home-empty': app => app.waitForText('Nothing printed yet'),
    'preview-load-error': async app => {
      await openDocuments(app, 'Itinerary.pdf');
      await printAndAnswer(app, 'Print');
      await app.waitForText(/^Sent/);
      await app.page.evaluate(() => window.devControls.eraseFiles());
      await app.restart();
      await app.tap(/^Itinerary.pdf/);
      await app.getControl('Try again').waitFor();
    },
    'home-unreadable-records-error': async app => {
      await app.device.updateSettings({ database: 'damaged' });
      await app.restart();
    },
    'home-load-error': async app => {
      await app.device.updateSettings({ database: 'locked' });
      await app.restart();
    },
  },
];
