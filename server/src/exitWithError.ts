/** Reports a failed command on standard error and exits with status 1. */
export function exitWithError(error: Error): never {
  // A connection refused on several addresses is an AggregateError with an empty message.
  const causes: Error[] = error instanceof AggregateError ? error.errors : [error];
  console.error(causes.map(cause => cause.message).join('\n'));
  process.exit(1);
}
