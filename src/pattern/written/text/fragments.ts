// Parts of phrases that several modules share. None of them captures.

export const ROW = '(row|rows|round|rounds)';

export const RIGHT_SIDE = '(rs|rsf|right side)';
export const WRONG_SIDE = '(ws|wsf|wrong side)';
export const SIDE = `(${RIGHT_SIDE}|${WRONG_SIDE})`;

/** "4", "4.5", "4 1/2" or "4-5". */
export const AMOUNT = '(.? DECIMAL ((-|/|to|or|and a?)? (DECIMAL|half))*)';

/** "in" is a unit unless it introduces a stitch, a color or a total. */
export const UNIT =
  '(inch|cm|mm|feet|foot|ft|meters|metres|in !(each|next|the|total|all|same|every|last|first))';

export const MEASUREMENT = `(${AMOUNT} -? ${UNIT})`;

export const COLOR_NAME = `(white|black|red|blue|green|yellow|orange|purple|pink|brown|grey|gray|cream|beige|gold
  |navy|teal|tan|silver|turquoise|lilac|ivory|ecru|mustard|coral|aqua|charcoal|burgundy|maroon|violet|lavender|mint|peach|olive)`;
