import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { listEncodingChoices } from '@/notes/encodings';
import { importText, UnknownEncodingError } from '@/notes/importText';
import { MAX_BODY_CHARACTER_COUNT } from '@/notes/noteText';
import { createNodeServices, type NodeServices } from '../../../dev/node/createNodeServices';
import { listStoredFiles, writeIncomingFile } from '../support/files';
import { createTestImage } from '../support/images';

const TEXT = 'Crème fraîche – £3.40\n\n“Good” coffee, €7\n';
const CYRILLIC_TEXT = 'Список покупок';
const BYTE_ORDER_MARK = '\ufeff';

let services: NodeServices;
beforeEach(async () => {
  services = await createNodeServices();
});

async function importContent(content: Uint8Array | string, encoding?: string) {
  return importText(services, await writeIncomingFile('list.txt', content), encoding);
}

describe('importText', () => {
  it.each([
    ['UTF-8', TEXT],
    ['UTF-8 with a byte order mark', BYTE_ORDER_MARK + TEXT],
    ['UTF-16LE', Buffer.from(BYTE_ORDER_MARK + TEXT, 'utf16le')],
    ['UTF-16BE', Buffer.from(BYTE_ORDER_MARK + TEXT, 'utf16le').swap16()],
    ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
    ['CR line ends', TEXT.replaceAll('\n', '\r')],
  ])('reads %s', async (_name, content) => {
    expect(await importContent(content)).toEqual({ text: TEXT, isTruncated: false });
  });

  it('adds no final newline', async () => {
    expect((await importContent('ok')).text).toBe('ok');
  });

  it('asks for an encoding when the file is not Unicode', async () => {
    const bytes = createSinglebyteEncoder('windows-1252')(TEXT);
    await expect(importContent(bytes)).rejects.toThrow(UnknownEncodingError);
  });

  it.each([
    ['windows-1252', createSinglebyteEncoder('windows-1252')(TEXT), TEXT],
    ['windows-1251', createSinglebyteEncoder('windows-1251')(CYRILLIC_TEXT), CYRILLIC_TEXT],
    ['shift_jis', Uint8Array.of(0x93, 0xfa, 0x96, 0x7b), '日本'],
  ])('reads %s once the user picks it', async (encoding, bytes, expected) => {
    expect((await importContent(bytes, encoding)).text).toBe(expected);
  });

  it.each(['', BYTE_ORDER_MARK, ' \r\n'])('refuses the empty content %j', async content => {
    await expect(importContent(content)).rejects.toThrow('This file is empty');
  });

  it('refuses a binary file', async () => {
    const image = await createTestImage();
    await expect(importContent(image)).rejects.toThrow('This is not a plain text file');
  });

  it.each(['x', 'é', '你', '😀'])('truncates a long file of %s at the limit', async character => {
    expect(await importContent(character.repeat(500_000))).toEqual({
      text: character.repeat(MAX_BODY_CHARACTER_COUNT),
      isTruncated: true,
    });
  });

  it('counts a CRLF as one character', async () => {
    const content = 'x\r\n'.repeat(MAX_BODY_CHARACTER_COUNT / 2);
    expect((await importContent(content)).isTruncated).toBe(false);
  });

  it('reads only the start of a large file', async () => {
    const readBase64 = jest.spyOn(services.fileStorage, 'readBase64');
    await importContent('x'.repeat(5_000_000));
    expect(Math.max(...readBase64.mock.calls.map(([, , end]) => end))).toBeLessThan(401_000);
  });

  it('leaves no file behind after a refusal', async () => {
    await expect(importContent('')).rejects.toThrow();
    expect(await listStoredFiles(services)).toEqual([]);
  });
});

describe('listEncodingChoices', () => {
  it('samples the text where the encodings differ', () => {
    const bytes = createSinglebyteEncoder('windows-1251')('plain '.repeat(100) + CYRILLIC_TEXT);
    expect(listEncodingChoices(bytes)).toContainEqual({
      label: 'windows-1251',
      name: 'Cyrillic',
      sample: `plain plain ${CYRILLIC_TEXT}`,
    });
  });
});
