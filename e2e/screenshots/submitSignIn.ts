import { findSignInCode } from '@dinbahi/dev-server/findSignInCode';

import type { SceneContext } from './Scene';

/** Requests a code for `email` on the sign-in screen, and submits it. */
export async function submitSignIn(
  { demo, fillField, press, t, waitForText }: SceneContext,
  email: string,
): Promise<void> {
  await fillField(t('auth.phoneOrEmail'), email);
  await press(t('auth.getCode'));
  await waitForText(t('auth.enterCode'));

  await fillField(t('auth.code'), findSignInCode(demo.server.emails, email));
  await press(t('auth.signIn'));
}
