import { groupBy } from '../collections';
import type { ImportedStaff } from './responses';
import { toMatchKey } from './toMatchKey';

type Person = Pick<ImportedStaff, 'name' | 'phone' | 'email'>;

export interface StoredStaff extends Person {
  id: string;
}

type StaffMatch = 'existing' | 'phone_in_use' | 'namesake' | 'none';

/** Two rows with one key describe the same person. */
export function getIdentityKey({ name, phone, email }: Person): string {
  return `${toMatchKey(name)}:${phone ?? email ?? ''}`;
}

/**
 * Compares each of `people` with the stored records. A record matches at most one person: first by
 * the id that an earlier import gave it, then by name and phone number, and last by name alone.
 */
export function matchStoredStaff(
  people: readonly ImportedStaff[],
  storedStaff: readonly StoredStaff[],
  deriveStaffId: (person: ImportedStaff) => string,
): Map<ImportedStaff, StaffMatch> {
  const recordsById = new Map(storedStaff.map((record) => [record.id, record]));
  const recordsByKey = new Map(storedStaff.map((record) => [getIdentityKey(record), record]));
  const recordsByName = groupBy(storedStaff, ({ name }) => toMatchKey(name));
  const storedPhones = new Set(storedStaff.map(({ phone }) => phone));
  const matchedRecords = new Set<StoredStaff>();
  const matches = new Map<ImportedStaff, StaffMatch>();

  function matchByName(person: ImportedStaff): StaffMatch {
    if (person.phone && storedPhones.has(person.phone)) return 'phone_in_use';

    const namesakes = recordsByName.get(toMatchKey(person.name)) ?? [];
    const candidates = namesakes.filter((namesake) => !matchedRecords.has(namesake));
    const record = candidates.find((candidate) => !hasDifferentContact(person, candidate));
    if (!record) return candidates.length > 0 ? 'namesake' : 'none';

    matchedRecords.add(record);
    return 'existing';
  }

  for (const person of people) {
    const record =
      recordsById.get(deriveStaffId(person)) ?? recordsByKey.get(getIdentityKey(person));
    if (record) {
      matchedRecords.add(record);
      matches.set(person, 'existing');
    }
  }
  for (const person of people) {
    if (!matches.has(person)) matches.set(person, matchByName(person));
  }

  return matches;
}

function hasDifferentContact(first: Person, second: Person): boolean {
  return (['phone', 'email'] as const).some(
    (field) => first[field] && second[field] && first[field] !== second[field],
  );
}
