import type { LocalDate } from './localDate';

export interface EffectiveDated {
  effectiveFrom: LocalDate;
}

/** Returns the entry in force on `date`, if any. `history` is sorted by `effectiveFrom`. */
export function findEffectiveEntry<Entry extends EffectiveDated>(
  history: readonly Entry[],
  date: LocalDate,
): Entry | undefined {
  let effectiveEntry: Entry | undefined;
  for (const entry of history) {
    if (entry.effectiveFrom <= date) {
      effectiveEntry = entry;
    }
  }

  return effectiveEntry;
}

/** Like `findEffectiveEntry`, but the earliest entry also covers the dates before it. */
export function getEffectiveEntry<Entry extends EffectiveDated>(
  history: readonly Entry[],
  date: LocalDate,
): Entry {
  const entry = findEffectiveEntry(history, date) ?? history[0];
  if (!entry) {
    throw new Error(`history is empty, so no entry is in force on date=${date}`);
  }

  return entry;
}
