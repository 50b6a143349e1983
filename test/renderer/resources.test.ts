import {parseChartText} from '@chart/chartText';
import {createChartPiece} from '@engine/piece/createPiece';
import {loadMotion} from '@engine/loadMotion';
import {DEFAULT_APPEARANCE} from '@renderer/appearance';
import {createPieceFrame} from '@renderer/pieceFrame';
import {FrameRenderer} from '@renderer/FrameRenderer';
import {DEFAULT_ORBIT} from '@renderer/orbit';
import {createStubContext} from '../../dev/gl/createStubContext';

const grid = parseChartText('.... ./o. ....');

function createTrackedRenderer() {
  const context = Object.assign(createStubContext(), {texSubImage2D: jest.fn()});
  const liveObjects = new Map();
  for (const type of ['Buffer', 'Texture', 'Program', 'Shader', 'VertexArray']) {
    const createObject = context[`create${type}`];
    context[`create${type}`] = () => {
      const object = createObject();
      liveObjects.set(object, type);
      return object;
    };
    context[`delete${type}`] = object => liveObjects.delete(object);
  }
  const renderer = new FrameRenderer(context);
  renderer.setSize(1170, 1260);
  // three's own placeholder textures last as long as the context.
  liveObjects.clear();
  return {context, renderer, liveObjects};
}

test.each([
  ['a chart', () => loadMotion({grid}).computeFrame(9.5)],
  ['a lesson with a hand', () => loadMotion({lessonId: 'long-tail-cast-on'}).computeFrame(3)],
  ['a finished fabric', () => createPieceFrame(createChartPiece(grid), 1)],
])('%s leaves no GL object behind', (_, createFrame) => {
  const {renderer, liveObjects} = createTrackedRenderer();
  const frame = createFrame();
  for (const appearance of [DEFAULT_APPEARANCE, {...DEFAULT_APPEARANCE, yarnLook: 'mohair'}]) {
    for (const distance of [0.5, 3, 30])
      renderer.renderFrame(frame, {...DEFAULT_ORBIT, distance}, appearance);
  }
  expect(liveObjects.size).toBeGreaterThan(0);
  renderer.dispose();
  expect([...liveObjects.values()]).toEqual([]);
});

test('control points are uploaded only when their version changes', () => {
  const {context, renderer} = createTrackedRenderer();
  const frame = loadMotion({lessonId: 'single-crochet'}).computeFrame(1);
  const countUploads = () => {
    context.texSubImage2D.mockClear();
    renderer.renderFrame(frame, DEFAULT_ORBIT, DEFAULT_APPEARANCE);
    return context.texSubImage2D.mock.calls.length;
  };
  countUploads();
  expect(countUploads()).toBe(0);
  frame.strands[0].version++;
  expect(countUploads()).toBe(1);
});
