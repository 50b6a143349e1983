import {
  BASIC_STITCH_IDS,
  BASIC_STITCHES,
  findCompoundId,
  isCrochetStitchId,
  type BasicStitchId,
  type CompoundFamily,
} from '../../crochet/registry';
import type {Loop} from '../../crochet/terms';
import type {Term} from '../../terms';
import type {Questions} from '../Questions';
import {phrase} from '../text/Phrase';
import type {Rule, Scanner} from '../text/Scanner';
import {BASIC, CLUSTER, POST_STITCH, SHELL} from './fragments';
import {createIncrease, createPicot, createStitch, repeatInTarget, setLoop} from './termBuilders';
import {createBeginningForm, listUsualForms} from './usualForms';

const MAX_NAME_LENGTH = 5;
const MAX_PREVIEW_LENGTH = 40;
const BASIC_WORD = new RegExp(`^${BASIC}$`);

/** Stands for a stitch whose question is unanswered, so that the rest of its row can be read. */
export const PENDING_MOTIF = [createStitch('sc')];

const LOOPS_BY_PREFIX: Record<string, Loop> = {bl: 'back', fl: 'front', bp: 'backPost', fp: 'frontPost'};

const BASIC_NAME = phrase`{${BASIC}} st?`;
const USUAL_NAME = phrase`({2|3|4|5|6|7} -? &(${BASIC} -? cluster))? ({${BASIC}} -?)? {shell|${CLUSTER}|v -? st} st? (of {2|3|4|5|6|7} {${BASIC}})? &(in|into|,|;|]|x|STAR|. _)`;
export const TRIPLE_SHAPING = phrase`{inc|dec} 3 !(times)`;
const BEGINNING = phrase`(beginning|starting) -?`;
const INCREASE = '(inc|increases)';
const DECREASE = '(dec|decreases)';

/** Reads the names of stitches in one text's terms, its own definitions first. Each gives a motif. */
export class StitchNames {
  /** The stitch that a bare "inc" or "dec" is made of. */
  defaultBaseId: BasicStitchId = 'sc';
  /** null marks a name whose definition was not understood. */
  private readonly motifsByName = new Map<string, Term[] | null>();
  private readonly nameWords = new Set<string>();
  private readonly answersByName = new Map<string, Term[]>();

  private readonly rules: Rule<Term[]>[] = [
    [phrase`slst`, () => [createStitch('sl st')]],
    [
      phrase`inv -? ${BASIC}? ${DECREASE}`,
      () =>
        this.defaultBaseId === 'sc' ? [createStitch('inv dec')] : this.createCompound('decrease', '', '2'),
    ],
    [phrase`inv sc 2 tog|sc inv dec`, () => [createStitch('inv dec')]],
    [phrase`{esc|ehdc|edc|ehtr|etr}`, ([word]) => this.createExtendedStitch(word.slice(1))],
    [phrase`hhdc`, () => [createStitch('hhdc')]],
    [phrase`splsc`, () => [createStitch('split sc')]],
    [
      phrase`({${BASIC}} {blo|flo}|{${POST_STITCH}}) # tog`,
      ([name, loop, postName, count]) => {
        const motif = this.createCompound('decrease', name || postName.slice(2), count);
        return motif && setLoop(motif, LOOPS_BY_PREFIX[(loop || postName).slice(0, 2)]);
      },
    ],
    [phrase`(reverse|rev) ${BASIC}|rsc|crab st`, () => [createStitch('rev sc')]],
    [
      phrase`{${BASIC}} -? the? (next|first|last)? # (st|${BASIC})? -? tog`,
      ([name, count]) => this.createCompound('decrease', name, count),
    ],
    [
      phrase`(dec by)? # -? {${BASIC}?} st? -? tog !(with)`,
      ([count, name]) => this.createCompound('decrease', name, count),
    ],
    [
      phrase`# -? {${BASIC}} -? {puff|bobble|popcorn} st?`,
      ([count, name, kind]) => this.createCompound(kind === 'popcorn' ? kind : 'cluster', name, count),
    ],
    [phrase`# -? {${BASIC}} -? ${SHELL}`, ([count, name]) => this.createIncreaseOf(name, Number(count))],
    [phrase`{${POST_STITCH}} ([ ${POST_STITCH} ])?`, ([word]) => this.createPostStitch(word, word.slice(2))],
    [phrase`{fp|bp} -? {${BASIC}}`, ([side, name]) => this.createPostStitch(side, name)],
    [phrase`(ch - #)? picot`, ([count]) => createPicot(Number(count || 3))],
    [
      phrase`(shell|fan|group|set) of # {${BASIC}}`,
      ([count, name]) => this.createIncreaseOf(name, Number(count)),
    ],
    [phrase`triple inc|3 - inc|inc - 3 &(,|])`, () => this.createIncreaseOf('', 3)],
    [phrase`triple dec|dec - 3 &(,|]|[)`, () => this.createCompound('decrease', '', '3')],
    [phrase`inc by {2} {${BASIC}?} st?`, ([count, name]) => this.createIncreaseOf(name, Number(count))],
    [
      phrase`({${BASIC}} -?)? dec &(over the? (next|first|last) {3})`,
      ([name, count]) => this.createCompound('decrease', name, count),
    ],
    [
      phrase`inc {${POST_STITCH}}`,
      ([word]) => repeatInTarget(this.createPostStitch(word, word.slice(2)) ?? [], 2),
    ],
    [phrase`({${BASIC}} -?)? ${INCREASE} st?`, ([name]) => this.createIncreaseOf(name, 2)],
    [phrase`({${BASIC}} -?)? ${DECREASE} st?`, ([name]) => this.createCompound('decrease', name, '2')],
  ];

