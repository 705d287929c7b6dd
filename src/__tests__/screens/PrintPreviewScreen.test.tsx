import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { IncomingFile } from '@/services/FileStorage';
import type { NodeServices } from '../../../dev/node/createNodeServices';
import { createSampleFile } from '../../../dev/node/createSampleFile';
import { listStoredFiles } from '../support/files';
import {
  findControl,
  findText,
  layOutMeasuredViews,
  pressControl,
  renderApp,
  WAIT_OPTIONS,
} from '../support/renderApp';

async function openItinerary(): Promise<NodeServices> {
  const services = await renderApp();
  services.documentPicker.queueFiles([await act(() => createSampleFile('Itinerary.pdf'))]);
  await pressControl('Documents');
  await findControl('Print 2 sheets');
  return services;
}

function typeCopies(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Copies'), text);
}

it('mounts only the first sheets of a long job', async () => {
  await openItinerary();
  typeCopies('99');
  await layOutMeasuredViews();
  expect(screen.getByLabelText('Sheet 1 of 198')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Sheet \d+ of/).length).toBeLessThan(10);
});

it.each(['', '0', '.'])('reads typed copies of %j as one copy', async text => {
  await openItinerary();
  await pressControl('More copies');
  typeCopies(text);
  expect(await findControl('Print 2 sheets')).toBeOnTheScreen();
});

it('stops the stepper at 99 copies', async () => {
  await openItinerary();
  typeCopies('99');
  expect(await findControl('More copies')).toBeDisabled();
});

it('announces a new sheet count', async () => {
  await openItinerary();
  await pressControl('2');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 sheet');
});

it('asks before printing more than 100 sheets', async () => {
  const services = await openItinerary();
  typeCopies('51');
  await pressControl('Print 102 sheets');
  await findText('Print 102 sheets?');
  await pressControl('Cancel');
  expect(services.printDialog.requests).toEqual([]);
});

it('confirms a print and returns to Home', async () => {
  await openItinerary();
  await pressControl('Print 2 sheets');
  await findText('Sent 2 sheets to print');
  expect(await findControl(/^Itinerary.pdf, Completed/)).toBeOnTheScreen();
});

it('shows a printer error and stays open', async () => {
  const services = await openItinerary();
  services.printDialog.queueResult({ status: 'failed', message: 'The printer is offline' });
  await pressControl('Print 2 sheets');
  await findText('The printer is offline');
  await pressControl('OK');
  expect(await findControl('Print 2 sheets')).toBeEnabled();
});

it('shows the render error and keeps the draft', async () => {
  const services = await openItinerary();
  jest
    .spyOn(services.pdfRasterizer, 'rasterizePage')
    .mockRejectedValue(new Error('Out of memory.'));
  await pressControl('Black & white');
  await pressControl('Print 2 sheets');
  await findText('Could not prepare the file — try again');
  await pressControl('OK');
  expect(await findControl('Black & white')).toBeChecked();
});

it('cancels a long render from the progress dialog', async () => {
  const services = await openItinerary();
  const { rasterizePage } = services.pdfRasterizer;
  let resumeRender!: () => void;
  const renderGate = new Promise<void>(resolve => (resumeRender = resolve));
  services.pdfRasterizer.rasterizePage = request => renderGate.then(() => rasterizePage(request));
  await pressControl('Black & white');
  await pressControl('Print 2 sheets');
  await findText('Preparing page 1 of 2');
  await pressControl('Cancel');
  resumeRender();

  await waitFor(() => expect(screen.getByLabelText('Print 2 sheets')).toBeEnabled(), WAIT_OPTIONS);
  expect(services.printDialog.requests).toEqual([]);
});

it('disables Print when no page is included', async () => {
  await openItinerary();
  await pressControl('All 2 pages');
  await pressControl('Select none');
  await pressControl('Done');
  expect(await findControl('Print')).toBeDisabled();
});

it('explains a page range that it cannot read', async () => {
  await openItinerary();
  await pressControl('All 2 pages');
  fireEvent.changeText(await findControl('Page range'), 'first two');
  await pressControl('Apply');
  expect(await findText('Enter page numbers or ranges, like 3-5, 8')).toBeOnTheScreen();
});

it('steps through the sheets in the zoom screen', async () => {
  await openItinerary();
  await layOutMeasuredViews();
  await pressControl('Sheet 1 of 2');
  await layOutMeasuredViews();
  await pressControl('Next sheet');
  expect(screen.getByRole('heading', { name: 'Sheet 2 of 2' })).toBeOnTheScreen();
});

it('deletes the imported files when it closes', async () => {
  const services = await openItinerary();
  await pressControl('Back');
  await waitFor(async () => expect(await listStoredFiles(services)).toEqual([]), WAIT_OPTIONS);
});

it('deletes added files that the picker delivers after it has closed', async () => {
  const services = await openItinerary();
  let deliverFiles!: (files: IncomingFile[]) => void;
  services.photoPicker.pickPhotos = () =>
    new Promise(resolve => (deliverFiles = files => resolve({ status: 'picked', files })));
  await pressControl('All 2 pages');
  await pressControl('Add');
  await pressControl('Photos');
  await pressControl('Done');
  await pressControl('Back');
  const file = await act(() => createSampleFile('Sunset.jpg'));
  await act(async () => deliverFiles([file]));

  await waitFor(() => expect(services.fileStorage.releasedFiles).toContain(file), WAIT_OPTIONS);
  await waitFor(async () => expect(await listStoredFiles(services)).toEqual([]), WAIT_OPTIONS);
});
