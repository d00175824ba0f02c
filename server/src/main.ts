import { fileURLToPath } from 'node:url';

import { parseConfig } from './config';
import { verifyDatabaseUrl } from './db/verifyDatabaseUrl';
import { exitWithStartupError } from './exitWithStartupError';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { verifySmtpUrl } from './mail/verifySmtpUrl';
import { createSocketPushGateway } from './push/createSocketPushGateway';
import { startServer } from './startServer';
import { stopOnSignals } from './stopOnSignals';

try {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await verifyDatabaseUrl(config.DATABASE_URL, logger);
  await verifySmtpUrl(config.SMTP_URL, logger);

  const server = await startServer({
    databaseUrl: config.DATABASE_URL,
    port: config.PORT,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    sessionRequestsPerMinute: config.SESSION_REQUESTS_PER_MINUTE,
    privacyContactEmail: config.PRIVACY_CONTACT_EMAIL,
    webDirectory: fileURLToPath(new URL('../../app/dist', import.meta.url)),
    clock: { now: () => new Date() },
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pdfWorkerUrl: new URL('./pdf/worker.js', import.meta.url),
    createPushGateway: createSocketPushGateway,
  });

  stopOnSignals(server.stop);
  logger.info({ url: server.url }, 'Server listening');
} catch (error) {
  exitWithStartupError(error);
}
