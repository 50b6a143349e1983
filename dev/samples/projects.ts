import {readPattern} from '@pattern/written/readPattern';
import type {Pattern} from '@storage/patternsCollection';
import type {PatternLink, ProjectPart} from '@storage/projectPartSchema';
import type {Project} from '@storage/projectsCollection';
import {writtenPatternSaved} from '@store/patternsSlice';
import {createProject} from '@store/projects/createProject';
import {createLink, linkPattern} from '@store/projects/linking';
import {createPart} from '@store/projects/parts';

export const SAMPLE_TIME = Date.UTC(2026, 9, 12, 19, 30);

const PART_FIELDS = [
  'unit',
  'firstSide',
  'targetRow',
  'link',
  'currentRow',
  'isRowFinished',
  'stitchCount',
  'historyText',
  'reminders',
  'extraCounters',
] as const;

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

/** The fields of a project, and those of its only part. */
export type SampleProjectFields = Partial<
  Project & Pick<ProjectPart, (typeof PART_FIELDS)[number]> & Pick<PatternLink, 'repeatCount'>
>;

export function createSampleProject(
  index: number,
  {repeatCount = 1, ...fields}: SampleProjectFields = {},
): Project {
  const entries = Object.entries(fields);
  const isPartEntry = ([key]: [string, unknown]): boolean => PART_FIELDS.some(field => field === key);
  const link = fields.patternId ? createLink({repeatCount}) : null;
  const part = createPart([], {link, ...Object.fromEntries(entries.filter(isPartEntry))});
  const setup = {id: getSampleId(index), name: 'Winter scarf', yarnLook: 'wool', needleLook: 'wood'} as const;
  return {
    ...createProject(setup, SAMPLE_TIME - index * 1000),
    parts: [part],
    ...Object.fromEntries(entries.filter(entry => !isPartEntry(entry))),
  };
}

/** Returns a project with a part for each part of `pattern`. The part fields apply to the first. */
export function createLinkedProject(
  index: number,
  pattern: Pattern,
  fields: SampleProjectFields = {},
): Project {
  const project = createSampleProject(index, {name: pattern.name, ...fields});
  return {...project, ...linkPattern(project, pattern)};
}

/** The default chart is eight rows of basketweave. */
export function createProjectPattern(index: number, fields: Partial<Pattern> = {}): Pattern {
  const createdAt = new Date(SAMPLE_TIME).toISOString();
  const header = {id: getSampleId(index), name: 'Basketweave', sourceLessonId: null};
  return {...header, chartText: BASKETWEAVE_CHART_TEXT, createdAt, updatedAt: createdAt, ...fields};
}

/** Returns a written pattern that is named by the first line of `text`. */
export function createTextPattern(index: number, text: string): Pattern {
  const identity = {id: getSampleId(index), name: text.split('\n')[0]};
  return writtenPatternSaved(identity, {text, answers: {}}, readPattern(text)).payload;
}

export function indexById<Item extends {id: string}>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map(item => [item.id, item]));
}
