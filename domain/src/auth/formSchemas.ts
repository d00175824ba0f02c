import { z } from 'zod';

import { requestCodeSchema, signInCodeSchema } from './schemas';

/** Reads one text field as an e-mail address if it has an `@`, and as a phone number otherwise. */
const recipientSchema = z.string().transform((text, context) => {
  const result = requestCodeSchema.safeParse(
    text.includes('@') ? { email: text } : { phone: text },
  );
  if (!result.success) {
    context.addIssue({ code: 'custom', message: 'invalid_phone_or_email' });
    return z.NEVER;
  }

  return result.data;
});

export const signInFormSchema = z.object({ recipient: recipientSchema });

export const codeFormSchema = z.object({ code: signInCodeSchema });
