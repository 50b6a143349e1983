import {
  BASIC_STITCH_IDS,
  BASIC_STITCHES,
  findCompoundId,
  type BasicStitchId,
  type CompoundFamily,
} from '../../crochet/registry';
import type {Term} from '../../terms';
import type {Questions} from '../Questions';
import {phrase} from '../text/Phrase';
import type {Rule, Scanner} from '../text/Scanner';
import {BASIC, CLUSTER, POST_STITCH, SHELL} from './fragments';
import {createIncrease, createPicot, createStitch, repeatInTarget, setLoop} from './termBuilders';

const MAX_NAME_LENGTH = 5;

/** What a name may mean when the pattern does not define it: the post counts of its US stitch. */
const USUAL_FORMS: Record<string, {baseId: BasicStitchId; postCounts: number[]}> = {
  shell: {baseId: 'dc', postCounts: [3, 4, 5, 6, 7]},
  cluster: {baseId: 'dc', postCounts: [2, 3, 4, 5]},
  bobble: {baseId: 'dc', postCounts: [3, 4, 5]},
  popcorn: {baseId: 'dc', postCounts: [3, 4, 5]},
  puff: {baseId: 'hdc', postCounts: [3, 4, 5]},
};

const BASIC_NAME = phrase`{${BASIC}} st?`;
const USUAL_NAME = phrase`{${Object.keys(USUAL_FORMS).join('|')}} st?`;
const INCREASE = '(inc|increases)';
const DECREASE = '(dec|decreases)';

/** Reads the names of stitches in one text's terms, its own definitions first. Each gives a motif. */
export class StitchNames {
  /** The stitch that a bare "inc" or "dec" is made of. */
  defaultBaseId: BasicStitchId = 'sc';
  /** null marks a name whose definition was not understood. */
  private readonly motifsByName = new Map<string, Term[] | null>();
  private readonly answersByName = new Map<string, Term[] | null>();

  private readonly rules: Rule<Term[]>[] = [
    [phrase`slst`, () => [createStitch('sl st')]],
    [
      phrase`inv -? ${BASIC}? ${DECREASE}`,
      () => (this.defaultBaseId === 'sc' ? [createStitch('inv dec')] : null),
    ],
    [phrase`(reverse|rev) ${BASIC}|rsc|crab st`, () => [createStitch('rev sc')]],
    [
      phrase`{${BASIC}} -? the? (next|first|last)? # st? -? tog`,
      ([name, count]) => this.createCompound('decrease', name, count),
    ],
    [phrase`# -? {${BASIC}} st? -? tog`, ([count, name]) => this.createCompound('decrease', name, count)],
    [
      phrase`# -? {${BASIC}} -? {${CLUSTER}} st?`,
      ([count, name, kind]) => this.createCompound(kind === 'popcorn' ? kind : 'cluster', name, count),
    ],
    [phrase`# -? {${BASIC}} -? ${SHELL}`, ([count, name]) => this.createIncreaseOf(name, Number(count))],
    [phrase`{${POST_STITCH}} ([ ${POST_STITCH} ])?`, ([word]) => this.createPostStitch(word, word.slice(2))],
    [phrase`{fp|bp} -? {${BASIC}}`, ([side, name]) => this.createPostStitch(side, name)],
    [phrase`(ch - #)? picot`, ([count]) => createPicot(Number(count || 3))],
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
    if (!this.motifsByName.get(name)) this.motifsByName.set(name, motif);
  }

  readBasic(scanner: Scanner): BasicStitchId | null {
    const captures = scanner.accept(BASIC_NAME);
    return captures && this.findBasicId(captures[0]);
  }

  /** `name` is a match of BASIC. */
  findBasicId(name: string): BasicStitchId | null {
    return BASIC_STITCH_IDS.find(id => (this.hasUkTerms ? BASIC_STITCHES[id].ukName : id) === name) ?? null;
  }

  /** Returns an empty motif for a name whose question is unanswered. */
  readMotif(scanner: Scanner): Term[] | null {
    return scanner.attempt(() => {
      const defined = this.motifsByName.size > 0 ? this.readDefinedName(scanner) : undefined;
      if (defined !== undefined) return defined;
      const motif = scanner.acceptRule(this.rules) ?? this.readUsualName(scanner);
      const baseId = motif ? null : this.readBasic(scanner);
      return baseId ? [createStitch(baseId)] : motif;
    });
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

  private readUsualName(scanner: Scanner): Term[] | null {
    const startIndex = scanner.index;
    const name = scanner.accept(USUAL_NAME)?.[0];
    if (!name || !/^(?:in|into|,|\])$/.test(scanner.peek())) {
      scanner.index = startIndex;
      return null;
    }
    if (!this.answersByName.has(name)) {
      const {baseId, postCounts} = USUAL_FORMS[name];
      const stitch = this.hasUkTerms ? BASIC_STITCHES[baseId].ukName : baseId;
      const choices = postCounts.map(count => ({value: String(count), label: `${count}-${stitch} ${name}`}));
      const answer = this.questions.ask({
        kind: 'stitches',
        tokens: scanner.sliceFrom(startIndex),
        subject: name,
        choices,
      });
      const createMotif = (count: string): Term[] | null =>
        name === 'shell'
          ? createIncrease(baseId, Number(count))
          : this.createCompound(name === 'popcorn' ? name : 'cluster', stitch, count);
      this.answersByName.set(name, answer === null ? [] : createMotif(answer));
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

  private createPostStitch(side: string, name: string): Term[] | null {
    const baseId = this.findBasicId(name);
    return baseId && setLoop([createStitch(baseId)], side.startsWith('f') ? 'frontPost' : 'backPost');
  }
}

/** "V-st", "v stitch" and "V-sts" are one name. */
function normalizeName(words: readonly string[]): string {
  return words
    .filter(word => word !== '-' && word !== 'st')
    .join(' ')
    .replace(/(\w{2})s$/, '$1');
}
