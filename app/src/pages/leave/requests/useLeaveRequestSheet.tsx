import type { LeaveRequest } from '@dinbahi/domain/leave';
import { type ReactElement, useState } from 'react';

import { useMembership } from '../../../hooks/useMembership';
import { LeaveDecisionSheet } from './LeaveDecisionSheet';
import { LeaveRequestSheet } from './LeaveRequestSheet';

interface LeaveRequestSheetState {
  openRequest: (leaveRequestId: string) => void;
  sheet: ReactElement | undefined;
}

/** The open sheet reads from `requests`, so it follows a decision made on another phone. */
export function useLeaveRequestSheet(requests: readonly LeaveRequest[]): LeaveRequestSheetState {
  const { staffId } = useMembership();
  const [openId, setOpenId] = useState<string | null>(null);

  const request = requests.find(({ id }) => id === openId);
  const canDecide = request?.status === 'pending' && request.staffId !== staffId;
  const Sheet = canDecide ? LeaveDecisionSheet : LeaveRequestSheet;

  return {
    openRequest: setOpenId,
    sheet: request && <Sheet request={request} onClose={() => setOpenId(null)} />,
  };
}
