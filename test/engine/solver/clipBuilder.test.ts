import type {Controls} from '@engine/clip/types';
import type {Vec3} from '@engine/vec3';

import {reportResiduals} from '../../../tools/choreography/reportResiduals';
import {ClipBuilder} from '../../../tools/solver/ClipBuilder';
import type {Section} from '../../../tools/solver/Section';

const MAX_RESIDUAL = 1;
const BAR: [Vec3, Vec3] = [
  [0, 0, -9],
  [0, 0, 9],
];

function getLine(y: number): Vec3[] {
  return [
    [-12, y, 0],
    [12, y, 0],
  ];
}

/** Pulls a straight piece of yarn from y=3 down to y=-2, across the z axis. */
function pullYarnAcrossAxis(builder: ClipBuilder<Controls>): {section: Section; problems: string[]} {
  const section = builder.yarn.addYarn(getLine(3));
  builder.beginStep('pull');
  builder.yarn.shapeSection(section, getLine(-2));
  builder.settleYarn({minSampleCount: 60});
  reportResiduals(builder, {pulled: section}, MAX_RESIDUAL);
  return {section, problems: builder.buildClip().problems};
}

test('yarn that reaches its shape is not reported', () => {
  expect(pullYarnAcrossAxis(new ClipBuilder([], {})).problems).toEqual([]);
});

describe.each<[string, (builder: ClipBuilder<Controls>) => void]>([
  ['other yarn', builder => (builder.yarn.addYarn(BAR).isFrozen = true)],
  [
    'a tool',
    builder => (builder.getObstacles = () => [{start: BAR[0], end: BAR[1], startRadius: 1, endRadius: 1}]),
  ],
])('yarn that is pulled against %s', (_, addBar) => {
  const builder = new ClipBuilder<Controls>([], {});
  addBar(builder);
  const {section, problems} = pullYarnAcrossAxis(builder);

  test('stays on its own side', () => {
    expect(section.getPoint(0.5)[1]).toBeGreaterThan(1.5);
  });

  test('is reported with its step and its residual', () => {
    expect(problems).toEqual([
      expect.stringMatching(/^step=pull moveIndex=0: section=pulled residual=[34]\./),
    ]);
  });
});

test('yarn that is squeezed between two tools is reported as an overlap', () => {
  const builder = new ClipBuilder([], {});
  builder.getObstacles = () =>
    [getLine(2.5), getLine(-2.5)].map(([start, end]) => ({start, end, startRadius: 2, endRadius: 2}));
  builder.yarn.addYarn(getLine(0));
  builder.settleYarn({minSampleCount: 2});
  expect(builder.buildClip().problems).toEqual([expect.stringMatching(/^set-up: overlap depth=1\.10/)]);
});
