import { screen } from '@testing-library/react-native';
import {
  DECLINED_MESSAGE,
  SLOW_RESPONSE_MS,
  type BillingOutcome,
} from '../../../dev/billing/FakeBilling';
import type { NodeServices } from '../../../dev/node/createNodeServices';
import {
  advanceTimers,
  findControl,
  findText,
  installFakeTimers,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function openPaywall(outcome: BillingOutcome): Promise<NodeServices> {
  const services = await renderApp();
  await pressControl('2 free prints left');
  await findText('£19.99');
  services.billing.setOutcome(outcome);
  return services;
}

afterEach(() => jest.useRealTimers());

it('selects the yearly plan and states its price', async () => {
  await openPaywall('success');
  expect(screen.getByLabelText('Yearly, £19.99 a year')).toBeChecked();
  expect(
    screen.getByText('£19.99 a year. Renews until you cancel in the store.'),
  ).toBeOnTheScreen();
});

it('buys the chosen plan and closes', async () => {
  const services = await openPaywall('success');
  await pressControl(/^Monthly/);
  await pressControl('Subscribe');
  expect(await findControl('Premium')).toBeOnTheScreen();
  expect(services.billing.state.subscription?.plan).toBe('monthly');
});

it('stays open and says nothing when the user cancels', async () => {
  await openPaywall('cancel');
  const textCount = screen.getAllByText(/./).length;
  await pressControl('Subscribe');
  expect(screen.getByLabelText('Subscribe')).toBeEnabled();
  expect(screen.getAllByText(/./)).toHaveLength(textCount);
});

it('shows the store’s message for a declined payment', async () => {
  await openPaywall('declined');
  await pressControl('Subscribe');
  expect(await findText(DECLINED_MESSAGE)).toBeOnTheScreen();
});

it.each(['Subscribe', 'Restore'])('shows "Store unavailable" for %s while offline', async label => {
  await openPaywall('offline');
  await pressControl(label);
  expect(await findText('Store unavailable')).toBeOnTheScreen();
});

it('loads the prices again on "Try again"', async () => {
  const services = await renderApp();
  services.billing.setOutcome('offline');
  await pressControl('2 free prints left');
  await findText('Store unavailable');
  services.billing.setOutcome('success');
  await pressControl('Try again');
  expect(await findText('£3.99')).toBeOnTheScreen();
});

it('disables the buttons while the prices load', async () => {
  const services = await renderApp();
  installFakeTimers();
  services.billing.getPlans = () => new Promise(() => undefined);
  await pressControl('2 free prints left');
  expect(screen.getByLabelText('Subscribe')).toBeDisabled();
  expect(screen.getByLabelText('Restore')).toBeDisabled();
});

it('says when there is nothing to restore', async () => {
  await openPaywall('success');
  await pressControl('Restore');
  expect(await findText('No subscription to restore')).toBeOnTheScreen();
});

it('restores a subscription', async () => {
  const services = await openPaywall('success');
  services.billing.setExpiry('2099-01-01');
  await pressControl('Restore');
  expect(await findControl('Premium')).toBeOnTheScreen();
});

describe('a slow store', () => {
  beforeEach(async () => {
    await openPaywall('slow');
    installFakeTimers();
    await pressControl('Subscribe');
  });

  it('disables the buttons until the timeout', async () => {
    await advanceTimers(14_999);
    expect(screen.getByLabelText('Subscribe')).toBeDisabled();
    expect(screen.getByLabelText('Restore')).toBeDisabled();
  });

  it('offers "Try again" after 15 s', async () => {
    await advanceTimers(15_000);
    expect(screen.getByLabelText('Try again')).toBeEnabled();
  });

  it('honours a purchase that succeeds after the timeout', async () => {
    await advanceTimers(SLOW_RESPONSE_MS);
    expect(await findControl('Premium')).toBeOnTheScreen();
  });
});
