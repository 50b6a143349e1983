/** The box of one digit, in em. A tabular figure of Noto Sans Bold advances 0.572 em. */
export const FIGURE_WIDTH_EM = 0.59;
export const FIGURE_HEIGHT_EM = 1.2;

/** The remaining lengths are in dp. */
export const GLYPH_SIZE = 60;
export const GLYPH_MARGIN = 6;
export const ROW_CARD_HEIGHT = 264;
export const OPEN_REPEAT_HEIGHT = 72;

const NUMBER_MARGIN = 12;
const MAX_FONT_SIZE = 260;
const FONT_SIZE_PER_WIDTH = 0.4;
const FONT_SIZE_PER_HEIGHT = 0.3;
const FONT_SIZE_OFFSET = 18;

/** Returns the font size at which `value` fits between the − and + glyphs of a counter of this size. */
export function getCounterFontSize(value: number, {width, height}: {width: number; height: number}): number {
  const availableWidth = width - 2 * (GLYPH_MARGIN + GLYPH_SIZE + NUMBER_MARGIN);
  const digitLimit = availableWidth / (String(value).length * FIGURE_WIDTH_EM);
  const heightLimit = height * FONT_SIZE_PER_HEIGHT + FONT_SIZE_OFFSET;
  return Math.floor(Math.min(digitLimit, width * FONT_SIZE_PER_WIDTH, heightLimit, MAX_FONT_SIZE));
}

/** `compact` is for split-screen windows and large text; its panels are in the header's menu. */
type CounterArrangement = 'stacked' | 'sideBySide' | 'compact';

export function getCounterArrangement({
  width,
  height,
  fontScale,
}: {
  width: number;
  height: number;
  fontScale: number;
}): CounterArrangement {
  if (width >= 640 && width > height) return 'sideBySide';
  return height < 400 + 130 * fontScale ? 'compact' : 'stacked';
}
