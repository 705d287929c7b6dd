import { existsSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import * as v from 'valibot';
import { withCachedFile, type ImportSource } from '@/core/cachedFile';
import { toUserError, UserError } from '@/core/errors';
import { createDetachedTask } from '@/core/task';
import { createNoteAsset } from '@/notes/createNoteAsset';
import { importText, UnknownEncodingError } from '@/notes/importText';
import type { Asset } from '@/printing/asset';
import { buildPrintFile } from '@/printing/buildPrintFile';
import { hasTextFileName, startsWithSignature } from '@/printing/fileType';
import { importFiles } from '@/printing/importFiles';
import { loadSourcePages } from '@/printing/loadSourcePages';
import { RENDER_FAILED_MESSAGE, toImportError } from '@/printing/messages';
import { applyPageRange } from '@/printing/pageChoices';
import { PrintOptionsSchema, type PrintOptions } from '@/printing/printOptions';
import { createIncomingFile } from '../node/createIncomingFile';
import { createNodeServices, type NodeServices } from '../node/createNodeServices';
import { resolveArgumentPath } from '../node/resolveArgumentPath';

const USAGE = `Usage: npm run --silent render -- --output-file FILE [OPTION]... INPUT...
  --per-sheet 1|2|4    --copies 1..99    --color color|mono    --duplex
  --orientation auto|portrait|landscape    --paper A4|Letter|A5|Legal|4x6|5x7
  --scale fit|fill|actual    --pages RANGE    --encoding LABEL`;

interface RenderArguments {
  outputFile: string;
  inputFiles: string[];
  options: PrintOptions;
  pageRange: string | undefined;
  encoding: string | undefined;
}

function parseArguments(): RenderArguments {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'output-file': { type: 'string' },
      'per-sheet': { type: 'string', default: '1' },
      copies: { type: 'string', default: '1' },
      color: { type: 'string', default: 'color' },
      orientation: { type: 'string', default: 'auto' },
      paper: { type: 'string', default: 'A4' },
      scale: { type: 'string', default: 'fit' },
      duplex: { type: 'boolean', default: false },
      pages: { type: 'string' },
      encoding: { type: 'string' },
    },
  });
  if (!values['output-file'] || positionals.length === 0) {
    throw new Error('--output-file and at least one INPUT are required.');
  }
  const outputFile = resolveArgumentPath(values['output-file']);
  if (!existsSync(path.dirname(outputFile))) {
    throw new Error(`The directory ${path.dirname(outputFile)} of --output-file does not exist.`);
  }
  if (values.encoding !== undefined && !normalizeEncoding(values.encoding)) {
    throw new Error(`--encoding ${values.encoding} is not a WHATWG encoding label.`);
  }
  const options = v.safeParse(PrintOptionsSchema, {
    ...values,
    perSheet: Number(values['per-sheet']),
    copies: Number(values.copies),
  });
  if (!options.success) {
    const [issue] = options.issues;
    const optionName = v.getDotPath(issue);
    throw new Error(`--${optionName === 'perSheet' ? 'per-sheet' : optionName}: ${issue.message}.`);
  }
  return {
    outputFile,
    inputFiles: positionals.map(resolveArgumentPath),
    options: options.output,
    pageRange: values.pages,
    encoding: values.encoding,
  };
}

/** As in share-in, a .txt file without a signature is a note, and any other file a document. */
async function importInput(
  services: NodeServices,
  inputFile: string,
  { jobAssets, encoding }: { jobAssets: Asset[]; encoding: string | undefined },
): Promise<Asset[]> {
  const { fileStorage } = services;
  const file = createIncomingFile(inputFile);
  if (!hasTextFileName(file.name)) return importDocument(services, file, jobAssets);
  return withCachedFile(fileStorage, file, async cachedFile => {
    if (await startsWithSignature(fileStorage, cachedFile.path)) {
      return importDocument(services, cachedFile, jobAssets);
    }
    const { text } = await importText(services, cachedFile, encoding);
    return [await createNoteAsset(services, { title: '', body: text })];
  });
}

async function importDocument(
  services: NodeServices,
  file: ImportSource,
  jobAssets: Asset[],
): Promise<Asset[]> {
  const request = { files: [file], origin: 'browser' as const, jobAssets };
  const { assets, failures } = await importFiles(services, request, createDetachedTask());
  if (failures[0]) throw failures[0].error;
  return assets;
}

/** As in the app, a bad file is reported and the others open. */
async function importInputs(
  services: NodeServices,
  { inputFiles, encoding }: RenderArguments,
): Promise<Asset[]> {
  const assets: Asset[] = [];
  const errors: UserError[] = [];
  for (const inputFile of inputFiles) {
    try {
      assets.push(...(await importInput(services, inputFile, { jobAssets: assets, encoding })));
    } catch (cause) {
      const error = toImportError(cause);
      console.error(`${path.basename(inputFile)}: ${String(cause)}`);
      if (error instanceof UnknownEncodingError) console.error('Pass --encoding LABEL.');
      errors.push(error);
    }
  }
  if (assets.length === 0 && errors[0]) throw errors[0];
  return assets;
}

async function renderFile(renderArguments: RenderArguments): Promise<void> {
  const { outputFile, options, pageRange } = renderArguments;
  const services = await createNodeServices();
  const assets = await importInputs(services, renderArguments);
  const sourcePages = await loadSourcePages(services, assets, options);
  const pageChoices = pageRange === undefined ? [] : applyPageRange(sourcePages, [], pageRange);
  const content = { title: path.parse(outputFile).name, assets, options, pageChoices };
  const printFile = await buildPrintFile(services, content, createDetachedTask());
  await copyFile(services.fileStorage.getAbsolutePath(printFile.path), outputFile);
  console.log(JSON.stringify({ pageCount: printFile.pageCount, sheetCount: printFile.sheetCount }));
}

function reportError(message: string): void {
  console.log(JSON.stringify({ error: message }));
  process.exitCode = 1;
}

function reportRenderError(error: unknown): void {
  if (!(error instanceof UserError)) console.error(error);
  reportError(toUserError(error, RENDER_FAILED_MESSAGE).message);
}

try {
  if (process.argv.includes('--help')) console.log(USAGE);
  else renderFile(parseArguments()).catch(reportRenderError);
} catch (error) {
  console.error(USAGE);
  reportError((error as Error).message);
}
