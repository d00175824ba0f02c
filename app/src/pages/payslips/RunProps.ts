import type { RunProgress } from '@dinbahi/domain/payslips';

import type { RunKey } from '../../services/payrollApi';

/** The props of a component that shows or acts on a whole final run. */
export interface RunProps {
  runKey: RunKey;
  progress: RunProgress;
}
