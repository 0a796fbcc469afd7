import { processColor } from 'react-native';

import { palette, type PaletteColor } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const CHANNEL_SHIFTS = [16, 8, 0];
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns WCAG's relative luminance of `layers`, which are ordered from back to front. */
function getLuminance(layers: PaletteColor[]): number {
  const colors = layers.map(layer => processColor(palette[layer]) as number);

  return CHANNEL_SHIFTS.reduce((luminance, shift, channelIndex) => {
    const value = colors.reduce((backdrop, argb) => {
      const alpha = (argb >>> 24) / 255;
      return (alpha * ((argb >>> shift) & 255)) / 255 + (1 - alpha) * backdrop;
    }, 0);
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + linearValue * CHANNEL_WEIGHTS[channelIndex];
  }, 0);
}

function getContrast(textColor: PaletteColor, surface: PaletteColor[]): number {
  return (getLuminance([textColor]) + 0.05) / (getLuminance(surface) + 0.05);
}

test('white on black has the maximum contrast', () => {
  expect(getContrast('primary', ['page'])).toBeCloseTo(21);
});

// A `primary` layer at the back stands for a white photo.
test.each<[PaletteColor[], PaletteColor[]]>([
  [['page'], ['primary', 'secondary', 'highlight', 'success', 'warning']],
  [['sheet'], ['primary', 'secondary', 'highlight', 'success', 'warning']],
  [['card'], ['primary', 'secondary', 'highlight', 'success', 'warning']],
  [['raised'], ['primary', 'secondary', 'success', 'warning']],
  [
    ['card', 'control'],
    ['primary', 'secondary'],
  ],
  [
    ['sheet', 'tint'],
    ['primary', 'secondary', 'highlight'],
  ],
  [['accent'], ['primary']],
  [['primary', 'scrim'], ['primary']],
  [['primary', 'scrim', 'control'], ['primary']],
])('on %j, text in %j has a contrast of 4.5:1', (surface, textColors) => {
  expect(textColors.filter(color => getContrast(color, surface) < MIN_TEXT_CONTRAST)).toEqual([]);
});
