import { AnnotationFlags, PDFDocument, PDFName, PDFString, StandardFonts } from '@cantoo/pdf-lib';

export const FORM_MARKS = ['field', 'tick', 'signature'] as const;
export type FormMark = (typeof FORM_MARKS)[number];

export const FORM_SIZE = { width: 595, height: 842 };

/** Left, bottom, right and top, in points. */
export const MARK_RECTS: Record<FormMark, number[]> = {
  field: [150, 694, 210, 710],
  tick: [150, 658, 160, 668],
  signature: [150, 600, 230, 630],
};

/** A one-page form whose `marks` are annotations without appearance streams, at everyday sizes. */
export async function createSignedForm(
  marks: readonly FormMark[] = FORM_MARKS,
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const { context } = document;
  const page = document.addPage([FORM_SIZE.width, FORM_SIZE.height]);
  const font = await document.embedFont(StandardFonts.Helvetica);
  page.drawText('Quantity', { x: 60, y: 698, size: 10, font });
  page.drawText('I agree', { x: 60, y: 660, size: 10, font });
  page.drawText('Signature', { x: 60, y: 610, size: 10, font });

  const entries = {
    field: {
      Subtype: 'Widget',
      FT: 'Tx',
      V: PDFString.of('42'),
      DA: PDFString.of('/Helv 9 Tf 0 g'),
    },
    tick: { Subtype: 'Widget', FT: 'Btn', V: 'Yes', AS: 'Yes', DA: PDFString.of('/ZaDb 9 Tf 0 g') },
    signature: {
      Subtype: 'Ink',
      C: [0, 0, 0.6],
      BS: { W: 0.75 },
      InkList: [[152, 604, 162, 626, 168, 604, 180, 618, 190, 606, 204, 616, 228, 608]],
    },
  };
  const fields = marks.flatMap(mark => {
    const common = {
      Type: 'Annot',
      F: AnnotationFlags.Print,
      T: PDFString.of(mark),
      Rect: MARK_RECTS[mark],
    };
    const reference = context.register(context.obj({ ...common, ...entries[mark] }));
    page.node.addAnnot(reference);
    return mark === 'signature' ? [] : [reference];
  });
  const form = context.obj({ Fields: fields, DR: { Font: { Helv: font.ref } } });
  document.catalog.set(PDFName.of('AcroForm'), context.register(form));
  return document.save();
}
