import pg from 'pg';

import { isDatabaseUnavailableError } from './db/errors';

function describeError(error: unknown): string {
  // A host name with several addresses fails with one error per address and no message.
  if (error instanceof AggregateError) {
    return describeError(error.errors[0]);
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause ? `${error.message} (${describeError(error.cause)})` : error.message;
}

/** Prints one line that says why the server did not start, and exits. */
export function exitWithStartupError(error: unknown): never {
  const isDatabaseError = error instanceof pg.DatabaseError || isDatabaseUnavailableError(error);
  const prefix = isDatabaseError ? 'Cannot use PostgreSQL at DATABASE_URL' : 'Cannot start';

  console.error(`${prefix}: ${describeError(error).replace(/\s+/g, ' ')}`);
  process.exit(1);
}
