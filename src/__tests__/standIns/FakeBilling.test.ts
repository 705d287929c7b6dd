import { FakeBilling, SLOW_RESPONSE_MS } from '../../../dev/billing/FakeBilling';
import { SettableClock } from '../../../dev/node/SettableClock';

let clock: SettableClock;
let billing: FakeBilling;

beforeEach(() => {
  clock = new SettableClock();
  clock.setTime('2027-01-01T00:00:00Z');
  billing = new FakeBilling(clock);
});

afterEach(() => jest.useRealTimers());

it('restores what was purchased', async () => {
  await billing.purchase('yearly');
  expect(await billing.restore()).toEqual({
    premium: true,
    plan: 'yearly',
    expiresAt: '2028-01-01T00:00:00.000Z',
  });
});

it('ends the entitlement at its expiry', async () => {
  billing.setExpiry('2027-01-02T00:00:00Z');
  clock.setTime('2027-01-02T00:00:00Z');
  expect(await billing.getEntitlement()).toEqual({ premium: false, plan: 'none' });
});

it.each(['cancel', 'declined'] as const)('grants nothing when the outcome is %s', async outcome => {
  billing.setOutcome(outcome);
  await billing.purchase('monthly');
  expect(await billing.getEntitlement()).toMatchObject({ premium: false });
});

it('rejects when offline', async () => {
  billing.setOutcome('offline');
  await expect(billing.getPlans()).rejects.toThrow('unreachable');
});

it('completes a slow purchase only after the 15 s timeout', async () => {
  jest.useFakeTimers();
  billing.setOutcome('slow');
  const purchase = billing.purchase('monthly');
  await jest.advanceTimersByTimeAsync(15_000);
  expect(billing.state.subscription).toBeNull();
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
  expect(await purchase).toMatchObject({ status: 'purchased' });
});
