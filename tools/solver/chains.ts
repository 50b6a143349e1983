import {Box3, Vector3} from 'three';

import type {Particle} from './Particle';
import type {Section} from './Section';

/** Two segments whose particles are farther apart than this cannot touch before the next search. */
const CONTACT_MARGIN = 4;

const bounds = new Box3();
const position = new Vector3();

/** Returns the particles of each run of adjacent sections that satisfy `predicate`. */
export function getChains(
  yarns: readonly Section[][],
  predicate: (section: Section) => boolean,
): Particle[][] {
  const chains: Particle[][] = [];
  for (const {particles} of yarns.flat().filter(predicate)) {
    const chain = chains.at(-1);
    if (chain?.at(-1) === particles[0]) chain.push(...particles.slice(1));
    else chains.push([...particles]);
  }
  return chains;
}

export function isNearChains(section: Section, chains: readonly Particle[][]): boolean {
  bounds.makeEmpty();
  for (const particle of section.particles) bounds.expandByPoint(position.copy(particle));
  bounds.expandByScalar(CONTACT_MARGIN);
  return chains.some(chain => chain.some(particle => bounds.containsPoint(position.copy(particle))));
}
