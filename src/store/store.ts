import {
  configureStore,
  freeze,
  isAnyOf,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {COLLECTION_NAMES, type RecordsByCollection} from '@storage/collections';
import {RecordRepository} from '@storage/RecordRepository';
import type {KeyValueStorage} from '@storage/TransactionalStorage';
import {patternChartChanged, writtenPatternSaved} from './patternsSlice';
import {flushWrites, recordsImported} from './persistenceActions';
import {createPersistenceMiddleware} from './persistenceMiddleware';
import {relocateProjects} from './projects/relocation';
import {rootReducer, type RootState} from './rootReducer';
import type {DeviceDefaults} from './settingsSlice';

export type {RootState};
export type AppDispatch = ThunkDispatch<RootState, RecordRepository, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, RecordRepository, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

const isPatternEdit = isAnyOf(patternChartChanged, writtenPatternSaved);

export function createAppStore(storage: KeyValueStorage, deviceDefaults: DeviceDefaults): AppStore {
  const repository = new RecordRepository(storage);
  const store = configureStore({
    reducer: reduceAppState,
    preloadedState: loadState(repository, deviceDefaults),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: repository}}).concat(
        createPersistenceMiddleware(repository),
      ),
  });
  // Stores the defaults of a first launch, including the new credentials.
  store.dispatch(flushWrites());
  return store;
}

function loadState(repository: RecordRepository, deviceDefaults: DeviceDefaults): RootState {
  const records = repository.loadRecords();
  // The server binds an id to its first secret, so a new secret needs a new id.
  if (!records.settings.installSecret) delete records.settings.installId;
  const defaultState = reduceAppState(undefined, recordsImported({settings: deviceDefaults}));
  const storageStatus = {
    ...defaultState.storageStatus,
    unreadableRecords: repository.listUnreadableRecords(),
  };
  // Immer and Redux's development checks skip frozen objects, and would otherwise visit every record.
  return freeze({...mergeRecords(defaultState, records), storageStatus}, true);
}

function reduceAppState(state: RootState | undefined, action: UnknownAction): RootState {
  const nextState = rootReducer(state, action);
  if (recordsImported.match(action)) return mergeRecords(nextState, freeze(action.payload, true));
  const editedPattern = isPatternEdit(action) && state?.patterns[action.payload.id];
  if (!editedPattern) return nextState;
  const projects = relocateProjects(
    nextState.projects,
    editedPattern,
    nextState.patterns[editedPattern.id],
    nextState.settings.language,
  );
  return {...nextState, projects};
}

function mergeRecords(state: RootState, records: Partial<RecordsByCollection>): RootState {
  const slices = COLLECTION_NAMES.map(name => [name, {...state[name], ...records[name]}]);
  return {...state, ...Object.fromEntries(slices)};
}
