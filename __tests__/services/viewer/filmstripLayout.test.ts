import { getCellFrame } from '@/services/viewer/filmstripLayout';

test('the current cell is wide and centred', () => {
  expect(getCellFrame(0)).toEqual({ left: -28, width: 56, emphasis: 1 });
});

test.each([-3, -1.5, -1, -0.5, -0.1, 0, 0.5, 2])(
  'the cell at distance %d keeps a gap to the next',
  distance => {
    const { left, width } = getCellFrame(distance);

    expect(getCellFrame(distance + 1).left - (left + width)).toBeGreaterThanOrEqual(2);
  },
);
