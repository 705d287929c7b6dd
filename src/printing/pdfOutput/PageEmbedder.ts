import type { FileStorage, StoragePath } from '@/services/FileStorage';
import type { PdfIndex } from '../pdfImport/pdfIndex';
import type { PageImage } from '../renderPageImage';
import type { PagePlacement } from '../sheetLayout';
import type { Layer } from './finishDocument';
import type { PdfFileWriter } from './PdfFileWriter';
import type { XObject } from './writeSide';

/** Resolves undefined for a page of a PDF that stays vector. */
export type GetPageImage = (placement: PagePlacement) => Promise<PageImage | undefined>;

const UNIT_SQUARE = { width: 1, height: 1 };

/** Puts each image and each PDF into the file once, when a page first needs it. */
export class PageEmbedder {
  /** The layers of the PDFs in the file. */
  layers: Layer[] = [];
  private readonly images = new Map<StoragePath, XObject>();
  private readonly appendedAssetIds = new Set<string>();

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly writer: PdfFileWriter,
    /** By asset id. */
    private readonly indexes: Map<string, PdfIndex>,
    private readonly getPageImage: GetPageImage,
  ) {}

  async embedPage(placement: PagePlacement): Promise<XObject> {
    const image = await this.getPageImage(placement);
    if (image) return this.images.get(image.path) ?? this.embedImage(image);

    const { asset, pageIndex } = placement.page;
    const index = this.indexes.get(asset.id);
    if (!index) throw new Error(`getPageImage gave no image for an asset of type ${asset.mime}.`);
    if (!this.appendedAssetIds.has(asset.id)) {
      this.appendedAssetIds.add(asset.id);
      this.layers = this.layers.concat(index.layers);
      await this.writer.appendObjectBlock(asset.uri, index.objects);
    }
    const indexedPage = index.pages[pageIndex];
    return { objectNumber: indexedPage.formNumber, size: indexedPage };
  }

  private async embedImage({ path, widthPx, heightPx }: PageImage): Promise<XObject> {
    const entries =
      `/Type/XObject/Subtype/Image/Width ${widthPx}/Height ${heightPx}` +
      '/ColorSpace/DeviceRGB/BitsPerComponent 8/Filter/DCTDecode';
    const data = { path, start: 0, end: await this.fileStorage.getByteCount(path) };
    const xObject = {
      objectNumber: await this.writer.copyStream(entries, data),
      size: UNIT_SQUARE,
    };
    this.images.set(path, xObject);
    return xObject;
  }
}
