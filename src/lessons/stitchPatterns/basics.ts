import type {StitchRepeat} from './stitchRepeat';

export const BASIC_REPEATS = {
  garter: {
    difficulty: 'beginner',
    chartText: `
      [-]
      [.]`,
  },
  stockinette: {
    difficulty: 'beginner',
    chartText: `
      [.]
      [.]`,
  },
  'reverse-stockinette': {
    difficulty: 'beginner',
    chartText: `
      [-]
      [-]`,
  },
  seed: {
    difficulty: 'beginner',
    chartText: `
      [-.]-
      [.-].`,
  },
  'irish-moss': {
    difficulty: 'beginner',
    chartText: `
      [-.]-
      [-.]-
      [.-].
      [.-].`,
  },
  box: {
    difficulty: 'beginner',
    chartText: `
      -[-..-]-
      -[-..-]-
      .[.--.].
      .[.--.].`,
  },
  'purl-ridge': {
    difficulty: 'beginner',
    chartText: `
      [-]
      [.]
      [.]
      [.]`,
  },
  'wager-welt': {
    difficulty: 'beginner',
    chartText: `
      [-]
      [.]
      [-]
      [.]
      [-]
      [.]
      [.]
      [.]`,
  },
} satisfies Record<string, StitchRepeat>;
