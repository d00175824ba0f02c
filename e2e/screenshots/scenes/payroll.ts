import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'run',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, waitForText, t }) {
      await press(t('tabs.Payroll'));
      await press(DEMO_PEOPLE.meena.name);
      await capture('draft', { isFullHeight: true });

      await press(t('payroll.finalise.action'));
      await capture('confirm');

      await press(new RegExp(t('payroll.finalise.confirm', { amount: '₹.*' })));
      await waitForText(t('payroll.finalNote'));
      await capture('final');

      await press(t('common.nextMonth'));
      await press(t('payroll.finalise.action'));
      await press(t('payroll.finalise.includeRemaining'));
      await capture('confirm-early');
    },
  },
  {
    name: 'payslip',
    loginEmail: DEMO_OWNER.email,
    prepare: ({ ownerClient, staff }) =>
      ownerClient.put(`/staff/${staff.ravi.staffId}/pay-terms`, {
        ...staff.ravi.pay,
        ratePaise: 450_00,
        effectiveFrom: '2026-07-29',
      }),
    async run({ capture, fillField, press, t }) {
      await press(t('tabs.Payroll'));
      await press(DEMO_PEOPLE.ravi.name);
      await press(t('payroll.dayByDay'));
      await capture('days');

      await press(t('common.back'));
      await press(t('payroll.adjust'));
      await press(t('payroll.adjustments.add'));
      await fillField(t('payroll.adjustments.amount'), '500');
      await fillField(t('payroll.adjustments.label'), 'Rakhi bonus');
      await capture('adjustment-form');

      await press(t('common.save'));
      await capture('adjust', { isFullHeight: true });
    },
  },
  {
    name: 'monthly',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await press(t('tabs.Payroll'));
      await press(DEMO_PEOPLE.meena.name);
      await press(t('payroll.dayByDay'));
      await capture('days', { isFullHeight: true });
    },
  },
  {
    name: 'staff',
    loginEmail: DEMO_PEOPLE.ravi.email,
    async run({ capture, press, t }) {
      await capture('home');

      await press(t('payroll.earnings.title'));
      await capture('earnings');

      await press(t('common.back'));
      await press(t('tabs.Me'));
      await press(t('advances.myTitle'));
      await capture('advances');
    },
  },
];
