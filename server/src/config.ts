import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';

export const DEFAULT_SESSION_REQUESTS_PER_MINUTE = 3000;

/** Accepts `user@host` and `Name <user@host>`. */
function isSingleMailbox(text: string): boolean {
  const mailboxes = parseAddresses(text, { flatten: true });
  return (
    mailboxes.length === 1 && mailboxes.every(({ address }) => z.regexes.html5Email.test(address))
  );
}

function getMailboxAddress(mailbox: string): string {
  return parseAddresses(mailbox, { flatten: true })[0]?.address ?? '';
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().refine(isSingleMailbox, 'expected one e-mail address'),
  PRIVACY_CONTACT_EMAIL: z.email('expected an e-mail address').optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SESSION_REQUESTS_PER_MINUTE: z.coerce
    .number()
    .int()
    .positive()
    .default(DEFAULT_SESSION_REQUESTS_PER_MINUTE),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

type Config = Required<z.infer<typeof environmentSchema>>;

/** Throws a one-line error that names each missing or invalid variable, and never its value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = environmentSchema.safeParse(variables);
  if (result.success) {
    return { PRIVACY_CONTACT_EMAIL: getMailboxAddress(result.data.MAIL_FROM), ...result.data };
  }

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in variables ? `${name} is invalid (${issue.message})` : `${name} is not set`;
  });
  throw new Error(problems.join('; '));
}
