import {fireEvent, screen} from '@testing-library/react-native';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {AccessibilityInfo} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {patternDeleted} from '@store/patternsSlice';
import {limitWrites} from '../support/limitWrites';
import {createStockinetteText, PATTERN_ID, PROJECT_ID} from '../support/projects';
import {press} from '../support/renderApp';
import {getCounter, getPart, getProject, renderCounter} from '../support/renderCounter';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const SCARF = {chartText: createStockinetteText(8), repeatCount: 25};

beforeEach(() => jest.clearAllMocks());

test('a count survives a relaunch right after the tap', async () => {
  const app = await renderCounter({currentRow: 41});
  fireEvent.press(screen.getByRole('button', {name: 'Next row'}));
  expect(getPart(await app.relaunch()).currentRow).toBe(42);
});

test('a count that storage refuses is reported', async () => {
  const app = await renderCounter();
  limitWrites(app.storage, 0);
  await press('Next row');
  expect(screen.getByRole('alert')).toHaveTextContent(/saved/);
});

test('a repeated chart names the repeat and the chart row', async () => {
  await renderCounter({...SCARF, currentRow: 137});
  expect(screen.getByText('Row 137 of 200 · repeat 18 · chart row 1 (RS)')).toBeOnTheScreen();
});

test('the side and the written row follow the count', async () => {
  await renderCounter({...SCARF, currentRow: 137});
  await press('Next row');
  expect(screen.getByText('Wrong side')).toBeOnTheScreen();
  expect(screen.getByText('p4')).toBeOnTheScreen();
});

test.each([
  ['Open pattern', {name: 'Instructions', params: {patternId: PATTERN_ID, rowIndex: 2}}],
  [
    'Watch this row',
    {name: 'Player', params: {source: {patternId: PATTERN_ID}, rowIndex: 2, projectId: PROJECT_ID}},
  ],
])('"%s" opens the current chart row', async (label, expectedRoute) => {
  const app = await renderCounter({...SCARF, currentRow: 139});
  await press(label);
  expect(app.navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
});

test('"Watch this row" is disabled while the chart has errors', async () => {
  await renderCounter({chartText: './..\n....'});
  expect(screen.getByRole('button', {name: 'Watch this row'})).toBeDisabled();
});

test('counting continues after the linked pattern is deleted', async () => {
  const app = await renderCounter({chartText: createStockinetteText(4), currentRow: 4});
  await app.dispatch(patternDeleted(PATTERN_ID));
  await press('Next row');
  expect(getCounter()).toHaveTextContent('5');
});

test.each([
  ['Reset', '0'],
  ['Cancel', '12'],
])('a long press followed by "%s" leaves row %s', async (label, expectedRow) => {
  await renderCounter({currentRow: 12});
  fireEvent(screen.getByRole('button', {name: 'Next row'}), 'longPress');
  await press(label);
  expect(getCounter()).toHaveTextContent(expectedRow);
});

async function typeRow(text) {
  await press('Go to row');
  fireEvent.changeText(screen.getByLabelText('Row'), text);
  await press('Save');
}

test('a typed row becomes the count', async () => {
  await renderCounter(SCARF);
  await typeRow('88');
  expect(getCounter()).toHaveTextContent('88');
});

test('a typed row past the pattern is refused with the valid range', async () => {
  const app = await renderCounter({...SCARF, currentRow: 3});
  await typeRow('201');
  expect(screen.getByText('Enter a whole number from 0 to 200.')).toBeOnTheScreen();
  expect(getPart(app).currentRow).toBe(3);
});

test('undo reverts the last tap', async () => {
  await renderCounter({currentRow: 12});
  await press('Previous row');
  await press('Undo last change');
  expect(getCounter()).toHaveTextContent('12');
});

test('a screen reader can adjust the count', async () => {
  await renderCounter({currentRow: 12});
  fireEvent(getCounter(), 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});
  expect(getCounter()).toHaveAccessibilityValue({text: '13'});
});

test.each([
  ['a tap', {}, {}, ['impactMedium']],
  [
    'a row with a reminder',
    {reminders: [{message: 'Bead', startRow: 1, interval: null, endRow: null}]},
    {},
    ['notificationWarning'],
  ],
  ['a tap at the limit', {currentRow: 9999}, {}, []],
  ['a tap with haptics off', {}, {hapticsEnabled: false}, []],
])('the haptic feedback of %s', async (_, fields, settings, expectedTypes) => {
  await renderCounter(fields, {settings});
  await press('Next row');
  expect(trigger.mock.calls.map(([type]) => type)).toEqual(expectedTypes);
});

test("a tap vibrates in Android's silent mode", async () => {
  await renderCounter();
  await press('Next row');
  expect(trigger).toHaveBeenCalledWith('impactMedium', {ignoreAndroidSystemSettings: true});
});

test('the screen stays awake until the counter is covered', async () => {
  const app = await renderCounter();
  const [[tag]] = activateKeepAwakeAsync.mock.calls;
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await app.navigate('About');
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

test('deleting the project closes its counter', async () => {
  const app = await renderCounter();
  await press('More options');
  await press('Delete');
  await press('Delete');
  expect(getProject(app)).toBeUndefined();
  expect(app.navigationRef.getCurrentRoute().name).not.toBe('ProjectDetail');
});

test('a count announces the row, its side and its reminder', async () => {
  const reminders = [{message: 'Decrease', startRow: 6, interval: null, endRow: null}];
  await renderCounter({currentRow: 5, reminders});
  await press('Next row');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Row 6, Wrong side, Decrease');
});
