import { darkColors, lightColors } from './tokens';

const SURFACES = ['background', 'surface', 'surfaceVariant'];
const TEXT_COLORS = [
  'onSurface',
  'onSurfaceVariant',
  'onSurfaceSubtle',
  'primary',
  'success',
  'warning',
  'error',
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ['onSurfaceVariant', 'segmentTrack'],
  ['onSurface', 'segmentThumb'],
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['success', 'successContainer'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
  ['surface', 'error'],
  ['onInverseSurface', 'inverseSurface'],
  ['onBrand', 'brandNavy'],
  ['onBrandVariant', 'brandNavy'],
  ['brandNavy', 'brandGold'],
];

/** WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has the contrast ratio 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast ratio of at least 4.5', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
