import { SECOND_MS } from '../time';

const REPEAT_WINDOW_MS = 120 * SECOND_MS;

export type PunchKind = 'in' | 'out' | 'ignored';

export interface TimedPunch {
  id: string;
  atMs: number;
}

/**
 * Sorts one workday's valid punches by time and gives each its kind. The result does not depend on
 * the order of `punches`.
 */
export function assignPunchKinds<Punch extends TimedPunch>(
  punches: readonly Punch[],
): (Punch & { kind: PunchKind })[] {
  const sortedPunches = [...punches].sort((a, b) => a.atMs - b.atMs || (a.id < b.id ? -1 : 1));

  const assignedPunches: (Punch & { kind: PunchKind })[] = [];
  let lastCountedAtMs = -Infinity;
  let isCheckedIn = false;

  for (const punch of sortedPunches) {
    if (punch.atMs - lastCountedAtMs <= REPEAT_WINDOW_MS) {
      assignedPunches.push({ ...punch, kind: 'ignored' });
    } else {
      assignedPunches.push({ ...punch, kind: isCheckedIn ? 'out' : 'in' });
      lastCountedAtMs = punch.atMs;
      isCheckedIn = !isCheckedIn;
    }
  }

  return assignedPunches;
}
