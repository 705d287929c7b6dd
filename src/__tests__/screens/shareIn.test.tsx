import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { createNodeServices, type NodeServices } from '../../../dev/node/createNodeServices';
import { createSampleFile } from '../../../dev/node/createSampleFile';
import type { SampleName } from '../../../dev/samples/samples';
import {
  changeAppState,
  findControl,
  findText,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function shareSample(
  services: NodeServices,
  sampleName: SampleName,
  name: string = sampleName,
): Promise<void> {
  const file = { ...(await act(() => createSampleFile(sampleName))), name };
  await act(async () => services.shareReceiver.deliverShare({ type: 'files', files: [file] }));
}

it('opens the share that launched the app, and a later share, once each', async () => {
  const services = await createNodeServices();
  await shareSample(services, 'Sunset.jpg');
  render(<App services={services} />);
  await findText('Sunset.jpg');
  await pressControl('Back');

  await changeAppState('background');
  await shareSample(services, 'Itinerary.pdf');
  await changeAppState('active');
  await findText('Itinerary.pdf');
  await pressControl('Back');
  expect(await findText('Nothing printed yet')).toBeOnTheScreen();
});

it('refuses a protected PDF', async () => {
  await shareSample(await renderApp(), 'Protected.pdf');
  expect(await findText('This PDF is protected and cannot be printed')).toBeOnTheScreen();
});

it('stores a file under a generated name, whatever the sender calls it', async () => {
  const services = await renderApp();
  await shareSample(services, 'Sunset.jpg', '../../records.pdf');
  await findControl('Print 1 sheet');
  expect(await act(() => services.fileStorage.listFiles('assets'))).toEqual([
    expect.stringMatching(/^assets\/\w+\.jpg$/),
  ]);
});

it('returns to an open note with its text', async () => {
  const services = await renderApp();
  await act(async () => services.shareReceiver.deliverShare({ type: 'text', text: 'Milk' }));
  fireEvent.changeText(await findControl('Note text'), 'Milk and eggs');
  await shareSample(services, 'Sunset.jpg');
  await findControl('Print 1 sheet');
  await pressControl('Back');
  expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Milk and eggs');
});

it('opens a shared text file as a note', async () => {
  await shareSample(await renderApp(), 'Packing list.txt');
  expect(await findControl('Note text')).toHaveDisplayValue(/Packing list/);
});

it('opens a PDF by its signature although it is named as a text file', async () => {
  await shareSample(await renderApp(), 'Itinerary.pdf', 'Itinerary.txt');
  expect(await findControl('Print 2 sheets')).toBeOnTheScreen();
});
