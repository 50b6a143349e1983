export const MAX_YARN_COUNT = 8;

// A part beyond one of these three limits is followed as text, without a chart or a 3D piece.
export const MAX_ROW_STITCH_COUNT = 400;
export const MAX_PART_ROW_COUNT = 1_000;
export const MAX_PART_STITCH_COUNT = 100_000;

/** The reader returns a longer text as text-only rows, without parsing it. In UTF-16 code units. */
export const MAX_TEXT_LENGTH = 100_000;
