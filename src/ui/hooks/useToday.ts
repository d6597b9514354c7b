import { formatISO } from 'date-fns/formatISO';

import { useServerNow } from './useServerNow';

/** The date in the phone's time zone, as yyyy-MM-dd. */
export function useToday(): string {
  return formatISO(useServerNow(), { representation: 'date' });
}
