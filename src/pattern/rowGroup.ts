import type {StitchGroup} from './grouping';
import type {Operation} from './stitches';

/** A run of equal stitches, a repeated sequence, or an action such as a turn. */
export interface RowGroup {
  text: string;
  /** Over all passes. 0 for an action. */
  operationCount: number;
  /** The repetitions of a sequence; 1 for a run. */
  passCount: number;
}

/** `getLeafSize` returns the number of operations for which one leaf of `group` stands. */
export function createRowGroup(
  group: StitchGroup,
  text: string,
  getLeafSize: (leaf: Operation) => number,
): RowGroup {
  const countOperations = (node: StitchGroup): number =>
    node.count *
    ('groups' in node
      ? node.groups.reduce((sum, child) => sum + countOperations(child), 0)
      : getLeafSize(node.operation));
  return {text, operationCount: countOperations(group), passCount: 'groups' in group ? group.count : 1};
}
