import { act, fireEvent, screen } from '@testing-library/react-native';
import { FULL_QUAD } from '@/scanning/pageEdit';
import { createNodeServices, type NodeServices } from '../../../dev/node/createNodeServices';
import { writeIncomingFile } from '../support/files';
import { changeAppState, findControl, findText, pressControl } from '../support/renderApp';
import {
  captureBatch,
  capturePage,
  loadSavedScans,
  openScanner,
  takePhoto,
} from '../support/scanScreens';
import { createPhoto } from '../support/scans';

let services: NodeServices;

beforeEach(async () => {
  services = await createNodeServices();
});

describe('without a live view', () => {
  it('explains the permission while the system asks', async () => {
    services.permissions.promptAnswer = new Promise(() => undefined);

    await openScanner(services);

    expect(await findText('Allow camera access')).toBeOnTheScreen();
  });

  it('opens Settings when access is denied', async () => {
    services.permissions.cameraStatus = 'denied';
    await openScanner(services);

    await pressControl('Open Settings');

    expect(services.permissions.openSettingsCount).toBe(1);
  });

  it('starts the camera when the user returns with access', async () => {
    services.permissions.cameraStatus = 'denied';
    await openScanner(services);
    await findText('Camera access is off');

    services.permissions.cameraStatus = 'granted';
    await changeAppState('active');

    expect(await findControl('Take photo')).toBeEnabled();
  });

  it('makes a scan from library photos when there is no camera', async () => {
    services.camera.status = { state: 'unavailable' };
    services.photoPicker.queueFiles([
      await act(() => createPhoto()),
      await act(() => createPhoto()),
    ]);
    await openScanner(services);

    await pressControl('Choose photos');

    expect(await findText('Page 1 of 2')).toBeOnTheScreen();
  });

  it('restarts a camera that stopped', async () => {
    services.camera.status = { state: 'failed' };
    await openScanner(services);
    await findText('The camera stopped');

    services.camera.status = { state: 'ready', hasTorch: false };
    await pressControl('Try again');

    expect(await findControl('Take photo')).toBeEnabled();
  });
});

describe('the camera', () => {
  beforeEach(() => openScanner(services));

  it('switches the torch on', async () => {
    await pressControl('Torch');

    expect(services.camera.viewState?.isTorchOn).toBe(true);
  });

  it('focuses where the user taps', async () => {
    const viewfinder = await screen.findByTestId('viewfinder');

    fireEvent(viewfinder, 'responderRelease', { nativeEvent: { locationX: 30, locationY: 40 } });

    expect(services.camera.focusPoints).toEqual([{ x: 30, y: 40 }]);
  });

  it('stops in the background', async () => {
    await findControl('Torch');

    await changeAppState('background');

    expect(services.camera.viewState?.isActive).toBe(false);
  });

  it('stops under Scan Edit', async () => {
    await capturePage(services);

    expect(services.camera.viewState).toBeUndefined();
  });

  it('stores a capture before the user saves it', async () => {
    await capturePage(services);

    expect(await loadSavedScans(services)).toMatchObject([{ pages: [{ quad: FULL_QUAD }] }]);
  });

  it('gives haptic feedback at the shutter', async () => {
    await capturePage(services);

    expect(services.haptics.effects).toContain('impact');
  });

  it('takes the photo at the second attempt after a capture error', async () => {
    await findControl('Torch');
    await pressControl('Take photo');
    await findText('The photo could not be taken — try again');

    await takePhoto(services);

    expect(await findText('Page 1 of 1')).toBeOnTheScreen();
  });

  it('names a bad library photo and keeps the others', async () => {
    services.photoPicker.queueFiles([
      await act(() => writeIncomingFile('blank.jpg', '')),
      await act(() => createPhoto()),
    ]);

    await pressControl('Photos');
    await findText('blank.jpg: File could not be read');
    await pressControl('OK');

    expect(await findText('Page 1 of 1')).toBeOnTheScreen();
  });

  it('says where the pages are when the user closes it', async () => {
    await captureBatch(services, 1);

    await pressControl('Close');

    expect(await findText('Saved to Your scans')).toBeOnTheScreen();
  });

  it('offers no third side of an ID card', async () => {
    await pressControl('ID card');
    await capturePage(services);
    await pressControl('Scan back');
    await capturePage(services);

    await pressControl('Back');

    expect(await findControl('Take photo')).toBeDisabled();
  });
});

describe('Done after a batch', () => {
  beforeEach(async () => {
    await openScanner(services);
    await captureBatch(services, 2, 'page');
    await pressControl('Done');
    await findControl('Page 2, Edges found');
  });

  const listSavedQuads = async () =>
    (await loadSavedScans(services))[0].pages.map(page => page.quad);

  it('crops nothing before the user accepts the outlines', async () => {
    expect(await listSavedQuads()).toEqual([FULL_QUAD, FULL_QUAD]);
  });

  it('crops every page with Crop all', async () => {
    await pressControl('Crop all');
    await findControl('Print 2 sheets');

    expect(await listSavedQuads()).not.toContainEqual(FULL_QUAD);
  });

  it('keeps the whole photos with Don’t crop', async () => {
    await pressControl('Don’t crop');
    await findControl('Print 2 sheets');

    expect(await listSavedQuads()).toEqual([FULL_QUAD, FULL_QUAD]);
  });

  it('returns to the review after one page is adjusted', async () => {
    await pressControl('Page 1, Edges found');
    await findControl('Reset');

    await pressControl('Save');

    expect(await findControl('Page 1, Checked')).toBeOnTheScreen();
  });
});
