import { type Migration, sql } from 'kysely';

import { businessesSql } from './001-businesses';
import { signInSql } from './002-sign-in';
import { attendanceSql } from './003-attendance';
import { leaveSql } from './004-leave';
import { eventsSql } from './005-events';
import { payrollSql } from './006-payroll';
import { correctionsSql } from './007-corrections';
import { broadcastsSql } from './008-broadcasts';
import { locationsSql } from './009-locations';
import { selfiesSql } from './010-selfies';
import { payslipDeliverySql } from './011-payslip-delivery';
import { weeklyReportsSql } from './012-weekly-reports';
import { documentsSql } from './013-documents';

/** Migrations run in key order. A released migration is never edited. */
export const migrations: Record<string, Migration> = {
  '001-businesses': createMigration(businessesSql),
  '002-sign-in': createMigration(signInSql),
  '003-attendance': createMigration(attendanceSql),
  '004-leave': createMigration(leaveSql),
  '005-events': createMigration(eventsSql),
  '006-payroll': createMigration(payrollSql),
  '007-corrections': createMigration(correctionsSql),
  '008-broadcasts': createMigration(broadcastsSql),
  '009-locations': createMigration(locationsSql),
  '010-selfies': createMigration(selfiesSql),
  '011-payslip-delivery': createMigration(payslipDeliverySql),
  '012-weekly-reports': createMigration(weeklyReportsSql),
  '013-documents': createMigration(documentsSql),
};

function createMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}
