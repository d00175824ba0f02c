import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'ledger',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await press(t('tabs.Staff'));
      await press(DEMO_PEOPLE.meena.name);
      await press(t('staff.detail.advances'));
      await capture('ledger');

      await press(t('advances.record'));
      await capture('form');

      await press(t('common.close'));
      await press(t('advances.repay.action'));
      await capture('repayment');
    },
  },
  {
    name: 'recovery',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await press(t('tabs.Payroll'));
      await press(DEMO_PEOPLE.meena.name);
      await press(t('payroll.adjust'));
      await press(t('payroll.recovery.label'));
      await capture('recovery');
    },
  },
];
