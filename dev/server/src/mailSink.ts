import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  attachments: { filename?: string; contentType: string; content: Buffer }[];
}

interface MailSink {
  smtpUrl: string;
  /** Oldest first. */
  emails: ReceivedEmail[];
  stop(): Promise<void>;
}

interface MailSinkOptions {
  port?: number;
  onEmail?(email: ReceivedEmail): void;
}

function toReceivedEmail(to: string, mail: ParsedMail): ReceivedEmail {
  return {
    to,
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    attachments: mail.attachments.map(({ filename, contentType, content }) => ({
      filename,
      contentType,
      content,
    })),
  };
}

/** Starts an SMTP server on loopback that keeps every message in memory. */
export async function startMailSink({
  port = 0,
  onEmail,
}: MailSinkOptions = {}): Promise<MailSink> {
  const emails: ReceivedEmail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      // smtp-server answers an error here with 550, as a real server does for an unknown domain.
      callback(address.endsWith('.invalid') ? new Error(`Unknown recipient ${address}`) : null);
    },
    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then((mail) => {
        const email = toReceivedEmail(to, mail);
        emails.push(email);
        onEmail?.(email);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error: Error) => console.warn(`Mail sink: ${error.message}`));

  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emails,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
