import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    'home-empty': app => app.waitForText('Nothing printed yet'),
    'home-load-error': async app => {
      await app.device.updateSettings({ database: 'locked' });
      await app.restart();
    },
  },
];
