import { DEMO_OWNER } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'outlet',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, pickDateTime, press, t }) {
      await press(t('tabs.More'));
      await press(t('outlets.title'));
      await capture('outlets');
      await press(t('outlets.add'));
      await press(t('outlets.save'));
      await capture('add-errors');
      await press(t('common.back'));

      await press(/^Vijay Nagar, 09:00/);
      await press(t('outlets.edit'));
      await press(t('outlets.location.useCurrent'));
      await press(t('outlets.schedule.shiftStart'));
      await pickDateTime('10:00');
      await press(t('outlets.schedule.effectiveFrom'));
      await pickDateTime('2026-10-01');
      await capture('edit', { isFullHeight: true });
      await press(t('outlets.save'));
      await capture('detail', { isFullHeight: true });
    },
  },
  {
    name: 'checkpoint',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await press(t('tabs.More'));
      await press(t('checkpoints.title'));
      await capture('checkpoints');
      await press(/^Front door,/);
      await press(t('checkpoints.relocation.action'));
      await capture('confirm-relocation');
      await press(t('checkpoints.relocation.confirm'));
      await capture('unlocked', { isFullHeight: true });
      await press(t('checkpoints.rename'));
      await capture('rename');
    },
  },
  {
    name: 'business',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, fillField, pickDateTime, press, t }) {
      await press(t('tabs.More'));
      await press(t('holidays.title'));
      await press(t('holidays.add'));
      await fillField(t('holidays.name'), 'Gandhi Jayanti');
      await press(t('holidays.date'));
      await pickDateTime('2026-10-02');
      await capture('add-holiday');
      await press(t('holidays.save'));
      await capture('holidays');
      await press(t('common.back'));

      await press(t('business.title'));
      await capture('settings');
      await press(t('business.deletion.action'));
      await capture('delete');
    },
  },
];
