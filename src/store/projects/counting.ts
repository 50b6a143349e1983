// These thunks read the project from the store, so taps that arrive before a render all count.
import {addHistoryEntry, parseHistoryText, removeNewestEntry} from '@storage/historyText';
import type {ProjectPart} from '@storage/projectPartSchema';
import type {AppThunk} from '../store';
import {getCountChange, type CountChange, type CountCommand} from './countChanges';
import {editProject} from './editProject';
import {changePart, getActivePart} from './parts';
import {summarizeProject} from './summary';
import {startTimer} from './timer';

/** Applies `command` to the active part. Returns the change made. */
export function runCountCommand(id: string, command: CountCommand): AppThunk<CountChange | null> {
  return (dispatch, getState) => {
    const {projects, patterns} = getState();
    const {part, position} = summarizeProject(projects[id], patterns);
    const changedAt = Date.now();
    const change = getCountChange(part, position, command, changedAt);
    if (!change) return null;
    const previousLink = (change.link && part.link) ?? undefined;
    const historyText = addHistoryEntry(part.historyText, {
      kind: change.kind,
      changedAt,
      previous: part,
      previousLink,
    });
    const link = previousLink ? {...previousLink, ...change.link} : part.link;
    dispatch(storeCount(id, {...change.count, link, historyText}));
    return change;
  };
}

/** Reverts the newest change of the active part. */
export function undoCountChange(id: string): AppThunk {
  return (dispatch, getState) => {
    const {historyText, link} = getActivePart(getState().projects[id]);
    const [entry] = parseHistoryText(historyText);
    if (!entry) return;
    // Ending a repeat does not change `rowShift`, so a different value is that of a later pattern edit.
    const keptFields = entry.kind === 'repeat' && link && {rowShift: link.rowShift};
    dispatch(
      storeCount(id, {
        ...entry.previous,
        link: link && {...link, ...entry.previousLink, ...keptFields},
        historyText: removeNewestEntry(historyText),
      }),
    );
  };
}

/** If the last row was finished, an added repeat starts at once. */
export function changeRepeatCount(id: string, repeatCount: number): AppThunk {
  return (dispatch, getState) => {
    const {id: partId, link, isRowFinished} = getActivePart(getState().projects[id]);
    dispatch(editProject(id, project => changePart(project, partId, {link: link && {...link, repeatCount}})));
    if (isRowFinished) dispatch(runCountCommand(id, 'increment'));
  };
}

/** A count restarts the idle timeout of a timer that the user has not paused. */
function storeCount(id: string, changes: Partial<ProjectPart>): AppThunk {
  return editProject(id, project => ({
    ...changePart(project, getActivePart(project).id, changes),
    // Rows added to the pattern leave a project finished until the user counts on.
    ...(getActivePart(project).isRowFinished && !changes.isRowFinished && {finishedAt: null}),
    ...(project.timerStartedAt !== null && startTimer(project, Date.now())),
  }));
}
