import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runTool } from '../node/runTool';
import { createTempDirectory } from '../node/tempDirectories';

interface QpdfJson {
  qpdf: [header: object, objects: Record<string, object>];
}

type Dictionary = Record<string, unknown>;

const FLAGS = { hidden: 2, print: 4, noView: 32 };

/**
 * Returns a file that pdftoppm, which renders for the screen, draws as poppler prints `file`.
 * pdftocairo's print output would be simpler, but it rounds the page size and blackens coloured
 * Type 3 glyphs.
 */
export async function createPrintCopy(file: string): Promise<string> {
  const directory = createTempDirectory();
  const [plainFile, updateFile, printedFile] = ['plain.pdf', 'update.json', 'printed.pdf'].map(
    name => path.join(directory, name),
  );
  // qpdf 11 loses an update to an object in an object stream. What it cannot repair, poppler may.
  const isReadable = await runQpdf(['--decrypt', '--object-streams=disable', file, plainFile]).then(
    () => true,
    () => false,
  );
  if (!isReadable) return file;

  const json = await runQpdf(['--json=2', '--json-key=qpdf', plainFile]);
  const [header, objects] = (JSON.parse(String(json)) as QpdfJson).qpdf;
  const changedObjects = Object.entries(objects).filter(([, object]) => rewriteForPrint(object));
  if (changedObjects.length === 0) return file;
  await writeFile(
    updateFile,
    JSON.stringify({ qpdf: [header, Object.fromEntries(changedObjects)] }),
  );
  await runQpdf([`--update-from-json=${updateFile}`, plainFile, printedFile]);
  return printedFile;
}

function runQpdf(qpdfArguments: string[]): Promise<Buffer> {
  return runTool('qpdf', ['--warning-exit-0', ...qpdfArguments]);
}

/** Edits `value` and everything in it. Returns true if anything changed. */
function rewriteForPrint(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  const dictionary = value as Dictionary;
  const results = [applyPrintFlag(dictionary), removeDingbatsEncoding(dictionary)];
  return [...results, ...Object.values(dictionary).map(rewriteForPrint)].includes(true);
}

/** Makes an annotation visible on screen if and only if it prints. */
function applyPrintFlag(dictionary: Dictionary): boolean {
  if (!('/Rect' in dictionary)) return false;
  const flags = Number(dictionary['/F'] ?? 0);
  dictionary['/F'] = flags & FLAGS.print ? flags & ~FLAGS.noView : flags | FLAGS.hidden;
  return dictionary['/F'] !== flags;
}

/** Poppler prints the tick of a ZapfDingbats font with a Latin encoding; pdftoppm alone does not. */
function removeDingbatsEncoding(dictionary: Dictionary): boolean {
  const isAffected =
    dictionary['/BaseFont'] === '/ZapfDingbats' && dictionary['/Encoding'] === '/WinAnsiEncoding';
  if (isAffected) delete dictionary['/Encoding'];
  return isAffected;
}
