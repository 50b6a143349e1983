import {MAX_PART_COUNT} from '@constants/projects';
import type {ProjectPart} from '@storage/projectPartSchema';
import type {Project} from '@storage/projectsCollection';

type PartList = Pick<Project, 'parts' | 'activePartId'>;

const INITIAL_COUNT = {currentRow: 0, isRowFinished: false, stitchCount: 0, historyText: ''};

/** Returns a part whose id none of `siblings` has. */
export function createPart(siblings: readonly ProjectPart[], fields: Partial<ProjectPart> = {}): ProjectPart {
  return {
    name: null,
    unit: 'row',
    firstSide: 'right',
    targetRow: null,
    link: null,
    reminders: [],
    extraCounters: [],
    ...INITIAL_COUNT,
    ...fields,
    id: Math.max(-1, ...siblings.map(part => part.id)) + 1,
  };
}

/** Keeps the setup of `part` and discards its progress. */
export function restartPart(part: ProjectPart): ProjectPart {
  const link = part.link && {...part.link, copyNumber: 1, rowShift: 0, repeatEnds: [], lostRow: null};
  return {...part, ...INITIAL_COUNT, link};
}

export function getActivePart({parts, activePartId}: PartList): ProjectPart {
  return parts.find(part => part.id === activePartId) ?? parts[0];
}

export function changePart(
  {parts}: PartList,
  partId: number,
  changes: Partial<ProjectPart>,
): Pick<Project, 'parts'> {
  return {parts: parts.map(part => (part.id === partId ? {...part, ...changes} : part))};
}

/** Inserts a part at `index` and selects it, unless the project has MAX_PART_COUNT parts. */
export function insertPart(
  {parts, activePartId}: PartList,
  fields: Partial<ProjectPart>,
  index = parts.length,
): PartList {
  if (parts.length >= MAX_PART_COUNT) return {parts, activePartId};
  const part = createPart(parts, fields);
  return {parts: [...parts.slice(0, index), part, ...parts.slice(index)], activePartId: part.id};
}

/** The last remaining part is kept. */
export function removePart({parts, activePartId}: PartList, partId: number): PartList {
  const remainingParts = parts.length > 1 ? parts.filter(part => part.id !== partId) : parts;
  return {parts: remainingParts, activePartId: getActivePart({parts: remainingParts, activePartId}).id};
}

export function movePart({parts}: PartList, fromIndex: number, toIndex: number): Pick<Project, 'parts'> {
  const otherParts = parts.filter((_, index) => index !== fromIndex);
  return {parts: [...otherParts.slice(0, toIndex), parts[fromIndex], ...otherParts.slice(toIndex)]};
}
