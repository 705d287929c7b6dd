import { createNoteAsset } from '@/notes/createNoteAsset';
import { loadSourcePages } from '@/printing/loadSourcePages';
import { createNodeServices } from '../../../dev/node/createNodeServices';
import { importAssets, trackReadByteCount } from '../support/imports';
import { createNumberedLines } from '../support/notes';
import { createRedPdf } from '../support/printContent';
import { createOptions, SAMPLE_ASSETS } from '../support/printPages';

test('an image without an actual size is measured at 300 dpi', async () => {
  const services = await createNodeServices();
  const [page] = await loadSourcePages(services, [SAMPLE_ASSETS.image], createOptions());
  expect(page.size).toEqual({ width: 960, height: 720 });
});

test("an option change does not read a PDF's index again", async () => {
  const services = await createNodeServices();
  const assets = await importAssets(services, [await createRedPdf(2)]);
  await loadSourcePages(services, assets, createOptions());
  const getReadByteCount = trackReadByteCount(services);
  expect(await loadSourcePages(services, assets, createOptions({ paper: 'A5' }))).toHaveLength(2);
  expect(getReadByteCount()).toBe(0);
});

test.each([{ paper: 'A5' }, { orientation: 'landscape' }, { textSize: 'large' }] as const)(
  'a note reflows to more pages with %j',
  async overrides => {
    const services = await createNodeServices();
    const assets = [await createNoteAsset(services, { title: '', body: createNumberedLines(200) })];
    const defaultPages = await loadSourcePages(services, assets, createOptions());
    const pages = await loadSourcePages(services, assets, createOptions(overrides));
    expect(pages.length).toBeGreaterThan(defaultPages.length);
  },
);
