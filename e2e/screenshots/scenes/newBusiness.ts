import { signInByEmail } from '@dinbahi/dev-server/demo/demoClient';

import type { Scene } from '../Scene';

const OWNER_EMAIL = 'new-owner@example.com';

export const scenes: Scene[] = [
  {
    name: 'set-up',
    loginEmail: OWNER_EMAIL,
    async prepare({ server }) {
      const client = await signInByEmail(server, OWNER_EMAIL);
      await client.post('/businesses', { name: 'Sharma Sweets', ownerName: 'Anil Sharma' });
    },
    async run({ capture, fillField, press, t, waitForText }) {
      await waitForText(t('outlets.empty.title'));
      await capture('no-outlet');

      await press(t('outlets.add'));
      await fillField(t('outlets.name'), 'Palasia');
      await press(t('outlets.location.useCurrent'));
      await waitForText(t('outlets.location.found'));
      await press(t('outlets.save'));
      await waitForText(t('checkpoints.empty.title'));
      await capture('no-checkpoint');

      await press(t('checkpoints.add'));
      await fillField(t('checkpoints.name'), 'Front door');
      await capture('add-checkpoint');
      await press(t('checkpoints.create'));
      await waitForText(t('checkpoints.print'));
      await capture('checkpoint');

      await press(t('common.back'));
      await waitForText(t('checkpoints.subtitle'));
      await press(t('common.back'));
      await waitForText(t('staff.list.emptyTitle'));
      await capture('no-staff');
    },
  },
];
