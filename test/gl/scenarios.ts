// Runs in host/main.cpp, which defines `host`. Each scenario drives the app's Viewport and returns what it observed.
import {consoleWarnings, refreshDisplay, refreshUntilIdle} from './hostGlobals';
import {parseChartText} from '@chart/chartText';
import {createChartPiece} from '@engine/piece/createPiece';
import {loadMotion} from '@engine/loadMotion';
import {DEFAULT_APPEARANCE} from '@renderer/appearance';
import {createPieceFrame} from '@renderer/pieceFrame';
import {Viewport} from '@renderer/Viewport';
import {createLacePiece} from '../support/gl/pieces';

const SIZE = 400;

const grid = parseChartText('..-./o....-./o.. ..-.......-..... '.repeat(10).trim());

function createMotionViewport(source) {
  const motion = loadMotion(source);
  let position = 0.6 * motion.stepCount;
  return new Viewport(() => motion.computeFrame((position += 0.02)));
}

function createPieceViewport(piece) {
  return new Viewport((_, aspect) => createPieceFrame(piece, aspect), piece.bounds);
}

const VIEWPORT_FACTORIES = {
  lesson: () => createMotionViewport({lessonId: 'long-tail-cast-on'}),
  playback: () => createMotionViewport({grid}),
  fabric: () => createPieceViewport(createChartPiece(grid)),
  blanket: () => createPieceViewport(createLacePiece(200, 300)),
};

const reportedErrors = [];
let firstFrameCount = 0;

function openViewport(sceneName) {
  const viewport = VIEWPORT_FACTORIES[sceneName]();
  viewport.setAppearance({...DEFAULT_APPEARANCE, backgroundColors: ['#000', '#000']});
  viewport.setActive(true);
  return viewport;
}

function attachContext(viewport) {
  const contextId = host.createContext(SIZE, SIZE);
  const context = globalThis.__EXGLContexts[contextId];
  viewport.setSurface({
    context,
    width: SIZE,
    height: SIZE,
    onFirstFrame: () => firstFrameCount++,
    onError: error => reportedErrors.push(`${error}\n${error.stack}`),
  });
  return context;
}

function dragView(viewport, frameCount) {
  for (let index = 0; index < frameCount; index++) {
    viewport.orbit.rotateView(0.02, 0.01);
    refreshDisplay();
  }
}

function inspectContext(gl) {
  refreshUntilIdle();
  const pixels = new Uint8Array(SIZE * SIZE * 4);
  gl.readPixels(0, 0, SIZE, SIZE, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
  const redValues = pixels.filter((_, offset) => offset % 4 === 0);
  return {
    glError: gl.getError(),
    reportedErrors,
    consoleWarnings,
    firstFrameCount,
    coverage: redValues.filter(value => value > 30).length / redValues.length,
    shadeCount: new Set(redValues).size,
  };
}

export function drawScene(sceneName) {
  const viewport = openViewport(sceneName);
  const gl = attachContext(viewport);
  dragView(viewport, 5);
  return inspectContext(gl);
}

/** Returns, for each frame of a drag, the frames in expo-gl's queue and the indices drawn. */
export function dragOnSlowGpu(sceneName, {hasBackpressure}) {
  const viewport = openViewport(sceneName);
  const gl = attachContext(viewport);
  refreshUntilIdle();
  const {endFrameEXP, drawElementsInstanced} = gl;
  const frames = [];
  let indexCount = 0;
  if (!hasBackpressure) gl.flushEXP = () => {};
  gl.drawElementsInstanced = (mode, count, type, offset, instanceCount) => {
    indexCount += count * instanceCount;
    drawElementsInstanced.call(gl, mode, count, type, offset, instanceCount);
  };
  gl.endFrameEXP = () => {
    frames.push({queueLength: host.enqueueDelay(gl.contextId, 100), indexCount});
    indexCount = 0;
    endFrameEXP.call(gl);
  };
  dragView(viewport, 30);
  return frames;
}

const DESTRUCTION_SCRIPTS = {
  beforeFirstFrame: gl => host.destroyContext(gl.contextId),
  duringFirstFrame(gl) {
    gl.linkProgram = () => host.destroyContext(gl.contextId);
  },
  afterFirstFrame(gl) {
    refreshDisplay();
    host.destroyContext(gl.contextId);
  },
};

/** Destroys the context without an event, as Android does, draws on, and then supplies a new one. */
export function replaceContext(sceneName, destructionTime) {
  const viewport = openViewport(sceneName);
  DESTRUCTION_SCRIPTS[destructionTime](attachContext(viewport));
  dragView(viewport, 3);
  firstFrameCount = 0;
  return inspectContext(attachContext(viewport));
}
