import { describe, expect, it } from 'vitest';

import { planGrid, planRow } from './test/builders';

describe('values as owners write them', () => {
  it.each([
    '15,000',
    '₹15000',
    'Rs. 15,000/-',
    ' ₹ 15,000.00 ',
    '१५०००',
    '15000 p.m.',
    '15 000',
    '15\u00A0000',
    '15.000,00',
    '15000,00',
    'Rs. 15 000,00',
    '１５０００',
  ])('reads the salary "%s"', (text) => {
    expect(planRow({ Salary: text }).staff.ratePaise).toBe(1_500_000);
  });

  it.each([
    '+91 98765-43210',
    '098765 43210',
    '919876543210',
    '9876543210.00',
    '९८७६५४३२१०',
    "'+919876543210",
    '="9876543210"',
    '\u202A+91\u00A098765\u00A043210\u202C',
  ])('reads the phone number %j', (text) => {
    expect(planRow({ Phone: text }).staff.phone).toBe('+919876543210');
  });

  it.each(['', '-', 'N/A', 'नहीं है'])('reads "%s" as no phone number', (text) => {
    expect(planRow({ Phone: text }).staff.phone).toBeNull();
  });

  it.each([
    '03/04/2024',
    '3-4-24',
    '03.04.2024',
    '2024-04-03',
    '2024/4/3',
    '2024-04-03 00:00:00',
    '3-Apr-24',
    '3rd April, 2024',
    'Apr 3, 2024',
    '३ अप्रैल २०२४',
  ])('reads the date "%s"', (text) => {
    expect(planRow({ DOJ: text }).staff.joinDate).toBe('2024-04-03');
  });

  it('reads a date that has no day-first reading month first', () => {
    expect(planRow({ DOJ: '04/25/2024' }).staff.joinDate).toBe('2024-04-25');
  });

  it('reads the year 98 as 1998', () => {
    expect(planRow({ DOJ: '3/4/98' }).staff.joinDate).toBe('1998-04-03');
  });

  it.each([
    { 'Pay type': 'DAILY', Salary: '500' },
    { 'Pay type': 'दिहाड़ी', Salary: '500' },
    { Salary: '₹500/- per day' },
    { Salary: '500 रोज़' },
    { Salary: '', 'Daily wage': '500' },
  ])('reads daily pay from %j', (cells) => {
    expect(planRow(cells).staff).toMatchObject({ payType: 'daily', ratePaise: 50_000 });
  });

  it("reads the accounting format's zero as no overtime rate", () => {
    expect(planRow({ 'OT rate': ' ₹ -   ' }).staff.otRatePerHourPaise).toBe(0);
  });

  it('joins a surname to the name', () => {
    expect(planRow({ Name: 'Meena', Surname: 'Joshi' }).staff.name).toBe('Meena Joshi');
  });

  it('finds an outlet in any letter case', () => {
    expect(planRow({ Outlet: 'PALASIA' }).staff.outletId).toBe('palasia');
  });

  it('names the fields that took a default', () => {
    expect(planRow({}, { payType: 'hourly' })).toMatchObject({
      staff: { outletId: 'vijay-nagar', payType: 'hourly', joinDate: '2026-09-22' },
      defaultedFields: ['outletId', 'payType', 'joinDate'],
    });
  });
});

describe('ambiguous and damaged values', () => {
  it.each([
    ['Name', '', 'required'],
    ['Name', '???? ?????', 'corrupted_text'],
    ['Name', 'à¤°à¤µà¤¿', 'corrupted_text'],
    ['Name', '9876543210', 'invalid_name'],
    ['Name', 'x'.repeat(101), 'too_long'],
    ['Phone', '9.87654E+09', 'scientific_notation'],
    ['Phone', '9876543210 / 9876543211', 'multiple_phones'],
    ['Phone', '9876543210 (brother)', 'invalid_phone'],
    ['Phone', '98765', 'invalid_phone'],
    ['Phone', '#N/A', 'formula_error'],
    ['Salary', '', 'required'],
    ['Salary', '15.000', 'ambiguous_amount'],
    ['Salary', '150,50', 'ambiguous_amount'],
    ['Salary', '15k', 'invalid_amount'],
    ['Salary', '3000/week', 'invalid_amount'],
    ['Salary', '0', 'amount_not_positive'],
    ['Salary', '9876543210', 'amount_too_large'],
    ['Pay type', 'weekly', 'invalid_pay_type'],
    ['DOJ', '31/02/2024', 'invalid_date'],
    ['DOJ', 'April 2024', 'invalid_date'],
    ['DOJ', '2024-04-02T18:30:00Z', 'invalid_date'],
    ['DOJ', '45385', 'serial_date'],
    ['DOJ (MM/DD/YYYY)', '03/04/2024', 'ambiguous_date'],
    ['Outlet', 'Bhopal', 'unknown_outlet'],
    ['Field staff', 'sometimes', 'invalid_boolean'],
    ['Email', 'ravi@', 'invalid_email'],
  ])('reports %s "%s" as %s', (header, text, code) => {
    expect(planRow({ [header]: text }).issues).toMatchObject([{ code }]);
  });

  it('reports every invalid cell of a row with its column', () => {
    expect(planRow({ Salary: '0', Phone: 'ask' }).issues).toEqual([
      { code: 'amount_not_positive', columnLetter: 'B', text: '0' },
      { code: 'invalid_phone', columnLetter: 'C', text: 'ask' },
    ]);
  });

  it('does not read a date day first when another row is month first', () => {
    const [firstRow] = planGrid([
      ['Name', 'Salary', 'DOJ'],
      ['Ravi', '15000', '03/04/2024'],
      ['Meena', '15000', '04/25/2024'],
    ]);

    expect(firstRow.issues).toMatchObject([{ code: 'ambiguous_date' }]);
  });

  it.each([
    ['conflicting_pay_type', { Salary: '500/day', 'Pay type': 'monthly' }],
    ['conflicting_columns', { Phone: '9876543210', Mobile: '9876543211' }],
    ['conflicting_columns', { Salary: '', 'Hourly rate': '500', 'Daily wage': '500' }],
  ])('reports %s for %j', (code, cells) => {
    expect(planRow(cells).issues).toMatchObject([{ code }]);
  });

  it('reports a name that two outlets share', () => {
    const outlets = ['first', 'second'].map((id) => ({ id, name: 'Palasia' }));

    expect(planRow({ Outlet: 'Palasia' }, { outlets }).issues).toMatchObject([
      { code: 'ambiguous_outlet' },
    ]);
  });

  it.each([
    ['Name,Salary', 'Ravi,15,500', 'split_amount'],
    ['Name,Salary,Notes', 'Ravi,15,500,', 'split_amount'],
    ['Name,Salary,,', 'Ravi,15,500,', 'split_amount'],
    ['Name,Salary,OT rate', 'Ravi,15,000', 'split_amount'],
    ['Name,Salary', 'Kumar,Ravi,15000', 'extra_cells'],
  ])('reports an unquoted comma under "%s" in "%s"', (header, line, code) => {
    const [row] = planGrid([header.split(','), line.split(',')]);

    expect(row.issues).toMatchObject([{ code }]);
  });
});
