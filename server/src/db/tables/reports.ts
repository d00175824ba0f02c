import type { Language } from '@dinbahi/domain/text';
import type { LocalDate } from '@dinbahi/domain/time';

export interface ReportTables {
  weeklyReportSubscriptions: {
    staffId: string;
    language: Language;
    /** The latest Monday that needs no e-mail: it was enqueued, or it precedes the subscription. */
    lastDueDate: LocalDate;
  };
}
