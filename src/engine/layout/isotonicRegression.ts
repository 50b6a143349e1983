/**
 * Replaces values[startIndex] to values[endIndex - 1] with the nearest non-decreasing sequence in the least
 * squares sense, by pooling adjacent violators. A value whose `isTied` entry is set equals its predecessor.
 */
export function fitIsotonic(
  values: Float32Array,
  startIndex: number,
  endIndex: number,
  isTied?: Uint8Array,
): void {
  const poolStarts: number[] = [];
  const poolMeans: number[] = [];
  let poolCount = 0;
  for (let index = startIndex; index < endIndex; index++) {
    let poolStart = index;
    let mean = values[index];
    while (poolCount > 0 && (poolMeans[poolCount - 1] >= mean || isTied?.[poolStart])) {
      poolCount--;
      const previousStart = poolStarts[poolCount];
      mean += ((poolMeans[poolCount] - mean) * (poolStart - previousStart)) / (index + 1 - previousStart);
      poolStart = previousStart;
    }
    poolStarts[poolCount] = poolStart;
    poolMeans[poolCount++] = mean;
  }
  for (let poolIndex = poolCount - 1, index = endIndex - 1; poolIndex >= 0; poolIndex--) {
    const poolStart = poolStarts[poolIndex];
    const mean = poolMeans[poolIndex];
    while (index >= poolStart) values[index--] = mean;
  }
}
