import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {addHistoryEntry, parseHistoryText, removeNewestEntry} from '@storage/historyText';
import type {Project} from '@storage/projectsCollection';
import {patternDeleted} from './patternsSlice';
import {prepareDeferredWrite} from './persistenceActions';
import {createProject, type ProjectSetup} from './projects/createProject';
import type {RowChange} from './projects/rowChanges';
import {recoverStitchCount} from './projects/stitchRecovery';
import {startTimer} from './projects/timer';
import {prepareTimestamp, type Timestamped} from './timestamp';

/** The fields that have no action of their own. */
export type ProjectChanges = Partial<
  Pick<
    Project,
    | 'name'
    | 'repeatCount'
    | 'targetRow'
    | 'reminders'
    | 'elapsedMs'
    | 'timerStartedAt'
    | 'hasTimer'
    | 'hasStitchCounter'
    | 'yarnLook'
    | 'needleLook'
  >
>;

type ProjectPayload<Fields> = Fields & {id: string};
type ProjectAction<Fields = object> = PayloadAction<Timestamped<ProjectPayload<Fields>>>;

const initialState: Record<string, Project> = {};

export const projectsSlice = createSlice({
  name: 'projects',
  initialState,
  reducers: {
    projectCreated: {
      prepare: (setup: ProjectSetup) => ({payload: createProject(setup, Date.now())}),
      reducer(projects, {payload}: PayloadAction<Project>) {
        projects[payload.id] = payload;
      },
    },
    projectDeleted(projects, {payload: id}: PayloadAction<string>) {
      delete projects[id];
    },
    projectEdited: {
      prepare: prepareTimestamp<ProjectPayload<{changes: ProjectChanges}>>,
      reducer(projects, {payload: {id, changes, now}}: ProjectAction<{changes: ProjectChanges}>) {
        if (projects[id]) updateProject(projects[id], changes, now);
      },
    },
    notesEdited: {
      prepare: (payload: ProjectPayload<{notes: string}>) =>
        prepareDeferredWrite({...payload, now: Date.now()}),
      reducer(projects, {payload: {id, notes, now}}: ProjectAction<{notes: string}>) {
        updateProject(projects[id], {notes}, now);
      },
    },
    patternLinked: {
      prepare: prepareTimestamp<ProjectPayload<{patternId: string | null}>>,
      reducer(projects, {payload: {id, patternId, now}}: ProjectAction<{patternId: string | null}>) {
        if (projects[id] && projects[id].patternId !== patternId)
          updateProject(projects[id], getLinkFields(patternId), now);
      },
    },
    rowChanged: {
      prepare: prepareTimestamp<ProjectPayload<RowChange>>,
      reducer(projects, {payload: {id, kind, row, now}}: ProjectAction<RowChange>) {
        const project = projects[id];
        const historyText = addHistoryEntry(project.historyText, {kind, changedAt: now, previous: project});
        const stitchCount =
          kind === 'up' || kind === 'down' ? recoverStitchCount(project.historyText, kind, row, now) : 0;
        updateCount(
          project,
          {currentRow: row, isRowFinished: kind === 'finish', stitchCount, historyText},
          now,
        );
      },
    },
    rowChangeUndone: {
      prepare: (id: string) => prepareTimestamp({id}),
      reducer(projects, {payload: {id, now}}: ProjectAction) {
        const {historyText} = projects[id];
        const [entry] = parseHistoryText(historyText);
        if (entry)
          updateCount(projects[id], {...entry.previous, historyText: removeNewestEntry(historyText)}, now);
      },
    },
    stitchCountChanged: {
      prepare: prepareTimestamp<ProjectPayload<{stitchCount: number}>>,
      reducer(projects, {payload: {id, stitchCount, now}}: ProjectAction<{stitchCount: number}>) {
        updateCount(projects[id], {stitchCount}, now);
      },
    },
  },
  extraReducers: builder => {
    builder.addCase(patternDeleted, (projects, {payload: patternId}) => {
      for (const project of Object.values(projects)) {
        if (project.patternId === patternId) Object.assign(project, getLinkFields(null));
      }
    });
  },
  selectors: {
    selectProjectById: (projects, id: string): Project | undefined => projects[id],
  },
});

function updateProject(project: Project, changes: Partial<Project>, now: number): void {
  Object.assign(project, changes, {updatedAt: new Date(now).toISOString()});
}

/** A count restarts the idle timeout of a timer that the user has not paused. */
function updateCount(project: Project, changes: Partial<Project>, now: number): void {
  const timer = project.timerStartedAt === null ? null : startTimer(project, now);
  updateProject(project, {...changes, ...timer}, now);
}

function getLinkFields(patternId: string | null): Partial<Project> {
  return {patternId, repeatCount: 1, isRowFinished: false};
}

export const {
  projectCreated,
  projectDeleted,
  projectEdited,
  notesEdited,
  patternLinked,
  rowChanged,
  rowChangeUndone,
  stitchCountChanged,
} = projectsSlice.actions;
export const {selectProjectById} = projectsSlice.selectors;
