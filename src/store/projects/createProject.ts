import type {Project} from '@storage/projectsCollection';
import {createPart, restartPart} from './parts';

export type ProjectSetup = Pick<Project, 'id' | 'name' | 'yarnLook' | 'needleLook'> & Partial<Project>;

/** The counts, history, timer and dates start afresh even when `setup` is a copy of another project. */
export function createProject(setup: ProjectSetup, now: number): Project {
  const createdAt = new Date(now).toISOString();
  const parts = setup.parts?.map(restartPart) ?? [createPart([])];
  return {
    patternId: null,
    hasTimer: false,
    hasStitchCounter: false,
    isFollowing: false,
    followFormat: 'chart',
    followCellSize: null,
    notes: '',
    yarn: '',
    tool: '',
    gauge: '',
    ...setup,
    parts,
    activePartId: parts[0].id,
    elapsedMs: 0,
    timerStartedAt: null,
    startedAt: now,
    finishedAt: null,
    createdAt,
    updatedAt: createdAt,
  };
}
