import pg from 'pg';

/** SQLSTATEs for a value that its type cannot hold: too long, out of range, malformed, NUL byte. */
const INVALID_VALUE_SQLSTATE = /^22(001|003|007|008|009|021|P02|P05)$/;

/** SQLSTATEs for connection failure, exhausted resources, shutdown and a closed database. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57P|55000)/;

/** SQLSTATEs for `lock_timeout` and `idle_in_transaction_session_timeout`. */
const TIMEOUT_SQLSTATE = /^(55P03|25P03)$/;

const NETWORK_ERROR_CODE =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;

/** pg and pg-pool give these errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect$/;

/** Returns whether `error` violates the unique, foreign key, check or exclusion constraint named. */
export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

export function isInvalidValueError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && INVALID_VALUE_SQLSTATE.test(error.code ?? '');
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }

  const code = 'code' in error ? String(error.code) : '';
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE.test(code) || TIMEOUT_SQLSTATE.test(code);
  }

  const isConnectError = 'syscall' in error && error.syscall === 'connect';
  return (
    isConnectError || NETWORK_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}
