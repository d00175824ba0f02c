import type { StaffTable } from './findStaffTable';
import type { ImportIssue } from './responses';
import { type SheetRow, toExcerpt } from './sheet';

const FIRST_DIGIT_GROUP = /^\D{0,5}\d{1,3}$/;
const NEXT_DIGIT_GROUP = /^\d{2,3}(\.\d{1,2}|\/-|")?$/;

/** Detects a CSV row whose cells are not under their headers, so that none of them can be read. */
export function findDelimiterIssue(
  { cells, hasUnbalancedQuotes }: SheetRow,
  { sheet, headerRow, columns }: StaffTable,
): ImportIssue | null {
  if (sheet.delimiter === null) return null;
  if (hasUnbalancedQuotes) return { code: 'unbalanced_quotes', columnLetter: null, text: '' };

  const extraCells = cells.slice(headerRow.cells.length);
  for (const { field, index, letter } of columns) {
    const [text = '', nextText = ''] = cells.slice(index, index + 2);
    const isAmount = field === 'ratePaise' || field === 'otRatePerHourPaise';
    const areDigitGroups = FIRST_DIGIT_GROUP.test(text) && NEXT_DIGIT_GROUP.test(nextText);
    // Without one of these signs, `500,100` is a rate and an overtime rate.
    const isShifted =
      extraCells.length > 0 || !headerRow.cells[index + 1] || nextText.startsWith('0');

    if (sheet.delimiter === ',' && isAmount && areDigitGroups && isShifted) {
      return { code: 'split_amount', columnLetter: letter, text: `${text},${nextText}` };
    }
  }

  const extraText = extraCells.find(Boolean);
  return extraText ? { code: 'extra_cells', columnLetter: null, text: toExcerpt(extraText) } : null;
}
