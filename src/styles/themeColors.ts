import type {ColorScheme, PaletteName} from '@constants/appearance';
import type {COLOR_TOKENS} from './colorTokens';
import {PALETTES, type Palette} from './palettes';

export type ColorToken = (typeof COLOR_TOKENS)[number];
export type ThemeColors = Record<ColorToken, string>;

const DARK_SURFACE = '#1e1f23';

export function getThemeColors(paletteName: PaletteName, scheme: ColorScheme): ThemeColors {
  const palette = PALETTES[paletteName];
  return scheme === 'dark' ? getDarkColors(palette) : getLightColors(palette);
}

function getLightColors(palette: Palette): ThemeColors {
  return {
    page: '#f2f2f2',
    surface: '#ffffff',
    border: '#dbdbdb',
    outline: '#858585',
    foreground: '#111111',
    muted: '#555555',
    placeholder: '#767676',
    error: '#b91c1c',
    errorSurface: '#fdeaea',
    onError: '#ffffff',
    tint50: palette[50],
    tint100: palette[100],
    tint200: palette[200],
    tint300: palette[300],
    onTint: palette[950],
    primary: palette[400],
    onPrimary: palette[950],
    accent: palette[700],
    backdrop: '#0000004d',
    overlay: '#16181de6',
    onOverlay: '#ffffff',
    shadow: '#00000029',
  };
}

function getDarkColors(palette: Palette): ThemeColors {
  return {
    page: '#121316',
    surface: DARK_SURFACE,
    border: '#34363c',
    outline: '#7c7f88',
    foreground: '#f4f4f5',
    muted: '#b9bbc2',
    placeholder: '#8b8e97',
    error: '#ff9c96',
    errorSurface: '#3d2022',
    onError: '#3b0806',
    tint50: mixColors(DARK_SURFACE, palette[400], 0.08),
    tint100: mixColors(DARK_SURFACE, palette[400], 0.15),
    tint200: mixColors(DARK_SURFACE, palette[400], 0.26),
    tint300: mixColors(DARK_SURFACE, palette[400], 0.42),
    onTint: palette[50],
    primary: palette[400],
    onPrimary: palette[950],
    accent: palette[300],
    backdrop: '#00000099',
    overlay: '#34363cf2',
    onOverlay: '#ffffff',
    shadow: '#00000066',
  };
}

/** Interpolates two #rrggbb colours per channel; `ratio` 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map(offset => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio);
  });
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}
