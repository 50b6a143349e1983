import {isRightSideRow} from '@chart/operations';
import {MAX_COUNT} from '@constants/projects';
import type {Project} from '@storage/projectsCollection';

/** Everything that follows from a project's row. None of it is stored, so it cannot disagree with the row. */
export interface ProjectPosition {
  currentRow: number;
  /** The pattern's last row over all repeats, else the target. */
  totalRowCount: number | null;
  isComplete: boolean;
  /** From 0 to 1, and 1 only when `isComplete`. */
  progress: number;
  /** null before the first row. */
  side: 'rightSide' | 'wrongSide' | null;
  /** The nearest row of the linked pattern. `repeatNumber` starts at 1. */
  chartRow: {rowIndex: number; repeatNumber: number; repeatCount: number} | null;
}

const MAX_INCOMPLETE_PROGRESS = 0.99;

/** `patternHeight` is null when no readable pattern is linked. */
export function getProjectPosition(project: Project, patternHeight: number | null): ProjectPosition {
  const {currentRow} = project;
  const goal = patternHeight === null ? locateInTarget(project) : locateInPattern(project, patternHeight);
  const ratio = goal.totalRowCount === null ? 0 : currentRow / goal.totalRowCount;
  const side = isRightSideRow(currentRow - 1) ? 'rightSide' : 'wrongSide';
  return {
    ...goal,
    currentRow,
    progress: goal.isComplete ? 1 : Math.min(ratio, MAX_INCOMPLETE_PROGRESS),
    side: currentRow === 0 ? null : side,
  };
}

export function getPatternRowCount(patternHeight: number, repeatCount: number): number {
  return Math.min(patternHeight * repeatCount, MAX_COUNT);
}

type Goal = Pick<ProjectPosition, 'totalRowCount' | 'isComplete' | 'chartRow'>;

function locateInTarget({currentRow, targetRow}: Project): Goal {
  return {
    totalRowCount: targetRow,
    isComplete: targetRow !== null && currentRow > targetRow,
    chartRow: null,
  };
}

function locateInPattern({currentRow, repeatCount, isRowFinished}: Project, patternHeight: number): Goal {
  const totalRowCount = getPatternRowCount(patternHeight, repeatCount);
  const projectRowIndex = Math.max(Math.min(currentRow, totalRowCount) - 1, 0);
  return {
    totalRowCount,
    isComplete: currentRow > totalRowCount || (currentRow === totalRowCount && isRowFinished),
    chartRow: {
      rowIndex: projectRowIndex % patternHeight,
      repeatNumber: Math.floor(projectRowIndex / patternHeight) + 1,
      repeatCount,
    },
  };
}
