import { toLocalDate, type LocalDate } from '@dinbahi/domain/time';

import { useMembership } from './useMembership';
import { useNow } from './useNow';

/** Returns the current date in the selected business's time zone. */
export function useToday(): LocalDate {
  return toLocalDate(useNow(), useMembership().timeZone);
}
