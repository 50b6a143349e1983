/** Makes `storage.set` throw after `writeCount` further writes, as on a full disk. Returns the spy. */
export function limitWrites(storage, writeCount) {
  const setEntry = storage.set.bind(storage);
  let remainingCount = writeCount;
  return jest.spyOn(storage, 'set').mockImplementation((key, value) => {
    if (remainingCount-- <= 0) throw new Error(`Failed to set value for key "${key}"!`);
    setEntry(key, value);
  });
}
