import type {LessonId} from '@lessons/lessonIds';
import {settingsChanged} from '@store/settingsSlice';
import type {BrowserApp} from '../../browser/openApp';
import {dragSlider, waitForScene} from '../../browser/playerActions';
import type {Scene} from '../scene';

async function openPlayer(app: BrowserApp, lessonId: LessonId, fraction: number): Promise<void> {
  await app.dispatch(settingsChanged({gestureHintSeen: true}));
  await app.navigate('Player', {source: {lessonId}});
  await waitForScene(app);
  await dragSlider(app, fraction);
}

async function openWrittenSteps(app: BrowserApp, lessonId: LessonId, fraction: number): Promise<void> {
  await openPlayer(app, lessonId, fraction);
  await app.pressButton(app.t('player:writtenSteps'));
  await (await app.page.getByTestId('sheet').elementHandle())?.waitForElementState('stable');
}

export const scenes: Scene[] = [
  {name: 'lesson', extraSizes: ['landscape', 'tablet'], arrange: app => openPlayer(app, 'knit', 0.52)},
  {name: 'chart', extraSizes: ['landscape', 'tablet'], arrange: app => openPlayer(app, 'basketweave', 0.54)},
  {
    name: 'first-use',
    async arrange(app) {
      await openPlayer(app, 'garter', 0);
      await app.dispatch(settingsChanged({gestureHintSeen: false}));
    },
  },
  {name: 'steps', arrange: app => openWrittenSteps(app, 'knit', 0.2)},
  {name: 'rows', arrange: app => openWrittenSteps(app, 'basketweave', 0.54)},
  {
    name: 'complete',
    async arrange(app) {
      await openPlayer(app, 'knit', 0.998);
      await app.page.getByRole('button', {name: app.t('player:play'), exact: true}).click();
      await app.page.getByText(app.t('player:completion.lesson')).waitFor();
    },
  },
  {
    name: 'fallback',
    preparePage: page => page.addInitScript('WebGL2RenderingContext.prototype.supportsWebGL2 = false'),
    async arrange(app) {
      await app.navigate('Player', {source: {lessonId: 'knit'}});
      await app.page.getByText(app.t('player:fallback.title')).waitFor();
    },
  },
  {name: 'unavailable', arrange: app => app.navigate('Player', {source: {patternId: 'deleted'}})},
  {
    name: 'fabric',
    extraSizes: ['landscape', 'tablet'],
    async arrange(app) {
      await app.navigate('FabricView', {source: {lessonId: 'old-shale'}});
      await waitForScene(app);
    },
  },
];
