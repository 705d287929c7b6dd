import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { createDetachedTask } from '@/core/task';
import { importText, UnknownEncodingError } from '@/notes/importText';
import { importFiles, type ImportResult } from '@/printing/importFiles';
import {
  PROTECTED_PDF_MESSAGE,
  UNREADABLE_FILE_MESSAGE,
  UNSUPPORTED_FILE_MESSAGE,
} from '@/printing/messages';
import { createIncomingFile } from '../node/createIncomingFile';
import { createNodeServices, type NodeServices } from '../node/createNodeServices';
import { checkPrintMode, PRINT_MODES } from './checkPrintMode';
import type { ImportOutcome, PrintEntry, TextEntry } from './manifest';
import { loadImageReference, loadPdfReference } from './reference';

const OUTCOMES_BY_MESSAGE = new Map<string, ImportOutcome>([
  [PROTECTED_PDF_MESSAGE, 'protected'],
  [UNREADABLE_FILE_MESSAGE, 'unreadable'],
  [UNSUPPORTED_FILE_MESSAGE, 'unsupported'],
]);

/** Takes the route of the Documents tile. */
export async function importDocument(services: NodeServices, file: string): Promise<ImportResult> {
  const files = [createIncomingFile(file)];
  return importFiles(services, { files, origin: 'browser', jobAssets: [] }, createDetachedTask());
}

export async function checkPrintEntry({
  file,
  expected,
  alsoAccepted,
  pageCount,
}: PrintEntry): Promise<void> {
  const services = await createNodeServices();
  const { assets, failures } = await importDocument(services, file);
  const error = failures.at(0)?.error;
  const outcome = error ? (OUTCOMES_BY_MESSAGE.get(error.message) ?? error.message) : 'prints';
  const cause = error?.cause instanceof Error ? ` (${error.cause.message})` : '';
  assert(
    outcome === expected || outcome === alsoAccepted,
    `expected ${expected}, got ${outcome}${cause}`,
  );

  for (const asset of assets) {
    const isPdf = asset.mime === 'application/pdf';
    const reference = await (isPdf ? loadPdfReference(file) : loadImageReference(file));
    const expectedPageCount = pageCount ?? reference.pageSizes.length;
    assert.equal(
      asset.pageCount,
      expectedPageCount,
      `expected ${expectedPageCount} pages, got ${asset.pageCount}`,
    );
    for (const mode of PRINT_MODES) await checkPrintMode(services, asset, reference, mode);
  }
  await rm(services.rootDirectory, { recursive: true });
}

export async function checkTextEntry({
  file,
  expectedText,
  userSelectedEncoding,
}: TextEntry): Promise<void> {
  const services = await createNodeServices();
  if (userSelectedEncoding) {
    await assert.rejects(importText(services, createIncomingFile(file)), UnknownEncodingError);
  }
  const { text } = await importText(services, createIncomingFile(file), userSelectedEncoding);
  assert.equal(text, expectedText);
}
