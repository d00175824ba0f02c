import type { Logger } from 'pino';

import { createSmtpTransport } from './createSmtpTransport';
import { isPermanentSmtpError } from './isPermanentSmtpError';

/**
 * Throws if the SMTP server refuses the login. An unreachable one is only logged: that may be an
 * outage, which must not keep staff from scanning, and queued e-mails are retried.
 */
export async function verifySmtpUrl(smtpUrl: string, logger: Logger): Promise<void> {
  try {
    await createSmtpTransport(smtpUrl).verify();
  } catch (err) {
    if (isPermanentSmtpError(err)) {
      throw new Error('the server at SMTP_URL refused the login', { cause: err });
    }
    logger.error({ err }, 'No connection to the server at SMTP_URL');
  }
}
