import { randomUUID } from 'node:crypto';

/** Records ₹5,000 on 5 September 2026, recovered at ₹2,000 a month. */
export function recordAdvance(owner, { staffId }) {
  return owner.api.post(`/staff/${staffId}/advances`, {
    id: randomUUID(),
    amountPaise: 5_000_00,
    date: '2026-09-05',
    recoverPerMonthPaise: 2_000_00,
  });
}
