/** In display order. */
export const LEAVE_NAMES = ['privilege', 'sick', 'casual'] as const;

export type LeaveName = (typeof LEAVE_NAMES)[number];

/** A business has a paid and an unpaid type of each name. */
export interface LeaveType {
  id: string;
  businessId: string;
  name: LeaveName;
  paid: boolean;
  /** Days per calendar year. 0 switches a paid type off. Null for unpaid leave. */
  yearlyQuota: number | null;
}

export function getLeaveType(
  leaveTypes: readonly LeaveType[],
  { name, paid }: Pick<LeaveType, 'name' | 'paid'>,
): LeaveType {
  const leaveType = leaveTypes.find((type) => type.name === name && type.paid === paid);
  if (!leaveType) {
    throw new Error(`leaveTypes has no entry with name=${name} paid=${paid}`);
  }

  return leaveType;
}
