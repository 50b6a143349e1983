import {fireEvent, screen} from '@testing-library/react-native';
import {GLView} from 'expo-gl';
import {PixelRatio} from 'react-native';
import {createStubContext} from '../../dev/gl/createStubContext';
import {dragScene, getCaption, layOutScene, openLesson} from '../support/player';
import {advanceTime, press, setAppState} from '../support/renderApp';

const FALLBACK_TITLE = "Can't display 3D on this device";

function overrideNextContext(members) {
  jest.spyOn(GLView, 'createContext').mockReturnValueOnce(Object.assign(createStubContext(), members));
}

test('no frame is drawn while idle', async () => {
  const app = await openLesson('knit');
  app.renderFrame.mockClear();
  await advanceTime(3000);
  expect(app.renderFrame).not.toHaveBeenCalled();
});

test('no frame is drawn while the app is inactive', async () => {
  const app = await openLesson('knit');
  await setAppState('inactive');
  app.renderFrame.mockClear();
  await press('Next step');
  await advanceTime(100);
  expect(app.renderFrame).not.toHaveBeenCalled();
});

test('each frame is presented once', async () => {
  const endFrameEXP = jest.fn();
  overrideNextContext({endFrameEXP});
  const app = await openLesson('knit');
  await press('Play');
  await advanceTime(500);
  expect(endFrameEXP).toHaveBeenCalledTimes(app.renderFrame.mock.calls.length);
});

test('each frame waits for the previous one', async () => {
  const calls = [];
  overrideNextContext({flushEXP: () => calls.push('flush'), endFrameEXP: () => calls.push('end')});
  await openLesson('knit');
  await press('Play');
  await advanceTime(100);
  expect(calls.join(' ')).toMatch(/^flush end( flush end)+$/);
});

test('a context destroyed before its first frame is replaced without the fallback', async () => {
  overrideNextContext({getParameter: () => undefined, getContextAttributes: () => undefined});
  const app = await openLesson('knit');
  expect(screen.queryByText(FALLBACK_TITLE)).toBeNull();

  fireEvent(screen.getByTestId('glView'), 'contextCreate', createStubContext());
  await advanceTime(50);
  expect(app.getPlayer().status).toBe('paused');
});

test('a context recreated after the Gallery shows the same step from the same angle', async () => {
  const app = await openLesson('knit');
  await press('Next step');
  await dragScene(80, 0);
  const {orbit} = app.getLastDraw();
  await press('Gallery');
  await app.goBack();

  const context = Object.assign(createStubContext(), {endFrameEXP: jest.fn()});
  fireEvent(screen.getByTestId('glView'), 'contextCreate', context);
  await advanceTime(50);

  expect(context.endFrameEXP).toHaveBeenCalledTimes(1);
  expect(app.getLastDraw().orbit).toEqual(orbit);
  expect(app.getPlayer().stepIndex).toBe(1);
});

test('playback continues at the new size after the device is rotated', async () => {
  await openLesson('knit');
  await press('Play');
  const members = {viewport: jest.fn(), endFrameEXP: jest.fn()};
  overrideNextContext(members);
  fireEvent(screen.getByTestId('scene'), 'layout', {nativeEvent: {layout: {width: 500, height: 300}}});
  await advanceTime(500);
  expect(members.viewport).toHaveBeenLastCalledWith(0, 0, 500 * PixelRatio.get(), 300 * PixelRatio.get());
  expect(members.endFrameEXP.mock.calls.length).toBeGreaterThan(20);
});

describe('fallback', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

  test.each([
    ['no WebGL 2', {supportsWebGL2: false}],
    ['a shader that fails to link', {getProgramParameter: () => false}],
    ['an exception in a frame', {drawElements: null}],
  ])('%s shows the written steps', async (_, members) => {
    overrideNextContext(members);
    await openLesson('knit');
    expect(screen.getByText(FALLBACK_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(getCaption('knit', 3))).toBeOnTheScreen();
  });

  test('a context that never arrives times out', async () => {
    jest.spyOn(GLView.prototype, 'componentDidMount').mockImplementationOnce(() => {});
    await openLesson('knit');
    await advanceTime(15_000);
    expect(screen.getByText(FALLBACK_TITLE)).toBeOnTheScreen();
  });

  test('a chart falls back to its rows', async () => {
    overrideNextContext({supportsWebGL2: false});
    await openLesson('garter');
    expect(screen.getByText(/Row 2 \(WS\)/)).toBeOnTheScreen();
  });

  test('trying again loads the scene', async () => {
    overrideNextContext({supportsWebGL2: false});
    const app = await openLesson('knit');
    await press('Try again');
    await layOutScene();
    expect(app.getPlayer().status).toBe('paused');
  });
});
