import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';

const ImportOutcomeSchema = v.picklist(['prints', 'protected', 'unreadable', 'unsupported']);
export type ImportOutcome = v.InferOutput<typeof ImportOutcomeSchema>;

export const PrintEntrySchema = v.object({
  file: v.string(),
  expected: ImportOutcomeSchema,
  alsoAccepted: v.optional(ImportOutcomeSchema),
  pageCount: v.nullish(v.number()),
});
export type PrintEntry = v.InferOutput<typeof PrintEntrySchema>;

export const TextEntrySchema = v.object({
  file: v.string(),
  expectedText: v.string(),
  /** Present if the app must ask for the encoding. */
  userSelectedEncoding: v.optional(v.string()),
});
export type TextEntry = v.InferOutput<typeof TextEntrySchema>;

/** Resolves each `file` against `directory`. A directory without a manifest has no entries. */
export async function readManifest<Entry extends { file: string }>(
  directory: string,
  entrySchema: v.GenericSchema<unknown, Entry>,
): Promise<Entry[]> {
  const manifestFile = path.join(directory, 'manifest.json');
  if (!existsSync(manifestFile)) return [];
  const entries = v.parse(v.array(entrySchema), JSON.parse(await readFile(manifestFile, 'utf8')));
  return entries.map(entry => ({ ...entry, file: path.join(directory, entry.file) }));
}
