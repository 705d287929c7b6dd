import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PrintJob } from '@/printing/printJob';
import { createJobRecord, launchWithJobs } from '../support/printJobs';
import { createOptions } from '../support/printPages';
import { findControl, findText, pressControl, pressTab, renderApp } from '../support/renderApp';

const FAILED_JOB = createJobRecord({
  id: 'failed',
  title: 'Tax form.pdf',
  status: 'failed',
  errorMessage: 'The printer is offline',
  pageCount: 6,
  options: createOptions({ color: 'mono', copies: 2 }),
  createdAt: '2027-01-06T17:48:00Z',
});

async function openHistory(jobs: PrintJob[]): Promise<void> {
  await renderApp((await launchWithJobs(jobs)).services);
  await pressTab('History');
}

it('has an empty state', async () => {
  await openHistory([]);
  expect(await findText('No prints yet')).toBeOnTheScreen();
});

it('groups the jobs by day', async () => {
  await openHistory([FAILED_JOB, createJobRecord()]);
  const texts = screen.getAllByText(/^(Today|Yesterday)$|\.pdf$/).map(text => text.props.children);
  expect(texts).toEqual(['Today', 'Boarding pass.pdf', 'Yesterday', 'Tax form.pdf']);
});

it('shows a job’s status, source, pages, time, options and error', async () => {
  await openHistory([FAILED_JOB]);
  expect(
    screen.getByLabelText(
      'Tax form.pdf, Failed, Document · 6 pages · 17:48, A4 · Black & white · 2 copies, The printer is offline',
    ),
  ).toBeOnTheScreen();
});

it('filters by status', async () => {
  await openHistory([FAILED_JOB, createJobRecord()]);
  await pressControl('Failed');
  expect(screen.getAllByText(/\.pdf$/).map(text => text.props.children)).toEqual(['Tax form.pdf']);
});

it('explains why a job of a deleted scan cannot be reprinted', async () => {
  await openHistory([createJobRecord({ sourceType: 'scan', assets: [] })]);
  await pressControl(/Scan deleted$/);
  expect(await findText('This scan was deleted')).toBeOnTheScreen();
});

it('opens one preview when a job is tapped twice', async () => {
  await openHistory([createJobRecord()]);
  const row = await findControl(/^Boarding pass.pdf/);
  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  expect(screen.getAllByLabelText('Share as PDF', { includeHiddenElements: true })).toHaveLength(1);
});
