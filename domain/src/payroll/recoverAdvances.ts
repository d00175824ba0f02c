import type { AdvanceRecovery } from './payslip';

export interface OpenAdvance {
  id: string;
  recoverPerMonthPaise: number;
  balancePaise: number;
}

/**
 * Takes each advance's instalment out of `availablePaise`, in the order of `advances`.
 * `overridePaise` is a total that replaces the instalments.
 */
export function recoverAdvances(
  advances: readonly OpenAdvance[],
  availablePaise: number,
  overridePaise: number | null,
): AdvanceRecovery[] {
  const recoveries: AdvanceRecovery[] = [];
  let remainingPaise = Math.min(availablePaise, overridePaise ?? availablePaise);

  for (const advance of advances) {
    const instalmentPaise = overridePaise ?? advance.recoverPerMonthPaise;
    const amountPaise = Math.min(instalmentPaise, advance.balancePaise, remainingPaise);
    if (amountPaise > 0) {
      recoveries.push({ advanceId: advance.id, amountPaise });
      remainingPaise -= amountPaise;
    }
  }

  return recoveries;
}
