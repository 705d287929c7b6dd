import { act, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { MS_PER_DAY } from '@/core/dates';
import { createNodeServices } from '../../../dev/node/createNodeServices';
import { createSampleFile } from '../../../dev/node/createSampleFile';
import { createJobRecord, launchWithJobs } from '../support/printJobs';
import {
  advanceTimers,
  changeAppState,
  findControl,
  findText,
  installFakeTimers,
  pressControl,
  renderApp,
} from '../support/renderApp';

afterEach(() => jest.useRealTimers());

it('lists only the last five jobs', async () => {
  const jobs = [1, 2, 3, 4, 5, 6].map(day =>
    createJobRecord({ id: `${day}`, title: `Job ${day}`, createdAt: `2027-01-0${day}T09:00:00Z` }),
  );
  await renderApp((await launchWithJobs(jobs)).services);
  expect(screen.getAllByText(/^Job/).map(text => text.props.children)).toEqual([
    'Job 6',
    'Job 5',
    'Job 4',
    'Job 3',
    'Job 2',
  ]);
});

it('refreshes the free count at midnight', async () => {
  const { services } = await launchWithJobs([createJobRecord()]);
  await renderApp(services);
  installFakeTimers();
  await changeAppState('active');
  expect(screen.getByText('1 free print left')).toBeOnTheScreen();

  services.clock.advanceTime(MS_PER_DAY / 2);
  await advanceTimers(MS_PER_DAY / 2);
  expect(screen.getByText('2 free prints left')).toBeOnTheScreen();
});

it('refreshes the entitlement on return to the foreground', async () => {
  const services = await renderApp();
  services.billing.setExpiry('2099-01-01');
  await changeAppState('active');
  expect(await findControl('Premium')).toBeOnTheScreen();
});

it('opens without waiting for the store', async () => {
  const services = await createNodeServices();
  services.billing.getEntitlement = () => new Promise(() => undefined);
  await renderApp(services);
  expect(screen.getByText('2 free prints left')).toBeOnTheScreen();
});

it('offers Open Settings when photo access is denied', async () => {
  const services = await renderApp();
  services.photoPicker.isDenied = true;
  await pressControl('Photos');
  await pressControl('Open Settings');
  expect(services.permissions.openSettingsCount).toBe(1);
});

it('opens the good file and names the bad one', async () => {
  const services = await renderApp();
  services.documentPicker.queueFiles([
    await act(() => createSampleFile('Corrupt.pdf')),
    await act(() => createSampleFile('Itinerary.pdf')),
  ]);
  await pressControl('Documents');
  await findText('Corrupt.pdf: File could not be read');
  await pressControl('OK');
  expect(await findControl('Print 2 sheets')).toBeOnTheScreen();
});

it('offers a retry when the stored data cannot be loaded', async () => {
  const services = await createNodeServices();
  jest
    .spyOn(services.keyValueStorage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('Database is locked.'));
  render(<App services={services} />);
  await findText('Platen could not open your saved data');
  await pressControl('Try again');
  expect(await findText('Nothing printed yet')).toBeOnTheScreen();
});

it('says that a record could not be opened', async () => {
  const services = await createNodeServices();
  await services.keyValueStorage.setItem('job/newer', '{"version":2}');
  await renderApp(services);
  expect(screen.getByText(/^1 saved item could not be opened/)).toBeOnTheScreen();
});
