import { PDFDict, PDFName, decodePDFRawStream, type PDFObject } from '@cantoo/pdf-lib';
import { concatBytes } from '@noble/hashes/utils';
import { Inflate } from 'fflate';
import { yieldToUi, type Task } from '@/core/task';
import { getEntry, listItems } from '../../annotations/dictionaryValues';
import { BYTES_PER_MB } from '../../limits';
import { createUnreadableFileError } from '../../messages';
import { withFormatErrors } from './PdfFormatError';
import { reversePredictor } from './reversePredictor';

const MAX_DECODED_STREAM_BYTE_COUNT = 32 * BYTES_PER_MB;

/** Deflate expands at most 1,032 times, so one step produces at most about 1 MB. */
const INFLATE_STEP_BYTE_COUNT = 1024;
const DECODE_STEP_BYTE_COUNT = 64 * 1024;
const ZLIB_HEADER_BYTE_COUNT = 2;

/** Decodes the next part of a stream. Returns undefined at its end. */
type DecodeStep = () => Uint8Array | undefined;

/** Decodes streams in short steps and refuses decompression bombs. */
export class StreamDecoder {
  /** @param remainingByteCount The most that all streams together may decode to. */
  constructor(
    private remainingByteCount: number,
    private readonly task: Task,
  ) {}

  /** The /Filter and /DecodeParms of `dictionary` must be loaded. */
  async decodeStream(dictionary: PDFDict, encodedBytes: Uint8Array): Promise<Uint8Array> {
    const parameterList = listItems(getEntry(dictionary, 'DecodeParms'));
    let bytes = encodedBytes;
    this.consumeBudget(bytes.length, 0);
    for (const [index, filter] of listItems(getEntry(dictionary, 'Filter')).entries()) {
      // The decryptor has applied this filter.
      if (filter === PDFName.of('Crypt')) continue;
      const item = parameterList[index];
      const parameters = item instanceof PDFDict ? item : undefined;
      const decodeStep =
        filter === PDFName.FlateDecode
          ? createInflateStep(bytes)
          : createFilterStep(dictionary, bytes, filter, parameters);
      bytes = await reversePredictor(await this.runSteps(decodeStep), parameters, this.task);
    }
    return bytes;
  }

  private async runSteps(decodeStep: DecodeStep): Promise<Uint8Array> {
    const chunks: Uint8Array[] = [];
    let streamByteCount = 0;
    for (let chunk = decodeStep(); chunk; chunk = decodeStep()) {
      streamByteCount += chunk.length;
      this.consumeBudget(chunk.length, streamByteCount);
      if (chunk.length > 0) chunks.push(chunk);
      await yieldToUi(this.task);
    }
    return concatBytes(...chunks);
  }

  private consumeBudget(byteCount: number, streamByteCount: number): void {
    this.remainingByteCount -= byteCount;
    if (this.remainingByteCount < 0 || streamByteCount > MAX_DECODED_STREAM_BYTE_COUNT) {
      throw createUnreadableFileError(new Error('The decoded streams exceed their size limit.'));
    }
  }
}

/**
 * pdf-lib inflates a whole deflate block in one call, and a block has no size limit. As in
 * viewers, a wrong checksum and a missing final block are tolerated.
 */
function createInflateStep(bytes: Uint8Array): DecodeStep {
  let output: Uint8Array = new Uint8Array();
  const inflate = new Inflate(chunk => (output = chunk));
  let offset = ZLIB_HEADER_BYTE_COUNT;
  return () => {
    if (offset >= bytes.length) return undefined;
    const input = bytes.subarray(offset, offset + INFLATE_STEP_BYTE_COUNT);
    offset += input.length;
    withFormatErrors('inflate a stream', () => inflate.push(input));
    return output;
  };
}

function createFilterStep(
  { context }: PDFDict,
  bytes: Uint8Array,
  filter: PDFObject,
  parameters: PDFDict | undefined,
): DecodeStep {
  const description = `apply the filter ${filter.toString()}`;
  const stream = withFormatErrors(description, () =>
    decodePDFRawStream(context.stream(bytes, { Filter: filter, DecodeParms: parameters })),
  );
  return () => {
    const chunk = withFormatErrors(description, () => stream.getBytes(DECODE_STEP_BYTE_COUNT));
    return chunk.length > 0 ? new Uint8Array(chunk) : undefined;
  };
}
