import {BufferAttribute, BufferGeometry, Mesh} from 'three';

import {HOOK_RADIUS, HOOK_SHAFT_START} from '@engine/tools/hook';

import type {ToolModelFactory} from './types';

const SIDE_COUNT = 20;
const THUMB_REST_START = 36;
const THUMB_REST_LENGTH = 28;
const THUMB_REST_SECTION_COUNT = 15;

/** An ellipse. One axis joins a point of the hook's outer outline to one of its inner outline, at z = 0. */
type CrossSection = [outerX: number, outerY: number, innerX: number, innerY: number, halfWidth: number];

/** From the end of the lip, around the head, and along the neck and throat to the shaft. */
const HEAD_SECTIONS: CrossSection[] = [
  [6.8, 2.1, 6.8, 2.1, 0],
  [6.7, 2.36, 6.72, 1.86, 0.4],
  [6.3, 2.56, 6.36, 1.64, 0.85],
  [5.3, 2.62, 5.5, 1.48, 1.2],
  [4.1, 2.5, 4.85, 1.36, 1.48],
  [2.9, 2.2, 4.45, 1.16, 1.68],
  [1.8, 1.74, 4.22, 0.9, 1.84],
  [0.85, 1.15, 4.1, 0.66, 1.88],
  [0.22, 0.55, 4.05, 0.46, 1.9],
  [0, 0, 4.04, 0.3, 1.9],
  [0.22, -0.55, 4.06, 0.14, 1.9],
  [0.85, -1.12, 4.12, -0.04, 1.88],
  [1.8, -1.64, 4.25, -0.26, 1.82],
  [2.9, -1.98, 4.48, -0.48, 1.72],
  [4.1, -2.15, 4.85, -0.64, 1.56],
  [5.4, -HOOK_RADIUS, 5.55, -0.7, 1.42],
  [6.7, -HOOK_RADIUS, 6.7, -0.52, 1.38],
  [8.2, -HOOK_RADIUS, 8.2, 0.08, 1.5],
  [10, -HOOK_RADIUS, 10, 0.95, 1.78],
  [11.6, -HOOK_RADIUS, 11.6, 1.7, 2.02],
  [HOOK_SHAFT_START, -HOOK_RADIUS, HOOK_SHAFT_START, 2.08, 2.16],
];

function getShaftSection(x: number, halfHeight: number, halfWidth: number = halfHeight): CrossSection {
  return [x, -halfHeight, x, halfHeight, halfWidth];
}

/** The thumb rest is flattened on the side of the throat and on the opposite side. */
function getThumbRestSections(): CrossSection[] {
  return Array.from({length: THUMB_REST_SECTION_COUNT}, (_, index) => {
    const t = index / (THUMB_REST_SECTION_COUNT - 1);
    const flatness = 1 - Math.cos(Math.PI * t) ** 4;
    const x = THUMB_REST_START + t * THUMB_REST_LENGTH;
    return getShaftSection(x, HOOK_RADIUS * (1 - 0.4 * flatness), HOOK_RADIUS * (1 + 0.75 * flatness));
  });
}

function getCrossSections(length: number): CrossSection[] {
  const endCap = [0, 0.4, 0.8, 1.2, Math.PI / 2].map(angle =>
    getShaftSection(length + HOOK_RADIUS * Math.sin(angle), HOOK_RADIUS * Math.cos(angle)),
  );
  return [
    ...HEAD_SECTIONS,
    getShaftSection(HOOK_SHAFT_START + 1.5, HOOK_RADIUS),
    ...getThumbRestSections(),
    ...endCap,
  ];
}

function createLoftGeometry(sections: CrossSection[]): BufferGeometry {
  const positions = new Float32Array(sections.length * SIDE_COUNT * 3);
  const indices: number[] = [];
  sections.forEach(([outerX, outerY, innerX, innerY, halfWidth], sectionIndex) => {
    for (let sideIndex = 0; sideIndex < SIDE_COUNT; sideIndex++) {
      const angle = (2 * Math.PI * sideIndex) / SIDE_COUNT;
      const t = (1 - Math.cos(angle)) / 2;
      const vertex = sectionIndex * SIDE_COUNT + sideIndex;
      const next = sectionIndex * SIDE_COUNT + ((sideIndex + 1) % SIDE_COUNT);
      positions[3 * vertex] = outerX + (innerX - outerX) * t;
      positions[3 * vertex + 1] = outerY + (innerY - outerY) * t;
      positions[3 * vertex + 2] = halfWidth * Math.sin(angle);
      if (sectionIndex === 0) continue;
      indices.push(vertex, next, vertex - SIDE_COUNT, next, next - SIDE_COUNT, vertex - SIDE_COUNT);
    }
  });
  const geometry = new BufferGeometry().setAttribute('position', new BufferAttribute(positions, 3));
  geometry.setIndex(indices).computeVertexNormals();
  return geometry;
}

export const createHookModel: ToolModelFactory = ({length}, material) => ({
  object: new Mesh(createLoftGeometry(getCrossSections(length)), material),
});
