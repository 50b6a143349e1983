import {act, screen} from '@testing-library/react-native';
import {activateKeepAwakeAsync} from 'expo-keep-awake';
import {createProjectPattern} from '../../dev/samples/projects';
import {pressKey} from '../support/keyboard';
import {dragSlider, getCaption, layOutScene, openLesson, openScene, waitUntilPaused} from '../support/player';
import {advanceTime, press, setAppState} from '../support/renderApp';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const settings = {stepByStepEnabled: true};

async function pressAndWait(app, name) {
  await press(name);
  await waitUntilPaused(app);
}

describe('the step buttons', () => {
  test('Next step shows the next caption at once', async () => {
    await openLesson('knit');
    await press('Next step');
    expect(screen.getByText(getCaption('knit', 1))).toBeOnTheScreen();
  });

  test('Next step plays the movement and holds its result under its caption', async () => {
    const app = await openLesson('knit');
    await pressAndWait(app, 'Next step');
    expect(app.getPlayer()).toMatchObject({status: 'paused', stepIndex: 1, t: 1});
    expect(screen.getByText(getCaption('knit', 1))).toBeOnTheScreen();
  });

  test('Next step does not stop continuous playback', async () => {
    const app = await openLesson('knit');
    await press('Play');
    await press('Next step');
    await advanceTime(5000);
    expect(app.getPlayer().stepIndex).toBeGreaterThan(1);
  });

  test('Previous step returns to the start of the movement just seen', async () => {
    const app = await openLesson('knit');
    await pressAndWait(app, 'Next step');
    await press('Previous step');
    expect(app.getPlayer()).toMatchObject({status: 'paused', stepIndex: 1, t: 0});
  });

  test('Play from a held result goes on with the next step', async () => {
    const app = await openLesson('knit');
    await pressAndWait(app, 'Next step');
    await press('Play');
    expect(app.getPlayer()).toMatchObject({status: 'playing', stepIndex: 2});
  });

  test('leaving the app cancels a movement that has not started', async () => {
    const app = await openLesson('knit');
    await press('Next step');
    await setAppState('background');
    await setAppState('active');
    await advanceTime(1000);
    expect(app.getPlayer()).toMatchObject({status: 'paused', stepIndex: 1, t: 0});
  });
});

describe('the offer', () => {
  test('accepting it plays the first movement and waits', async () => {
    const app = await openLesson('knitted-cast-on');
    await pressAndWait(app, /Go step by step/);
    expect(app.getPlayer()).toMatchObject({status: 'paused', stepIndex: 0, t: 1});
  });

  test.each([
    [/Go step by step/, true],
    ['Just watch', false],
  ])('the answer %s is remembered', async (name, checked) => {
    const app = await openLesson('knit');
    await press(name);
    await (await app.relaunch()).navigate('Player', {source: {lessonId: 'purl'}});
    await layOutScene();
    expect(screen.queryByText('Go step by step')).toBeNull();
    expect(screen.getByRole('checkbox', {name: 'Step by step', checked})).toBeOnTheScreen();
  });
});

describe('the step-by-step mode', () => {
  test('one press of Next for each movement completes the lesson', async () => {
    const app = await openLesson('knit', {settings});
    const pauses = [];
    for (let count = 0; count < 5; count++) {
      await pressAndWait(app, 'Next');
      pauses.push(app.getPlayer().stepIndex + app.getPlayer().t);
    }
    expect(pauses).toEqual([1, 2, 3, 4, 5]);
    expect(app.store.getState().progress.knit.watched).toBe(true);
  });

  test('Play waits at the end of the step', async () => {
    const app = await openLesson('knit', {settings});
    await pressAndWait(app, 'Play');
    expect(app.getPlayer()).toMatchObject({status: 'paused', stepIndex: 0, t: 1});
  });

  test('Again replays the last movement after the end', async () => {
    const app = await openLesson('knit', {settings});
    await dragSlider(1);
    await press('Next');
    await press('Again');
    await advanceTime(500);
    expect(app.getPlayer()).toMatchObject({status: 'playing', stepIndex: 4, t: 0});
  });

  test('a loop chosen earlier does not hold back Next', async () => {
    const app = await openLesson('knit');
    await press('Repeat this step', 'switch');
    await press('Step by step', 'checkbox');
    await pressAndWait(app, 'Next');
    await press('Next');
    expect(app.getPlayer().stepIndex).toBe(1);
  });

  test('the screen stays on while it waits', async () => {
    activateKeepAwakeAsync.mockClear();
    await openLesson('knit', {settings});
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
  });

  test.each([
    ['Each stitch', 0],
    ['Each row', 3],
  ])('a pattern set to "%s" waits at the end of step %d', async (name, stepIndex) => {
    const pattern = createProjectPattern(1, {chartText: '....\n....'});
    const records = {settings, patterns: {[pattern.id]: pattern}};
    const app = await openScene('Player', {source: {patternId: pattern.id}}, {records});
    await press('Playback options');
    await press(name, 'radio');
    await press('Close');
    await pressAndWait(app, 'Next');
    expect(app.getPlayer()).toMatchObject({status: 'paused', stepIndex, t: 1});
  });
});

describe('hands-free', () => {
  test('a pedal plays the next movement', async () => {
    const app = await openLesson('knit', {settings});
    await pressKey('PageDown');
    await waitUntilPaused(app);
    expect(app.getPlayer()).toMatchObject({stepIndex: 0, t: 1});
  });

  test.each([
    ['next', {status: 'playing', stepIndex: 1}],
    ['again', {status: 'playing', stepIndex: 0}],
    ['back', {status: 'paused', stepIndex: 0, t: 0}],
  ])('saying "%s" after the first movement gives %j', async (transcript, expected) => {
    const app = await openLesson('knit', {settings: {...settings, spokenInputEnabled: true}});
    await pressAndWait(app, 'Next');
    await act(async () => app.services.voiceRecognizer.emitUtterance(transcript));
    await advanceTime(500);
    expect(app.getPlayer()).toMatchObject(expected);
  });

  test('keys do nothing outside the step-by-step mode', async () => {
    const app = await openLesson('knit');
    await pressKey('PageDown');
    expect(app.getPlayer()).toMatchObject({status: 'paused', stepIndex: 0});
  });

  test('keys do nothing under a sheet', async () => {
    const app = await openLesson('knit', {settings});
    await press('Written steps');
    await pressKey('PageDown');
    expect(app.getPlayer()).toMatchObject({status: 'paused', stepIndex: 0});
  });
});
