import type {StitchRepeat} from './stitchRepeat';

export const TEXTURE_REPEATS = {
  sand: {
    difficulty: 'beginner',
    chartText: `
      [--]
      [.-]
      [--]
      [-.]`,
  },
  dot: {
    difficulty: 'beginner',
    chartText: `
      .[....]..
      .[..-.]..
      .[....]..
      .[-...]-.`,
  },
  'double-fleck': {
    difficulty: 'beginner',
    chartText: `
      .-[-....-]-.
      ..[......]..
      ..[..--..]..
      ..[......]..`,
  },
  andalusian: {
    difficulty: 'beginner',
    chartText: `
      [..].
      [.-].
      [..].
      [..].`,
  },
  hurdle: {
    difficulty: 'beginner',
    chartText: `
      [-.]
      [-.]
      [--]
      [..]`,
  },
  waffle: {
    difficulty: 'beginner',
    chartText: `
      [...].
      [...].
      [.--].
      [.--].`,
  },
  roman: {
    difficulty: 'beginner',
    chartText: `
      [.-]
      [-.]
      [..]
      [..]
      [..]
      [..]`,
  },
  'harris-tweed': {
    difficulty: 'easy',
    chartText: `
      [----]
      [----]
      [--..]
      [--..]
      [....]
      [....]
      [--..]
      [--..]`,
  },
  seersucker: {
    difficulty: 'easy',
    chartText: `
      [.-..]
      [.-..]
      [-.-.]
      [-.-.]
      [...-]
      [...-]
      [-.-.]
      [-.-.]`,
  },
  ladder: {
    difficulty: 'easy',
    chartText: `
      .-[--.....-]--.
      .-[--.....-]--.
      ..[...---..]...
      ..[...---..]...`,
  },
  basketweave: {
    difficulty: 'easy',
    chartText: `
      -.[..-----.]..-
      -.[..-----.]..-
      -.[..-----.]..-
      ..[........]...
      --[---...--]---
      --[---...--]---
      --[---...--]---
      ..[........]...`,
  },
  'small-basketweave': {
    difficulty: 'easy',
    chartText: `
      -[.---].-
      .[....]..
      -[--.-]--
      .[....]..`,
  },
} satisfies Record<string, StitchRepeat>;
