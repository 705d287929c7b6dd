import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createNodeServices } from '../node/createNodeServices';
import { createTempDirectory } from '../node/tempDirectories';
import { importDocument } from './checkEntries';
import { checkPrintMode, type PrintMode } from './checkPrintMode';
import { PageMismatchError } from './checkSide';
import { createSignedForm, FORM_MARKS, type FormMark } from './createSignedForm';
import { loadPdfReference } from './reference';

/** The mode in which marks are smallest and faintest. */
const MODE: PrintMode = { perSheet: 2, color: 'mono' };

/** Tests the comparison itself: it accepts a signed form, and rejects it without any one mark. */
export async function checkSensitivity(): Promise<void> {
  const services = await createNodeServices();
  const reference = await loadPdfReference(await writeForm(FORM_MARKS));
  const checkForm = async (marks: readonly FormMark[]): Promise<void> => {
    const { assets } = await importDocument(services, await writeForm(marks));
    await checkPrintMode(services, assets[0], reference, MODE);
  };

  await checkForm(FORM_MARKS);
  for (const omittedMark of FORM_MARKS) {
    const marks = FORM_MARKS.filter(mark => mark !== omittedMark);
    await assert.rejects(
      checkForm(marks),
      PageMismatchError,
      `the missing ${omittedMark} was not detected`,
    );
  }
}

async function writeForm(marks: readonly FormMark[]): Promise<string> {
  const file = path.join(createTempDirectory(), 'signed-form.pdf');
  await writeFile(file, await createSignedForm(marks));
  return file;
}
