import { getInfoRows } from '@/services/viewer/infoRows';
import { buildItemDetail, buildPhoto } from '@tests/support/builders';

const EMPTY_DETAIL = buildItemDetail(buildPhoto({ width: null, height: null }));

test('absent values leave no row', () => {
  expect(getInfoRows(EMPTY_DETAIL)).toEqual([]);
});

test.each([
  [{ cameraMake: 'Apple', cameraModel: 'iPhone 13' }, 'Camera', 'Apple iPhone 13'],
  [{ cameraMake: 'NIKON CORPORATION', cameraModel: 'Nikon D750' }, 'Camera', 'Nikon D750'],
  [{ cameraMake: 'Canon' }, 'Camera', 'Canon'],
  [{ lens: 'RF 35mm' }, 'Lens', 'RF 35mm'],
  [{ aperture: 'f/8', exposure: '1/60', iso: 100 }, 'Exposure', 'f/8 · 1/60 s · ISO 100'],
  [{ exposure: '1/60s' }, 'Exposure', '1/60 s'],
  [{ durationMs: 72_000 }, 'Length', '1:12'],
  [{ width: 5472, height: 3648, fileSize: 8_240_000 }, 'Size', '5472 × 3648 · 8.2 MB'],
  [{ fileSize: 120 }, 'Size', '1 kB'],
  [{ fileSize: 999_999 }, 'Size', '1 MB'],
  [{ fileSize: 4_500_000_000 }, 'Size', '4.5 GB'],
  [{ fileName: 'IMG_4812.CR3' }, 'File', 'IMG_4812.CR3'],
])('%j is the row "%s: %s"', (fields, label, value) => {
  expect(getInfoRows({ ...EMPTY_DETAIL, ...fields })).toEqual([{ label, value }]);
});
