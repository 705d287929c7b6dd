import { PDFArray, PDFName, PDFNull, PDFStream, type PDFDict } from '@cantoo/pdf-lib';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { Zlib } from 'fflate';
import { yieldToUi } from '@/core/task';
import type { FlattenedAnnotations } from '../annotations/flattenAnnotations';
import { BYTES_PER_MB } from '../limits';
import type { PdfFileWriter } from '../pdfOutput/PdfFileWriter';
import { formatNumbers } from '../pdfOutput/pdfSyntax';
import type { ObjectCopier } from './ObjectCopier';
import type { PageGeometry } from './pageGeometry';
import { PdfFormatError } from './source/PdfFormatError';
import type { PdfSource } from './source/PdfSource';
import { StreamDecoder } from './source/StreamDecoder';

/** The most that the content arrays of one file may decode to. */
const MAX_CONTENT_BYTE_COUNT = 256 * BYTES_PER_MB;
const DEFLATE_STEP_BYTE_COUNT = 16 * 1024;
const LINE_FEED = Uint8Array.of(0x0a);
const FILTER_KEYS = [PDFName.of('Filter'), PDFName.of('DecodeParms')];

/** Writes pages as form XObjects that are upright, with the origin at the bottom left. */
export class PageFormWriter {
  private readonly decoder: StreamDecoder;

  constructor(
    private readonly source: PdfSource,
    private readonly writer: PdfFileWriter,
    private readonly copier: ObjectCopier,
  ) {
    this.decoder = new StreamDecoder(MAX_CONTENT_BYTE_COUNT, source.reader.task);
  }

  /**
   * Resolves the object number of the form. The page's /Group is left out: the sheet is already an
   * isolated group, and one on a form makes poppler draw hairlines pale.
   */
  async writePageForm(
    page: PDFDict,
    { box, matrix }: PageGeometry,
    annotations: FlattenedAnnotations | undefined,
  ): Promise<number> {
    const corners = formatNumbers([box.x, box.y, box.x + box.width, box.y + box.height]);
    const formEntries = `/Type/XObject/Subtype/Form/BBox[${corners}]`;
    const pageEntries = `${formEntries}/Matrix[${formatNumbers(matrix)}]`;
    if (!annotations) return this.writeContentForm(page, pageEntries);

    // In a form of its own, the content cannot leave a matrix, a clip or an open `q` behind.
    const contentNumber = await this.writeContentForm(page, formEntries);
    const xObjects = Object.entries(annotations.xObjects)
      .map(([name, ref]) => `/${name} ${this.copier.formatValue(ref)}`)
      .join('');
    const resources = `/Resources<</XObject<</PageContent ${contentNumber} 0 R${xObjects}>>>>`;
    const operators = `/PageContent Do\n${annotations.operators}`;
    return this.writer.writeStream(pageEntries + resources, operators);
  }

  private async writeContentForm(page: PDFDict, formEntries: string): Promise<number> {
    const resources = this.copier.pickEntries(page, [PDFName.Resources]) || '/Resources<<>>';
    const entries = formEntries + resources;
    const streams = await this.listContentStreams(page);
    if (streams.length === 0) return this.writer.writeStream(entries, '');
    if (streams.length === 1) {
      const filterEntries = this.copier.pickEntries(streams[0].dict, FILTER_KEYS);
      return this.copier.copyStreamData(streams[0], entries + filterEntries);
    }
    const data = await this.joinStreams(streams);
    return this.writer.writeStream(`${entries}/Filter/FlateDecode`, data);
  }

  private async listContentStreams(page: PDFDict): Promise<PDFStream[]> {
    const entry = page.get(PDFName.Contents);
    const contents = await this.source.resolveObject(entry);
    const streams: PDFStream[] = [];
    for (const item of contents instanceof PDFArray ? contents.asArray() : [entry]) {
      const stream = await this.source.resolveObject(item);
      if (stream instanceof PDFStream) streams.push(stream);
      // In a sound file a reference to nothing is null, but in a damaged one it is lost content.
      else if (item && item !== PDFNull && this.source.crossReferences.repair) {
        throw new PdfFormatError(`The content stream ${item.toString()} is missing.`);
      }
    }
    return streams;
  }

  /** A form has one stream, and an operator's operands can span the streams of a page. */
  private async joinStreams(streams: PDFStream[]): Promise<string> {
    let data = '';
    const deflate = new Zlib({ level: 1 }, chunk => (data += latin1toString(chunk)));
    for (const stream of streams) {
      const bytes = await this.source.decodeStream(stream, this.decoder);
      for (let start = 0; start < bytes.length; start += DEFLATE_STEP_BYTE_COUNT) {
        deflate.push(bytes.subarray(start, start + DEFLATE_STEP_BYTE_COUNT));
        await yieldToUi(this.source.reader.task);
      }
      deflate.push(LINE_FEED);
    }
    deflate.push(LINE_FEED, true);
    return data;
  }
}
