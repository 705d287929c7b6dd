import * as v from 'valibot';
import { RotationSchema } from '@/core/geometry';

const PointSchema = v.object({ x: v.number(), y: v.number() });

/** Clockwise from the top left, normalised to 0..1 in the upright original. */
const QuadSchema = v.tuple([PointSchema, PointSchema, PointSchema, PointSchema]);
export type Quad = v.InferOutput<typeof QuadSchema>;

export const SCAN_FILTERS = ['original', 'document', 'grayscale', 'bw', 'enhanced'] as const;
export type ScanFilter = (typeof SCAN_FILTERS)[number];

/** Applied to the untouched original in this order: crop or warp, rotate, filter. */
export const PageEditSchema = v.object({
  quad: QuadSchema,
  /** Warps `quad` to a rectangle. When false, the page is cropped to the quad's bounding box. */
  perspectiveCorrection: v.boolean(),
  rotation: RotationSchema,
  filter: v.picklist(SCAN_FILTERS),
});
export type PageEdit = v.InferOutput<typeof PageEditSchema>;

export const FULL_QUAD: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];
