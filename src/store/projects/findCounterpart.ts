/**
 * Returns the index in `nextKeys` of the item at `index` in `previousKeys`, or null when the edit between the two
 * lists leaves that unclear.
 */
export function findCounterpart(
  previousKeys: readonly string[],
  nextKeys: readonly string[],
  index: number,
): number | null {
  const lengthDelta = nextKeys.length - previousKeys.length;
  const maxCommonCount = Math.min(previousKeys.length, nextKeys.length);
  let prefixCount = 0;
  while (prefixCount < maxCommonCount && previousKeys[prefixCount] === nextKeys[prefixCount]) prefixCount++;
  let suffixCount = 0;
  while (
    prefixCount + suffixCount < maxCommonCount &&
    previousKeys.at(-1 - suffixCount) === nextKeys.at(-1 - suffixCount)
  )
    suffixCount++;
  if (index < prefixCount) return index;
  if (index >= previousKeys.length - suffixCount) return index + lengthDelta;

  if (lengthDelta === 0) {
    const isUnchanged = (offset: number): boolean =>
      previousKeys[index + offset] === nextKeys[index + offset];
    return isUnchanged(0) || (isUnchanged(-1) && isUnchanged(1)) ? index : null;
  }
  const listMatches = (keys: readonly string[]): number[] =>
    keys.flatMap((key, keyIndex) =>
      key === previousKeys[index] && keyIndex >= prefixCount && keyIndex < keys.length - suffixCount
        ? keyIndex
        : [],
    );
  const previousMatches = listMatches(previousKeys);
  const nextMatches = listMatches(nextKeys);
  return previousMatches.length === nextMatches.length ? nextMatches[previousMatches.indexOf(index)] : null;
}
