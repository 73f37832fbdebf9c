import { getLocalFileName } from './localFileName';

test.each([
  ['Свидетельство.PDF', 'Свидетельство.pdf'],
  ['Скан без расширения', 'Скан_без_расширения.pdf'],
  ['Договор [2] от 05.01.2027', 'Договор_2_от_05_01_2027.pdf'],
  ['../../user.pdf', '_user.pdf'],
  ['Заи\u0306м.pdf', 'Займ.pdf'],
  ['.pdf', '_.pdf'],
])('the PDF named %j is stored as %j', (fileName, expected) => {
  expect(getLocalFileName({ fileName, contentType: 'application/pdf' })).toBe(expected);
});

test('a long Cyrillic name fits in 255 bytes', () => {
  const name = getLocalFileName({ fileName: 'я'.repeat(250), contentType: 'image/webp' });
  expect(Buffer.byteLength(name)).toBe(205);
});
