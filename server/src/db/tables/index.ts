import type { AttendanceTables } from './attendance';
import type { BroadcastTables } from './broadcasts';
import type { BusinessTables } from './businesses';
import type { CorrectionTables } from './corrections';
import type { DocumentTables } from './documents';
import type { EventTables } from './events';
import type { LeaveTables } from './leave';
import type { LocationTables } from './locations';
import type { PayrollTables } from './payroll';
import type { ReportTables } from './reports';
import type { SelfieTables } from './selfies';
import type { SignInTables } from './signIn';

export interface Tables
  extends
    AttendanceTables,
    BroadcastTables,
    BusinessTables,
    CorrectionTables,
    DocumentTables,
    EventTables,
    LeaveTables,
    LocationTables,
    PayrollTables,
    ReportTables,
    SelfieTables,
    SignInTables {}
