import type {Operation} from './types';

/** `count` consecutive identical operations, or `count` repetitions of a sequence. */
export type StitchGroup = {operation: Operation; count: number} | {groups: StitchGroup[]; count: number};

/** A linked list of groups. `cost` is the number of terms needed to write it; a bracket counts as one. */
interface Grouping {
  group: StitchGroup;
  next: Grouping | undefined;
  cost: number;
}

/** Merges consecutive identical operations. */
export function groupRuns(operations: readonly Operation[]): StitchGroup[] {
  const groups: StitchGroup[] = [];
  for (let index = 0; index < operations.length;) {
    const count = countRepetitions(operations, index, 1);
    groups.push({operation: operations[index], count});
    index += count;
  }
  return groups;
}

/** Merges runs and brackets repeated sequences, nested where that shortens the row. */
export function groupRepeats(operations: readonly Operation[]): StitchGroup[] {
  return listGroups(findShortestGrouping(operations, new Map()));
}

/** Dynamic programming over suffixes: `groupings[index]` is the shortest form of `operations[index..]`. */
function findShortestGrouping(operations: readonly Operation[], cache: Map<string, Grouping>): Grouping {
  const cacheKey = operations.join();
  const cachedGrouping = cache.get(cacheKey);
  if (cachedGrouping) return cachedGrouping;

  const groupings = new Array<Grouping>(operations.length);
  for (let index = operations.length - 1; index >= 0; index--) {
    const operation = operations[index];
    let spanLength = countRepetitions(operations, index, 1);
    let shortest = prependGroup({operation, count: spanLength}, 1, groupings[index + spanLength]);
    for (let period = 2; index + 2 * period <= operations.length; period++) {
      // A period that fits twice into the span of a shorter one is a multiple of it.
      if (operations[index + period] !== operation || 2 * period <= spanLength) continue;
      const count = countRepetitions(operations, index, period);
      if (count < 2) continue;
      spanLength = count * period;
      const unit = findShortestGrouping(operations.slice(index, index + period), cache);
      const candidate = prependGroup(
        {groups: listGroups(unit), count},
        unit.cost + 1,
        groupings[index + spanLength],
      );
      if (candidate.cost <= shortest.cost) shortest = candidate;
    }
    groupings[index] = shortest;
  }
  cache.set(cacheKey, groupings[0]);
  return groupings[0];
}

function countRepetitions(operations: readonly Operation[], startIndex: number, period: number): number {
  let endIndex = startIndex + period;
  while (endIndex < operations.length && operations[endIndex] === operations[endIndex - period]) endIndex++;
  return Math.floor((endIndex - startIndex) / period);
}

function prependGroup(group: StitchGroup, cost: number, next: Grouping | undefined): Grouping {
  return {group, next, cost: cost + (next?.cost ?? 0)};
}

function listGroups(grouping: Grouping | undefined): StitchGroup[] {
  const groups: StitchGroup[] = [];
  for (let node = grouping; node; node = node.next) groups.push(node.group);
  return groups;
}
