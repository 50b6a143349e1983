import {createSlice, freeze, original, type PayloadAction} from '@reduxjs/toolkit';
import type {Project} from '@storage/projectsCollection';
import {patternDeleted} from './patternsSlice';
import {prepareDeferredWrite} from './persistenceActions';
import {unlinkPattern} from './projects/linking';
import {prepareTimestamp, type Timestamped} from './timestamp';

export type ProjectChanges = Partial<Omit<Project, 'id' | 'createdAt' | 'updatedAt'>>;

type ProjectsById = Record<string, Project>;
type ProjectPayload<Fields> = Fields & {id: string};
type ProjectAction<Fields> = PayloadAction<Timestamped<ProjectPayload<Fields>>>;

/** These leave `updatedAt` unchanged, so that a copy that was only viewed does not win a restore. */
const VIEW_FIELDS = new Set<string>([
  'isFollowing',
  'followFormat',
  'followCellSize',
  'activePartId',
] satisfies (keyof Project)[]);

const initialState: ProjectsById = {};

export const projectsSlice = createSlice({
  name: 'projects',
  initialState,
  reducers: {
    projectCreated(projects, {payload}: PayloadAction<Project>) {
      projects[payload.id] = payload;
    },
    projectDeleted(projects, {payload: id}: PayloadAction<string>) {
      delete projects[id];
    },
    /** A change to `parts` goes through `editProject`, which keeps `finishedAt` in step. */
    projectEdited: {
      prepare: prepareTimestamp<ProjectPayload<{changes: ProjectChanges}>>,
      reducer(projects, {payload: {id, changes, now}}: ProjectAction<{changes: ProjectChanges}>) {
        return updateProject(projects, id, changes, now);
      },
    },
    notesEdited: {
      prepare: (payload: ProjectPayload<{notes: string}>) =>
        prepareDeferredWrite({...payload, now: Date.now()}),
      reducer(projects, {payload: {id, notes, now}}: ProjectAction<{notes: string}>) {
        return updateProject(projects, id, {notes}, now);
      },
    },
  },
  extraReducers: builder => {
    builder.addCase(patternDeleted, (projects, {payload: patternId}) => {
      for (const project of Object.values(projects)) {
        if (project.patternId === patternId) Object.assign(project, unlinkPattern(project));
      }
    });
  },
  selectors: {
    selectProjectById: (projects, id: string): Project | undefined => projects[id],
  },
});

/** Copies the map directly, since without a JIT Immer's copy of 1,000 entries costs more than the rest of a count. */
function updateProject(
  projects: ProjectsById,
  id: string,
  changes: ProjectChanges,
  now: number,
): ProjectsById {
  const storedProjects = original(projects)!;
  const isViewChange = Object.keys(changes).every(field => VIEW_FIELDS.has(field));
  const updatedAt = isViewChange ? storedProjects[id].updatedAt : new Date(now).toISOString();
  const project = freeze({...storedProjects[id], ...changes, updatedAt}, true);
  return freeze({...storedProjects, [id]: project});
}

export const {projectCreated, projectDeleted, projectEdited, notesEdited} = projectsSlice.actions;
export const {selectProjectById} = projectsSlice.selectors;
