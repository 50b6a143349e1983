import type {StitchRepeat} from './stitchRepeat';

export const RIB_REPEATS = {
  'rib-1x1': {
    difficulty: 'beginner',
    chartText: `
      [-.]
      [-.]`,
  },
  'rib-2x2': {
    difficulty: 'beginner',
    chartText: `
      [--..]
      [--..]`,
  },
  'broken-rib': {
    difficulty: 'beginner',
    chartText: `
      [..].
      [.-].`,
  },
  'double-broken-rib': {
    difficulty: 'beginner',
    chartText: `
      .[....].
      .[.--.].`,
  },
  'mistake-rib': {
    difficulty: 'beginner',
    chartText: `
      -[-..-]-.
      -[..--]..`,
  },
  'garter-rib': {
    difficulty: 'beginner',
    chartText: `
      [---...]---
      [......]...`,
  },
  'farrow-rib': {
    difficulty: 'beginner',
    chartText: `
      [--.]
      [-..]`,
  },
  'seeded-rib': {
    difficulty: 'beginner',
    chartText: `
      [--.-]-
      [-...]-`,
  },
  'beaded-rib': {
    difficulty: 'easy',
    chartText: `
      -[-...-]-
      -[-.-.-]-`,
  },
  'embossed-moss-rib': {
    difficulty: 'easy',
    chartText: `
      -[--.-..-]--
      -[--.-..-]--
      -[--..-.-]--
      -[--..-.-]--`,
  },
  'diagonal-rib': {
    difficulty: 'easy',
    chartText: `
      [-..-]
      [-..-]
      [..--]
      [..--]
      [.--.]
      [.--.]
      [--..]
      [--..]`,
  },
  'waving-rib': {
    difficulty: 'easy',
    chartText: `
      .[..--..].
      .[..--..].
      .[..--..].
      .[..--..].
      -[-....-]-
      -[-....-]-
      -[-....-]-
      -[-....-]-`,
  },
} satisfies Record<string, StitchRepeat>;
