import { createExportFileName } from '@/printing/exportFileName';

test.each([
  ['Scan 7 Jan 2027', 'Scan 7 Jan 2027.pdf'],
  ['Statement.PDF', 'Statement.pdf'],
  ['IMG_0042.jpeg', 'IMG_0042.pdf'],
  ['Договор 契約 🙂', 'Договор 契約 🙂.pdf'],
  ['../../Tax: 26/27?', 'Tax 26 27.pdf'],
  ['100% #1\ndone.', '100 1 done.pdf'],
  ['invoice\u202efdp.exe', 'invoice fdp.exe.pdf'],
  [' ... ', 'Document.pdf'],
  ['NUL', 'Document.pdf'],
])('the title %j gives %j', (title, expected) => {
  expect(createExportFileName(title)).toBe(expected);
});

test('a long title is cut to 180 bytes between characters', () => {
  expect(createExportFileName(`a${'🙂'.repeat(80)}`)).toBe(`a${'🙂'.repeat(44)}.pdf`);
});
