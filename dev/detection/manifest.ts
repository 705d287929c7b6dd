import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

export const MANIFEST_FILE_NAME = 'manifest.json';

const ManifestEntrySchema = v.object({
  file: v.string(),
  /** The labelled page, in pixels of the upright photo, clockwise. */
  corners: v.nullish(v.array(v.tuple([v.number(), v.number()]))),
});
export type ManifestEntry = v.InferOutput<typeof ManifestEntrySchema>;

export function readManifest(directory: string): ManifestEntry[] {
  const text = readFileSync(join(directory, MANIFEST_FILE_NAME), 'utf8');
  return v.parse(v.array(ManifestEntrySchema), JSON.parse(text));
}
