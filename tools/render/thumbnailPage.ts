// Runs in Chromium.
import {createChartPiece} from '@engine/piece/createPiece';
import {loadMotion} from '@engine/loadMotion';
import {measurePiece} from '@engine/piece/estimates';
import {getLesson, getStitchPatternChart} from '@lessons/catalog';
import {
  isStitchPatternId,
  type LessonId,
  type StitchPatternId,
  type TechniqueLessonId,
} from '@lessons/lessonIds';
import {getSwatchColorName} from '@lessons/swatchColor';
import {DEFAULT_APPEARANCE} from '@renderer/appearance';
import {createPieceFrame} from '@renderer/pieceFrame';
import {FrameRenderer} from '@renderer/FrameRenderer';
import {DEFAULT_ORBIT} from '@renderer/orbit';
import type {Appearance, SceneFrame} from '@renderer/types';
import {SCENE_COLORS, YARN_COLORS} from '@styles/sceneColors';
import {mixColors} from '@styles/themeColors';

import {THUMBNAIL_MOMENTS} from './thumbnailMoments';

const WIDTH = 960;
const HEIGHT = 720;
const SUPERSAMPLING = 1.25;
const WEBP_QUALITY = 0.72;

/** The part of a swatch that its thumbnail shows, which leaves out the edges. */
const SWATCH_CROP = 0.8;

const TECHNIQUE_BACKGROUNDS: Appearance['backgroundColors'][] = [
  ['#4F6288', '#242E47'],
  ['#3F7574', '#1A3A3E'],
  ['#74557F', '#352543'],
];

interface Thumbnail {
  frame: SceneFrame;
  appearance: Partial<Appearance>;
}

const canvas = Object.assign(document.createElement('canvas'), {
  width: WIDTH * SUPERSAMPLING,
  height: HEIGHT * SUPERSAMPLING,
});
const renderer = new FrameRenderer(canvas.getContext('webgl2', {antialias: false})!);
renderer.setSize(canvas.width, canvas.height);

function composeSwatch(lessonId: StitchPatternId): Thumbnail {
  const piece = createChartPiece(getStitchPatternChart(lessonId));
  const frame = createPieceFrame(piece, WIDTH / HEIGHT);
  const [width, height] = measurePiece(piece);
  const radius = (SWATCH_CROP * Math.min(height, (width * HEIGHT) / WIDTH)) / 2;
  const yarnColor = YARN_COLORS[getSwatchColorName(lessonId)];
  const backgroundColor = mixColors(SCENE_COLORS.backgroundEdge, yarnColor, 0.14);
  return {
    frame: {...frame, view: {...frame.view, radius}},
    appearance: {yarnColor, backgroundColors: [backgroundColor, backgroundColor]},
  };
}

function composeTechnique(lessonId: TechniqueLessonId): Thumbnail {
  const motion = loadMotion({lessonId});
  const [stepId, t] = THUMBNAIL_MOMENTS[lessonId];
  const stepIndex = getLesson(lessonId).stepIds.indexOf(stepId);
  if (stepIndex < 0)
    throw new Error(`lessonId=${lessonId} has no stepId=${stepId}; update THUMBNAIL_MOMENTS`);
  const backgroundColors = TECHNIQUE_BACKGROUNDS[getLesson(lessonId).order % TECHNIQUE_BACKGROUNDS.length];
  return {frame: motion.computeFrame(stepIndex + t), appearance: {backgroundColors}};
}

/** Returns the thumbnail as a WebP data URL. */
export function renderThumbnail(lessonId: LessonId): string {
  const {frame, appearance} = isStitchPatternId(lessonId)
    ? composeSwatch(lessonId)
    : composeTechnique(lessonId);
  const output = Object.assign(document.createElement('canvas'), {width: WIDTH, height: HEIGHT});
  const context = output.getContext('2d', {alpha: false, willReadFrequently: true})!;
  renderer.renderFrame(frame, DEFAULT_ORBIT, {...DEFAULT_APPEARANCE, ...appearance});
  context.imageSmoothingQuality = 'high';
  context.drawImage(canvas, 0, 0, WIDTH, HEIGHT);
  return output.toDataURL('image/webp', WEBP_QUALITY);
}
