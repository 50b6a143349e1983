import type {Operation} from './stitches';

/** `count` consecutive identical operations, or `count` repetitions of a sequence. */
export type StitchGroup = {operation: Operation; count: number} | {groups: StitchGroup[]; count: number};

/** A linked list of groups. `cost` is the number of terms needed to write it; a bracket counts as one. */
interface Grouping {
  group: StitchGroup;
  next: Grouping | undefined;
  cost: number;
}

interface Repeat {
  period: number;
  count: number;
  /** The exclusive end of the periodic span. */
  endIndex: number;
}

/** Merges consecutive identical operations. */
export function groupRuns(operations: readonly Operation[]): StitchGroup[] {
  const groups: StitchGroup[] = [];
  for (let index = 0; index < operations.length;) {
    const count = getRunLength(operations, index);
    groups.push({operation: operations[index], count});
    index += count;
  }
  return groups;
}

/** Merges runs and brackets repeated sequences, nested where that shortens the row. */
export function groupRepeats(operations: readonly Operation[]): StitchGroup[] {
  return listGroups(findShortestGrouping(operations));
}

/** Dynamic programming over suffixes: `groupings[index]` is the shortest form of `operations[index..]`. */
function findShortestGrouping(operations: readonly Operation[]): Grouping {
  const repeatsByIndex = findRepeats(operations);
  const groupings = new Array<Grouping>(operations.length);
  let runLength = 0;
  for (let index = operations.length - 1; index >= 0; index--) {
    const operation = operations[index];
    runLength = operation === operations[index + 1] ? runLength + 1 : 1;
    let shortest = prependGroup({operation, count: runLength}, 1, groupings[index + runLength]);
    const repeats = repeatsByIndex.get(index);
    for (let repeatIndex = 0; repeats && repeatIndex < repeats.length; repeatIndex++) {
      const {period, count} = repeats[repeatIndex];
      const unit = findShortestGrouping(operations.slice(index, index + period));
      const candidate = prependGroup(
        {groups: listGroups(unit), count},
        unit.cost + 1,
        groupings[index + period * count],
      );
      if (candidate.cost <= shortest.cost) shortest = candidate;
    }
    groupings[index] = shortest;
  }
  return groupings[0];
}

/** Finds each maximal periodic span, and offers its whole repetitions aligned to either end, by start index. */
function findRepeats(operations: readonly Operation[]): Map<number, Repeat[]> {
  const repeatsByIndex = new Map<number, Repeat[]>();
  const {length} = operations;
  for (let period = 2; 2 * period <= length; period++) {
    // Two repetitions make `period` consecutive matches, so probing at that interval misses no span.
    for (let index = 0; index + period < length; index += period) {
      if (operations[index] !== operations[index + period]) continue;
      let startIndex = index;
      while (startIndex > 0 && operations[startIndex - 1] === operations[startIndex - 1 + period])
        startIndex--;
      while (index + period < length && operations[index] === operations[index + period]) index++;
      const endIndex = index + period;
      const count = Math.floor((endIndex - startIndex) / period);
      if (count < 2 || getRunLength(operations, startIndex) >= period) continue;
      // A span that a shorter period has covered needs no multiple of that period.
      if (hasSpanEnd(repeatsByIndex.get(startIndex) ?? [], endIndex)) continue;
      for (const alignedIndex of new Set([startIndex, endIndex - count * period])) {
        repeatsByIndex.set(alignedIndex, [
          ...(repeatsByIndex.get(alignedIndex) ?? []),
          {period, count, endIndex},
        ]);
      }
    }
  }
  return repeatsByIndex;
}

function hasSpanEnd(repeats: Repeat[], endIndex: number): boolean {
  return repeats.some(repeat => repeat.endIndex === endIndex);
}

function getRunLength(operations: readonly Operation[], startIndex: number): number {
  let endIndex = startIndex + 1;
  while (operations[endIndex] === operations[startIndex]) endIndex++;
  return endIndex - startIndex;
}

function prependGroup(group: StitchGroup, cost: number, next: Grouping | undefined): Grouping {
  return {group, next, cost: cost + (next?.cost ?? 0)};
}

function listGroups(grouping: Grouping | undefined): StitchGroup[] {
  const groups: StitchGroup[] = [];
  for (let node = grouping; node; node = node.next) groups.push(node.group);
  return groups;
}
