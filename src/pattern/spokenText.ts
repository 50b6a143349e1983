import type {Language} from '@constants/languages';
import {STITCH_IDS} from './stitches';
import {getStitchAbbreviation, getStitchMeaning} from './stitchText';

/** Terms that the registry lacks, and shorter names for stitches whose meaning is a whole sentence. */
const SPOKEN_TERMS: Partial<Record<Language, Record<string, string>>> = {
  en: {
    '1st': 'first',
    alt: 'alternate',
    beg: 'beginning',
    blo: 'back loop only',
    bo: 'bind off',
    cc: 'contrast colour',
    cdd: 'centred double decrease',
    chs: 'chains',
    cn: 'cable needle',
    co: 'cast on',
    cont: 'continue',
    dec: 'decrease',
    drop: 'drop',
    flo: 'front loop only',
    foll: 'following',
    hold: 'hold',
    inc: 'increase',
    kfb: 'knit front and back',
    kwise: 'knitwise',
    m1: 'make 1',
    m1l: 'make 1 left',
    m1p: 'make 1 purlwise',
    m1r: 'make 1 right',
    mc: 'main colour',
    mr: 'magic ring',
    patt: 'pattern',
    pfb: 'purl front and back',
    pm: 'place marker',
    psso: 'pass the slipped stitch over',
    pu: 'pick up',
    pwise: 'purlwise',
    rem: 'remaining',
    rep: 'repeat',
    rnd: 'round',
    rnds: 'rounds',
    rs: 'right side',
    sk: 'skip',
    skp: 'slip, knit, pass over',
    sl: 'slip',
    slst: 'slip stitch',
    sm: 'slip marker',
    sp: 'space',
    ssk: 'slip slip knit',
    ssp: 'slip slip purl',
    st: 'stitch',
    'st st': 'stockinette stitch',
    sts: 'stitches',
    tbl: 'through the back loop',
    tog: 'together',
    ws: 'wrong side',
    wyib: 'with yarn in back',
    wyif: 'with yarn in front',
    yfwd: 'yarn forward',
  },
  es: {aum: 'aumento', der: 'del derecho', rev: 'del revés'},
};

/** Captures words such as "k2tog", "2/2" and "3-dc", so that splitting puts them at the odd indices. */
const WORD_PATTERN = /([\wÀ-ÖØ-öø-ÿ/-]+)/;
/** The terms within a word such as "k2", "2sc" or "ch-sp". */
const INNER_TERM_PATTERN = /[a-zA-ZÀ-ÖØ-öø-ÿ]+(?:\dtog)?/g;

type Dictionary = Map<string, string>;

const dictionariesByKey = new Map<string, Dictionary>();

/** Rewrites a row for a speech synthesizer: "k2, yo" becomes "knit 2, yarn over". */
export function expandAbbreviations(text: string, language: Language, hasUkTerms = false): string {
  const key = `${language} ${hasUkTerms}`;
  const dictionary = dictionariesByKey.get(key) ?? createDictionary(language, hasUkTerms);
  dictionariesByKey.set(key, dictionary);
  const symbolFreeText =
    language === 'en' ? text.replace(/(?:\bx|×) ?(\d+)/gi, ' $1 times').replace(/\*+/g, ' star ') : text;
  return replaceTerms(symbolFreeText, dictionary)
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,;.)\]])|([([]) /g, '$1')
    .trim();
}

function replaceTerms(text: string, dictionary: Dictionary): string {
  const pieces = text.split(WORD_PATTERN);
  const findWords = (term: string): string | undefined => dictionary.get(term.toLowerCase());
  const replaceInnerTerm = (term: string): string => (findWords(term) ? ` ${findWords(term)} ` : term);
  for (let index = 1; index < pieces.length; index += 2) {
    const pairWords = findWords(pieces.slice(index, index + 3).join(''));
    if (pairWords) pieces.splice(index, 3, pairWords);
    else
      pieces[index] = findWords(pieces[index]) ?? pieces[index].replace(INNER_TERM_PATTERN, replaceInnerTerm);
  }
  return pieces.join('');
}

function createDictionary(language: Language, hasUkTerms: boolean): Dictionary {
  const stitchEntries = STITCH_IDS.map((stitchId): [string, string] => [
    getStitchAbbreviation(stitchId, language, hasUkTerms).toLowerCase(),
    // A meaning may name the stitch and then explain it after a colon.
    getStitchMeaning(stitchId, language, hasUkTerms).split(':')[0],
  ]);
  // Terms without Latin letters are already words.
  const entries = [
    ...stitchEntries.filter(([term]) => /[a-z]/.test(term)),
    ...Object.entries(SPOKEN_TERMS[language] ?? {}),
  ];
  const dictionary = new Map(entries);
  // The meaning of a compound stitch, such as "sc 2 stitches together", holds another abbreviation.
  return new Map(entries.map(([term, words]) => [term, replaceTerms(words, dictionary)]));
}
