import {recordsImported} from '@store/persistenceActions';
import {runCountCommand, undoCountChange} from '@store/projects/counting';
import {editProject} from '@store/projects/editProject';
import {summarizeProject} from '@store/projects/summary';
import {createMemoryStore} from '../../../dev/createMemoryStore';
import {MemoryStorage} from '../../../dev/MemoryStorage';
import {createProjectRecords, PROJECT_ID} from '../../support/projects';

beforeEach(() => jest.useFakeTimers());

export function createCounter(fields) {
  const storage = new MemoryStorage();
  const {dispatch, getState} = createMemoryStore(storage);
  dispatch(recordsImported(createProjectRecords(fields)));
  const getProject = () => getState().projects[PROJECT_ID];
  const getSummary = () => summarizeProject(getProject(), getState().patterns);
  return {
    storage,
    dispatch,
    getProject,
    getSummary,
    getPart: () => getSummary().part,
    getPosition: () => getSummary().position,
    getRowText: () => getSummary().position.inPattern.row.row.text,
    editProject: getChanges => dispatch(editProject(PROJECT_ID, getChanges)),
    runCommands(...commands) {
      for (const command of commands) {
        dispatch(command === 'undo' ? undoCountChange(PROJECT_ID) : runCountCommand(PROJECT_ID, command));
      }
    },
  };
}
