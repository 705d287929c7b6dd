import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { StorageFullError } from '@/services/FileStorage';
import { createNodeServices, type NodeServices } from '../../../dev/node/createNodeServices';
import { writeIncomingFile } from '../support/files';
import { createTestNote, readStoredNotes, storeNotes } from '../support/notes';
import {
  changeAppState,
  findControl,
  findText,
  pressControl,
  renderApp,
  WAIT_OPTIONS,
} from '../support/renderApp';

let services: NodeServices;
beforeEach(async () => {
  services = await createNodeServices();
});

async function openNote(body = 'Passports'): Promise<void> {
  await storeNotes(services, [createTestNote({ title: 'Trip', body })]);
  await renderApp(services);
  await pressControl(/^Notes/);
  await pressControl(/^Trip/);
}

async function startNote(): Promise<void> {
  await renderApp(services);
  await pressControl(/^Notes/);
  await pressControl('New note');
}

async function typeText(text: string, label = 'Note text'): Promise<void> {
  fireEvent.changeText(await findControl(label), text);
}

async function readStoredBodies(): Promise<string[]> {
  return (await act(() => readStoredNotes(services))).map(note => note.body);
}

function failWrites(): jest.SpyInstance {
  return jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new StorageFullError('ENOSPC'));
}

describe('saving', () => {
  it('saves by itself after an edit', async () => {
    await startNote();
    await typeText('Back at six');
    expect(screen.getByText('Saving… · 11 characters')).toBeOnTheScreen();

    await findText('Saved · 11 characters');
    expect(await readStoredBodies()).toEqual(['Back at six']);
  });

  it('saves on leaving, and the list shows the change', async () => {
    await openNote();
    await typeText('Tickets');
    await pressControl('Back');

    expect(screen.getByText('Tickets')).toBeOnTheScreen();
    expect(await readStoredBodies()).toEqual(['Tickets']);
  });

  it('saves when the app goes to the background', async () => {
    await openNote();
    await typeText('Tickets');
    await changeAppState('background');

    expect(await readStoredBodies()).toEqual(['Tickets']);
  });

  it('does not keep an empty note', async () => {
    await startNote();
    await typeText(' ');
    await pressControl('Back');

    expect(await findText('No notes yet')).toBeOnTheScreen();
  });

  it('shows a failed save and keeps the text', async () => {
    await openNote();
    failWrites();
    await typeText('Tickets');

    expect(await findText(/^Your device is out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Tickets');
  });

  it('retries a failed save after the editor closes', async () => {
    await openNote();
    const setItem = failWrites();
    await typeText('Tickets');
    await pressControl('Back');
    await findControl('Trip, Not saved');
    setItem.mockRestore();

    await findControl(/^Trip, Today/);
    expect(await readStoredBodies()).toEqual(['Tickets']);
  });

  it('renders no card of the list and writes nothing for a keystroke', async () => {
    await openNote('x'.repeat(99_999));
    await findControl('Note text');
    // A card reads the UTC offset for its date each time it renders.
    const getUtcOffsetMinutes = jest.spyOn(services.clock, 'getUtcOffsetMinutes');
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
    await typeText('x'.repeat(100_000));

    expect(screen.getByText('Saving… · 100,000 characters')).toBeOnTheScreen();
    expect(getUtcOffsetMinutes).not.toHaveBeenCalled();
    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('editing', () => {
  it('shows the first line as the default title', async () => {
    await startNote();
    await typeText('Packing list\nPassports');

    expect(screen.getByHintText('Packing list')).toHaveAccessibleName('Title');
  });

  it('keeps a pasted title on one line', async () => {
    await startNote();
    await typeText('Packing\nlist', 'Title');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Packing list');
  });

  it('cuts a title at 80 characters', async () => {
    await startNote();
    await typeText('x'.repeat(81), 'Title');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('x'.repeat(80));
  });

  it('cuts a paste at the limit, with a notice', async () => {
    await openNote('End');
    await typeText(`${'x'.repeat(150_000)}End`);

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue(`${'x'.repeat(99_997)}End`);
    expect(screen.getByText(/holds up to 100,000 characters/)).toBeOnTheScreen();
  });

  it('adds an imported file after the existing text', async () => {
    services.documentPicker.queueFiles([await act(() => writeIncomingFile('more.txt', 'Tickets'))]);
    await openNote();
    await pressControl('Import .txt');

    await waitFor(
      () => expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Passports\n\nTickets'),
      WAIT_OPTIONS,
    );
  });
});

describe('actions', () => {
  it('disables Print for an empty note', async () => {
    await startNote();

    expect(await findControl('Print')).toBeDisabled();
  });

  it('previews the text as typed, before it is saved', async () => {
    await openNote();
    await typeText('Name\n'.repeat(50));
    await pressControl('Print');

    expect(await findControl('Print 2 sheets')).toBeOnTheScreen();
  });

  it('keeps Print and offers Done while the keyboard is open', async () => {
    await openNote();
    await findControl('Note text');
    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
    await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));

    expect(screen.getByLabelText('Done')).toBeEnabled();
    expect(screen.getByLabelText('Print')).toBeEnabled();
  });

  it('deletes the note, with its unsaved edits, and returns to the list', async () => {
    await openNote();
    await typeText('Tickets');
    await pressControl('More actions');
    await pressControl('Delete note');
    await pressControl('Delete');

    expect(await findText('No notes yet')).toBeOnTheScreen();
    expect(await readStoredBodies()).toEqual([]);
  });

  it('offers a retry when the note cannot be read', async () => {
    await storeNotes(services, [createTestNote({ title: 'Trip', body: 'Passports' })]);
    await renderApp(services);
    await pressControl(/^Notes/);
    jest.spyOn(services.keyValueStorage, 'getMany').mockRejectedValueOnce(new Error('EIO'));
    await pressControl(/^Trip/);
    await pressControl('Try again');

    expect(await findControl('Note text')).toHaveDisplayValue('Passports');
  });
});
