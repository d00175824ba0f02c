import { describe, expect, it } from 'vitest';

import { findStaffTable, parseHeader, TEMPLATE_HEADERS } from '.';
import { buildSheet } from './test/builders';

function findTable(...lines: string[]) {
  return findStaffTable(buildSheet(lines.map((line) => line.split(','))));
}

describe('parseHeader', () => {
  it.each([
    ['NAME', 'name'],
    ['Name of the Employee', 'name'],
    ['कर्मचारी का नाम', 'name'],
    ['Mobile No.', 'phone'],
    ['phone_number', 'phone'],
    ['फोन नं.', 'phone'],
    ['Salary (in Rs.) *', 'ratePaise'],
    ['वेतन', 'ratePaise'],
    ['D.O.J.', 'joinDate'],
    ['Date of Joining (dd-mm-yyyy)', 'joinDate'],
    ['otRatePerHour', 'otRatePerHourPaise'],
    ['Branch', 'outletId'],
  ])('reads "%s" as %s', (header, expectedField) => {
    expect(parseHeader(header).field).toBe(expectedField);
  });

  it.each([
    ['Monthly Salary', 'monthly'],
    ['Wages (per day)', 'daily'],
    ['दिहाड़ी', 'daily'],
    ['Rate/hour', 'hourly'],
  ])('reads "%s" as a %s rate', (header, payType) => {
    expect(parseHeader(header)).toEqual({ field: 'ratePaise', payType });
  });

  it.each([
    "Father's name",
    'Bank name',
    'Employee No',
    'Emergency contact',
    'Salary (annual)',
    'Net pay',
    'Pay day',
    'Overtime',
    'Date of birth',
    '',
  ])('ignores "%s"', (header) => {
    expect(parseHeader(header).field).toBeNull();
  });

  it.each(['en', 'hi'])('reads every header of the %s template', (language) => {
    expect(TEMPLATE_HEADERS[language].map((header) => parseHeader(header).field)).toEqual([
      'name',
      'phone',
      'ratePaise',
      'payType',
      'otRatePerHourPaise',
      'joinDate',
      'outletId',
      'isField',
      'email',
    ]);
  });
});

describe('findStaffTable', () => {
  it('reports each row that is not a person, with its reason', () => {
    const table = findTable(
      'Sharma Sweets',
      'S.No,Name,Salary',
      '1,Ravi,15000',
      'S.No,Name,Salary',
      '2,,',
      'Total,,15000',
    );

    expect(table.skippedRows.map(({ rowNumber, reason }) => [rowNumber, reason])).toEqual([
      [1, 'title'],
      [4, 'repeated_header'],
      [5, 'no_staff_data'],
      [6, 'total'],
    ]);
  });

  it('lists ignored columns, also one with no header', () => {
    const table = findTable('Name,Address,,Salary,', 'Ravi,Indore,cook,15000,');

    expect(table.columns.filter(({ field }) => field === null)).toMatchObject([
      { letter: 'B', header: 'Address' },
      { letter: 'C', header: '' },
    ]);
  });

  it('labels the 28th column AB', () => {
    const gap = ','.repeat(27);

    expect(findTable(`Name${gap}Salary`, `Ravi${gap}15000`).columns[1].letter).toBe('AB');
  });

  it.each([
    ['import_header_missing', ['Ravi,15000']],
    ['import_rate_column_missing', ['Name,Phone', 'Ravi,9876543210']],
    ['import_no_rows', ['Name,Salary']],
  ])('returns %s', (errorCode, lines) => {
    expect(findTable(...lines)).toEqual({ errorCode });
  });
});
