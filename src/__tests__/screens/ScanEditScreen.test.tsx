import { fireEvent, screen } from '@testing-library/react-native';
import { FULL_QUAD } from '@/scanning/pageEdit';
import type { ScanPage } from '@/scanning/scanDoc';
import { StorageFullError } from '@/services/FileStorage';
import type { NodeServices } from '../../../dev/node/createNodeServices';
import { findControl, findText, pressControl } from '../support/renderApp';
import {
  capturePage,
  dragQuad,
  loadSavedScans,
  openScanner,
  takePhoto,
  waitForDetection,
  waitForEditor,
} from '../support/scanScreens';

let services: NodeServices;

beforeEach(async () => {
  services = await openScanner();
});

async function savePages(): Promise<ScanPage[]> {
  await pressControl('Save');
  await findText('Scans');
  return (await loadSavedScans(services))[0].pages;
}

/** Holds every image load, and so page detection, until the returned function is called. */
function holdImageLoading(): () => void {
  const { Data } = services.skia;
  const loadData = Data.fromURI.bind(Data);
  let release = (): void => undefined;
  const released = new Promise<void>(resolve => (release = resolve));
  const spy = jest
    .spyOn(Data, 'fromURI')
    .mockImplementation(uri => released.then(() => loadData(uri)));
  return () => {
    spy.mockRestore();
    release();
  };
}

describe('the quad', () => {
  it('starts on the detected page', async () => {
    await capturePage(services, 'page');

    const [{ quad }] = await savePages();

    expect(quad).not.toEqual(FULL_QUAD);
  });

  it('starts on the whole image when no page is found', async () => {
    await capturePage(services, 'noPage');

    expect(await savePages()).toMatchObject([{ quad: FULL_QUAD }]);
  });

  it('keeps an adjustment made before detection finishes', async () => {
    const releaseDetection = holdImageLoading();
    await takePhoto(services, 'page');
    await waitForEditor();

    fireEvent(screen.getByLabelText('Top left corner'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveRight' },
    });
    releaseDetection();
    await waitForDetection();

    expect(await savePages()).toMatchObject([{ quad: [{ x: 0.02, y: 0 }, ...FULL_QUAD.slice(1)] }]);
  });

  it('follows a drag of a corner', async () => {
    await capturePage(services);

    await dragQuad({ x: 0, y: 0 }, { x: 0.25, y: 0.1 });

    expect(await findControl('Top left corner')).toHaveAccessibilityValue({
      text: '25% from the left, 10% from the top',
    });
  });

  it('is stored in the coordinates of the original after a rotation', async () => {
    await capturePage(services);
    await pressControl('Rotate');
    await pressControl('Rotate');

    await dragQuad({ x: 0.5, y: 0 }, { x: 0.5, y: 0.25 });

    const [{ quad }] = await savePages();
    expect(quad.map(corner => corner.y)).toEqual([0, 0, 0.75, 0.75]);
  });

  it('resets to the whole image', async () => {
    await capturePage(services, 'page');

    await pressControl('Reset');

    expect(await savePages()).toMatchObject([{ quad: FULL_QUAD }]);
  });
});

describe('Straighten', () => {
  it('is off and suggested for a tilted page', async () => {
    await capturePage(services, 'page');

    expect(await findControl('Straighten')).not.toBeChecked();
    expect(await findControl('Straighten it')).toBeOnTheScreen();
  });

  it('is remembered for the next page', async () => {
    await capturePage(services);
    await pressControl('Straighten');
    await pressControl('Add page');

    await capturePage(services);

    expect(await findControl('Straighten')).toBeChecked();
  });
});

describe('with two pages', () => {
  beforeEach(async () => {
    await capturePage(services);
    await pressControl('Add page');
    await capturePage(services);
  });

  it('keeps the edits of each page while the user moves between them', async () => {
    await pressControl('Rotate');
    await pressControl('Previous page');
    await pressControl('Grayscale');

    expect(await savePages()).toMatchObject([
      { rotation: 0, filter: 'grayscale' },
      { rotation: 90, filter: 'original' },
    ]);
  });

  it('applies a filter to all pages', async () => {
    await pressControl('Document');
    await pressControl('Apply to all pages');

    expect(await savePages()).toMatchObject([{ filter: 'document' }, { filter: 'document' }]);
  });

  it('replaces only the retaken page', async () => {
    const [{ pages: oldPages }] = await loadSavedScans(services);

    await pressControl('Retake');
    await findText('Retake page 2');
    await capturePage(services);

    const pages = await savePages();
    expect(pages.map((page, index) => page.id === oldPages[index].id)).toEqual([true, false]);
  });

  it('shows the remaining page after a deletion', async () => {
    await pressControl('Delete page');
    await findText('Delete page 2?');
    await pressControl('Delete page');

    expect(await findText('Page 1 of 1')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  beforeEach(() => capturePage(services));

  it('returns to the camera without a question when nothing changed', async () => {
    await pressControl('Back');

    expect(await findText('Page 2')).toBeOnTheScreen();
  });

  it.each([
    ['Save changes', 90],
    ['Discard changes', 0],
  ])('asks about an unsaved edit, and honours %s', async (choice, rotation) => {
    await pressControl('Rotate');

    await pressControl('Back');
    await pressControl(choice);

    await findText('Page 2');
    expect(await loadSavedScans(services)).toMatchObject([{ pages: [{ rotation }] }]);
  });

  it('keeps the edit for another attempt when the save fails', async () => {
    await pressControl('Rotate');
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(new StorageFullError());

    await pressControl('Save');
    await findText('Your device is out of storage');
    await pressControl('OK');

    expect(await savePages()).toMatchObject([{ rotation: 90 }]);
  });

  it('opens Print Preview with Done, also after an edit', async () => {
    await pressControl('Rotate');

    await pressControl('Done');

    expect(await findControl('Print 1 sheet')).toBeOnTheScreen();
  });

  it('returns to the camera when the only page is deleted', async () => {
    await pressControl('Delete page');
    await findText('It is the only page, so the scan will be deleted too.');
    await pressControl('Delete page');

    expect(await findText('Page 1')).toBeOnTheScreen();
  });
});
