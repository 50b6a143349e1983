import {CROCHET_STITCH_IDS, CROCHET_STITCHES, type CrochetStitchId} from './crochet/registry';
import {KNIT_STITCH_IDS, KNIT_STITCHES, type KnitStitchId} from './knit/registry';

export type StitchId = KnitStitchId | CrochetStitchId;

export const STITCH_IDS: StitchId[] = [...KNIT_STITCH_IDS, ...CROCHET_STITCH_IDS];

/** The stitch registry. */
export const STITCHES = {...KNIT_STITCHES, ...CROCHET_STITCHES};

/** One stitch, or one cable, in one yarn. */
export interface Operation {
  stitchId: StitchId;
  yarnIndex: number;
}

const operationsByStitchId = new Map<StitchId, Operation[]>(STITCH_IDS.map(stitchId => [stitchId, []]));

/** Returns the same object for the same arguments, so operations compare by identity. */
export function getOperation(stitchId: StitchId, yarnIndex = 0): Operation {
  return (operationsByStitchId.get(stitchId)![yarnIndex] ??= {stitchId, yarnIndex});
}
