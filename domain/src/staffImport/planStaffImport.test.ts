import { describe, expect, it } from 'vitest';

import { planGrid } from './test/builders';

const PHONE = '+919876543210';
const OTHER_PHONE = '+919876543211';

function planPeople(people: string[][], records: object[] = []) {
  const rows = people.map(([name, phone = '']) => [name, phone, '15000']);
  const storedStaff = records.map((record) => ({ id: 'id', phone: null, email: null, ...record }));

  return planGrid([['Name', 'Phone', 'Salary'], ...rows], { storedStaff });
}

describe('duplicates within a file', () => {
  it('reports a repeated phone number with the earlier row', () => {
    const [, secondRow] = planPeople([
      ['Ravi', PHONE],
      ['Meena', '98765 43210'],
    ]);

    expect(secondRow.issues).toEqual([
      { code: 'duplicate_phone', columnLetter: 'B', text: '+91 98765 43210', otherRowNumber: 2 },
    ]);
  });

  it('reports a repeated name with no phone number', () => {
    const [, secondRow] = planPeople([['Ramu'], ['RAMU']]);

    expect(secondRow.issues).toMatchObject([{ code: 'duplicate_name', otherRowNumber: 2 }]);
  });

  it('accepts namesakes with different phone numbers', () => {
    const rows = planPeople([['Ramu', PHONE], ['Ramu', OTHER_PHONE], ['Ramu']]);

    expect(rows.map(({ status }) => status)).toEqual(['new', 'new', 'new']);
  });
});

describe('people who are already stored', () => {
  it.each([
    ['both have the phone number', PHONE, PHONE],
    ['neither has a phone number', '', null],
    ['only the record has a phone number', '', PHONE],
    ['only the row has a phone number', PHONE, null],
  ])('matches a name when %s', (_case, rowPhone, phone) => {
    const [row] = planPeople([['ravi  KUMAR', rowPhone]], [{ name: 'Ravi Kumar', phone }]);

    expect(row.status).toBe('existing');
  });

  it('matches a record to only one of two namesakes', () => {
    const rows = planPeople([['Ramu'], ['Ramu', PHONE]], [{ name: 'Ramu', phone: PHONE }]);

    expect(rows.map(({ status }) => status)).toEqual(['new', 'existing']);
  });

  it('flags a new person who has the name of a stored one', () => {
    const [row] = planPeople([['Ramu', OTHER_PHONE]], [{ name: 'Ramu', phone: PHONE }]);

    expect(row).toMatchObject({ status: 'new', hasNamesake: true });
  });

  it("reports another person's phone number", () => {
    const [row] = planPeople([['Meena', PHONE]], [{ name: 'Ramu', phone: PHONE }]);

    expect(row.issues).toMatchObject([{ code: 'phone_in_use' }]);
  });
});
