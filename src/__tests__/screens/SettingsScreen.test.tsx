import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createJobRecord, launchWithJobs, type HeadlessApp } from '../support/printJobs';
import {
  changeAppState,
  findControl,
  findText,
  pressControl,
  pressTab,
  renderApp,
} from '../support/renderApp';
import { injectWriteFault } from '../support/writeFaults';

async function openSettings(): Promise<HeadlessApp['services']> {
  const services = await renderApp((await launchWithJobs([createJobRecord()])).services);
  await pressTab('Settings');
  return services;
}

it('shows a subscription and opens its page in the store', async () => {
  const services = await openSettings();
  services.billing.setExpiry('2028-01-11T12:00:00Z', 'yearly');
  await changeAppState('active');
  await findText('Yearly · until 11 Jan 2028');
  await pressControl('Manage');
  expect(services.billing.openManageCount).toBe(1);
});

it('clears History after confirmation', async () => {
  const services = await openSettings();
  await pressControl('Clear history');
  await findText('Clear history?');
  fireEvent.press(screen.getByRole('button', { name: 'Clear history' }));
  await findText('History cleared');
  expect(await act(() => services.keyValueStorage.getAllKeys())).not.toContain('job/job');
});

it('keeps History when the confirmation is cancelled', async () => {
  const services = await openSettings();
  await pressControl('Clear history');
  await pressControl('Cancel');
  expect(await act(() => services.keyValueStorage.getAllKeys())).toContain('job/job');
});

it('applies the dark appearance', async () => {
  await openSettings();
  await pressControl('Dark');
  expect(screen.getByText('Free plan')).toHaveStyle({ color: 'rgba(255, 255, 255, 1)' });
});

it('shows a failed save and restores the setting', async () => {
  const services = await openSettings();
  injectWriteFault(services, 0, 'exit');
  await pressControl('Letter');
  await findText('The setting could not be saved');
  await pressControl('OK');
  expect(await findControl('A4')).toBeChecked();
});

it('words the printer help for the platform', async () => {
  await openSettings();
  await pressControl('Can’t find your printer?');
  expect(screen.queryAllByText(/AirPrint/).length > 0).toBe(Platform.OS === 'ios');
  expect(screen.queryAllByText(/Default Print Service/).length > 0).toBe(Platform.OS === 'android');
});
