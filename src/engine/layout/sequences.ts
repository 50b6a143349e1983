// Filters for sequences with one value per course. Each works in place and returns its argument.

/** Lowers values until adjacent ones differ by at most `maxStep`. */
export function limitSlope(values: Float32Array, maxStep: number): Float32Array {
  for (let index = 1; index < values.length; index++)
    values[index] = Math.min(values[index], values[index - 1] + maxStep);
  for (let index = values.length - 2; index >= 0; index--)
    values[index] = Math.min(values[index], values[index + 1] + maxStep);
  return values;
}

/** Applies the kernel [1, 2, 1] / 4. It keeps both end values, and so any linear sequence. */
export function smoothInterior(values: Float32Array): Float32Array {
  for (let index = 1, previous = values[0]; index < values.length - 1; index++) {
    const value = values[index];
    values[index] = (previous + 2 * value + values[index + 1]) / 4;
    previous = value;
  }
  return values;
}

/** Applies an exponential filter in both directions. `radius` counts values. */
export function smoothExponentially(values: Float32Array, radius: number): Float32Array {
  const decay = radius / (radius + 1);
  for (let index = 1; index < values.length; index++)
    values[index] += decay * (values[index - 1] - values[index]);
  for (let index = values.length - 2; index >= 0; index--)
    values[index] += decay * (values[index + 1] - values[index]);
  return values;
}
