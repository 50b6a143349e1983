export const PALETTE_NAMES = ['red', 'blue', 'yellow', 'green', 'purple', 'slate'] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

export type ColorScheme = 'light' | 'dark';
export const SCHEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const HANDEDNESS_OPTIONS = ['left', 'right'] as const;
export type Handedness = (typeof HANDEDNESS_OPTIONS)[number];

/** Craft Yarn Council symbols, or those of JIS L 0201. */
export const CHART_SYMBOL_SETS = ['cyc', 'jis'] as const;
export type ChartSymbolSet = (typeof CHART_SYMBOL_SETS)[number];
