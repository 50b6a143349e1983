import type {Clip, Track} from '@engine/clip/types';
import {YarnReader} from '@engine/clip/YarnReader';
import {clearStrand, createStrand} from '@engine/strand';
import {MAX_ROLE_COUNT} from '@engine/types';

function findRoleOverflow(tracks: readonly Track[], yarnIndex: number): string[] {
  const reader = new YarnReader(tracks);
  const strand = createStrand(reader.getMaxPointCount());
  const sampleCount = Math.max(...tracks.map(track => track.endSample));
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    clearStrand(strand);
    reader.appendPoints(sampleIndex, strand);
    const roleCount = strand.roles.length;
    if (roleCount > MAX_ROLE_COUNT)
      return [
        `yarnIndex=${yarnIndex} sampleIndex=${sampleIndex}: roleCount=${roleCount} exceeds ${MAX_ROLE_COUNT}`,
      ];
  }
  return [];
}

/** Returns one line for each piece of yarn that has more role ranges, at some sample, than the renderer draws. */
export function findRoleOverflows({yarns}: Clip): string[] {
  return yarns.flatMap(findRoleOverflow);
}
