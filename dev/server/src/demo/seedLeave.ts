import { randomUUID } from 'node:crypto';

import {
  getLeaveType,
  type LeaveDecisionInput,
  type LeaveName,
  type LeaveRequest,
  type LeaveType,
} from '@dinbahi/domain/leave';
import { addDays, getWeekday, type LocalDate } from '@dinbahi/domain/time';

import type { Demo } from './Demo';
import { listAbsentDates } from './seedPunches';
import type { DemoStaff } from './seedStaff';

interface DemoLeave {
  name: LeaveName;
  from: LocalDate;
  dayCount?: number;
  reason: string;
}

/** Covers some absences with approved leave, and adds one rejected and two pending requests. */
export async function seedLeave(demo: Demo): Promise<void> {
  const { kavita, meena, pooja, ravi, arif } = demo.staff;

  for (const person of [kavita, meena, pooja, ravi]) {
    const [sickDate, casualDate] = listAbsentDates(demo, person);
    if (sickDate) {
      const { id } = await requestLeave(demo, person, {
        name: 'sick',
        from: sickDate,
        reason: 'Fever',
      });
      await decideLeave(demo, id, { status: 'approved' });
    }
    if (casualDate) {
      const { id } = await requestLeave(demo, person, {
        name: 'casual',
        from: casualDate,
        reason: 'Bank work',
      });
      await decideLeave(demo, id, { status: 'approved' });
    }
  }

  const nextMonday = addDays(demo.today, 8 - getWeekday(demo.today));
  const wedding = {
    name: 'privilege',
    dayCount: 3,
    reason: 'Brother’s wedding in Ujjain',
  } as const;

  const { id } = await requestLeave(demo, meena, {
    name: 'privilege',
    from: nextMonday,
    dayCount: 2,
    reason: 'Trip to Omkareshwar',
  });
  await decideLeave(demo, id, { status: 'rejected', note: 'Stock-taking week' });
  await requestLeave(demo, meena, { ...wedding, from: addDays(nextMonday, 7) });
  await requestLeave(demo, arif, {
    name: 'casual',
    from: addDays(nextMonday, 3),
    dayCount: 2,
    reason: 'घर पर काम है',
  });
}

async function requestLeave(
  { business }: Demo,
  { client, staffId, pay }: DemoStaff,
  { name, from, dayCount = 1, reason }: DemoLeave,
): Promise<LeaveRequest> {
  const { leaveTypes } = await client.get<{ leaveTypes: LeaveType[] }>(
    `/businesses/${business.id}/leave-types`,
  );

  return client.post('/leave-requests', {
    id: randomUUID(),
    staffId,
    leaveTypeId: getLeaveType(leaveTypes, { name, paid: pay.payType === 'monthly' }).id,
    from,
    to: addDays(from, dayCount - 1),
    reason,
  });
}

function decideLeave(
  { ownerClient }: Demo,
  id: string,
  decision: LeaveDecisionInput,
): Promise<LeaveRequest> {
  return ownerClient.post(`/leave-requests/${id}/decision`, decision);
}
