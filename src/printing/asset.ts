import * as v from 'valibot';
import { AssetPathSchema } from '@/core/paths';
import type { StoragePath } from '@/services/FileStorage';

const commonEntries = {
  id: v.string(),
  /** The original file name or title, for display only. */
  name: v.string(),
  uri: AssetPathSchema,
  pageCount: v.number(),
  createdAt: v.string(),
};

/** An upright RGB JPEG on white, without metadata. */
const ImageAssetSchema = v.object({
  ...commonEntries,
  kind: v.picklist(['photo', 'file', 'scanPage']),
  mime: v.literal('image/jpeg'),
  widthPx: v.number(),
  heightPx: v.number(),
  /** The physical size in points, where it is known. The Actual size scale uses it. */
  actualSize: v.optional(v.object({ width: v.number(), height: v.number() })),
  /** The scan that owns the file, for the kind `scanPage`. */
  scanId: v.optional(v.string()),
});

/** A normalised PDF: decrypted, with form fields and annotations drawn into its pages. */
const PdfAssetSchema = v.object({
  ...commonEntries,
  kind: v.literal('file'),
  mime: v.literal('application/pdf'),
  /** The page sizes and object offsets, which spare Print a second parse. */
  indexUri: AssetPathSchema,
  /** The imported file, kept if it can go to the print dialog unchanged. */
  originalUri: v.optional(AssetPathSchema),
});

/** A note's UTF-8 text as printed. Its page count depends on the options, so `pageCount` is 1. */
const TextAssetSchema = v.object({
  ...commonEntries,
  kind: v.literal('noteRender'),
  mime: v.literal('text/plain'),
  /** A title that the user typed, printed above the text. */
  heading: v.optional(v.string()),
});

export const AssetSchema = v.variant('mime', [ImageAssetSchema, PdfAssetSchema, TextAssetSchema]);
export type Asset = v.InferOutput<typeof AssetSchema>;
export type ImageAsset = v.InferOutput<typeof ImageAssetSchema>;
export type PdfAsset = v.InferOutput<typeof PdfAssetSchema>;
export type TextAsset = v.InferOutput<typeof TextAssetSchema>;

export function listAssetFiles(asset: Asset): StoragePath[] {
  if (asset.mime !== 'application/pdf') return [asset.uri];
  return [asset.uri, asset.indexUri, ...(asset.originalUri ? [asset.originalUri] : [])];
}
