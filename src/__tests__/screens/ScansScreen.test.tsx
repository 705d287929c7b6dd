import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, type HeadlessApp } from '../support/printJobs';
import { findControl, findText, pressControl, renderApp, WAIT_OPTIONS } from '../support/renderApp';
import { loadSavedScans } from '../support/scanScreens';
import { addPage, editPages, getScan, SCAN_ID } from '../support/scans';

let app: HeadlessApp;

beforeEach(async () => {
  app = await launchApp();
});

async function openScans(): Promise<void> {
  await renderApp(app.services);
  await pressControl(/^Your scans/);
}

async function storeLease(): Promise<void> {
  await addPage(app);
  await addPage(app);
  await app.stores.scans.getState().renameScan(SCAN_ID, 'Lease');
}

it('shows the empty state', async () => {
  await openScans();

  expect(await findText('No scans — tap Scan')).toBeOnTheScreen();
});

describe('the list', () => {
  beforeEach(async () => {
    await storeLease();
    await addPage(app, {}, 'other');
    await openScans();
  });

  it('filters by title', async () => {
    fireEvent.changeText(await findControl('Search scans'), 'lea');

    expect(screen.getAllByLabelText(/ · Today$/)).toEqual([
      screen.getByLabelText('Lease, 2 pages · Today'),
    ]);
  });

  it('says when no title matches', async () => {
    fireEvent.changeText(await findControl('Search scans'), 'receipt');

    expect(await findText('No matching scans')).toBeOnTheScreen();
  });

  it('renames a scan', async () => {
    await pressControl('More for Lease');
    await pressControl('Rename');
    fireEvent.changeText(await findControl('Name'), 'Tenancy');
    await pressControl('Save');

    expect(await findText('Tenancy')).toBeOnTheScreen();
  });

  it('deletes a scan after confirmation', async () => {
    await pressControl('More for Lease');
    await pressControl('Delete');
    await pressControl('Delete scan');

    await waitFor(() => expect(screen.queryByText('Lease')).not.toBeOnTheScreen(), WAIT_OPTIONS);
  });

  it('opens Print Preview', async () => {
    await pressControl('More for Lease');
    await pressControl('Print');

    expect(await findControl('Print 2 sheets')).toBeOnTheScreen();
  });
});

it('offers to review the pages of an interrupted scan', async () => {
  await storeLease();
  await openScans();
  await pressControl(/^Lease,/);
  await findText('2 pages are not cropped yet');

  await pressControl('Review');

  expect(await findText('Check the edges')).toBeOnTheScreen();
});

describe('a document', () => {
  beforeEach(async () => {
    await storeLease();
    await editPages(app, [{}, {}]);
    await openScans();
    await pressControl(/^Lease,/);
  });

  it('moves a page later', async () => {
    const [first, second] = getScan(app).pages;

    await pressControl('Reorder');
    await pressControl('Move page 1 later');

    await waitFor(
      async () =>
        expect(await loadSavedScans(app.services)).toMatchObject([{ pages: [second, first] }]),
      WAIT_OPTIONS,
    );
  });

  it('returns from Save in the editor', async () => {
    await pressControl('Edit page 2');
    await pressControl('Rotate');

    await pressControl('Save');

    expect(await findControl('Reorder')).toBeOnTheScreen();
  });

  it('continues at the next page number in the camera', async () => {
    await pressControl('Add page');

    expect(await findText('Page 3')).toBeOnTheScreen();
  });

  it('closes when its scan is deleted', async () => {
    await pressControl('More');
    await pressControl('Delete');
    await pressControl('Delete scan');

    expect(await findText('No scans — tap Scan')).toBeOnTheScreen();
  });
});
