import {
  canRetryAsUnpaid,
  countLeaveDays,
  getLeaveRefusal,
  getLeaveType,
  type LeaveBalance,
  type LeaveContext,
  type LeaveFormValues,
  type LeaveRefusalCode,
  listLeaveBalances,
} from '@dinbahi/domain/leave';

import type { LeaveRequestPayload } from '../../../redux/queue/queueItem';

interface LeavePreview {
  /** Undefined if the chosen type is offered only as unpaid leave. */
  balance: LeaveBalance | undefined;
  refusal: LeaveRefusalCode | null;
  /** The request to send. It is the unpaid one if only its pay is refused. */
  payload: LeaveRequestPayload;
}

/** Applies the server's checks to the form's values, using the cached `context`. */
export function previewLeave(context: LeaveContext, values: LeaveFormValues): LeavePreview {
  const { name, from, to, halfDay, reason } = values;
  const balance = listLeaveBalances(context, from).find((entry) => entry.name === name);

  const isPaidChosen = values.paid && balance !== undefined;
  const chosenType = getLeaveType(context.leaveTypes, { name, paid: isPaidChosen });
  const refusal = getLeaveRefusal(context, chosenType, values);

  const paid = isPaidChosen && !canRetryAsUnpaid(refusal);
  const leaveTypeId = getLeaveType(context.leaveTypes, { name, paid }).id;
  const dayCount = countLeaveDays(context.calendar, values);

  return {
    balance,
    refusal,
    payload: { leaveTypeId, leaveName: name, paid, from, to, halfDay, reason, dayCount },
  };
}
