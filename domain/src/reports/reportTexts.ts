import type { Language } from '../text';
import type { CellUnit } from './reportTables';
import { englishTexts } from './texts/englishTexts';
import { hindiTexts } from './texts/hindiTexts';

export type ReportTexts = typeof englishTexts;

/** The words of the report tables. The app and the server's files share them. */
export const REPORT_TEXTS: Record<Language, ReportTexts> = { en: englishTexts, hi: hindiTexts };

/** Translates the code in a `term` or `mark` cell. Any other text is returned as it is. */
export function translateCell(value: string, unit: CellUnit, texts: ReportTexts): string {
  if (unit !== 'term' && unit !== 'mark') {
    return value;
  }

  const textsByCode: Record<string, string> = unit === 'mark' ? texts.marks : texts.terms;

  return textsByCode[value] ?? value;
}
