import { getSaveFileName } from '@/services/saves/fileName';

const FILE = { title: 'Beach', partPath: '/library/parts/1/1/file.png' };

test.each([
  ['IMG_0042.HEIC', 'IMG_0042.HEIC'],
  ['Maya & Theo’s café (1).final.jpg', 'Maya & Theo’s café (1).final.jpg'],
  ['../a b/é:1.JPG', '_a b_é_1.JPG'],
  ['C:\\photos\\a.jpg', 'C__photos_a.jpg'],
  ['.hidden.jpg', 'hidden.jpg'],
  ['line\nbreak.jpg', 'line_break.jpg'],
  ['..', 'Untitled.png'],
  ['no extension', 'no extension.png'],
  [null, 'Beach.png'],
])('%j is saved as %j', (fileName, expectedName) => {
  expect(getSaveFileName({ ...FILE, fileName }, 'original')).toBe(expectedName);
});

test('a long name is cut between characters and keeps its extension', () => {
  const fileName = `${'🌻'.repeat(100)}.jpg`;

  expect(getSaveFileName({ ...FILE, fileName }, 'original')).toBe(`${'🌻'.repeat(55)}.jpg`);
});

test('a conversion gets the JPEG extension', () => {
  expect(getSaveFileName({ ...FILE, fileName: 'Tarn.CR3' }, 'jpeg')).toBe('Tarn.jpg');
});
