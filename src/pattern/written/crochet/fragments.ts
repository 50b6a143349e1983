// Parts of phrases that the crochet grammar's modules share. None of them captures.

export const CHAIN = '(ch|chs|chain|chains)';
export const SPACE = '(sp|sps|space|spaces|spc)';
export const SLIP_STITCH = '(sl -? st|slst|slsts|ss|slipstitch|sl !(N|knot|marker|the|a))';
export const SKIP = '(skip|sk|miss|skp|skipping)';
export const IN = '(into|in to|in|on|through)';

const LONG_NAME = '((half|double|triple)? (single|double|treble|triple) (crochet|crochets)|(half|double)? (treble|trebles))';
/** A basic stitch in US or UK terms. */
export const BASIC = `(sc|scs|sc's|hdc|hdcs|hdc's|dc|dcs|dc's|tr|trs|tc|trc|htr|htrs|dtr|trtr|${LONG_NAME})`;

export const POST_STITCH = '(fpsc|bpsc|fphdc|bphdc|fpdc|bpdc|fptr|bptr|fptc|bptc|fphtr|bphtr|fpdtr|bpdtr)';
export const CLUSTER = '(cl|cls|cluster|clusters|puff|puffs|bobble|bobbles|popcorn|popcorns|pc)';
export const SHELL = '(shell|shells|sh|fan|fans|v -? st|vst)';

export const MAGIC_RING = '(mr|(magic|adjustable|magical|sliding) -? (ring|circle|loop) ([ (mr|mc) ])?)';
export const FROM_HOOK = '(from (the|your)? crochet? hook)';
export const ORDINAL = '(N th|second|third|fourth|forth|fifth|sixth|seventh|eighth|ninth|tenth)';
export const FIRST = '(first|1 th)';

const START = `(beginning|starting|initial|original|turning|${FIRST})`;
/** "ch-3", "3 ch" or "chain". */
export const SIZED_CHAIN = `(N -? ${CHAIN}|${CHAIN} (-? N !(times|x !(N)|th|st|${BASIC}))?)`;
export const TURNING_CHAIN = `((the|your)? (${START}+ ${SIZED_CHAIN}|tch|t -? ch))`;
/** "the top of the ch-3" or "3rd ch of beginning ch-5". */
export const TURNING_CHAIN_TOP = `(the? (top (${CHAIN}|st|loop)?|(${ORDINAL}|last) (${CHAIN}|st)?) of (${TURNING_CHAIN}|(the|your)? previous? ${SIZED_CHAIN})|the? top ${SIZED_CHAIN})`;

export const OF_PREVIOUS_ROW = `((made|created|formed)? (of|from|in|on|at (the)? (beginning|start) of) (the|your|this)? (previous|last|prior)? (row|round) !(N) below?)`;

const ORDINAL_WORDS = ['second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth', 'tenth'];

/** `words` starts with a match of ORDINAL. */
export function parseOrdinal(words: string): number {
  const word = words.split(' ')[0].replace('forth', 'fourth');
  return ORDINAL_WORDS.includes(word) ? ORDINAL_WORDS.indexOf(word) + 2 : Number(word);
}
