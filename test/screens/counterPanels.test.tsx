import {configure, fireEvent, screen} from '@testing-library/react-native';
import {createProjectPattern, indexById} from '../../dev/samples/projects';
import {createStockinetteText} from '../support/projects';
import {advanceTime, press, setAppState} from '../support/renderApp';
import {getCounter, getPart, getProject, renderCounter} from '../support/renderCounter';

// An open panel hides the counter from screen readers. The test renderer would also hide the panel's
// dialogs, which on a phone are separate windows.
configure({defaultIncludeHiddenElements: true});

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('notes', () => {
  async function typeNotes(text) {
    const app = await renderCounter({notes: 'Old'});
    await press('Notes');
    typeText('Project notes', text);
    await advanceTime(20);
    return app;
  }

  test.each([
    ['after a second', () => advanceTime(1000)],
    ['when the panel closes', () => press('Close')],
    ['on leaving the screen', app => app.goBack()],
    ['on backgrounding', () => setAppState('background')],
  ])('are stored %s', async (_, finishEditing) => {
    const app = await typeNotes('4 mm needles');
    await finishEditing(app);
    expect(getProject(await app.relaunch()).notes).toBe('4 mm needles');
  });

  test('over the limit stay whole in the field, with an error', async () => {
    await typeNotes('a'.repeat(5001));
    expect(screen.getByLabelText('Project notes').props.value).toHaveLength(5001);
    expect(screen.getByText(/Too long to save/)).toBeOnTheScreen();
  });

  test('over the limit are discarded only after confirmation, which keeps the saved text', async () => {
    const app = await typeNotes('a'.repeat(5001));
    await press('Close');
    await press('Discard');
    expect(getProject(await app.relaunch()).notes).toBe('Old');
  });
});

test('linking a pattern keeps the row', async () => {
  await renderCounter({currentRow: 3}, {patterns: indexById([createProjectPattern(1)])});
  await press('Pattern');
  await press(/Basketweave/, 'radio');
  expect(screen.getByText('Row 3 of 8')).toBeOnTheScreen();
});

test('undoing "Unlink pattern" restores the pattern and its repeats', async () => {
  await renderCounter({chartText: createStockinetteText(8), repeatCount: 25, currentRow: 137});
  await press('Pattern');
  await press('Unlink pattern');
  await press('Undo');
  expect(screen.getByText(/^Row 137 of 200/)).toBeOnTheScreen();
});

test('searching reaches a pattern beyond the first twelve', async () => {
  const patterns = Array.from({length: 14}, (_, index) =>
    createProjectPattern(index, {name: `Motif ${index}`}),
  );
  await renderCounter({}, {patterns: indexById(patterns)});
  await press('Pattern');
  typeText('Search patterns', 'motif 13');
  expect(screen.getByRole('radio', {name: /Motif/})).toHaveTextContent(/Motif 13/);
});

test('repeats multiply the row total', async () => {
  await renderCounter({chartText: createStockinetteText(8), currentRow: 1});
  await press('Pattern');
  await press(/Repeats/);
  typeText('Times to work the chart', '25');
  await press('Save');
  expect(screen.getByText(/^Row 1 of 200/)).toBeOnTheScreen();
});

test('a chart of odd height shows the reason in place of repeats', async () => {
  await renderCounter({chartText: createStockinetteText(3)});
  await press('Pattern');
  expect(screen.getByText(/odd number of rows/)).toBeOnTheScreen();
  expect(screen.queryByText('Repeats')).toBeNull();
});

test('a target shows progress without a pattern', async () => {
  await renderCounter({currentRow: 10});
  await press('Pattern');
  await press(/Target rows/);
  typeText('Number of rows', '40');
  await press('Save');
  expect(screen.getByText('25%')).toBeOnTheScreen();
});

test('chosen looks are stored with the project', async () => {
  const app = await renderCounter();
  await press('Looks');
  await press('Mohair', 'radio');
  await press('Bamboo', 'radio');
  expect(getProject(app)).toMatchObject({yarnLook: 'mohair', needleLook: 'bamboo'});
});

describe('a reminder', () => {
  async function addReminder(textsByLabel) {
    await press('Reminders');
    await press('Add a reminder');
    Object.entries({Message: 'Decrease', ...textsByLabel}).forEach(([label, text]) => typeText(label, text));
    await press('Save');
  }

  test('appears on its row', async () => {
    await renderCounter({currentRow: 9});
    await addReminder({'First row': '4', 'Repeat every … rows': '6', 'Last row': '22'});
    await press('Close');
    expect(screen.queryByRole('alert')).toBeNull();
    await press('Next row');
    expect(screen.getByRole('alert')).toHaveTextContent('Decrease2/4');
  });

  test('that ends before it starts is refused', async () => {
    const app = await renderCounter();
    await addReminder({'First row': '10', 'Repeat every … rows': '2', 'Last row': '9'});
    expect(screen.getByText('Enter a whole number from 10 to 9999.')).toBeOnTheScreen();
    expect(getPart(app).reminders).toEqual([]);
  });

  test('returns when its deletion is undone', async () => {
    const reminders = [{message: 'Bead', startRow: 5, interval: null, endRow: null}];
    const app = await renderCounter({reminders});
    await press('Reminders');
    await press(/Bead/);
    await press('Delete reminder');
    await press('Undo');
    expect(getPart(app).reminders).toEqual(reminders);
  });

  test('can be deleted', async () => {
    const app = await renderCounter({
      reminders: [{message: 'Bead', startRow: 5, interval: null, endRow: null}],
    });
    await press('Reminders');
    await press(/Bead/);
    await press('Delete reminder');
    expect(getPart(app).reminders).toEqual([]);
  });
});

test('the stitch counter does not change the row', async () => {
  const app = await renderCounter({currentRow: 7});
  await press('Tools');
  await press(/Stitch counter/, 'switch');
  await press('Close');
  await press('Next stitch');
  await press('Next stitch');
  expect(getPart(app)).toMatchObject({stitchCount: 2, currentRow: 7});
});

test('the timer counts only between start and pause', async () => {
  await renderCounter({hasTimer: true});
  await press('Start timer');
  await advanceTime(3200);
  await press('Pause timer');
  await advanceTime(2000);
  expect(screen.getByText('0:00:03')).toBeOnTheScreen();
});

test('history lists a reset and undoes it', async () => {
  await renderCounter({currentRow: 12});
  await press('Reset counter');
  await press('Reset');
  await press('Tools');
  expect(screen.getByText('Reset from row 12')).toBeOnTheScreen();
  await press('Undo');
  expect(getCounter()).toHaveTextContent('12');
});
