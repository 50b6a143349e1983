import type {KnitOperation} from '@engine/graph/drawableRows';
import {KNIT_STITCH_IDS, KNIT_STITCHES, type KnitStitchId} from '@pattern/knit/registry';
import {MathUtils} from 'three';

export interface RandomRowOptions {
  seed: number;
  width: number;
  rowCount: number;
  /** The share of operations that are drawn from `stitchIds`. The others are knits and purls. */
  density: number;
  stitchIds?: readonly KnitStitchId[];
  yarnCount?: number;
}

export const DRAWABLE_STITCH_IDS = KNIT_STITCH_IDS.filter(id => KNIT_STITCHES[id].group !== 'edge');

/** Returns valid rows that stay near `width` stitches. Each group of the registry is equally likely. */
export function createRandomRows(options: RandomRowOptions): KnitOperation[][] {
  const {seed, width, rowCount, density, stitchIds = DRAWABLE_STITCH_IDS, yarnCount = 1} = options;
  MathUtils.seededRandom(seed);
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[Math.floor(MathUtils.seededRandom() * items.length)];
  const groups = [...new Set(stitchIds.map(id => KNIT_STITCHES[id].group))].map(group =>
    stitchIds.filter(id => KNIT_STITCHES[id].group === group),
  );
  let liveCount = width;
  return Array.from({length: rowCount}, () => {
    const operations: KnitOperation[] = [];
    for (let remainingCount = liveCount; remainingCount > 0;) {
      const stitchId = pickItem<KnitStitchId>(
        MathUtils.seededRandom() < density ? pickItem(groups) : ['k', 'p'],
      );
      const {consumedCount, producedCount} = KNIT_STITCHES[stitchId];
      const nextCount = liveCount + producedCount - consumedCount;
      if (consumedCount > remainingCount || Math.abs(nextCount - width) > width / 4) continue;
      operations.push({stitchId, yarnIndex: Math.floor(MathUtils.seededRandom() * yarnCount)});
      remainingCount -= consumedCount;
      liveCount = nextCount;
    }
    return operations;
  });
}
