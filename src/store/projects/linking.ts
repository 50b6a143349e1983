import {getPartRows, hasOpenRepeat} from '@chart/part/partRows';
import {MAX_DETAIL_LENGTH, MAX_PART_COUNT, MAX_PART_NAME_LENGTH} from '@constants/projects';
import type {Part, PatternModel} from '@pattern/model';
import type {Pattern} from '@storage/patternsCollection';
import type {PatternLink, ProjectPart} from '@storage/projectPartSchema';
import type {Project} from '@storage/projectsCollection';
import {getPatternModel} from '../patternsSlice';
import {createPart, getActivePart} from './parts';

type LinkChanges = Pick<Project, 'patternId' | 'parts'>;

export function createLink(fields: Partial<PatternLink> = {}): PatternLink {
  return {
    partIndex: 0,
    startRow: 1,
    repeatCount: 1,
    copyNumber: 1,
    rowShift: 0,
    repeatEnds: [],
    lostRow: null,
    ...fields,
  };
}

/**
 * Links each part of `pattern` to the project's part of the same name. Failing that, the first takes the active
 * part and the others get new ones. No count changes. Blank details are filled in from the pattern.
 */
export function linkPattern(
  project: Project,
  pattern: Pattern,
): LinkChanges & Pick<Project, 'yarn' | 'tool' | 'gauge'> {
  const model = getPatternModel(pattern);
  const activePart = getActivePart(project);
  const keptParts = project.parts.filter(part => part === activePart || !isUnusedPatternPart(part));
  const unclaimedNames: (string | null | undefined)[] = model.parts.map(getPartName);
  const parts = keptParts.map(part => {
    const partIndex = part.name === null ? -1 : unclaimedNames.indexOf(part.name);
    if (partIndex < 0) return unlinkPart(part);
    unclaimedNames[partIndex] = undefined;
    return linkPart(part, model, partIndex);
  });
  const activeIndex = keptParts.indexOf(activePart);
  if (unclaimedNames[0] !== undefined && !parts[activeIndex].link)
    parts[activeIndex] = linkPart(activePart, model, 0);
  const getDetail = (key: 'yarn' | 'tool' | 'gauge'): string =>
    project[key] || truncateText(model.details[key] ?? '', MAX_DETAIL_LENGTH);
  return {
    patternId: pattern.id,
    parts: addPatternParts(
      parts,
      model,
      parts.map(part => part.link?.partIndex ?? null),
    ),
    yarn: getDetail('yarn'),
    tool: getDetail('tool'),
    gauge: getDetail('gauge'),
  };
}

/** The pattern starts on row 1, or on the current row if that is already past its last row. */
export function linkPart(part: ProjectPart, model: PatternModel, partIndex: number): ProjectPart {
  const patternPart = model.parts[partIndex];
  const isPastEnd = !hasOpenRepeat(patternPart) && part.currentRow > getPartRows(patternPart).length;
  const {isCircular, firstSide = 'right'} = patternPart.sections[0];
  return {
    ...part,
    name: part.name ?? getPartName(patternPart),
    // These apply again if the pattern is unlinked.
    ...(part.currentRow === 0 && {unit: isCircular ? 'round' : 'row', firstSide}),
    link: createLink({partIndex, startRow: isPastEnd ? part.currentRow : 1}),
    isRowFinished: false,
  };
}

export function moveStartRow({link}: ProjectPart, startRow: number): Partial<ProjectPart> {
  return link && link.startRow !== startRow
    ? {link: {...link, startRow, rowShift: 0, lostRow: null}, isRowFinished: false}
    : {};
}

/** Appends a part for each part of `model` whose index is not in `existingIndices`. */
export function addPatternParts(
  parts: ProjectPart[],
  model: PatternModel,
  existingIndices: (number | null)[],
): ProjectPart[] {
  const allParts = [...parts];
  model.parts.forEach((_, partIndex) => {
    if (existingIndices.includes(partIndex) || allParts.length >= MAX_PART_COUNT) return;
    allParts.push(linkPart(createPart(allParts), model, partIndex));
  });
  return allParts;
}

export function unlinkPattern({parts}: Project): LinkChanges {
  return {patternId: null, parts: parts.map(unlinkPart)};
}

export function unlinkPart(part: ProjectPart): ProjectPart {
  return {...part, link: null, isRowFinished: false};
}

/** Undoes `unlinkPattern(previous)`, keeping the counts made since. */
export function restoreLinks({parts}: Project, previous: Project): LinkChanges {
  return {
    patternId: previous.patternId,
    parts: parts.map(part => {
      const {link, currentRow, isRowFinished} = previous.parts.find(({id}) => id === part.id) ?? part;
      return {...part, link, isRowFinished: isRowFinished && currentRow === part.currentRow};
    }),
  };
}

function isUnusedPatternPart({
  link,
  currentRow,
  historyText,
  reminders,
  extraCounters,
}: ProjectPart): boolean {
  return (
    link !== null && currentRow === 0 && historyText === '' && reminders.length + extraCounters.length === 0
  );
}

function getPartName({name}: Part): string | null {
  return truncateText(name ?? '', MAX_PART_NAME_LENGTH) || null;
}

function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}
