// Gives each crochet term one spelling, and drops the glosses that only restate one: "Sc (single crochet)" is "sc".
import {phrase} from '../text/Phrase';
import {Scanner, type Rule} from '../text/Scanner';
import type {Token} from '../text/tokens';
import {createWordSet} from '../text/vocabulary';

const SPELLINGS_BY_WORDS: Record<string, string> = {
  ch: "chain chains chs ch's chn chaining",
  sp: 'space spaces sps spc',
  sc: "scs sc's",
  hdc: "hdcs hdc's",
  dc: "dcs dc's",
  tr: "trs tr's tc trc treble trebles",
  htr: 'htrs htc',
  slst: 'ss slsts slipstitch sls',
  skip: 'sk skp miss skipping',
  inc: 'incs',
  dec: 'decs',
  inv: 'invisible invis',
  cluster: 'cl cls clus clusters',
  puff: 'puffs',
  bobble: 'bobbles',
  popcorn: 'pc popcorns',
  shell: 'sh shells',
  group: 'groups grp',
  hook: 'hk',
  mr: 'ml',
  first: 'lst',
  sl: 'slp',
  each: 'ea',
  next: 'nxt',
  yo: 'yoh yrh',
  blo: 'bl blp tbl',
  flo: 'fl flp',
  fptr: 'fptc fptrc trfp',
  bptr: 'bptc bptrc trbp',
  'ch sp': 'chsp chspace',
  'inv dec': 'invdec idec',
  'v st': 'vst',
  'sc blo': 'scbl scblo blsc',
  'sc flo': 'scfl scflo flsc',
  'hdc blo': 'hdcbl hdcblo blhdc',
  'dc blo': 'dcbl dcblo bldc',
  'hdc flo': 'hdcfl hdcflo flhdc',
  'dc flo': 'dcfl dcflo fldc',
  fpsc: 'scfp',
  bpsc: 'scbp',
  fphdc: 'hdcfp',
  bphdc: 'hdcbp',
  fpdc: 'dcfp',
  bpdc: 'dcbp',
};

const WORDS_BY_SPELLING = new Map(
  Object.entries(SPELLINGS_BY_WORDS).flatMap(([words, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, words.split(' ')] as const),
  ),
);

const CROCHET = '(-? (crochet|crochets))';
const NAME =
  '(sc|hdc|dc|tr|htr|dtr|fpdc|bpdc|slst|ch|st|sp|inc|dec|skip|round|row|repeat|yo|mr|blo|flo|fo|beginning|hook)';

const NAME_RULES: Rule<string>[] = [
  [phrase`single ${CROCHET}`, () => 'sc'],
  [phrase`half -? (double ${CROCHET}?|dc)`, () => 'hdc'],
  [phrase`half -? tr ${CROCHET}?`, () => 'htr'],
  [phrase`double (tr|triple) ${CROCHET}?`, () => 'dtr'],
  [phrase`double ${CROCHET}`, () => 'dc'],
  [phrase`triple tr ${CROCHET}?`, () => 'trtr'],
  [phrase`(tr|triple) ${CROCHET}`, () => 'tr'],
  [phrase`sl (-|/)? st`, () => 'slst'],
  [
    phrase`(magic|magical|adjustable|sliding) -? (ring|circle|loop) (/ magic? (ring|circle|loop))?`,
    () => 'mr',
  ],
  [phrase`{front|back} -? post -? {sc|hdc|dc|tr}`, ([side, name]) => `${side[0]}p${name}`],
  [phrase`[ {STAR} ]`, ([stars]) => stars],
  [phrase`t &($|[)`, () => 'turn'],
  [phrase`yarn (over|round) hook`, () => 'yo'],
  [phrase`in in`, () => 'in'],
  [phrase`ch (l|i) &(,|$)`, () => 'ch 1'],
];
const NAME_STARTS = createWordSet(
  'single half double triple tr sl magic magical adjustable sliding front back ch [ t yarn in',
);

const GLOSS = phrase`[ (or|abbreviated|aka)? ({${NAME}} st?|s|es|(back|front) loop only|crab st) ]`;
const PADDING = phrase`loosely|tightly !($)|[ (r DECIMAL|(see)? (photo|photos|pic|picture|image|fig|figure) .? (DECIMAL|WORD|-|,|and)*) ]`;
const STAR_MULTIPLIER = phrase`STAR &(N (times|[|,|=|-|$))`;

export function normalizeLine(tokens: readonly Token[]): Token[] {
  const respelled = tokens.flatMap(token => splitToken(token, WORDS_BY_SPELLING.get(token.word)));
  // "Front post double crochet" takes two passes.
  const joined = joinNames(respelled);
  return dropGlosses(joined.some(({word}) => word === 'post') ? joinNames(joined) : joined);
}

/** Each word but the last takes one character of the token's range. */
function splitToken(token: Token, words: readonly string[] | undefined): Token[] {
  if (!words) return [token];
  const {start, end} = token;
  return words.map((word, index) => ({
    word,
    start: start + index,
    end: index === words.length - 1 ? end : start + index + 1,
  }));
}

function joinNames(tokens: readonly Token[]): Token[] {
  const scanner = new Scanner(tokens);
  const result: Token[] = [];
  while (!scanner.isAtEnd) {
    const token = tokens[scanner.index];
    const words = NAME_STARTS.has(token.word) ? scanner.acceptRule(NAME_RULES) : null;
    if (words === null) result.push(tokens[scanner.index++]);
    else result.push(...splitToken({...token, end: tokens[scanner.index - 1].end}, words.split(' ')));
  }
  return result;
}

/** Also respells the asterisk of "(sc, inc) * 6" as a multiplication sign. */
function dropGlosses(tokens: readonly Token[]): Token[] {
  const scanner = new Scanner(tokens);
  const result: Token[] = [];
  let hasStar = false;
  while (!scanner.isAtEnd) {
    const token = tokens[scanner.index++];
    const hasGloss =
      scanner.peek() === '[' &&
      scanner.attempt(() => {
        const name = scanner.accept(GLOSS)?.[0];
        const isLoopName = /^[bf]lo$/.test(token.word) === (scanner.peek(-2) === 'only');
        return name === token.word || (name === '' && isLoopName) ? true : null;
      });
    const isPadded = /^(?:\[|loosely|tightly)$/.test(scanner.peek()) && scanner.accept(PADDING);
    result.push(hasGloss || isPadded ? {...token, end: tokens[scanner.index - 1].end} : token);
    hasStar ||= token.word === '*';
    const mayMultiply = scanner.peek() === '*' && /^(?:\]|inc|dec)$/.test(token.word) && !hasStar;
    if (mayMultiply && scanner.accept(STAR_MULTIPLIER))
      result.push({...tokens[scanner.index - 1], word: 'x'});
  }
  return result;
}
