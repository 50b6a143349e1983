import type {KnitStitchDefinition} from './definition';
import {drawLoop} from './primitives';

/** The operations that start or end a wale within a row. */
export const EDGE_STITCHES = {
  co: {
    group: 'edge',
    aliases: [],
    counterpart: 'co',
    primitives: [{type: 'castOnLoop'}],
    symbol: {cyc: 'm5 10h10m-5-5v10'},
    lessonId: 'knitted-cast-on',
  },
  bo: {
    group: 'edge',
    aliases: [],
    counterpart: 'bo',
    primitives: [drawLoop('knit'), {type: 'bindOffLoop'}],
    symbol: {cyc: 'm4 13q6-11 12 0'},
    lessonId: 'bind-off',
  },
  pu: {
    group: 'edge',
    aliases: ['puk'],
    counterpart: 'pu',
    primitives: [{type: 'pickUpLoop'}],
    symbol: {cyc: 'm10 15v-10m-4 4l4-4 4 4'},
  },
  hold: {
    group: 'edge',
    aliases: [],
    counterpart: 'hold',
    primitives: [{type: 'removeLoop'}],
    symbol: {cyc: 'm5 7v6m0-3h10m0-3v6'},
  },
  drop: {
    group: 'edge',
    aliases: [],
    counterpart: 'drop',
    primitives: [{type: 'removeLoop'}],
    symbol: {cyc: 'm10 5v10m-4-4l4 4 4-4'},
  },
} as const satisfies Record<string, KnitStitchDefinition>;
