import { AnnotationFlags, PDFContext } from '@cantoo/pdf-lib';
import { isAnnotationPrinted } from '@/printing/annotations/visibility';
import type { Entries } from '../../support/annotatedPages';

const { Hidden, NoView, Print } = AnnotationFlags;

const context = PDFContext.create();
const onGroup = context.register(context.obj({ Type: 'OCG' }));
const offGroup = context.register(context.obj({ Type: 'OCG' }));
const createPrintOnlyGroup = () =>
  context.register(context.obj({ Type: 'OCG', Usage: { Print: { PrintState: 'ON' } } }));
const printOnlyGroup = createPrintOnlyGroup();
const unlistedGroup = createPrintOnlyGroup();
const catalog = context.obj({
  OCProperties: {
    D: {
      OFF: [offGroup, printOnlyGroup, unlistedGroup],
      AS: [{ Event: 'Print', Category: ['Print'], OCGs: [printOnlyGroup] }],
    },
  },
});

function isPrinted(entries: Entries): boolean {
  return isAnnotationPrinted(context.obj({ Subtype: 'Ink', F: Print, ...entries }), catalog);
}

describe('isAnnotationPrinted', () => {
  it.each([
    ['Print', Print, true],
    ['Print and NoView', Print | NoView, true],
    ['Print and Hidden', Print | Hidden, false],
    ['no flag', undefined, false],
  ])('honours %s', (_name, flags, expected) => {
    expect(isPrinted({ F: flags })).toBe(expected);
  });

  it('never prints a pop-up', () => {
    expect(isPrinted({ Subtype: 'Popup' })).toBe(false);
  });

  it.each([
    ['is on', onGroup, true],
    ['is off', offGroup, false],
    ['is on for print only', printOnlyGroup, true],
    ['has a print state that the configuration does not apply', unlistedGroup, false],
  ])('follows a layer that %s', (_name, group, expected) => {
    expect(isPrinted({ OC: group })).toBe(expected);
  });

  it.each([
    ['AnyOn', true],
    ['AllOn', false],
    ['AnyOff', true],
    ['AllOff', false],
  ])('applies the policy %s to one layer on and one off', (policy, expected) => {
    expect(isPrinted({ OC: { Type: 'OCMD', OCGs: [onGroup, offGroup], P: policy } })).toBe(
      expected,
    );
  });

  it('evaluates a visibility expression', () => {
    expect(isPrinted({ OC: { Type: 'OCMD', VE: ['And', onGroup, ['Not', offGroup]] } })).toBe(true);
    expect(isPrinted({ OC: { Type: 'OCMD', VE: ['Or', offGroup, ['Not', onGroup]] } })).toBe(false);
  });
});
