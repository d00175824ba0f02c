import type { NotificationEvent } from '@dinbahi/domain/notifications';
import { sql, type Expression, type NotNull, type SqlBool } from 'kysely';

import type { ServerContext } from '../../context';
import { matchIds } from '../../db/expressions';
import { selectCurrentOutletId } from '../access';
import { describeNotification } from './describeNotification';

interface SupervisorScope {
  businessId: string;
  /** Null selects the owner alone. */
  outletId: string | null;
  /** The staff record that caused the event, which may be a manager's. */
  excludedStaffId?: string;
  /** Selects this record alone, if it is still a supervisor. */
  recipientStaffId?: string;
}

/** The change has already committed, so a failure is logged and does not fail the request. */
async function notifyMatchingStaff(
  { db, logger, pushGateway }: ServerContext,
  staffFilter: Expression<SqlBool>,
  getEvent: (staffId: string) => NotificationEvent | undefined,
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
      recipients.map(async ({ staffId, userId }) => {
        const event = getEvent(staffId);
        if (event) {
          const { title, body } = describeNotification(event);
          await pushGateway.send(userId, title, body, { ...event, staffId });
        }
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
  event: NotificationEvent,
): Promise<void> {
  return notifyMatchingStaff(context, matchIds('staff.id', staffIds), () => event);
}

/** Like `notifyStaff`, with a different event for each person. */
export function notifyEachStaff(
  context: ServerContext,
  eventsByStaffId: Map<string, NotificationEvent>,
): Promise<void> {
  const staffFilter = matchIds('staff.id', [...eventsByStaffId.keys()]);
  return notifyMatchingStaff(context, staffFilter, (staffId) => eventsByStaffId.get(staffId));
}

/** Notifies the owner and the outlet's managers. Call it after the transaction has committed. */
export function notifySupervisors(
  context: ServerContext,
  { businessId, outletId, excludedStaffId, recipientStaffId }: SupervisorScope,
  event: NotificationEvent,
): Promise<void> {
  const currentOutletId = selectCurrentOutletId(context.clock.now());
  const isSupervisor = sql<boolean>`
    staff.business_id = ${businessId}
    and staff.id is distinct from ${excludedStaffId ?? null}
    and staff.id = coalesce(${recipientStaffId ?? null}, staff.id)
    and (staff.role = 'owner' or (staff.role = 'manager' and ${currentOutletId} = ${outletId}))
  `;
  return notifyMatchingStaff(context, isSupervisor, () => event);
}
