import {CROCHET_TEXTS, readFirstPart} from './crochetTexts';
import type {Sample} from './samples';

/** Under more tension the legs of a single crochet shorten, and leave grooves between its rounds. */
const SET_STIFFNESS = 1.3;
const TENSION = 0.35;

/** The fabrics on which the crochet templates are optimized. */
export function listCrochetSamples(): Sample[] {
  return Object.values(CROCHET_TEXTS).map(text => ({
    part: readFirstPart(text),
    tension: TENSION,
    setStiffness: SET_STIFFNESS,
  }));
}
