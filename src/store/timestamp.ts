/** `now` is the time of the dispatch, in milliseconds since the epoch. */
export type Timestamped<Payload> = Payload & {now: number};

/** A `prepare` callback that reads the clock, so that reducers stay pure. */
export function prepareTimestamp<Payload extends object>(payload: Payload): {payload: Timestamped<Payload>} {
  return {payload: {...payload, now: Date.now()}};
}
