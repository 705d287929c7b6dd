import { PDFDocument, type EncryptionAlgorithm, type SecurityOptions } from '@cantoo/pdf-lib';
import { createDetachedTask } from '@/core/task';
import { buildPrintFile } from '@/printing/buildPrintFile';
import { MAX_DECRYPTED_BYTE_COUNT } from '@/printing/limits';
import { PROTECTED_PDF_MESSAGE } from '@/printing/messages';
import { createNodeServices, type NodeServices } from '../../../../dev/node/createNodeServices';
import { readStoredFile } from '../../support/files';
import { RED, expectColorAt } from '../../support/images';
import { trackReadByteCount } from '../../support/imports';
import { inspectPdfPages } from '../../support/pdfs';
import { createContent, createRedPdf } from '../../support/printContent';
import {
  createPageObjects,
  formatPdf,
  getImportMessage,
  importPdfAsset,
  renderImportedPage,
  toBinaryString,
} from '../../support/rawPdfs';

let services: NodeServices;

beforeEach(async () => {
  services = await createNodeServices();
});

const OWNER_ONLY: SecurityOptions = {
  ownerPassword: 'owner',
  permissions: { printing: 'highResolution' },
  allowWeakCryptography: true,
};

/** pdf-lib's encryption shares no code with the app's decryption. */
async function createEncryptedPdf(
  options: SecurityOptions,
  editDocument?: (document: PDFDocument) => void,
): Promise<Uint8Array> {
  const document = await PDFDocument.load(await createRedPdf(2));
  document.encrypt({ ...OWNER_ONLY, ...options });
  editDocument?.(document);
  return document.save();
}

describe.each<EncryptionAlgorithm>(['RC4-40', 'RC4-128', 'AES-128', 'AES-256'])('%s', algorithm => {
  test('a file with only an owner password is decrypted', async () => {
    const asset = await importPdfAsset(services, await createEncryptedPdf({ algorithm }));
    const pages = await inspectPdfPages(await readStoredFile(services, asset.uri));
    expect(pages.map(page => page.text)).toEqual(['Page 1', 'Page 2']);
  });

  test('a file with a user password is protected', async () => {
    const file = await createEncryptedPdf({ algorithm, userPassword: 'user' });
    expect(await getImportMessage(services, file)).toBe(PROTECTED_PDF_MESSAGE);
  });

  test('a file that denies printing is protected', async () => {
    const file = await createEncryptedPdf({ algorithm, permissions: { copying: true } });
    expect(await getImportMessage(services, file)).toBe(PROTECTED_PDF_MESSAGE);
  });
});

test('a string in a resource is decrypted', async () => {
  const file = await createEncryptedPdf({ algorithm: 'AES-128' }, document => {
    const { context } = document;
    const imageRef = context.nextRef();
    // pdf-lib leaves the strings in a stream's dictionary unencrypted.
    const palette = context.security?.getEncryptFn(imageRef.objectNumber, 0)(Uint8Array.from(RED));
    const entries = { Subtype: 'Image', Width: 1, Height: 1, BitsPerComponent: 8 };
    const colorSpace = ['Indexed', 'DeviceRGB', 0, palette];
    context.assign(
      imageRef,
      context.stream(Uint8Array.of(0), { ...entries, ColorSpace: colorSpace }),
    );
    const page = document.insertPage(0, [10, 10]);
    const name = page.node.newXObject('Image', imageRef);
    page.node.addContentStream(context.register(context.stream(`10 0 0 10 0 0 cm ${name} Do`)));
  });
  expectColorAt(await renderImportedPage(services, file), 0.5, 0.5, RED);
});

test('an encrypted file with broken cross-references is decrypted', async () => {
  const file = toBinaryString(await createEncryptedPdf({ algorithm: 'AES-128' }));
  const image = await renderImportedPage(services, file.replace(/startxref\n\d+/, 'startxref\n1'));
  expectColorAt(image, 0.5, 0.5, RED);
});

test('the encrypted original is not kept', async () => {
  const asset = await importPdfAsset(services, await createEncryptedPdf({ algorithm: 'RC4-128' }));
  expect(asset.originalUri).toBeUndefined();
});

test('a file encrypted for a certificate is protected', async () => {
  const file = formatPdf(createPageObjects(), undefined, '/Encrypt<</Filter/Adobe.PubSec/P -4>>');
  expect(await getImportMessage(services, file)).toBe(PROTECTED_PDF_MESSAGE);
});

test('a file that encrypts only its attachments opens', async () => {
  const entry = '/Encrypt<</Filter/Standard/V 5/R 6/P -4/StmF/Identity/StrF/Identity/EFF/StdCF>>';
  const file = formatPdf(createPageObjects(), undefined, entry);
  expectColorAt(await renderImportedPage(services, file), 0.1, 0.1, RED);
});

describe('over 10 MB', () => {
  let file: Uint8Array;

  beforeAll(async () => {
    file = await createEncryptedPdf({ algorithm: 'RC4-128' }, ({ context }) => {
      context.register(context.stream(new Uint8Array(MAX_DECRYPTED_BYTE_COUNT)));
    });
  });

  test('the import reads only the structure', async () => {
    const getReadByteCount = trackReadByteCount(services);
    await importPdfAsset(services, file);
    expect(getReadByteCount()).toBeLessThan(500_000);
  });

  test('the whole file is passed through', async () => {
    const content = createContent([await importPdfAsset(services, file)]);
    const { path } = await buildPrintFile(services, content, createDetachedTask());
    expect(Buffer.compare(await readStoredFile(services, path), file)).toBe(0);
  });

  test.each([{ perSheet: 2 }, { color: 'mono' }, { copies: 2 }] as const)(
    'the option %j gets a message that names the limit',
    async options => {
      const content = createContent([await importPdfAsset(services, file)], options);
      await expect(buildPrintFile(services, content, createDetachedTask())).rejects.toThrow(
        'Encrypted PDFs over 10 MB',
      );
    },
  );
});
