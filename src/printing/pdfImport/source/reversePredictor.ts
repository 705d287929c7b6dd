import type { PDFDict } from '@cantoo/pdf-lib';
import { yieldToUi, type Task } from '@/core/task';
import { getNumber } from '../../annotations/dictionaryValues';
import { PdfFormatError } from './PdfFormatError';

const NO_PREDICTOR = 1;
const FIRST_PNG_PREDICTOR = 10;
const MAX_ROW_BYTE_COUNT = 64 * 1024;
const BYTES_PER_YIELD = 16 * 1024;

type Predictor = (left: number, up: number, upLeft: number) => number;

/** Indexed by the filter type that starts each row: None, Sub, Up, Average and Paeth. */
const PNG_PREDICTORS: Predictor[] = [
  () => 0,
  left => left,
  (_left, up) => up,
  (left, up) => (left + up) >> 1,
  (left, up, upLeft) => {
    const getDistance = (value: number): number => Math.abs(left + up - upLeft - value);
    if (getDistance(left) <= Math.min(getDistance(up), getDistance(upLeft))) return left;
    return getDistance(up) <= getDistance(upLeft) ? up : upLeft;
  },
];

/** Reverses the PNG prediction that most cross-reference streams use, which pdf-lib does not. */
export async function reversePredictor(
  bytes: Uint8Array,
  parameters: PDFDict | undefined,
  task: Task,
): Promise<Uint8Array> {
  const predictor = getNumber(parameters, 'Predictor') ?? NO_PREDICTOR;
  if (predictor === NO_PREDICTOR) return bytes;
  const pixelBitCount =
    (getNumber(parameters, 'Colors') ?? 1) * (getNumber(parameters, 'BitsPerComponent') ?? 8);
  const pixelByteCount = Math.ceil(pixelBitCount / 8);
  const rowByteCount = Math.ceil(((getNumber(parameters, 'Columns') ?? 1) * pixelBitCount) / 8);
  if (predictor < FIRST_PNG_PREDICTOR || rowByteCount < 1 || rowByteCount > MAX_ROW_BYTE_COUNT) {
    throw new PdfFormatError(`Unsupported predictor ${predictor} with ${rowByteCount}-byte rows.`);
  }

  const rowCount = Math.floor(bytes.length / (rowByteCount + 1));
  const rowsPerYield = Math.ceil(BYTES_PER_YIELD / rowByteCount);
  const output = new Uint8Array(rowCount * rowByteCount);
  for (let row = 0; row < rowCount; row++) {
    const inputStart = row * (rowByteCount + 1);
    const predict = PNG_PREDICTORS[bytes[inputStart]];
    if (!predict) throw new PdfFormatError(`Unknown PNG filter type in row ${row}.`);
    for (let column = 0; column < rowByteCount; column++) {
      const index = row * rowByteCount + column;
      const hasLeft = column >= pixelByteCount;
      const left = hasLeft ? output[index - pixelByteCount] : 0;
      const up = row > 0 ? output[index - rowByteCount] : 0;
      const upLeft = hasLeft && row > 0 ? output[index - rowByteCount - pixelByteCount] : 0;
      output[index] = bytes[inputStart + 1 + column] + predict(left, up, upLeft);
    }
    if (row % rowsPerYield === 0) await yieldToUi(task);
  }
  return output;
}
