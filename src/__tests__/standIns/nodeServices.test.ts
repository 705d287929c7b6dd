import { PDFDocument, rgb } from '@cantoo/pdf-lib';
import { createNodeServices, type NodeServices } from '../../../dev/node/createNodeServices';
import { readStoredFile, writeStoredFile } from '../support/files';
import {
  BLUE,
  createTestImage,
  decodeImage,
  expectColorAt,
  expectQuadrantColors,
  GREEN,
  RED,
  WHITE,
  YELLOW,
} from '../support/images';
import { renderPdfPage } from '../support/pdfs';

let services: NodeServices;

beforeEach(async () => {
  services = await createNodeServices();
});

describe('storage', () => {
  it('keeps records across a restart', async () => {
    await services.keyValueStorage.setItem('note/1', 'text');
    const restarted = await createNodeServices({ rootDirectory: services.rootDirectory });
    const keys = await restarted.keyValueStorage.getAllKeys();
    expect(await restarted.keyValueStorage.getMany(keys)).toEqual({ 'note/1': 'text' });
  });

  it('rejects a value that Android cannot read back', async () => {
    const write = services.keyValueStorage.setItem('note', '語'.repeat(700_000));
    await expect(write).rejects.toThrow('Android cannot read it back');
  });

  it.each(['YQ', 'YQ==YQ==', 'not base64!!'])('rejects %p as base64', async text => {
    await expect(services.fileStorage.writeBase64('cache/a', text)).rejects.toThrow('base64');
  });

  it('slices and appends a range of several blocks', async () => {
    const bytes = Buffer.alloc(700_000, 'seven b');
    const source = await writeStoredFile(services, bytes, 'bin');
    await services.fileStorage.sliceFile(source, 'cache/copy', 5, 600_000);
    expect(await services.fileStorage.appendFile('cache/copy', source)).toBe(bytes.length);
    const expected = Buffer.concat([bytes.subarray(5, 600_000), bytes]);
    expect(expected.equals(await readStoredFile(services, 'cache/copy'))).toBe(true);
  });

  it('rejects an append to a missing file', async () => {
    await expect(services.fileStorage.appendBase64('cache/a', 'YQ==')).rejects.toThrow('ENOENT');
  });
});

describe('imaging', () => {
  it('applies the EXIF orientation when it resizes', async () => {
    const source = await writeStoredFile(
      services,
      await createTestImage({ exifOrientation: 6 }),
      'jpg',
    );
    const destination = 'cache/small.jpg';
    await services.imageResizer.resizeImage({
      source,
      destination,
      maxLongEdgePx: 200,
      format: 'jpeg',
      quality: 90,
    });
    const image = await decodeImage(await readStoredFile(services, destination));
    expect(image).toMatchObject({ widthPx: 150, heightPx: 200 });
    expectQuadrantColors(image, [BLUE, RED, YELLOW, GREEN]);
  });

  it('rasterises page content but no form field', async () => {
    const document = await PDFDocument.create();
    const page = document.addPage([200, 100]);
    page.drawRectangle({ width: 100, height: 100, color: rgb(1, 0, 0) });
    const fieldBox = { x: 100, y: 0, width: 100, height: 100, backgroundColor: rgb(0, 0, 1) };
    document.getForm().createTextField('name').addToPage(page, fieldBox);
    const pdfBytes = await document.save();
    const source = await writeStoredFile(services, pdfBytes, 'pdf');
    const destination = 'cache/page.jpg';
    await services.pdfRasterizer.rasterizePage({
      source,
      destination,
      pageIndex: 0,
      longEdgePx: 400,
      quality: 90,
    });
    const image = await decodeImage(await readStoredFile(services, destination));
    expectQuadrantColors(image, [RED, WHITE, RED, WHITE]);
    expectColorAt(await renderPdfPage(pdfBytes), 0.25, 0.5, RED);
  });

  it('loads a stored image into Skia from its URI', async () => {
    const { skia, fileStorage } = services;
    const path = await writeStoredFile(services, await createTestImage(), 'jpg');
    const image = skia.Image.MakeImageFromEncoded(
      await skia.Data.fromURI(fileStorage.getUri(path)),
    );
    expect(image?.width()).toBe(400);
  });

  it('finds a font for every script without a family in the style', () => {
    const builder = services.skia.ParagraphBuilder.Make({}, services.fontProvider);
    const paragraph = builder
      .pushStyle({ fontSize: 12 })
      .addText('Où ещё κόσμε تقرير שלום नमस्ते 你好 こんにちは 👩‍👩‍👧 🖨️ ✅')
      .build();
    paragraph.layout(500);
    const { ref } = paragraph as unknown as { ref: { unresolvedCodepoints(): number[] } };
    expect(ref.unresolvedCodepoints()).toEqual([]);
  });
});
