import {configure, fireEvent, screen} from '@testing-library/react-native';
import {SAMPLE_TEXTS} from '../../dev/samples/writtenPatterns';
import {press} from '../support/renderApp';
import {getCounter, getProject, renderCounter} from '../support/renderCounter';

// The test renderer hides a panel's dialogs, which on a phone are separate windows.
configure({defaultIncludeHiddenElements: true});

const BEAR = {text: SAMPLE_TEXTS.bear, currentRow: 14};

const listPartNames = app => getProject(app).parts.map(part => part.name);

async function submitForm(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    fireEvent.changeText(screen.getByLabelText(label), text);
  await press('Save');
}

async function openMenuItem(label) {
  await press('More options');
  await press(label);
}

test('a complete part offers the next one', async () => {
  await renderCounter(BEAR);
  await press('Next round');
  await press('Next: Ear 1 of 2');
  expect(screen.getByRole('tab', {name: 'Ear 1 of 2'})).toBeSelected();
});

test('an added part counts on its own', async () => {
  await renderCounter({currentRow: 30});
  await openMenuItem('Parts');
  await press('Add a part');
  await submitForm({Name: 'Sleeve'});
  await press('Close');
  await press('Next row');
  await press('Part 1', 'tab');
  expect(getCounter()).toHaveTextContent('30');
});

test('a part can be moved', async () => {
  const app = await renderCounter(BEAR);
  await press('Parts');
  await press('Move Head down');
  expect(listPartNames(app)).toEqual(['Ear', 'Head']);
});

test('a part can be renamed', async () => {
  const app = await renderCounter(BEAR);
  await press('Parts');
  await press(/^Head/);
  await submitForm({Name: 'Face'});
  expect(listPartNames(app)).toEqual(['Face', 'Ear']);
});

test('a deleted part returns with its count on undo', async () => {
  const app = await renderCounter(BEAR);
  await press('Parts');
  await press(/^Head/);
  await press('Delete part');
  expect(listPartNames(app)).toEqual(['Ear']);
  await press('Undo');
  expect(getProject(app).parts).toMatchObject([{name: 'Head', currentRow: 14}, {name: 'Ear'}]);
});

test('an extra counter wraps with the rows', async () => {
  await renderCounter({currentRow: 8});
  await press('Tools');
  await press(/Add an extra counter/);
  await submitForm({Name: 'Cable', 'Counts up to': '8', 'First row': '1'});
  await press('Close');
  await press('Next row');
  expect(screen.getByText('1/8')).toBeOnTheScreen();
});

test('a project without a pattern can count rounds', async () => {
  await renderCounter({currentRow: 10});
  await press('Pattern');
  await press('Rounds', 'radio');
  expect(screen.getByText('In the round')).toBeOnTheScreen();
});

test('a detail is stored', async () => {
  const app = await renderCounter();
  await openMenuItem('Details');
  await press(/^Gauge/);
  await submitForm({Gauge: '22 sts'});
  expect(getProject(await app.relaunch()).gauge).toBe('22 sts');
});

test.each([
  ['28', 'Feb 28, 2026'],
  ['29', 'Enter a whole number from 1 to 28.'],
])('a start on day %s of February 2026 shows "%s"', async (day, expectedText) => {
  await renderCounter();
  await openMenuItem('Details');
  await press(/^Started/);
  await submitForm({Year: '2026', Month: '2', Day: day});
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
