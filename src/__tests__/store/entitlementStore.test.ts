import { MS_PER_DAY } from '@/core/dates';
import type { StoreEntitlement } from '@/services/BillingService';
import { getAllowance } from '@/store/getAllowance';
import { launchApp, type HeadlessApp } from '../support/printJobs';

const isPremium = ({ services, stores }: HeadlessApp) =>
  getAllowance(stores, services.clock).isPremium;

async function relaunchOfflineAfterPurchase(elapsedMs: number): Promise<HeadlessApp> {
  const firstApp = await launchApp();
  await firstApp.stores.entitlement.getState().purchasePlan('monthly');
  const app = await launchApp(firstApp);
  app.services.billing.setOutcome('offline');
  app.services.clock.advanceTime(elapsedMs);
  await app.stores.entitlement.getState().refreshEntitlement();
  return app;
}

it.each([
  ['7 days after the last check', 7 * MS_PER_DAY, true],
  ['just over 7 days after the last check', 7 * MS_PER_DAY + 1, false],
  ['before the last check', -1, false],
])('offline, %s, has premium: %j', async (_, elapsedMs, expected) => {
  expect(isPremium(await relaunchOfflineAfterPurchase(elapsedMs))).toBe(expected);
});

it('ends premium at its expiry without asking the store', async () => {
  const app = await launchApp();
  app.services.billing.setExpiry('2027-01-08T00:00:00Z');
  await app.stores.entitlement.getState().refreshEntitlement();
  expect(isPremium(app)).toBe(true);
  app.services.clock.advanceTime(MS_PER_DAY);
  expect(isPremium(app)).toBe(false);
});

it('ends premium when a refresh finds no subscription', async () => {
  const app = await launchApp();
  await app.stores.entitlement.getState().purchasePlan('yearly');
  app.services.billing.setExpiry(undefined);
  await app.stores.entitlement.getState().refreshEntitlement();
  expect(isPremium(app)).toBe(false);
});

it('keeps a purchase that finishes during a slow refresh', async () => {
  const app = await launchApp();
  let answerRefresh!: (entitlement: StoreEntitlement) => void;
  app.services.billing.getEntitlement = () => new Promise(resolve => (answerRefresh = resolve));
  const refresh = app.stores.entitlement.getState().refreshEntitlement();
  await app.stores.entitlement.getState().purchasePlan('monthly');
  answerRefresh({ premium: false, plan: 'none' });
  await refresh;
  expect(isPremium(app)).toBe(true);
});
