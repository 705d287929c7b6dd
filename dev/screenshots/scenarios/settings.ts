import { openPhotos, printOnePhoto } from '../../../e2e/support/printSteps';
import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    'settings-free': app => app.tap(/Settings/),
    'settings-help': app => app.tap('Can’t find your printer?'),
    'paywall-loading': async app => {
      await app.tap('Back');
      await app.device.updateSettings({ billingOutcome: 'unresponsive' });
      await app.tap('Go Premium');
    },
    'paywall-unavailable': async app => {
      await app.tap('Close');
      await app.device.updateSettings({ billingOutcome: 'offline' });
      await app.tap('Go Premium');
    },
    'paywall-plans': async app => {
      await app.device.updateSettings({ billingOutcome: 'declined' });
      await app.tap('Try again');
    },
    'paywall-declined': app => app.tap('Subscribe'),
    'paywall-purchasing': async app => {
      await app.device.updateSettings({ billingOutcome: 'slow' });
      await app.tap('Subscribe');
    },
    'paywall-timeout': app => app.waitForText('The store is taking too long'),
    'settings-premium': app => app.getControl('Manage').waitFor(),
    'home-premium': async app => {
      await app.getText('Premium is on').waitFor({ state: 'hidden' });
      await app.tap(/Home/);
    },
  },
  {
    'home-limit-reached': async app => {
      await printOnePhoto(app);
      await printOnePhoto(app);
      await app.getText(/^Sent/).waitFor({ state: 'hidden' });
    },
    'preview-limit-reached': app => openPhotos(app, 'Night.jpg'),
    'paywall-limit-reached': app => app.tap('Print 1 sheet'),
    'paywall-nothing-to-restore': app => app.tap('Restore'),
  },
];
