import {
  AnnotationFlags,
  PDFContentStream,
  PDFDocument,
  PDFName,
  PDFString,
} from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { createDetachedTask } from '@/core/task';
import { flattenAnnotations } from '@/printing/annotations/flattenAnnotations';
import { createNodeServices } from '../../../../dev/node/createNodeServices';
import { expectPageColor, flattenPage, RECT } from '../../support/annotatedPages';
import { RED } from '../../support/images';

const SUBTYPES =
  'Widget FreeText Highlight Squiggly Ink Line Link PolyLine Polygon Square Circle Stamp Text'.split(
    ' ',
  );
const KEYS =
  'AP AS BM BS Border C CA CL Cap Contents DA DR Ff IC InkList L LE LL MK MaxLen Name OC Opt Parent Q QuadPoints RD Rotate TI V Vertices'.split(
    ' ',
  );
const NESTED_KEYS = 'N W S D R BC BG CA Font V FT'.split(' ');

const numberArbitrary = fc.oneof(
  fc.integer({ min: -300, max: 300 }),
  fc.constantFrom(0, 0.001, 2 ** 12, 2 ** 24, 1e9),
);
const scalarArbitrary = fc.oneof(
  numberArbitrary,
  fc.constantFrom(null, true, 'Yes', 'D', 'ClosedArrow'),
  fc.constantFrom('', 'Text', '/Helv 0 Tf', '/ x Tf 9 9 9 rg', 'Tf g').map(PDFString.of),
);
const valueArbitrary = fc.oneof(
  scalarArbitrary,
  fc.array(numberArbitrary, { maxLength: 9 }),
  fc.array(fc.oneof(scalarArbitrary, fc.array(scalarArbitrary, { maxLength: 4 })), {
    maxLength: 4,
  }),
  fc.dictionary(fc.constantFrom(...NESTED_KEYS), scalarArbitrary),
);
const annotationArbitrary = fc.record({
  Subtype: fc.constantFrom(...SUBTYPES),
  FT: fc.constantFrom('Tx', 'Ch', 'Btn', 'Sig'),
  F: fc.constant(AnnotationFlags.Print),
  Rect: fc.oneof(fc.constant(RECT), fc.array(numberArbitrary, { minLength: 4, maxLength: 4 })),
  ...Object.fromEntries(
    KEYS.map(key => [key, fc.option(valueArbitrary, { nil: undefined, freq: 2 })]),
  ),
});

describe('a malformed annotation', () => {
  it('never throws or writes an invalid number, whatever its entries', async () => {
    const services = await createNodeServices();
    const document = await PDFDocument.create();
    const page = document.addPage();
    const property = fc.asyncProperty(annotationArbitrary, async entries => {
      page.node.set(PDFName.Annots, document.context.obj([entries]));
      const flattened = await flattenAnnotations(services, page, createDetachedTask());
      const forms = Object.values(flattened?.xObjects ?? {}).map(ref =>
        document.context.lookup(ref),
      );
      const operators = forms.map(
        form =>
          form instanceof PDFContentStream && String.fromCharCode(...form.getUnencodedContents()),
      );
      expect(operators.join()).not.toMatch(/NaN|Infinity|undefined|\de[+-]\d/);
    });
    await fc.assert(property, { seed: 6, numRuns: 1500 });
  });

  it('does not stop the others from printing', async () => {
    const page = await flattenPage(context => {
      const cyclicParent = context.nextRef();
      context.assign(cyclicParent, context.obj({ Parent: cyclicParent }));
      const corruptValue = context.register(
        context.stream('not deflated', { Filter: 'FlateDecode' }),
      );
      return {
        annotations: [
          { Subtype: 'Ink', Rect: 'Missing' },
          { Subtype: 'Widget', Parent: cyclicParent },
          { Subtype: 'Widget', FT: 'Tx', V: corruptValue },
          { Subtype: 'Unknown', AP: { N: 7 } },
          { Subtype: 'Square', IC: [1, 0, 0] },
        ],
      };
    });
    expectPageColor(page, 100, 100, RED);
  });
});
