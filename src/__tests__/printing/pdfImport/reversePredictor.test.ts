import { PDFContext } from '@cantoo/pdf-lib';
import { createDetachedTask } from '@/core/task';
import { PdfFormatError } from '@/printing/pdfImport/source/PdfFormatError';
import { reversePredictor } from '@/printing/pdfImport/source/reversePredictor';

const FIRST_ROW = [0, 10, 200, 30];

function decodeRows(secondRow: number[]): Promise<Uint8Array> {
  const parameters = PDFContext.create().obj({ Predictor: 15, Columns: 3 });
  return reversePredictor(
    Uint8Array.from([...FIRST_ROW, ...secondRow]),
    parameters,
    createDetachedTask(),
  );
}

test.each([
  ['None', 0, [1, 100, 3]],
  ['Sub', 1, [1, 101, 104]],
  ['Up', 2, [11, 44, 33]],
  ['Average', 3, [6, 203, 119]],
  ['Paeth', 4, [11, 44, 33]],
])('the %s filter is reversed', async (_, filterType, expectedRow) => {
  expect([...(await decodeRows([filterType, 1, 100, 3]))]).toEqual([10, 200, 30, ...expectedRow]);
});

test('an unknown filter type is a format error', async () => {
  await expect(decodeRows([5, 1, 2, 3])).rejects.toThrow(PdfFormatError);
});
