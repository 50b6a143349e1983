import {PALETTE_NAMES} from '@constants/appearance';
import {getThemeColors} from '@styles/themeColors';

// Each foreground token, with the backgrounds on which it is drawn.
const TEXT_BACKGROUNDS = {
  foreground: ['page', 'surface', 'border', 'errorSurface', 'tint50', 'tint100', 'tint200', 'tint300'],
  muted: ['page', 'surface', 'errorSurface', 'tint50', 'tint100', 'tint200'],
  placeholder: ['surface'],
  onTint: ['surface', 'tint50', 'tint100', 'tint200', 'tint300'],
  onPrimary: ['primary'],
  accent: ['page', 'surface', 'tint50', 'tint100'],
  error: ['page', 'surface', 'errorSurface'],
  onError: ['error'],
  onOverlay: ['overlay'],
};
const GRAPHIC_BACKGROUNDS = {accent: ['tint200'], outline: ['page', 'surface']};

/** WCAG 2 relative luminance. A translucent colour is composited over white, its worst case. */
function getLuminance(color) {
  const [red, green, blue, alpha = 1] = color.match(/\w\w/g).map(hex => parseInt(hex, 16) / 255);
  const linearize = channel => {
    const value = channel * alpha + 1 - alpha;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linearize(red) + 0.7152 * linearize(green) + 0.0722 * linearize(blue);
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findPairsBelow(minRatio, backgroundsByForeground, colors) {
  return Object.entries(backgroundsByForeground)
    .flatMap(([foreground, backgrounds]) =>
      backgrounds.map(background => ({
        foreground,
        background,
        ratio: getContrastRatio(colors[foreground], colors[background]),
      })),
    )
    .filter(({ratio}) => !(ratio >= minRatio));
}

test('the contrast formula gives the published 4.54 for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

describe.each(PALETTE_NAMES.flatMap(palette => ['light', 'dark'].map(scheme => [palette, scheme])))(
  '%s, %s',
  (palette, scheme) => {
    const colors = getThemeColors(palette, scheme);

    test('text has a contrast of at least 4.5', () => {
      expect(findPairsBelow(4.5, TEXT_BACKGROUNDS, colors)).toEqual([]);
    });

    test('icons and input outlines have a contrast of at least 3', () => {
      expect(findPairsBelow(3, GRAPHIC_BACKGROUNDS, colors)).toEqual([]);
    });
  },
);
