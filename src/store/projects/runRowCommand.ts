import {rowChanged} from '../projectsSlice';
import type {AppThunk} from '../store';
import {getRowChange, type RowChange, type RowCommand} from './rowChanges';
import {summarizeProject} from './summary';

/** Reads the row from the store, so taps that arrive before a render all count. Returns the change made. */
export function runRowCommand(id: string, command: RowCommand): AppThunk<RowChange | null> {
  return (dispatch, getState) => {
    const {projects, patterns} = getState();
    const change = getRowChange(summarizeProject(projects[id], patterns).position, command);
    if (change) dispatch(rowChanged({id, ...change}));
    return change;
  };
}
