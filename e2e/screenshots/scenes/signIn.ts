import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'code',
    async run({ capture, fillField, press, t }) {
      await capture('sign-in');
      await fillField(t('auth.phoneOrEmail'), '98765 43210');
      await press(t('auth.getCode'));
      await capture('enter-code');
    },
  },
  {
    name: 'onboarding',
    loginEmail: 'new-owner@example.com',
    async run({ capture, press, t }) {
      await capture('welcome');
      await press(t('onboarding.ownBusiness'));
      await capture('create-business');
    },
  },
];
