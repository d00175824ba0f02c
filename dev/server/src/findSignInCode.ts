import type { ReceivedEmail } from './mailSink';

/** Returns the code in the latest sign-in e-mail sent to `address`. */
export function findSignInCode(emails: ReceivedEmail[], address: string): string {
  const code = emails
    .filter((email) => email.to === address)
    .flatMap((email) => email.subject.match(/^\d{6}\b/) ?? [])
    .at(-1);

  if (!code) {
    throw new Error(`No sign-in e-mail was sent to address=${address}`);
  }
  return code;
}
