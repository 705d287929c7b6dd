import type { BillingService } from '@/services/BillingService';
import { FakeBilling } from '../../billing/FakeBilling';
import { devSettings, type DevSettings } from '../devSettings';
import { browserClock } from './browserClock';

/** Keeps the fake's state in the dev settings, so that a purchase survives a reload. */
export function createBrowserBilling(): BillingService {
  const billing = new FakeBilling(browserClock, ({ subscription }) =>
    devSettings.setState({ subscription }),
  );
  const applySettings = ({ billingOutcome, subscription }: DevSettings): void => {
    billing.state = { outcome: billingOutcome, subscription };
  };
  applySettings(devSettings.getState());
  devSettings.subscribe(applySettings);
  return billing;
}
