import { truncate } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { PDFDocument } from '@cantoo/pdf-lib';
import { createDetachedTask, TaskCancelledError } from '@/core/task';
import { importFiles, type ImportResult } from '@/printing/importFiles';
import { MAX_FILE_BYTE_COUNT } from '@/printing/limits';
import type { IncomingFile } from '@/services/FileStorage';
import { createNodeServices, type NodeServices } from '../../../dev/node/createNodeServices';
import { listStoredFiles, writeIncomingFile } from '../support/files';
import { createTestImage } from '../support/images';
import { createCancellingTask, importContents, trackReadByteCount } from '../support/imports';
import { SAMPLE_ASSETS } from '../support/printPages';
import { injectWriteFault } from '../support/writeFaults';

const UNSUPPORTED_MESSAGE = 'Only PNG, JPEG and PDF can be printed';
const DOCX_CONTENT = 'PK\x03\x04 word/document.xml';

let services: NodeServices;
let jpeg: Uint8Array;

beforeEach(async () => {
  services = await createNodeServices();
  jpeg = await createTestImage();
});

function listMessages({ failures }: ImportResult): string[] {
  return failures.map(({ error }) => error.message);
}

function importFile(file: IncomingFile): Promise<ImportResult> {
  const request = { files: [file], origin: 'browser' as const, jobAssets: [] };
  return importFiles(services, request, createDetachedTask());
}

describe('file type', () => {
  test('a JPEG named .pdf is imported as an image', async () => {
    const { assets } = await importFile(await writeIncomingFile('photo.pdf', jpeg));
    expect(assets).toMatchObject([{ mime: 'image/jpeg', kind: 'file', name: 'photo.pdf' }]);
  });

  test('a Word file named .png is rejected', async () => {
    const result = await importFile(await writeIncomingFile('letter.png', DOCX_CONTENT));
    expect(listMessages(result)).toEqual([UNSUPPORTED_MESSAGE]);
  });

  test('an archive that holds a PDF is rejected', async () => {
    const result = await importContents(services, ['PK\x03\x04 a.pdf%PDF-1.7']);
    expect(listMessages(result)).toEqual([UNSUPPORTED_MESSAGE]);
  });

  test('an empty file could not be read', async () => {
    expect(listMessages(await importContents(services, ['']))).toEqual(['File could not be read']);
  });

  test('a WebP from the photo library is converted', async () => {
    const webp = await createTestImage({ format: 'webp' });
    const { assets } = await importContents(services, [webp], { origin: 'library' });
    expect(assets).toMatchObject([{ kind: 'photo', mime: 'image/jpeg', widthPx: 400 }]);
  });

  test.each(['browser', 'share'] as const)(
    'a HEIC by %s gets a hint to use Photos',
    async origin => {
      const { failures } = await importContents(services, ['\0\0\0\x18ftypheic'], { origin });
      expect(failures[0].error.message).toBe(UNSUPPORTED_MESSAGE);
      expect(failures[0].error.hint).toContain('Photos');
    },
  );

  test.each(['browser', 'share'] as const)(
    'a PDF with a password by %s is protected',
    async origin => {
      const document = await PDFDocument.create();
      document.addPage();
      document.encrypt({ userPassword: 'secret', ownerPassword: 'owner' });
      const result = await importContents(services, [await document.save()], { origin });
      expect(listMessages(result)).toEqual(['This PDF is protected and cannot be printed']);
      expect(await listStoredFiles(services)).toEqual([]);
    },
  );
});

describe('several files', () => {
  test('a bad file is named and the others open in order', async () => {
    const { assets, failures } = await importContents(services, [jpeg, DOCX_CONTENT, jpeg]);
    expect(assets.map(asset => asset.name)).toEqual(['file-1', 'file-3']);
    expect(failures.map(failure => failure.name)).toEqual(['file-2']);
  });

  test("only the assets' files remain", async () => {
    const png = await createTestImage({ format: 'png' });
    const { assets } = await importContents(services, [png, jpeg.subarray(0, 700)]);
    expect(await listStoredFiles(services)).toEqual([assets[0].uri]);
  });

  test('progress counts the files', async () => {
    const task = { ...createDetachedTask(), reportProgress: jest.fn() };
    await importContents(services, [jpeg, jpeg], { task });
    expect(task.reportProgress.mock.calls.flat()).toEqual([
      { label: 'Opening 1 of 2', fraction: 0 },
      { label: 'Opening 2 of 2', fraction: 0.5 },
    ]);
  });

  test("cancel leaves no file and releases the picker's copies", async () => {
    const task = createCancellingTask(({ fraction }) => fraction > 0);
    await expect(importContents(services, [jpeg, jpeg, jpeg], { task })).rejects.toThrow(
      TaskCancelledError,
    );
    expect(await listStoredFiles(services)).toEqual([]);
    expect(services.fileStorage.releasedFiles).toHaveLength(3);
  });
});

describe('limits', () => {
  test("the 51st image is refused, counting the job's images", async () => {
    const jobAssets = Array.from({ length: 49 }, () => SAMPLE_ASSETS.image);
    const result = await importContents(services, [jpeg, jpeg], { jobAssets });
    expect(result.assets).toHaveLength(1);
    expect(listMessages(result)).toEqual(['One job can hold up to 50 images']);
  });

  test('scanned pages do not count towards the 50 images', async () => {
    const scanPage = { ...SAMPLE_ASSETS.image, kind: 'scanPage' as const };
    const jobAssets = Array.from({ length: 60 }, () => scanPage);
    expect((await importContents(services, [jpeg], { jobAssets })).failures).toEqual([]);
  });

  test('a file that reports over 100 MB is refused without a copy', async () => {
    const copyFile = jest.spyOn(services.fileStorage, 'importFile');
    const file = await writeIncomingFile('large.jpg', jpeg);
    const result = await importFile({ ...file, byteCount: MAX_FILE_BYTE_COUNT + 1 });
    expect(listMessages(result)).toEqual(['Files over 100 MB cannot be printed']);
    expect(copyFile).not.toHaveBeenCalled();
  });

  test('a file over 100 MB that reports no size is refused without a read', async () => {
    const getReadByteCount = trackReadByteCount(services);
    const { uri, name } = await writeIncomingFile('large.jpg', jpeg);
    await truncate(fileURLToPath(uri), MAX_FILE_BYTE_COUNT + 1);
    expect(listMessages(await importFile({ uri, name }))).toEqual([
      'Files over 100 MB cannot be printed',
    ]);
    expect(getReadByteCount()).toBe(0);
  });
});

test.each([
  ['the copy', 0],
  ['the resize', 1],
  ['the final JPEG', 2],
])('a full disk at %s is reported and leaves no file', async (_step, writeIndex) => {
  const png = await createTestImage({ format: 'png' });
  injectWriteFault(services, writeIndex, 'storageFull');
  const result = await importContents(services, [png]);
  expect(listMessages(result)).toEqual(['Your device is out of storage']);
  expect(await listStoredFiles(services)).toEqual([]);
});
