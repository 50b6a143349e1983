import type {Project} from '@storage/projectsCollection';

export type ProjectSetup = Pick<Project, 'id' | 'name' | 'yarnLook' | 'needleLook'> & Partial<Project>;

/** The counts, history and timer start from zero even when `setup` is a copy of another project. */
export function createProject(setup: ProjectSetup, now: number): Project {
  const createdAt = new Date(now).toISOString();
  return {
    patternId: null,
    repeatCount: 1,
    targetRow: null,
    reminders: [],
    hasTimer: false,
    hasStitchCounter: false,
    notes: '',
    ...setup,
    currentRow: 0,
    isRowFinished: false,
    stitchCount: 0,
    historyText: '',
    elapsedMs: 0,
    timerStartedAt: null,
    createdAt,
    updatedAt: createdAt,
  };
}
