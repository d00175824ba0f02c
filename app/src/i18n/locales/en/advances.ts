import type { AdvanceErrorCode } from '@dinbahi/domain/advances';

export const advances = {
  myTitle: 'My advances',
  balance: 'Advance left to repay',
  record: 'Record an advance',
  recorded: 'Advance recorded',
  amount: 'Amount given',
  date: 'Date',
  recoverPerMonth: 'Cut from pay each month',
  recoverPerMonthHint: 'Enter the whole amount to cut it in one go.',
  note: 'Note',
  given: 'Advance given',
  perMonth: '{{amount}} cut each month',
  left: 'Left to repay',
  settled: 'Fully repaid',
  voided: 'Cancelled',
  recovery: 'Cut from pay',
  repayment: 'Repaid in cash',
  empty: {
    title: 'No advances',
    message: 'Money given before pay day shows here, with what is left to repay.',
  },
  repay: {
    action: 'Cash repayment',
    amount: 'Amount repaid',
    hint: 'Up to {{balance}}.',
    done: 'Repayment recorded',
    remove: 'Remove',
    removeHint: 'Tap to remove',
    removeTitle: 'Remove this repayment?',
    removeMessage: '{{amount}} goes back into what is left to repay.',
  },
  void: {
    action: 'Cancel advance',
    title: 'Cancel this advance of {{amount}}?',
    message: 'Do this only if it was recorded by mistake. Nothing will be cut from pay for it.',
    confirm: 'Yes, cancel it',
    keep: 'Keep it',
  },
  errors: {
    advance_has_entries: 'Part of this advance is already repaid, so it cannot be cancelled.',
  } satisfies Record<AdvanceErrorCode, string>,
};
