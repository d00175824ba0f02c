import type { Outlet } from '@dinbahi/domain/outlets';
import type { ImportColumn, ImportIssue, ValidImportRow } from '@dinbahi/domain/staffImport';
import { formatPhone } from '@dinbahi/domain/text';
import type { TFunction } from 'i18next';

import { formatDateWithYear, joinLines, joinParts } from '../../i18n';
import { describePayTerms } from '../staff/forms/describePayTerms';

/** Formats as `Column C (Salary)`. */
export function formatColumn(t: TFunction, { letter, header }: ImportColumn): string {
  const label = t('staffImport.column', { letter });

  return header ? `${label} (${header})` : label;
}

/** Formats as `Row 4 · Asha Devi`. */
export function formatRowTitle(t: TFunction, rowNumber: number, label: string): string {
  return joinParts([t('staffImport.row', { rowNumber }), label]);
}

/** Formats as `Column C (Salary): “15.000”`. */
export function formatIssueLocation(
  t: TFunction,
  { columnLetter, text }: ImportIssue,
  columns: readonly ImportColumn[],
): string {
  const column = columns.find(({ letter }) => letter === columnLetter);

  return joinParts([column && formatColumn(t, column), text && `“${text}”`], ': ');
}

/** Lists every value that was read, so that the owner can spot a misreading. */
export function describeValidRow(
  t: TFunction,
  { staff, status, hasNamesake }: ValidImportRow,
  outlets: readonly Outlet[],
): string {
  const phone = staff.phone ? formatPhone(staff.phone) : t('staffImport.noPhone');
  const contact = joinParts([phone, staff.email]);
  if (status === 'existing') {
    const namesakeHint = !staff.phone && t('staffImport.preview.existingNameHint');
    return joinLines([contact, t('staffImport.preview.existingHint'), namesakeHint]);
  }

  const job = [
    outlets.find(({ id }) => id === staff.outletId)?.name,
    t('staff.fromDate', { date: formatDateWithYear(t, staff.joinDate) }),
    staff.isField && t('staff.fieldWorker'),
  ];
  const warning = hasNamesake && t('staffImport.preview.namesakeHint');

  return joinLines([contact, describePayTerms(t, staff), joinParts(job), warning]);
}
