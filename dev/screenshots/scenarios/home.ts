import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  { 'home-empty': app => app.waitForText('Nothing printed yet') },
];
