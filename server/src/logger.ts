import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

import { isInvalidValueError } from './db/errors';

/** nodemailer's codes for a refused sender, recipient or message. */
const SMTP_REFUSAL_CODES: unknown[] = ['EENVELOPE', 'EMESSAGE'];

/**
 * Keeps an allowlist of fields. Libraries attach request data to their errors, such as pg's
 * `detail` with the whole row and body-parser's `body`.
 */
function serialiseError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }

  const summary = { type: error.constructor.name, code: 'code' in error ? error.code : undefined };
  // An SMTP reply can quote the recipient or the subject, which holds the sign-in code.
  if (SMTP_REFUSAL_CODES.includes(summary.code) && 'command' in error && 'responseCode' in error) {
    return { ...summary, command: error.command, responseCode: error.responseCode };
  }

  // PostgreSQL quotes the invalid value in the message, and the stack repeats the message.
  return isInvalidValueError(error)
    ? summary
    : { ...summary, message: error.message, stack: error.stack };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serialiseError } }, destination);
}
