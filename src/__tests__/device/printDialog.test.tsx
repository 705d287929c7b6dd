import { NativeModules } from 'react-native';
import { printDialog } from '@/device/printDialog';
import { PAPERS } from '@/printing/paper';
import type { PrintRequest } from '@/services/PrintDialog';
import { CACHE_DIRECTORY, IS_IOS } from './nativeDisk';

jest.mock('react-native-blob-util/utils/nativeModule', () =>
  jest.requireActual('./blobUtilModule'),
);

const REQUEST: PrintRequest = {
  path: 'cache/job.pdf',
  jobName: 'Holiday',
  paper: PAPERS['4x6'],
  orientation: 'landscape',
  color: 'mono',
  isDuplex: true,
};

const print = jest.fn();
NativeModules.RNPrint = { print };

beforeEach(() => print.mockImplementation(async ({ jobName }) => jobName));

test("the dialog gets a plain path and the job's settings", async () => {
  await printDialog.printFile(REQUEST);
  expect(print).toHaveBeenLastCalledWith({
    filePath: `${CACHE_DIRECTORY}/platen/job.pdf`,
    jobName: 'Holiday',
    isLandscape: true,
    isMonochrome: true,
    isDuplex: true,
    paperName: '4x6',
    paperSize: { width: 288, height: 432 },
    isPhoto: true,
  });
});

test('an accepted job is completed', async () => {
  expect(await printDialog.printFile(REQUEST)).toEqual({ status: 'completed' });
});

test('an accepted job without a name is completed', async () => {
  expect(await printDialog.printFile({ ...REQUEST, jobName: '' })).toEqual({ status: 'completed' });
});

test('dismissing the dialog cancels the job', async () => {
  print.mockResolvedValue(IS_IOS ? undefined : null);
  expect(await printDialog.printFile(REQUEST)).toEqual({ status: 'cancelled' });
});

test("a rejection fails the job with the system's message", async () => {
  const message = IS_IOS ? 'The printer is offline.' : 'The print service reported an error';
  print.mockRejectedValue(new Error(message));
  expect(await printDialog.printFile(REQUEST)).toEqual({ status: 'failed', message });
});
