import {fireEvent, screen} from '@testing-library/react-native';
import {createSampleProject, indexById, SAMPLE_TIME} from '../../dev/samples/projects';
import {createProjectRecords, PROJECT_ID} from '../support/projects';
import {press, renderApp} from '../support/renderApp';
import {getCounter, getProject} from '../support/renderCounter';

async function renderProjects(records) {
  const app = await renderApp({records});
  await app.openTab('Projects');
  return app;
}

function listProjects(app) {
  return Object.values(app.store.getState().projects);
}

test('a new project takes the default looks and opens at row 0', async () => {
  const app = await renderProjects({settings: {defaultYarnLook: 'cotton'}});
  await press('Start a project');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Hat ');
  await press('Create');
  expect(listProjects(app)).toMatchObject([{name: 'Hat', yarnLook: 'cotton'}]);
  expect(getCounter()).toHaveTextContent('0');
});

test('a blank name is refused', async () => {
  const app = await renderProjects();
  await press('Start a project');
  await press('Create');
  expect(screen.getByText('Enter 1 to 60 characters.')).toBeOnTheScreen();
  expect(listProjects(app)).toEqual([]);
});

test('the list shows the new row on return from the counter', async () => {
  const app = await renderProjects(createProjectRecords({currentRow: 5, targetRow: 40}));
  await press(/^Row 5 of 40/);
  await press('Next row');
  await app.goBack();
  expect(screen.getByText('Row 6 of 40')).toBeOnTheScreen();
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])('a swipe followed by "%s" leaves %i projects', async (label, expectedCount) => {
  const app = await renderProjects(createProjectRecords());
  fireEvent(screen.getByTestId(`project-${PROJECT_ID}`), 'swipeableOpen');
  await press(label);
  expect(listProjects(await app.relaunch())).toHaveLength(expectedCount);
});

test('a project can be renamed', async () => {
  const app = await renderProjects(createProjectRecords());
  await press('Options for Winter scarf');
  await press('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Cowl');
  await press('Save');
  expect(getProject(app).name).toBe('Cowl');
});

test('a duplicate keeps the setup and starts from row 0', async () => {
  const app = await renderProjects(createProjectRecords({currentRow: 30, targetRow: 40, notes: '4 mm'}));
  await press('Options for Winter scarf');
  await press(/Duplicate/);
  expect(listProjects(app)).toMatchObject([
    {name: 'Winter scarf', parts: [{currentRow: 30}]},
    {name: 'Winter scarf copy', parts: [{currentRow: 0, targetRow: 40}], notes: '4 mm'},
  ]);
});

test('a double tap on "Duplicate" makes one copy', async () => {
  const app = await renderProjects(createProjectRecords());
  await press('Options for Winter scarf');
  const button = screen.getByRole('button', {name: /Duplicate/});
  fireEvent.press(button);
  fireEvent.press(button);
  expect(listProjects(app)).toHaveLength(2);
});

test('a finished project is listed last, under its own heading', async () => {
  const projects = indexById([
    createSampleProject(1, {name: 'Cowl', finishedAt: SAMPLE_TIME}),
    createSampleProject(2, {name: 'Sock'}),
  ]);
  await renderProjects({projects});
  expect(screen.getAllByText(/^(Cowl|Sock|Finished)$/).map(text => text.props.children)).toEqual([
    'Sock',
    'Finished',
    'Cowl',
  ]);
});

test('a name with interpolation syntax stays text', async () => {
  await renderProjects(createProjectRecords({name: '$t(common:save) {{name}}'}));
  await press(/^Options for/);
  await press('Delete');
  expect(screen.getByText('Delete “$t(common:save) {{name}}”?')).toBeOnTheScreen();
});

test.each([
  ['Recently worked on', ['Square 2', 'Square 10', 'hat']],
  ['Newest first', ['Square 10', 'Square 2', 'hat']],
  ['Name', ['hat', 'Square 2', 'Square 10']],
  ['Progress', ['hat', 'Square 10', 'Square 2']],
])('the sort order "%s" applies after a relaunch', async (label, expectedNames) => {
  const projects = indexById([
    createSampleProject(1, {name: 'Square 10', targetRow: 10, currentRow: 5}),
    createSampleProject(2, {name: 'Square 2', updatedAt: '2026-12-01T00:00:00.000Z'}),
    createSampleProject(3, {name: 'hat', targetRow: 4, currentRow: 3}),
  ]);
  const app = await renderProjects({projects});
  await press('Sort projects');
  await press(label, 'radio');
  await (await app.relaunch()).openTab('Projects');
  expect(screen.getAllByText(/^(Square|hat)/).map(text => text.props.children)).toEqual(expectedNames);
});
