import {screen} from '@testing-library/react-native';
import {getActivePart} from '@store/projects/parts';
import {createProjectRecords, PROJECT_ID} from './projects';
import {renderApp} from './renderApp';

export async function renderCounter(fields, records) {
  const app = await renderApp({records: {...createProjectRecords(fields), ...records}});
  await app.navigate('ProjectDetail', {projectId: PROJECT_ID});
  return app;
}

export function getCounter() {
  return screen.getByRole('adjustable', {name: 'Row counter'});
}

export function getProject(app) {
  return app.store.getState().projects[PROJECT_ID];
}

export function getPart(app) {
  return getActivePart(getProject(app));
}
