import type {Project} from '@storage/projectsCollection';
import {projectEdited, type ProjectChanges} from '../projectsSlice';
import type {AppThunk} from '../store';
import {getProjectProgress} from './progress';
import {getLinkedPattern} from './summary';

/**
 * Applies the changes to the stored project, unless it has been deleted. An edit that completes the last part sets
 * `finishedAt`, and one that reopens a part clears it.
 */
export function editProject(id: string, getChanges: (project: Project) => ProjectChanges): AppThunk {
  return (dispatch, getState) => {
    const {projects, patterns} = getState();
    const project = projects[id];
    if (!project) return;
    const isComplete = (version: Project): boolean =>
      getProjectProgress(version, getLinkedPattern(version, patterns)) === 1;
    const changes = getChanges(project);
    const willBeComplete = isComplete({...project, ...changes});
    // Unlinking a finished pattern does not undo the work.
    const keepsDate = willBeComplete === isComplete(project) || changes.patternId === null;
    const finishedAt = willBeComplete ? (project.finishedAt ?? Date.now()) : null;
    dispatch(projectEdited({id, changes: keepsDate ? changes : {finishedAt, ...changes}}));
  };
}
