import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'add',
    loginEmail: DEMO_OWNER.email,
    prepare: (demo) =>
      fetch(`${demo.server.url}/auth/request`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ phone: DEMO_PEOPLE.ravi.phone }),
      }),
    async run({ capture, fillField, press, waitForText, t }) {
      await press(t('staff.signIn.requestCount', { count: 1 }));
      await capture('sign-in-requests');
      await press(t('common.back'));

      await press(t('tabs.Staff'));
      await press(t('staff.form.add'));
      await fillField(t('staff.form.name'), 'Lakshminarayanan Venkatasubramanian');
      await fillField(t('staff.form.phone'), '9826012345');
      await press(t('staff.pay.types.hourly'));
      await fillField(t('staff.pay.rates.hourly'), '100');
      await capture('form', { isFullHeight: true });

      await press(t('common.save'));
      await waitForText(t('staff.invite.code'));
      await capture('invite');

      await press(t('common.done'));
      await press('Lakshminarayanan Venkatasubramanian');
      await capture('invited-detail');
    },
  },
  {
    name: 'manage',
    loginEmail: DEMO_OWNER.email,
    prepare: ({ ownerClient, business, outlet }) =>
      ownerClient.post(`/businesses/${business.id}/outlets`, {
        ...outlet,
        id: undefined,
        name: 'Palasia',
      }),
    async run({ capture, press, t }) {
      await press(t('tabs.Staff'));
      await capture('list');

      await press(DEMO_PEOPLE.gopal.name);
      await capture('detail');

      await press(t('staff.detail.manage'));
      await capture('menu', { isFullHeight: true });

      await press(t('staff.form.edit'));
      await capture('edit');
      await press(t('common.back'));

      for (const formName of ['pay', 'schedule', 'transfer'] as const) {
        await press(t(`staff.${formName}.title`));
        await capture(formName, { isFullHeight: true });
        await press(t('common.back'));
      }

      await press(t('staff.deactivate.title'));
      await capture('deactivate');
      await press(t('staff.deactivate.title'));
      await press(t('staff.deactivate.confirm'));

      await press(t('staff.reactivate.title'));
      await capture('reactivate');
    },
  },
];
