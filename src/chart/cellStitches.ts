import type {KnitStitchId} from '@pattern/knit/registry';
import type {StitchCode} from './types';

/** The stitch that a cell stands for in a right-side row. A wrong-side row works its counterpart. */
export const STITCH_IDS_BY_CODE: Record<StitchCode, KnitStitchId | null> = {
  K: 'k',
  P: 'p',
  YO: 'yo',
  K2TOG: 'k2tog',
  NONE: null,
  SSK: 'ssk',
  P2TOG: 'p2tog',
  SK2P: 'sk2p',
  CDD: 'cdd',
};
