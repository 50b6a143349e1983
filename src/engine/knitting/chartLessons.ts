import type {View} from '../types';
import type {ChartLesson, ChartLessonStep} from './createChartLessonMotion';

const KNIT_ENTRY_VIEW: View = {x: 1.5, y: 4, z: 0, radius: 19, yaw: -0.15, pitch: 0.3};
/** A knit's wrap lies behind the needles, so it is seen from above. */
const KNIT_WRAP_VIEW: View = {x: -1, y: 5, z: -4, radius: 19, yaw: -0.45, pitch: 1.3};
const KNIT_DRAW_VIEW: View = {x: 1, y: 5, z: 1, radius: 17, yaw: -0.3, pitch: 0.35};
const PURL_ENTRY_VIEW: View = {x: 1.5, y: 4, z: 0, radius: 19, yaw: 0.3, pitch: 0.35};
const PURL_WRAP_VIEW: View = {x: -0.5, y: 4, z: 3, radius: 19, yaw: 0, pitch: 0.45};
/** A purl is drawn to the back, so it is seen from above. */
const PURL_DRAW_VIEW: View = {x: 1, y: 6, z: -1, radius: 17, yaw: 0.3, pitch: 1.15};
const DROP_VIEW: View = {x: 1.5, y: 6, z: 0, radius: 19, yaw: -0.2, pitch: 0.4};
const TIPS_VIEW: View = {x: 6, y: 8, z: 0, radius: 22, yaw: -0.5, pitch: 0.5};
const FABRIC_VIEW: View = {x: 8, y: -3, z: 0, radius: 31, yaw: 0, pitch: 0.25};

function shiftView(view: View, x: number): View {
  return {...view, x: view.x + x};
}

/** `x` is the middle of the worked loops. */
function listKnitSteps(x: number): ChartLessonStep[] {
  return [
    {id: 'insert', view: shiftView(KNIT_ENTRY_VIEW, x)},
    {id: 'wrap', view: shiftView(KNIT_WRAP_VIEW, x)},
    {id: 'draw', view: shiftView(KNIT_DRAW_VIEW, x)},
    {id: 'drop', view: shiftView(DROP_VIEW, x)},
  ];
}

function listPurlSteps(x: number): ChartLessonStep[] {
  return [
    {id: 'insert', view: shiftView(PURL_ENTRY_VIEW, x)},
    {id: 'wrap', view: shiftView(PURL_WRAP_VIEW, x)},
    {id: 'draw', view: shiftView(PURL_DRAW_VIEW, x)},
    {id: 'drop', view: shiftView(DROP_VIEW, x)},
  ];
}

function listPlainRows(rowCount: number, stitchCount: number): string[] {
  return new Array<string>(rowCount).fill('.'.repeat(stitchCount));
}

const DECREASE_X = -3.5;

export const CHART_LESSONS: Record<string, ChartLesson | undefined> = {
  knit: {
    rows: listPlainRows(7, 11),
    start: {rowIndex: 6, stitchIndex: 3},
    steps: [...listKnitSteps(0), {id: 'repeat', view: FABRIC_VIEW, stitchCount: 4}],
  },
  purl: {
    rows: listPlainRows(8, 11),
    start: {rowIndex: 7, stitchIndex: 3},
    steps: [...listPurlSteps(0), {id: 'repeat', view: FABRIC_VIEW, stitchCount: 4}],
  },
  'turn-work': {
    rows: ['------', '......', '------', '......', '------', '......'],
    start: {rowIndex: 4, stitchIndex: 4},
    steps: [
      {id: 'finishRow', view: FABRIC_VIEW, stitchCount: 2},
      {id: 'turn', view: {x: 0, y: -6, z: 0, radius: 50, yaw: 0, pitch: 0.5}},
      {id: 'yarnBack', view: {x: 2, y: 2, z: 0, radius: 26, yaw: 0.3, pitch: 0.5}},
      {id: 'nextRow', view: shiftView(FABRIC_VIEW, -6), stitchCount: 3},
    ],
  },
  'yarn-over': {
    rows: ['...o..o....', ...listPlainRows(6, 9).map(row => `x${row}x`)],
    start: {rowIndex: 6, stitchIndex: 4},
    steps: [
      {id: 'yarnForward', view: TIPS_VIEW},
      {id: 'over', view: TIPS_VIEW},
      {id: 'secure', view: {...DROP_VIEW, x: 6, radius: 23}, stitchCount: 2},
      {id: 'repeat', view: shiftView(FABRIC_VIEW, 7), stitchCount: 3},
    ],
  },
  k2tog: {
    rows: ['x.../../...x', ...listPlainRows(6, 12)],
    start: {rowIndex: 6, stitchIndex: 3},
    steps: [...listKnitSteps(DECREASE_X), {id: 'repeat', view: shiftView(FABRIC_VIEW, 4), stitchCount: 4}],
  },
  ssk: {
    rows: ['x...\\..\\...x', ...listPlainRows(6, 12)],
    start: {rowIndex: 6, stitchIndex: 3},
    steps: [
      {id: 'slipFirst', view: KNIT_ENTRY_VIEW},
      {id: 'slipSecond', view: shiftView(KNIT_ENTRY_VIEW, DECREASE_X)},
      ...listKnitSteps(DECREASE_X),
      {id: 'repeat', view: shiftView(FABRIC_VIEW, 4), stitchCount: 4},
    ],
  },
  p2tog: {
    rows: ['x.../../...x', ...listPlainRows(7, 12)],
    start: {rowIndex: 7, stitchIndex: 3},
    steps: [...listPurlSteps(DECREASE_X), {id: 'repeat', view: shiftView(FABRIC_VIEW, 4), stitchCount: 4}],
  },
};
