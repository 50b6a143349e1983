import type {Pattern} from '@storage/patternsCollection';
import type {Project} from '@storage/projectsCollection';
import {createProject} from '@store/projects/createProject';

export const SAMPLE_TIME = Date.UTC(2026, 9, 12, 19, 30);

const BASKETWEAVE_CHART_TEXT = [
  '-...-----...-----...-',
  '-...-----...-----...-',
  '-...-----...-----...-',
  '.....................',
  '-----...-----...-----',
  '-----...-----...-----',
  '-----...-----...-----',
  '.....................',
].join('\n');

export function getSampleId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function createSampleProject(index: number, fields: Partial<Project> = {}): Project {
  const setup = {id: getSampleId(index), name: 'Winter scarf', yarnLook: 'wool', needleLook: 'wood'} as const;
  return {...createProject(setup, SAMPLE_TIME - index * 1000), ...fields};
}

/** The default chart is eight rows of basketweave. */
export function createProjectPattern(index: number, fields: Partial<Pattern> = {}): Pattern {
  const createdAt = new Date(SAMPLE_TIME).toISOString();
  const header = {id: getSampleId(index), name: 'Basketweave', sourceLessonId: null};
  return {...header, chartText: BASKETWEAVE_CHART_TEXT, createdAt, updatedAt: createdAt, ...fields};
}

export function indexById<Item extends {id: string}>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map(item => [item.id, item]));
}
