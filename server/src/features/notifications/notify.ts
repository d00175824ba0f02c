import type { NotificationEvent } from '@dinbahi/domain/notifications';
import { sql, type Expression, type NotNull } from 'kysely';

import type { ServerContext } from '../../context';
import { selectCurrentOutletId } from '../access';
import { describeNotification } from './describeNotification';

export interface SupervisorScope {
  businessId: string;
  /** Null selects the owner alone. */
  outletId: string | null;
  /** The staff record that caused the event, which may be a manager's. */
  excludedStaffId?: string;
}

/** The change has already committed, so a failure is logged and does not fail the request. */
async function notifyMatchingStaff(
  { db, logger, pushGateway }: ServerContext,
  staffFilter: Expression<boolean>,
  getEvent: (staffId: string) => NotificationEvent,
): Promise<void> {
  try {
    const recipients = await db
      .selectFrom('staff')
      .select(['id as staffId', 'userId'])
      .where(staffFilter)
      .where('status', '=', 'active')
      .where('userId', 'is not', null)
      .$narrowType<{ userId: NotNull }>()
      .execute();

    await Promise.all(
      recipients.map(({ staffId, userId }) => {
        const event = getEvent(staffId);
        const { title, body } = describeNotification(event);
        return pushGateway.send(userId, title, body, { ...event, staffId });
      }),
    );
  } catch (err) {
    logger.error({ err }, 'Sending notifications failed');
  }
}

/** Notifies the active records among `staffIds`. Call it after the transaction has committed. */
export function notifyStaff(
  context: ServerContext,
  staffIds: string[],
  event: NotificationEvent | ((staffId: string) => NotificationEvent),
): Promise<void> {
  const getEvent = typeof event === 'function' ? event : (): NotificationEvent => event;
  return notifyMatchingStaff(context, sql`staff.id = any(${staffIds})`, getEvent);
}

/** Notifies the owner and the outlet's managers. Call it after the transaction has committed. */
export function notifySupervisors(
  context: ServerContext,
  { businessId, outletId, excludedStaffId }: SupervisorScope,
  event: NotificationEvent,
): Promise<void> {
  const currentOutletId = selectCurrentOutletId(context.clock.now());
  const isSupervisor = sql<boolean>`
    staff.business_id = ${businessId}
    and staff.id is distinct from ${excludedStaffId ?? null}
    and (staff.role = 'owner' or (staff.role = 'manager' and ${currentOutletId} = ${outletId}))
  `;
  return notifyMatchingStaff(context, isSupervisor, () => event);
}
