// Runs in Chromium.
import {Matrix4} from 'three';

import {parseChartText} from '@chart/chartText';
import {NEEDLE_LOOKS, YARN_LOOKS, type YarnLook} from '@constants/looks';
import {createChartPiece} from '@engine/piece/createPiece';
import type {Frame, Tool} from '@engine/types';
import {DEFAULT_APPEARANCE} from '@renderer/appearance';
import {createPieceFrame} from '@renderer/pieceFrame';
import {FrameRenderer} from '@renderer/FrameRenderer';
import type {Appearance, SceneFrame} from '@renderer/types';

const SWATCH_HEIGHT = 360;
const YARN_COLORS: Record<YarnLook, string> = {
  wool: '#E58A78',
  cotton: '#8FB8DE',
  mohair: '#D9B8EC',
  chunky: '#EFC36B',
};

/** Returns each look's swatch as a JPEG data URL. */
export function renderSwatches(): Record<string, string> {
  return Object.fromEntries([
    ...YARN_LOOKS.map(look => [
      look,
      renderSwatch(createYarnFrame(), 1, {yarnLook: look, yarnColor: YARN_COLORS[look]}),
    ]),
    ...NEEDLE_LOOKS.map(look => [look, renderSwatch(createNeedleFrame(), 4 / 3, {needleLook: look})]),
  ]);
}

function createYarnFrame(): SceneFrame {
  const frame = createPieceFrame(createChartPiece(parseChartText('....... '.repeat(10))), 1);
  return {...frame, view: {...frame.view, radius: 9}};
}

function createNeedleFrame(): Frame {
  return {
    strands: [],
    isYarnCut: true,
    tools: [createTool('needle', -13, 8.5), createTool('hook', -6, 11.5), createTool('needle', -15, 2)],
    view: {x: 0, y: 2, z: 0, radius: 13, yaw: 0, pitch: 0},
  };
}

function createTool(kind: Tool['kind'], x: number, y: number): Tool {
  const matrix = new Matrix4().makeRotationZ(-0.55).setPosition(x, y, 0);
  return {kind, matrix, length: 90, opacity: 1, joints: {}};
}

function renderSwatch(frame: SceneFrame, aspect: number, appearance: Partial<Appearance>): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: SWATCH_HEIGHT * aspect,
    height: SWATCH_HEIGHT,
  });
  const renderer = new FrameRenderer(canvas.getContext('webgl2')!);
  renderer.setSize(canvas.width, canvas.height);
  renderer.renderFrame(frame, {yaw: 0, pitch: 0, distance: 1}, {...DEFAULT_APPEARANCE, ...appearance});
  const dataUrl = canvas.toDataURL('image/jpeg', 0.85);
  renderer.dispose();
  return dataUrl;
}
