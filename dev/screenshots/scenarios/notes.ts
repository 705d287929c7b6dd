import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import type { AppDriver } from '../../../e2e/support/AppDriver';
import type { Scenario } from '../Scenario';

const LONG_TITLE =
  'Everything to ask the letting agent before we sign for the flat on Harbour View';
const DOG_SITTER_TEXT = `Breakfast at 7, half a cup.
Dinner at 6, the same.

The lead is on the hook by the back door.
She pulls near the park, so hold on.

Bins go out on Tuesday night.
Help yourself to anything in the fridge.`;

async function writeNote(app: AppDriver, title: string, body: string): Promise<void> {
  await app.tap('New note');
  await app.getField('Title').fill(title);
  await app.getField('Note text').fill(body);
}

const writing: Scenario = {
  'notes-empty': app => app.tap(/^Notes/),
  'notes-editor-new': app => app.tap('New note'),
  'notes-editor-saving': async app => {
    await app.device.updateSettings({ clockOffsetDays: -8 });
    await app
      .getField('Note text')
      .fill('Lemon drizzle cake for the school fair\n225 g butter, 4 eggs');
  },
  'notes-editor-saved': async app => {
    await app.tap('Back');
    await app.device.updateSettings({ clockOffsetDays: -1 });
    await writeNote(app, 'For the dog sitter', DOG_SITTER_TEXT);
    await app.waitForText(/^Saved/);
  },
  'notes-editor-menu': app => app.tap('More actions'),
  'notes-preview': async app => {
    await app.tap('Cancel');
    await app.tap('Print');
    await app.getControl('Print 1 sheet').waitFor();
  },
  'notes-list': async app => {
    await app.tap('Back');
    await app.tap('Back');
    await app.device.updateSettings({ clockOffsetDays: 0 });
    await writeNote(app, LONG_TITLE, '');
    await app.tap('Back');
    await app.tap('Import .txt');
    await app.system.pickSamples('Packing list.txt');
    await app.waitForText(/^Saved/);
    await app.tap('Back');
  },
  'notes-search': app => app.page.getByRole('searchbox').fill('bins'),
  'notes-search-no-match': app => app.page.getByRole('searchbox').fill('receipt'),
  'notes-search-error': async app => {
    await app.device.updateSettings({ database: 'locked' });
    await app.page.getByRole('searchbox').fill('lemon');
  },
  'notes-delete': async app => {
    await app.device.updateSettings({ database: 'readable' });
    await app.tap('Clear search');
    await app.tap('Actions for For the dog sitter');
    await app.tap('Delete note');
  },
  'notes-editor-load-error': async app => {
    await app.tap('Cancel');
    await app.page.evaluate(() => window.devControls.eraseData());
    await app.tap(/^Packing list/);
    await app.getControl('Try again').waitFor();
  },
};

const failures: Scenario = {
  'notes-import-encoding': async app => {
    const bytes = createSinglebyteEncoder('windows-1251')('Список покупок\nМолоко, хлеб и сыр');
    await app.tap(/^Notes/);
    await app.tap('Import .txt');
    await app.system.pickFiles({ name: 'list.txt', bytes });
    await app.getControl('Cyrillic').waitFor();
  },
  'notes-import-binary': async app => {
    await app.tap('Cancel');
    await app.tap('Import .txt');
    await app.system.pickFiles({ name: 'photo.txt', bytes: new Uint8Array(64) });
    await app.getControl('OK').waitFor();
  },
  'notes-editor-truncated': async app => {
    await app.tap('OK');
    await writeNote(app, LONG_TITLE, 'Is the deposit protected, and with whom? '.repeat(2_500));
    await app.waitForText(/^Saved/);
  },
  'notes-editor-save-failed': async app => {
    await app.device.updateSettings({ storageSpace: 'full' });
    await app.getField('Note text').fill(DOG_SITTER_TEXT);
    await app.waitForText(/^Not saved/);
  },
  'notes-list-save-failed': app => app.tap('Back'),
};

export const scenarios: Scenario[] = [writing, failures];
