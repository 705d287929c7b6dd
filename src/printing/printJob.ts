import * as v from 'valibot';
import { RotationSchema } from '@/core/geometry';
import { AssetPathSchema } from '@/core/paths';
import type { StoragePath } from '@/services/FileStorage';
import { AssetSchema, listAssetFiles } from './asset';
import { PrintOptionsSchema } from './printOptions';

const PageChoiceSchema = v.object({
  assetId: v.string(),
  pageIndex: v.number(),
  rotation: RotationSchema,
  isIncluded: v.boolean(),
});
export type PageChoice = v.InferOutput<typeof PageChoiceSchema>;

export const PrintJobSchema = v.object({
  id: v.string(),
  title: v.string(),
  sourceType: v.picklist(['photos', 'document', 'scan', 'note', 'shared']),
  /** Stored inside the job, so that one write saves both. Empty once its scan is deleted. */
  assets: v.array(AssetSchema),
  options: PrintOptionsSchema,
  /** The pages in print order. A page that is not listed follows them, included and unrotated. */
  pageChoices: v.optional(v.array(PageChoiceSchema), () => []),
  /** The included pages of one copy. Set, like `sheetCount` and `thumbnailUri`, when the job is sent. */
  pageCount: v.number(),
  sheetCount: v.number(),
  thumbnailUri: v.optional(AssetPathSchema),
  status: v.picklist(['draft', 'rendering', 'sent', 'completed', 'cancelled', 'failed']),
  errorMessage: v.optional(v.string()),
  createdAt: v.string(),
  /** YYYY-MM-DD: the day whose allowance the job uses. */
  localDate: v.string(),
});
export type PrintJob = v.InferOutput<typeof PrintJobSchema>;

/** The part of a job that determines the built file. */
export type PrintContent = Pick<PrintJob, 'title' | 'assets' | 'options' | 'pageChoices'>;

export function listJobFiles(job: PrintJob): StoragePath[] {
  return [...job.assets.flatMap(listAssetFiles), ...(job.thumbnailUri ? [job.thumbnailUri] : [])];
}
