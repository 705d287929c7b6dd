import fc from 'fast-check';
import { TaskCancelledError } from '@/core/task';
import { getContentSize, getLineHeightPt, type NotePage } from '@/notes/notePage';
import { paginateNote, type NoteLayoutOptions } from '@/notes/paginateNote';
import { createTypesetter } from '@/notes/typesetter';
import { createNodeServices, type NodeServices } from '../../../dev/node/createNodeServices';
import { createNumberedLines } from '../support/notes';

const A4 = { width: 595, height: 842 };
const A4_LINE_COUNT = 41;

let services: NodeServices;
beforeAll(async () => {
  services = await createNodeServices();
});

function paginate(text: string, options: Partial<NoteLayoutOptions> = {}): Promise<NotePage[]> {
  return paginateNote(services, text, { size: A4, textSize: 'medium', ...options });
}

function joinText(pages: NotePage[]): string {
  return pages.flatMap(page => page.blocks.map(block => block.text)).join('');
}

describe('paginateNote', () => {
  it('puts a one-line note on one page', async () => {
    expect(await paginate('Back at six\n')).toHaveLength(1);
  });

  it('adds no blank page after a note that exactly fills one', async () => {
    expect(await paginate(`${createNumberedLines(A4_LINE_COUNT)}\n\n`)).toHaveLength(1);
  });

  it('starts a page for the first line that does not fit', async () => {
    const pages = await paginate(createNumberedLines(A4_LINE_COUNT + 1));
    expect(pages[1].blocks).toMatchObject([{ text: 'Line 42', topPt: 0 }]);
  });

  it('keeps blank lines between paragraphs', async () => {
    const [page] = await paginate('One\n\nTwo');
    expect(page.blocks.map(block => block.topPt)).toEqual([0, 36]);
  });

  it('reflows for the page size', async () => {
    const size = { width: A4.height, height: A4.width };
    expect(await paginate(createNumberedLines(A4_LINE_COUNT), { size })).toHaveLength(2);
  });

  it.each([
    ['small', 5],
    ['medium', 6],
    ['large', 8],
  ] as const)('sets 240 lines of %s text on %i pages', async (textSize, pageCount) => {
    expect(await paginate(createNumberedLines(240), { textSize })).toHaveLength(pageCount);
  });

  it('sets a heading in bold above the text', async () => {
    const [page] = await paginate('Passports', { heading: 'Trip' });
    expect(page.blocks).toMatchObject([
      { text: 'Trip', format: { isBold: true, fontSizePt: 18 } },
      { text: 'Passports', format: { isBold: false, fontSizePt: 12 } },
    ]);
  });

  it('takes the direction of each paragraph from its text', async () => {
    const [page] = await paginate('Hello שלום\nשלום Hello');
    expect(page.blocks.map(block => block.format.direction)).toEqual(['ltr', 'rtl']);
  });

  it('aligns the text after tabs in columns', async () => {
    const [page] = await paginate('Item\tPrice\nTea\t3.50');
    expect(page.blocks.map(({ text, indentPt, topPt }) => [text, indentPt, topPt])).toEqual([
      ['Item', 0, 0],
      ['Price', 60, 0],
      ['Tea', 0, 18],
      ['3.50', 60, 18],
    ]);
  });

  it('omits control characters', async () => {
    expect(joinText(await paginate('a\0b\x1a'))).toBe('ab');
  });

  it('omits the colour codes of a terminal log', async () => {
    expect(joinText(await paginate('\x1b[1;32mPassed\x1b[0m'))).toBe('Passed');
  });

  it.each(['word ', 'x', '你好。', 'مرحبا ', '👩‍👩‍👧'])(
    'keeps every character of a paragraph of %j that spans pages',
    async unit => {
      const text = unit.repeat(4_000).trimEnd();
      const pages = await paginate(text);
      expect(pages.length).toBeGreaterThan(1);
      expect(joinText(pages)).toBe(text);
    },
  );

  it('starts no page inside a joined emoji', async () => {
    const pages = await paginate('👩‍👩‍👧'.repeat(4_000));
    pages.forEach(page => expect(page.blocks[0].text).toMatch(/^(👩‍👩‍👧)+$/));
  });

  it('keeps every block inside the margins when it is laid out again for drawing', async () => {
    const size = { width: 288, height: 432 };
    const content = getContentSize(size);
    const typesetter = createTypesetter(services, content.width);
    const units = fc.constantFrom(
      'word ',
      'W'.repeat(40),
      '\t',
      '\n',
      'שלום ',
      '你好。',
      '😀',
      '  ',
    );
    const texts = fc.array(units, { size: 'max', maxLength: 300 }).map(parts => parts.join(''));

    const property = fc.asyncProperty(texts, async text => {
      const pages = await paginate(text, { size });
      expect(joinText(pages).replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      for (const block of pages.flatMap(page => page.blocks)) {
        const lines = typesetter(block, paragraph => paragraph.getLineMetrics());
        const bottomPt = block.topPt + lines.length * getLineHeightPt(block.format);
        expect(bottomPt).toBeLessThanOrEqual(content.height);
        expect(Math.max(...lines.map(line => line.width))).toBeLessThanOrEqual(content.width);
      }
    });
    await fc.assert(property, { seed: 5, numRuns: 60 });
  });

  it('stops when its task is cancelled', async () => {
    const controller = new AbortController();
    const task = { signal: controller.signal, reportProgress: jest.fn() };
    const pages = paginateNote(
      services,
      'é\n'.repeat(50_000),
      { size: A4, textSize: 'small' },
      task,
    );
    setTimeout(() => controller.abort());
    await expect(pages).rejects.toThrow(TaskCancelledError);
  });
});
