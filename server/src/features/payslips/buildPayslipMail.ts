import { formatRupees } from '@dinbahi/domain/money';
import { getPayslipFileName } from '@dinbahi/domain/payslips';

import type { MailMessage } from '../../mail/mailer';
import { formatDateRange, formatMonth } from './pdf/formatters';
import type { PrintablePayslip } from './pdf/PrintablePayslip';

export function buildPayslipMail(to: string, payslip: PrintablePayslip, pdf: Buffer): MailMessage {
  const { businessName, month, period, staffName } = payslip;
  const netPay = formatRupees(payslip.netPaise);

  return {
    to,
    subject: `Payslip for ${formatMonth(month, 'en')} from ${businessName}`,
    text: [
      `Hello ${staffName},`,
      `Your payslip for ${formatDateRange(period)} is attached. Net pay: ${netPay}.`,
      `${formatMonth(month, 'hi')} की आपकी सैलरी स्लिप इस ई-मेल के साथ है। हाथ में सैलरी: ${netPay}।`,
      businessName,
    ].join('\n\n'),
    attachments: [
      {
        filename: getPayslipFileName(month, staffName),
        content: pdf,
        contentType: 'application/pdf',
      },
    ],
  };
}
