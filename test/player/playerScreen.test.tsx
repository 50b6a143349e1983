import {fireEvent, screen} from '@testing-library/react-native';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {AccessibilityInfo, ScrollView} from 'react-native';
import {createProjectPattern, createSampleProject} from '../../dev/samples/projects';
import {dragScene, dragSlider, getCaption, layOutScene, openLesson, openScene} from '../support/player';
import {advanceTime, press, renderApp, setAppState} from '../support/renderApp';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

async function playToEnd() {
  await dragSlider(0.9999);
  await press('Play');
  await advanceTime(500);
}

describe('playback', () => {
  test('a lesson opens paused at its first step', async () => {
    const app = await openLesson('knit');
    expect(app.getPlayer()).toMatchObject({status: 'paused', stepIndex: 0, t: 0});
  });

  test('Pause freezes the position', async () => {
    const app = await openLesson('knit');
    await press('Play');
    await advanceTime(300);
    await press('Pause');
    const {t} = app.getPlayer();
    await advanceTime(5000);
    await press('Play');
    expect(t).toBeGreaterThan(0);
    expect(app.getPlayer()).toMatchObject({stepIndex: 0, t});
  });

  test('scrubbing while playing keeps playing', async () => {
    const app = await openLesson('garter');
    await press('Play');
    await dragSlider(0.5);
    const {stepIndex} = app.getPlayer();
    await advanceTime(10_000);
    expect(app.getPlayer().stepIndex).toBeGreaterThan(stepIndex);
  });

  test('Play after the end restarts at the first step', async () => {
    const app = await openLesson('knit');
    await playToEnd();
    expect(app.getPlayer().status).toBe('ended');
    await press('Play');
    expect(app.getPlayer()).toMatchObject({status: 'playing', stepIndex: 0});
  });

  test('a repeated step does not advance', async () => {
    const app = await openLesson('knit');
    await press('Repeat this step', 'switch');
    await press('Play');
    await advanceTime(15_000);
    expect(app.getPlayer()).toMatchObject({status: 'playing', stepIndex: 0});
  });

  test('a repeated stitch goes from its last movement back to its first', async () => {
    const app = await openLesson('knit');
    await dragSlider(3.99 / 5);
    await press('Repeat this step', 'switch');
    await press('Repeat this step', 'switch');
    await press('Play');
    await advanceTime(500);
    expect(screen.getByRole('switch', {name: 'Repeat the whole stitch'})).toBeChecked();
    expect(app.getPlayer()).toMatchObject({status: 'playing', stepIndex: 0});
  });

  test('frames within a step do not change the store', async () => {
    const app = await openLesson('garter');
    await press('Play');
    const state = app.store.getState();
    await advanceTime(500);
    expect(app.renderFrame.mock.calls.length).toBeGreaterThan(20);
    expect(app.store.getState()).toBe(state);
  });

  test('the screen is kept on only while playing', async () => {
    await openLesson('knit');
    expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
    await press('Play');
    await press('Pause');
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
  });

  test('leaving the app pauses', async () => {
    const app = await openLesson('knit');
    await press('Play');
    await setAppState('background');
    expect(app.getPlayer().status).toBe('paused');
  });
});

describe('lessons', () => {
  test('an unwatched lesson reopens at its last step after a relaunch', async () => {
    const app = await openLesson('knit');
    await press('Next step');
    await press('Next step');
    const relaunched = await app.relaunch();
    await relaunched.navigate('Player', {source: {lessonId: 'knit'}});
    expect(screen.getByText(getCaption('knit', 2))).toBeOnTheScreen();
  });

  test('playing to the end marks the lesson watched', async () => {
    const app = await openLesson('knit');
    await playToEnd();
    expect(app.store.getState().progress.knit.watched).toBe(true);
  });

  test('scrubbing to the end does not mark the lesson watched', async () => {
    const app = await openLesson('knit');
    await dragSlider(1);
    expect(app.store.getState().progress.knit.watched).toBe(false);
  });

  test('Next lesson opens the following lesson, unwatched and at its start', async () => {
    const app = await openLesson('knit');
    await playToEnd();
    await press(/Next lesson: Purl/);
    await layOutScene();
    expect(screen.getByText(getCaption('purl', 0))).toBeOnTheScreen();
    expect(app.store.getState().progress.purl).toMatchObject({watched: false, lastStep: 0});
  });

  test('a written step jumps to that step', async () => {
    const app = await openLesson('knit');
    await press('Written steps');
    fireEvent.press(screen.getByText(getCaption('knit', 3)));
    expect(app.getPlayer().stepIndex).toBe(3);
  });

  test('the written steps open at the current step', async () => {
    await openLesson('knit');
    await dragSlider(0.7);
    await press('Written steps');
    fireEvent(screen.getByRole('button', {name: /Slide the old loop off/}), 'layout', {
      nativeEvent: {layout: {y: 310}},
    });
    fireEvent(screen.getByTestId('sheet'), 'change', 0);
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 310});
  });

  test('a caption taller than its area shows an arrow until it is scrolled to its end', async () => {
    await openLesson('knit');
    const caption = screen.getByTestId('caption');
    fireEvent(caption, 'layout', {nativeEvent: {layout: {height: 80}}});
    fireEvent(caption, 'contentSizeChange', 300, 120);
    expect(screen.getByTestId('caption-overflow')).toBeOnTheScreen();
    fireEvent.scroll(caption, {nativeEvent: {contentOffset: {y: 40}}});
    expect(screen.queryByTestId('caption-overflow')).toBeNull();
  });

  test('Behind shows the work from behind in every step', async () => {
    const app = await openLesson('knit');
    await press('Behind', 'radio');
    await dragSlider(0.5);
    await advanceTime(600);
    const {frame, orbit} = app.getLastDraw();
    expect(frame.view.yaw + orbit.yaw).toBeCloseTo(Math.PI);
  });

  test("a chart's written rows open at the current row", async () => {
    await openScene('Player', {source: {lessonId: 'seed'}, rowIndex: 9});
    await press('Written steps');
    fireEvent(screen.getByRole('button', {name: /Row 10/}), 'layout', {nativeEvent: {layout: {y: 620}}});
    fireEvent(screen.getByTestId('sheet'), 'change', 0);
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 620});
  });

  test('a left-handed technique is mirrored, with its captions', async () => {
    const app = await openLesson('knit', {settings: {handedness: 'left'}});
    await press('Next step');
    expect(app.getLastDraw().appearance.isMirrored).toBe(true);
    expect(screen.getByText(getCaption('knit', 1, {handedness: 'left'}))).toBeOnTheScreen();
  });

  test('the gesture hint goes once the user turns the scene', async () => {
    await openLesson('knit');
    await press('Just watch');
    expect(screen.getByText('Drag to turn')).toBeOnTheScreen();
    await dragScene(40, 0);
    expect(screen.queryByText('Drag to turn')).toBeNull();
  });
});

