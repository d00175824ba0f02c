import type {
  PayrollRun,
  PayrollRunSummary,
  Payslip,
  PayslipSummary,
} from '@dinbahi/domain/payroll';

/** Drops the breakdowns, which would make the list of a large outlet several times as big. */
export function summarisePayrollRun(run: PayrollRun): PayrollRunSummary {
  return { ...run, payslips: run.payslips.map(summarisePayslip) };
}

function summarisePayslip({ breakdown, ...payslip }: Payslip): PayslipSummary {
  const rate = breakdown.rates.at(-1);

  return {
    ...payslip,
    rate: rate ? { payType: rate.payType, ratePaise: rate.ratePaise } : null,
    grossDays: breakdown.grossDays,
    workedMin: breakdown.workedMin,
    advanceBalancePaise: breakdown.advanceBalancePaise,
    isOverDeductionCap: breakdown.cappedRecoveryPaise !== null,
    hasPeriodDifference: breakdown.adjustments.some(({ kind }) => kind === 'period_difference'),
  };
}
