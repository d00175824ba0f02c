import type { Language } from '@dinbahi/domain/text';

interface FileTexts {
  hoursUnit: string;
  durationLegend: string;
  distanceLegend: string;
  formatAsOf(dateTime: string): string;
  formatPageNumber(pageNumber: number, pageCount: number): string;
  formatStaffCount(staffCount: number): string;
}

/** The words that printed and e-mailed reports add to `REPORT_TEXTS`. */
export const FILE_TEXTS: Record<Language, FileTexts> = {
  en: {
    hoursUnit: 'h',
    durationLegend: 'Durations in hours:minutes',
    distanceLegend: 'Distances in km',
    formatAsOf: (dateTime) => `As of ${dateTime}`,
    formatPageNumber: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
    formatStaffCount: (staffCount) => `${staffCount} staff`,
  },
  hi: {
    hoursUnit: 'घंटे',
    durationLegend: 'समय घंटे:मिनट में',
    distanceLegend: 'दूरी किमी में',
    formatAsOf: (dateTime) => `${dateTime} तक का हिसाब`,
    formatPageNumber: (pageNumber, pageCount) => `पेज ${pageNumber} / ${pageCount}`,
    formatStaffCount: (staffCount) => `${staffCount} स्टाफ़`,
  },
};
