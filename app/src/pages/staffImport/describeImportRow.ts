import type { Outlet } from '@dinbahi/domain/outlets';
import {
  isImportIssueCode,
  type ImportColumn,
  type ImportIssue,
  type ValidImportRow,
} from '@dinbahi/domain/staffImport';
import { formatPhone } from '@dinbahi/domain/text';
import type { TFunction } from 'i18next';

import { formatDateWithYear } from '../../i18n';
import { describePayTerms } from '../staff/forms/describePayTerms';

/** Formats as `Column C (Salary)`. */
export function formatColumn(t: TFunction, { letter, header }: ImportColumn): string {
  const label = t('staffImport.column', { letter });

  return header ? `${label} (${header})` : label;
}

/** Returns the column and its text, then on a second line what to do. */
export function describeIssue(
  t: TFunction,
  { code, columnLetter, text, otherRowNumber }: ImportIssue,
  columns: readonly ImportColumn[],
): string {
  const column = columns.find(({ letter }) => letter === columnLetter);
  const message = isImportIssueCode(code)
    ? t(`staffImport.issues.${code}`, { otherRowNumber })
    : t(`common.fieldErrors.${code}`);
  const location = joinTexts([column && formatColumn(t, column), text && `“${text}”`], ': ');

  return joinTexts([location, message], '\n');
}

/** Lists every value that was read, so that the owner can spot a misreading. */
export function describeValidRow(
  t: TFunction,
  { staff, status, hasNamesake }: ValidImportRow,
  outlets: readonly Outlet[],
): string {
  const phone = staff.phone ? formatPhone(staff.phone) : t('staffImport.noPhone');
  const contact = joinTexts([phone, staff.email], ' · ');
  if (status === 'existing') {
    const namesakeHint = !staff.phone && t('staffImport.preview.existingNameHint');
    return joinTexts([contact, t('staffImport.preview.existingHint'), namesakeHint], '\n');
  }

  const job = [
    outlets.find(({ id }) => id === staff.outletId)?.name,
    t('staff.fromDate', { date: formatDateWithYear(t, staff.joinDate) }),
    staff.isField && t('staff.fieldWorker'),
  ];
  const warning = hasNamesake && t('staffImport.preview.namesakeHint');

  return joinTexts([contact, describePayTerms(t, staff), joinTexts(job, ' · '), warning], '\n');
}

function joinTexts(texts: (string | false | null | undefined)[], separator: string): string {
  return texts.filter(Boolean).join(separator);
}
