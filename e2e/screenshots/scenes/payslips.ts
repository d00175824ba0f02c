import { DEMO_OWNER, DEMO_PEOPLE } from '@dinbahi/dev-server/demo/people';

import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  {
    name: 'delivery',
    loginEmail: DEMO_OWNER.email,
    async prepare({ ownerClient, staff }) {
      const emailsByStaffId = new Map([
        [staff.gopal.staffId, null],
        [staff.suresh.staffId, 'suresh@mail.invalid'],
      ]);
      for (const [staffId, email] of emailsByStaffId) {
        await ownerClient.post(`/staff/${staffId}/reset-access`, {});
        await ownerClient.patch(`/staff/${staffId}`, { email });
      }
    },
    async run({ capture, press, waitForText, t }) {
      await press(t('tabs.Payroll'));
      await press(t('payroll.finalise.action'));
      await press(new RegExp(t('payroll.finalise.confirm', { amount: '₹.*' })));
      await press(t('payslips.send.action'));
      await waitForText(t('payslips.delivery.problems'));
      await capture('sent');

      await press(t('payslips.delivery.problems'));
      await capture('status');

      await press(DEMO_PEOPLE.suresh.name);
      await capture('owner-payslip');
    },
  },
  {
    name: 'payments',
    loginEmail: DEMO_OWNER.email,
    async run({ capture, press, t }) {
      await press(t('tabs.Payroll'));
      await capture('reminder');

      await press(t('common.previousMonth'));
      await press(t('payslips.views.payments'));
      await capture('list');

      await press(t('payslips.payment.markAllPaid'));
      await capture('mark-all');

      await press(t('payslips.payment.methods.bank'));
      await capture('all-paid');

      await press(DEMO_PEOPLE.arif.name);
      await capture('mark-one');
    },
  },
  {
    name: 'print',
    loginEmail: DEMO_OWNER.email,
    async prepare({ ownerClient, outlet, startDate }) {
      for (let index = 0; index < 200; index += 1) {
        await ownerClient.post(`/outlets/${outlet.id}/staff`, {
          name: `Worker ${index + 1}`,
          phone: `+91${9812300000 + index}`,
          payType: 'daily',
          ratePaise: 400_00,
          joinDate: startDate,
        });
      }
    },
    async run({ capture, press, t }) {
      await press(t('tabs.Payroll'));
      await press(t('payroll.finalise.action'));
      await press(new RegExp(t('payroll.finalise.confirm', { amount: '₹.*' })));
      await press(t('payslips.pdf.printAll'));
      await capture('parts');
    },
  },
  {
    name: 'staff',
    loginEmail: DEMO_PEOPLE.meena.email,
    async run({ capture, press, t }) {
      await press(t('tabs.Me'));
      await press(t('payslips.myTitle'));
      await capture('my-payslips');

      await press(t('payslips.payment.paidBy.bank'));
      await capture('payslip');
    },
  },
];