describe('the header', () => {
  test('gives the abbreviation and the UK term', async () => {
    await openLesson('single-crochet');
    expect(screen.getByText('Abbr. sc · UK: double crochet')).toBeOnTheScreen();
  });

  test('names the mirrored increase for a left-handed knitter', async () => {
    await openLesson('m1l', {settings: {handedness: 'left'}});
    expect(screen.getByRole('heading', {name: 'Make one right'})).toBeOnTheScreen();
  });
});

describe('charts', () => {
  test('a chart opens at the requested row', async () => {
    await openScene('Player', {source: {lessonId: 'stockinette'}, rowIndex: 3});
    expect(screen.getByText(/^Row 4 of \d+$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Turn the work\. With the yarn in front/)).toBeOnTheScreen();
  });

  test('Next row goes to the first stitch of the next row', async () => {
    await openLesson('stockinette');
    await press('Next step');
    await press('Next row');
    expect(screen.getByText(/^Stitch 1 of \d+ · p$/)).toBeOnTheScreen();
  });

  test.each([
    ['the right side starts at the last stitch cell', 0, {left: 3 * 18, bottom: 0}],
    ['the wrong side starts at the first stitch cell', 1, {left: 18, bottom: 18}],
  ])('in the inset, %s', async (_, rowIndex, expected) => {
    const pattern = createProjectPattern(1, {chartText: 'x...x\nx...x'});
    const records = {patterns: {[pattern.id]: pattern}};
    await openScene('Player', {source: {patternId: pattern.id}, rowIndex}, {records});
    expect(screen.getByTestId('current-cell', {includeHiddenElements: true})).toHaveStyle(expected);
  });

  test('narrowed to a row, the slider ends at the last stitch of that row', async () => {
    await openLesson('stockinette');
    await press('Slider range: All');
    await dragSlider(1.2);
    expect(screen.getByText(/^Row 1 of/)).toBeOnTheScreen();
    expect(screen.getByText(/^Stitch (\d+) of \1 /)).toBeOnTheScreen();
  });

  test('a chart opens at the requested stitch', async () => {
    await openScene('Player', {source: {lessonId: 'stockinette'}, rowIndex: 3, stitchIndex: 4});
    expect(screen.getByText(/^Stitch 5 of \d+ · p$/)).toBeOnTheScreen();
  });

  test.each([
    ['Right side', 2, 1],
    ['Wrong side', 3, -1],
  ])(
    'a row labeled "%s" opens with that side facing the knitter',
    async (label, rowIndex, expectedScaleX) => {
      const app = await openScene('Player', {source: {lessonId: 'stockinette'}, rowIndex});
      expect(screen.getByText(label)).toBeOnTheScreen();
      expect(app.getLastDraw().frame.strands[0].matrix.elements[0]).toBeCloseTo(expectedScaleX);
    },
  );

  test('a pattern with row errors is explained instead of played', async () => {
    const pattern = createProjectPattern(1, {chartText: '.../\n....'});
    const app = await renderApp({records: {patterns: {[pattern.id]: pattern}}});
    await app.navigate('Player', {source: {patternId: pattern.id}});
    expect(screen.getByText("This pattern can't be knitted")).toBeOnTheScreen();
  });
});

describe('looks', () => {
  const settings = {defaultYarnLook: 'cotton', defaultNeedleLook: 'metal'};

  test('a lesson uses the default looks', async () => {
    const app = await openLesson('knit', {settings});
    expect(app.getLastDraw().appearance).toMatchObject({yarnLook: 'cotton', needleLook: 'metal'});
  });

  test("a pattern opened from a project uses the project's looks", async () => {
    const pattern = createProjectPattern(1);
    const project = createSampleProject(2, {yarnLook: 'chunky', needleLook: 'bamboo'});
    const records = {settings, patterns: {[pattern.id]: pattern}, projects: {[project.id]: project}};
    const app = await openScene(
      'Player',
      {source: {patternId: pattern.id}, projectId: project.id},
      {records},
    );
    expect(app.getLastDraw().appearance).toMatchObject({yarnLook: 'chunky', needleLook: 'bamboo'});
  });
});

describe('accessibility', () => {
  test('a screen reader moves the slider by whole steps', async () => {
    await openLesson('knit');
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({now: 2});
  });

  test('each caption is announced', async () => {
    await openLesson('knit');
    await press('Next step');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(getCaption('knit', 1));
  });
});
