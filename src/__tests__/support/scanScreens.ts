import { act, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import type { Point } from '@/core/geometry';
import { CROP_MARGIN } from '@/hooks/scans/useQuadDrag';
import type { ScanDoc } from '@/scanning/scanDoc';
import { createAppStores } from '@/store/createAppStores';
import type { NodeServices } from '../../../dev/node/createNodeServices';
import { createSampleFile } from '../../../dev/node/createSampleFile';
import {
  findControl,
  findText,
  layOutMeasuredViews,
  pressControl,
  renderApp,
  WAIT_OPTIONS,
} from './renderApp';
import { createPhoto } from './scans';

/** The editor shows `createPhoto`'s 4:3 photo at this size. */
const PHOTO_SIZE = { width: 400, height: 300 };

export async function openScanner(services?: NodeServices): Promise<NodeServices> {
  const appServices = await renderApp(services);
  await pressControl(/^Scan\b/);
  return appServices;
}

/** Photographs a tilted page on a desk, or a small test image that has no page in it. */
export async function takePhoto(
  services: NodeServices,
  subject: 'page' | 'noPage' = 'noPage',
): Promise<void> {
  await findControl('Torch');
  const photo = await act(() =>
    subject === 'page'
      ? createSampleFile('Lease on desk.jpg')
      : createPhoto({ color: [200, 40, 40] }),
  );
  services.camera.queuePhotos([photo]);
  await pressControl('Take photo');
}

export async function waitForEditor(): Promise<void> {
  await findControl('Rotate');
  await layOutMeasuredViews(
    PHOTO_SIZE.width + 2 * CROP_MARGIN,
    PHOTO_SIZE.height + 2 * CROP_MARGIN,
  );
}

export async function waitForDetection(): Promise<void> {
  await waitFor(
    () => expect(screen.queryByText('Finding the edges…')).not.toBeOnTheScreen(),
    WAIT_OPTIONS,
  );
}

export async function capturePage(
  services: NodeServices,
  subject?: 'page' | 'noPage',
): Promise<void> {
  await takePhoto(services, subject);
  await waitForEditor();
  await waitForDetection();
}

/** Captures `pageCount` pages in Batch mode and stays in the camera. */
export async function captureBatch(
  services: NodeServices,
  pageCount: number,
  subject?: 'page' | 'noPage',
): Promise<void> {
  await pressControl('Batch');
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    await takePhoto(services, subject);
    await findText(`Page ${pageNumber + 1}`);
    await findText('Scan every page, then tap Done');
  }
}

/** `start` and `end` are normalised to the photo. */
export async function dragQuad(start: Point, end: Point): Promise<void> {
  const toTouch = ({ x, y }: Point) => ({
    x: CROP_MARGIN + x * PHOTO_SIZE.width,
    y: CROP_MARGIN + y * PHOTO_SIZE.height,
  });
  const gesture = createGestureController('crop-drag');
  await act(async () => {
    gesture.begin(toTouch(start));
    gesture.activate(toTouch(start));
    gesture.update(toTouch(end));
    gesture.end(toTouch(end));
  });
}

/** Reads the scans as the next launch would find them. */
export async function loadSavedScans(services: NodeServices): Promise<ScanDoc[]> {
  const { scans } = createAppStores(services);
  // The screens can finish rendering images meanwhile.
  await act(() => scans.getState().loadScans());
  return scans.getState().scans;
}
