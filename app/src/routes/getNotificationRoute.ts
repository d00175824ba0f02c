import type { NotificationEvent } from '@dinbahi/domain/notifications';

import type { AppParamList } from '../navigation';

/** A route's name with the parameters that this name takes. */
type AppRoute = {
  [Name in keyof AppParamList]: { name: Name; params?: AppParamList[Name] };
}[keyof AppParamList];

export function getNotificationRoute(event: NotificationEvent): AppRoute {
  switch (event.type) {
    case 'sign_in_requested':
      return { name: 'SignInRequests' };
    case 'checkpoint_moved': {
      const { checkpointId, outletId, outletName } = event;
      return { name: 'Checkpoint', params: { checkpointId, outletId, outletName } };
    }
    case 'leave_requested':
      return { name: 'LeaveRequests' };
    case 'leave_decided':
      return { name: 'MyLeave' };
    case 'correction_requested':
      return { name: 'Reviews', params: { outletId: event.outletId } };
    case 'correction_decided':
      return { name: 'MyAttendance', params: { date: event.date } };
    case 'payslip_sent':
      return { name: 'Payslip', params: { payslipId: event.payslipId } };
    case 'broadcast_sent':
      return { name: 'ReceivedBroadcast', params: { broadcastId: event.broadcastId } };
    case 'selfie_requested': {
      const { selfieRequestId, expiresAt } = event;
      return { name: 'TakeSelfie', params: { selfieRequestId, expiresAt } };
    }
    case 'selfie_submitted':
      return { name: 'SelfieRequest', params: { selfieRequestId: event.selfieRequestId } };
  }
}
