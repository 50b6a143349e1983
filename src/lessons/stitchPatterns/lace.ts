import type {StitchRepeat} from './stitchRepeat';

export const LACE_REPEATS = {
  'simple-eyelet': {
    difficulty: 'easy',
    chartText: `
      [........]
      [..../o..]
      [........]
      [........]
      [........]
      [/o......]
      [........]
      [........]`,
  },
  'eyelet-columns': {
    difficulty: 'easy',
    chartText: `
      .[...].
      .[.o\\].
      .[...].
      .[/o.].`,
  },
  'staggered-eyelets': {
    difficulty: 'easy',
    chartText: `
      .[....]..
      .[o/..]o/
      .[....]..
      .[....]..
      .[....]..
      .[..o/]..
      .[....]..
      .[....]..`,
  },
  'ridged-ribbon-eyelet': {
    difficulty: 'easy',
    chartText: `
      -[--]
      .[o/]
      -[--]
      .[..]
      .[..]
      .[..]`,
  },
  'diagonal-eyelets': {
    difficulty: 'easy',
    chartText: `
      ...[.....]....
      ...[..o/.]....
      ...[.....]....
      ...[.o/..].o/.
      ...[.....]....
      ...[o/...]o/..
      ...[.....]....
      ..o[/...o]/...
      ...[.....]....
      .o/[...o/]....`,
  },
  'eyelet-mesh': {
    difficulty: 'easy',
    chartText: `
      [..].
      [/o].`,
  },
  'eyelet-rib': {
    difficulty: 'easy',
    chartText: `
      -[-....-]-
      -[-..o/-]-
      -[-....-]-
      -[-....-]-`,
  },
  'single-lace-rib': {
    difficulty: 'intermediate',
    chartText: `
      [.o/-].
      [.-/o].`,
  },
  'old-shale': {
    difficulty: 'intermediate',
    chartText: `
      [------------------]
      [///.o.o.o.o.o.o///]
      [..................]
      [..................]`,
  },
  'cats-eye': {
    difficulty: 'intermediate',
    chartText: `
      ..[-/xx/.]..
      ..[o....o]..
      ..[x/.-/x]..
      ..[..oo..]..`,
  },
  'shetland-lace-holes': {
    difficulty: 'intermediate',
    chartText: `
      -[----]-
      .[....].
      -[--.-]-
      .[/oo/].`,
  },
  'vine-lace': {
    difficulty: 'intermediate',
    chartText: `
      ..[.........]..
      ..[.o../\\..o]..
      ..[.........]..
      ..[o../\\..o.]..`,
  },
} satisfies Record<string, StitchRepeat>;