  constructor(
    private readonly hasUkTerms: boolean,
    private readonly questions: Questions,
  ) {}

  define(words: readonly string[], motif: Term[] | null): void {
    const name = normalizeName(words);
    for (const word of words) this.nameWords.add(word);
    if (!this.motifsByName.get(name)) this.motifsByName.set(name, motif);
  }

  isNameWord(word: string): boolean {
    return this.nameWords.has(word);
  }

  readBasic(scanner: Scanner): BasicStitchId | null {
    const captures = scanner.accept(BASIC_NAME);
    return captures && this.findBasicId(captures[0]);
  }

  /** Looks for a basic stitch among the words from the cursor on. */
  findFirstBasicId({tokens, index}: Scanner): BasicStitchId | null {
    const token = tokens.slice(index, index + MAX_PREVIEW_LENGTH).find(({word}) => BASIC_WORD.test(word));
    return token ? this.findBasicId(token.word) : null;
  }

  /** `name` is a match of BASIC. */
  findBasicId(name: string): BasicStitchId | null {
    return BASIC_STITCH_IDS.find(id => (this.hasUkTerms ? BASIC_STITCHES[id].ukName : id) === name) ?? null;
  }

  readMotif(scanner: Scanner): Term[] | null {
    return scanner.attempt(() => {
      const defined =
        this.nameWords.has(scanner.peek().replace(/s$/, '')) || this.nameWords.has(scanner.peek())
          ? this.readDefinedName(scanner)
          : undefined;
      if (defined !== undefined) return defined;
      if (scanner.accept(BEGINNING)) return this.readBeginningForm(scanner);
      const motif = scanner.acceptRule(this.rules) ?? this.readUsualName(scanner);
      const baseId = motif ? null : this.readBasic(scanner);
      return baseId ? [createStitch(baseId)] : motif;
    });
  }

  /** Reads "inc3" as three stitches in one, and "dec3" as three together. */
  readTripleShaping(scanner: Scanner): Term[] | null {
    const name = scanner.accept(TRIPLE_SHAPING)?.[0];
    if (!name) return null;
    return name === 'inc' ? this.createIncreaseOf('', 3) : this.createCompound('decrease', '', '3');
  }

  private readBeginningForm(scanner: Scanner): Term[] | null {
    const motif = scanner.isAt(BEGINNING) ? null : this.readMotif(scanner);
    return motif?.length && motif !== PENDING_MOTIF ? createBeginningForm(motif) : motif;
  }

  private readDefinedName(scanner: Scanner): Term[] | null | undefined {
    const words = scanner.tokens.slice(scanner.index, scanner.index + MAX_NAME_LENGTH).map(({word}) => word);
    for (; words.length > 0 && words[0] !== 'st'; words.pop()) {
      const motif = this.motifsByName.get(normalizeName(words));
      if (motif === undefined || words.at(-1) === '-') continue;
      scanner.index += words.length;
      return motif;
    }
    return undefined;
  }

  /** Asks what a name means that the pattern uses without defining it. */
  private readUsualName(scanner: Scanner): Term[] | null {
    const startIndex = scanner.index;
    const captures = scanner.accept(USUAL_NAME);
    if (!captures) return null;
    const [leadingCount, leadingStitch, words, trailingCount, trailingStitch] = captures;
    const [postCount, stitch] = [leadingCount || trailingCount, leadingStitch || trailingStitch];
    const kind = normalizeName(words.split(' '));
    const baseId = stitch ? this.findBasicId(stitch) : kind === 'puff' ? 'hdc' : 'dc';
    if (!baseId) return null;
    const name = [postCount, stitch, kind].filter(Boolean).join(' ');
    if (!this.answersByName.has(name)) {
      const forms = listUsualForms(kind, baseId, this.hasUkTerms, Number(postCount) || undefined);
      if (forms.length === 1) return forms[0].motif;
      const choices = forms.map(({label}, index) => ({value: String(index), label}));
      const answer = this.questions.ask({
        kind: 'stitches',
        tokens: scanner.sliceFrom(startIndex),
        subject: name,
        choices,
      });
      this.answersByName.set(name, answer === null ? PENDING_MOTIF : forms[Number(answer)].motif);
    }
    return this.answersByName.get(name)!;
  }

  private createCompound(family: CompoundFamily, name: string, postCount: string): Term[] | null {
    const baseId = name ? this.findBasicId(name) : this.defaultBaseId;
    const stitchId = baseId && findCompoundId(family, baseId, Number(postCount));
    return stitchId && [createStitch(stitchId)];
  }

  private createIncreaseOf(name: string, count: number): Term[] | null {
    const baseId = name ? this.findBasicId(name) : this.defaultBaseId;
    return baseId && count > 1 ? createIncrease(baseId, count) : null;
  }

  private createExtendedStitch(name: string): Term[] | null {
    const stitchId = `e${this.findBasicId(name)}`;
    return isCrochetStitchId(stitchId) ? [createStitch(stitchId)] : null;
  }

  private createPostStitch(side: string, name: string): Term[] | null {
    const baseId = this.findBasicId(name);
    return baseId && setLoop([createStitch(baseId)], LOOPS_BY_PREFIX[side.slice(0, 2)]);
  }
}

/** "V-st", "v stitch" and "V-sts" are one name. */
function normalizeName(words: readonly string[]): string {
  return words
    .filter(word => word !== '-' && word !== 'st')
    .join(' ')
    .replace(/(\w{2})s$/, '$1');
}
