import { inspectPdfPages } from '../src/__tests__/support/pdfs';
import type { AppDriver } from './support/AppDriver';
import { openApp } from './support/openApp';

async function startNote(body: string): Promise<AppDriver> {
  const app = await openApp();
  await app.tap(/^Notes/);
  await app.tap('New note');
  await app.getField('Note text').fill(body);
  return app;
}

describe('notes', () => {
  it('acceptance check 6: an imported and edited note persists and opens a preview', async () => {
    const app = await openApp();
    await app.tap(/^Notes/);
    await app.tap('Import .txt');
    await app.system.pickFiles({ name: 'list.txt', bytes: Buffer.from('Shopping\r\nCrème') });
    await app.getField('Note text').press('Control+End');
    await app.getField('Note text').pressSequentially(' fraîche');
    await app.tap('Back');
    await app.tap(/^Shopping, Today/);
    expect(await app.getField('Note text').inputValue()).toBe('Shopping\nCrème fraîche');

    await app.tap('Print');
    await app.getControl('Print 1 sheet').waitFor();
  });

  it('keeps autosaved text when the app ends without warning', async () => {
    const app = await startNote('Back at six');
    await app.waitForText('Saved · 11 characters');
    await app.restart();
    await app.tap(/^Notes/);
    await app.tap(/^Back at six/);

    expect(await app.getField('Note text').inputValue()).toBe('Back at six');
  });

  it('shows the first sheet of the longest note without drawing every page', async () => {
    const app = await startNote('word '.repeat(20_000));
    await app.tap('Print');
    await app
      .getControl(/^Sheet 1 of 3\d/)
      .locator('img')
      .waitFor({ state: 'attached' });

    expect(await app.page.locator('#root img').count()).toBeLessThan(10);
  });

  it('reprints a note from History after the note is deleted', async () => {
    const app = await startNote(`Register\n${'Name\n'.repeat(50)}`);
    await app.tap('Print');
    await app.tap('Print 2 sheets');
    await app.system.closeWith('Print');
    await app.tap('More actions');
    await app.tap('Delete note');
    await app.tap('Delete');
    await app.waitForText('No notes yet');
    await app.restart();

    await app.tap(/^Register/);
    await app.tap('Print 2 sheets');
    const { pdfBytes } = await app.system.readPrintJob();
    expect(await inspectPdfPages(pdfBytes)).toHaveLength(2);
  });
});
