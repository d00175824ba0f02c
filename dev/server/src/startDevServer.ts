import { DEFAULT_SESSION_REQUESTS_PER_MINUTE } from '@dinbahi/server/config';
import { createLogger } from '@dinbahi/server/logger';
import { createSmtpMailer } from '@dinbahi/server/mail/mailer';
import { createSocketPushGateway } from '@dinbahi/server/push/createSocketPushGateway';
import {
  startServer,
  type RunningServer,
  type ServerDependencies,
} from '@dinbahi/server/startServer';

import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakePushGateway, type RecordedPush } from './fakePushGateway';
import { startMailSink, type ReceivedEmail } from './mailSink';

export interface DevServerOptions extends Partial<Omit<ServerDependencies, 'clock'>> {
  databaseUrl: string;
  onEmail?(email: ReceivedEmail): void;
}

export interface DevServer extends RunningServer {
  clock: FakeClock;
  emails: ReceivedEmail[];
  pushes: RecordedPush[];
}

/** Starts the real server with a settable clock, a mail sink and a recording PushGateway. */
export async function startDevServer({
  onEmail,
  ...overrides
}: DevServerOptions): Promise<DevServer> {
  const clock = createFakeClock();
  const mailSink = await startMailSink({ onEmail });
  const pushes: RecordedPush[] = [];

  const server = await startServer({
    port: 0,
    host: '127.0.0.1',
    trustedProxyCount: 0,
    sessionRequestsPerMinute: DEFAULT_SESSION_REQUESTS_PER_MINUTE,
    privacyContactEmail: 'privacy@dinbahi.example',
    clock,
    logger: createLogger('error'),
    mailer: createSmtpMailer(mailSink.smtpUrl, 'Dinbahi <no-reply@dinbahi.example>'),
    pdfWorkerUrl: new URL('./pdfWorker.js', import.meta.url),
    createPushGateway: (dependencies) =>
      createFakePushGateway(createSocketPushGateway(dependencies), pushes),
    ...overrides,
  });

  return {
    ...server,
    clock,
    emails: mailSink.emails,
    pushes,
    async stop() {
      await server.stop();
      await mailSink.stop();
    },
  };
}
