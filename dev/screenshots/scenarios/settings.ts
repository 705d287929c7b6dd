import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    'history-empty': app => app.tap(/History/),
    'settings-free': app => app.tap(/Settings/),
    'settings-help': app => app.tap('Can’t find your printer?'),
    'paywall-unavailable': async app => {
      await app.tap('Back');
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
];
