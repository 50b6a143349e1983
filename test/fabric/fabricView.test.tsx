import {screen} from '@testing-library/react-native';
import {patternDeleted} from '@store/patternsSlice';
import {YARN_COLORS} from '@styles/sceneColors';
import {createProjectPattern, createSampleProject} from '../../dev/samples/projects';
import {dragScene, layOutScene, openLesson, openScene, performGesture} from '../support/player';
import {advanceTime, press} from '../support/renderApp';

function openFabric() {
  return openScene('FabricView', {source: {lessonId: 'seed'}});
}

async function chooseMohair() {
  await press('Yarn', 'radio');
  await press('Mohair', 'radio');
}

test('the finished fabric is one tap from the Player, off the needles', async () => {
  const app = await openLesson('seed');
  await press('Finished fabric');
  await layOutScene();
  expect(app.getLastDraw().frame.tools).toEqual([]);
});

test('Wrong side turns the fabric over', async () => {
  const app = await openFabric();
  await press('Wrong side', 'radio');
  await advanceTime(1000);
  expect(app.getLastDraw().orbit.yaw).toBe(Math.PI);
});

test('the side control follows an orbit to the back', async () => {
  await openFabric();
  await dragScene(350, 0);
  expect(screen.getByRole('radio', {name: 'Wrong side'})).toBeChecked();
});

test('a pinch zooms', async () => {
  const app = await openFabric();
  await performGesture('zoom', {scale: 1}, {scale: 2});
  expect(app.getLastDraw().orbit.distance).toBeCloseTo(0.5);
});

test('a drag stops orbiting when a second finger lands', async () => {
  const app = await openFabric();
  await performGesture('orbit', {translationX: 0}, {translationX: 100, numberOfPointers: 2});
  expect(app.getLastDraw().orbit.yaw).toBeCloseTo(0);
});

test('the fabric is redrawn in the chosen yarn and colour', async () => {
  const app = await openFabric();
  await press('Cream', 'radio');
  await chooseMohair();
  await advanceTime(50);
  expect(app.getLastDraw().appearance).toMatchObject({yarnLook: 'mohair', yarnColor: YARN_COLORS.cream});
});

describe('the chosen yarn and color', () => {
  const pattern = createProjectPattern(1);
  const project = createSampleProject(2, {yarnLook: 'chunky'});
  const records = {patterns: {[pattern.id]: pattern}, projects: {[project.id]: project}};
  const source = {patternId: pattern.id};

  async function reopenAfterChoosing(lessonId) {
    const app = await openFabric();
    await press('Cream', 'radio');
    await chooseMohair();
    const relaunched = await app.relaunch();
    await relaunched.navigate('FabricView', {source: {lessonId}});
    await layOutScene();
    return app.getLastDraw().appearance;
  }

  test('survive a relaunch', async () => {
    expect(await reopenAfterChoosing('seed')).toMatchObject({
      yarnLook: 'mohair',
      yarnColor: YARN_COLORS.cream,
    });
  });

  test('do not apply to another pattern', async () => {
    expect((await reopenAfterChoosing('garter')).yarnLook).toBe('wool');
  });

  test('are deleted with their pattern', async () => {
    const app = await openScene('FabricView', {source}, {records});
    await press('Sage', 'radio');
    await app.dispatch(patternDeleted(pattern.id));
    expect(app.store.getState().fabricViews).toEqual({});
  });

  test("change the project's yarn when opened from a project", async () => {
    const app = await openScene('FabricView', {source, projectId: project.id}, {records});
    await chooseMohair();
    expect(app.store.getState().projects[project.id].yarnLook).toBe('mohair');
  });
});
