import {EDGE_STITCHES} from '../../knit/edgeStitches';
import {KNIT_STITCH_IDS, KNIT_STITCHES} from '../../knit/registry';
import type {Term} from '../../terms';
import {createStitch} from '../row/termBuilders';
import type {Scanner} from '../text/Scanner';
import {tokenizeLine, type Token} from '../text/tokens';

interface TrieNode {
  children: Map<string, TrieNode>;
  /** null for a name whose definition was not understood. */
  terms?: Term[] | null;
}

/** A trie from the words of a stitch's name to its terms. */
export class Abbreviations {
  private readonly root: TrieNode = {children: new Map()};

  set(name: readonly Token[], terms: Term[] | null): void {
    let node = this.root;
    for (const {word} of name) {
      const child = node.children.get(word) ?? {children: new Map()};
      node.children.set(word, child);
      node = child;
    }
    node.terms = terms;
  }

  /** Reads the longest name at the cursor. Returns undefined if there is none. */
  read(scanner: Scanner): Term[] | null | undefined {
    let terms: Term[] | null | undefined;
    let length = 0;
    let node = this.root.children.get(scanner.peek());
    for (let depth = 1; node; node = node.children.get(scanner.peek(depth++))) {
      if (node.terms === undefined) continue;
      terms = node.terms;
      length = depth;
    }
    scanner.index += length;
    return terms;
  }
}

let standardAbbreviations: Abbreviations | undefined;

/** Returns the registry's ids and aliases, except for the stitches that take a count. */
export function getStandardAbbreviations(): Abbreviations {
  if (standardAbbreviations) return standardAbbreviations;
  standardAbbreviations = new Abbreviations();
  for (const stitchId of KNIT_STITCH_IDS) {
    const {group, aliases} = KNIT_STITCHES[stitchId];
    if (group === 'plain' || group === 'slipped' || stitchId in EDGE_STITCHES) continue;
    for (const name of [stitchId, ...aliases])
      standardAbbreviations.set(tokenizeLine(name, 0), [createStitch(stitchId)]);
  }
  return standardAbbreviations;
}
