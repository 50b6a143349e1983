export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** Stitches or rows per 10 cm. */
export const MIN_GAUGE_COUNT = 2;
export const MAX_GAUGE_COUNT = 100;
