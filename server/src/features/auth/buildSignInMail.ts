import { SIGN_IN_CODE_LIFETIME_MIN } from '@dinbahi/domain/auth';

import type { MailMessage } from '../../mail/mailer';

const ENGLISH_ADVICE = `It works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes. Do not tell it to anyone. If you did not ask for it, ignore this e-mail.`;
const HINDI_ADVICE = `यह ${SIGN_IN_CODE_LIFETIME_MIN} मिनट तक चलेगा। इसे किसी को न बताएँ। अगर आपने कोड नहीं माँगा था, तो इस ई-मेल पर ध्यान न दें।`;

/** The subject starts with the code, so that it can be read from the phone's notification. */
export function buildSignInMail(to: string, code: string): MailMessage {
  return {
    to,
    subject: `${code} is your Dinbahi code | आपका दिनबही कोड`,
    text: [
      `Your Dinbahi sign-in code is ${code}`,
      ENGLISH_ADVICE,
      '',
      `दिनबही में साइन इन करने का आपका कोड ${code} है`,
      HINDI_ADVICE,
    ].join('\n'),
    html: `
      <div style="font-family: sans-serif; line-height: 1.5; max-width: 480px">
        <p>Your Dinbahi sign-in code<br><span lang="hi">दिनबही में साइन इन करने का आपका कोड</span></p>
        <p style="font-size: 32px; font-weight: bold; letter-spacing: 6px">${code}</p>
        <p>${ENGLISH_ADVICE}</p>
        <p lang="hi">${HINDI_ADVICE}</p>
      </div>
    `,
  };
}
