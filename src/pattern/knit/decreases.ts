import type {KnitStitchDefinition} from './definition';
import {addPurlMark, addTwistMark} from './marks';
import {drawLoop, drawTwistedLoop} from './primitives';

const RIGHT_LEAN = {cyc: 'm5 15l10-10m-5 5l5 5'};
const LEFT_LEAN = {cyc: 'm5 5l10 10m-5-5l-5 5'};
const DOUBLE_RIGHT_LEAN = {cyc: 'm5 15l10-10m-5 5l5 5m-5-5v5'};
const DOUBLE_LEFT_LEAN = {cyc: 'm5 5l10 10m-5-5l-5 5m5-5v5'};
const CENTERED = {cyc: 'm5 15l5-9 5 9m-5-9v9', jis: 'm5 15l5-5 5 5m-5-11v11'};

/** The stitches that draw one loop through several. */
export const DECREASES = {
  k2tog: {
    group: 'decrease',
    aliases: ['k2t', 'k2tg'],
    counterpart: 'p2tog',
    primitives: [drawLoop('knit', [1, 0])],
    symbol: RIGHT_LEAN,
    lessonId: 'k2tog',
  },
  p2tog: {
    group: 'decrease',
    aliases: ['p2t', 'p2tg'],
    counterpart: 'k2tog',
    primitives: [drawLoop('purl', [1, 0])],
    symbol: {
      cyc: 'm5 15l10-10m-5 5l5 5m-5.6 -0.4a0.6 0.6 0 0 1 1.2 0a0.6 0.6 0 0 1 -1.2 0',
      jis: 'm5 13l10-9m-5 4.5l5 4.5m-8 3h6',
    },
    lessonId: 'p2tog',
  },
  ssk: {
    group: 'decrease',
    aliases: ['skp', 'skpo', 'skpsso', 'skpso'],
    counterpart: 'ssp',
    primitives: [drawLoop('knit', [0, 1])],
    symbol: LEFT_LEAN,
    lessonId: 'ssk',
  },
  ssp: {
    group: 'decrease',
    aliases: [],
    counterpart: 'ssk',
    primitives: [drawLoop('purl', [0, 1])],
    symbol: addPurlMark(LEFT_LEAN),
  },
  'k2tog tbl': {
    group: 'decrease',
    aliases: ['k2togtbl', 'k2togb'],
    counterpart: 'p2tog tbl',
    primitives: [drawTwistedLoop('knit', [0, 1])],
    symbol: addTwistMark(LEFT_LEAN),
  },
  'p2tog tbl': {
    group: 'decrease',
    aliases: ['p2togtbl', 'p2togb'],
    counterpart: 'k2tog tbl',
    primitives: [drawTwistedLoop('purl', [0, 1])],
    symbol: addPurlMark(addTwistMark(LEFT_LEAN)),
  },
  k3tog: {
    group: 'decrease',
    aliases: [],
    counterpart: 'p3tog',
    primitives: [drawLoop('knit', [2, 1, 0])],
    symbol: DOUBLE_RIGHT_LEAN,
    lessonId: 'k2tog',
  },
  p3tog: {
    group: 'decrease',
    aliases: [],
    counterpart: 'k3tog',
    primitives: [drawLoop('purl', [2, 1, 0])],
    symbol: addPurlMark(DOUBLE_RIGHT_LEAN),
    lessonId: 'p2tog',
  },
  sk2p: {
    group: 'decrease',
    aliases: ['sk2po', 'sk2togp', 'slk2p'],
    counterpart: 'sssp',
    primitives: [drawLoop('knit', [0, 2, 1])],
    symbol: DOUBLE_LEFT_LEAN,
  },
  sssk: {
    group: 'decrease',
    aliases: [],
    counterpart: 'sssp',
    primitives: [drawLoop('knit', [0, 1, 2])],
    symbol: DOUBLE_LEFT_LEAN,
    lessonId: 'ssk',
  },
  sssp: {
    group: 'decrease',
    aliases: [],
    counterpart: 'sk2p',
    primitives: [drawLoop('purl', [0, 1, 2])],
    symbol: addPurlMark(DOUBLE_LEFT_LEAN),
  },
  'k3tog tbl': {
    group: 'decrease',
    aliases: [],
    counterpart: 'p3tog tbl',
    primitives: [drawTwistedLoop('knit', [0, 1, 2])],
    symbol: addTwistMark(DOUBLE_LEFT_LEAN),
  },
  'p3tog tbl': {
    group: 'decrease',
    aliases: [],
    counterpart: 'k3tog tbl',
    primitives: [drawTwistedLoop('purl', [0, 1, 2])],
    symbol: addPurlMark(addTwistMark(DOUBLE_LEFT_LEAN)),
  },
  cdd: {
    group: 'decrease',
    aliases: ['s2kp', 's2kpo', 's2kp2'],
    counterpart: 'cddp',
    primitives: [drawLoop('knit', [1, 0, 2])],
    symbol: CENTERED,
  },
  cddp: {
    group: 'decrease',
    aliases: ['s2pp'],
    counterpart: 'cdd',
    primitives: [drawLoop('purl', [2, 0, 1])],
    symbol: addPurlMark(CENTERED),
  },
} as const satisfies Record<string, KnitStitchDefinition>;
