/** How much of a pattern the step-by-step mode plays before it pauses. */
export const PATTERN_PAUSE_UNITS = ['stitch', 'row'] as const;
export type PatternPauseUnit = (typeof PATTERN_PAUSE_UNITS)[number];
