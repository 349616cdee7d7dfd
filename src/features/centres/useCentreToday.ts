import type { LocalDate } from '@/api';
import { useNow } from '@/features/connection';
import { useAppSelector } from '@/store/hooks';

import { selectCentre } from './centresSlice';
import { toCentreDate } from './centreTime';

/** Returns the centre's current date, or the phone's if the centre is not loaded. */
export function useCentreToday(centreId: string): LocalDate {
  const nowMs = useNow();
  const centre = useAppSelector((state) => selectCentre(state, centreId));
  return toCentreDate(nowMs, centre?.utcOffsetMinutes ?? -new Date(nowMs).getTimezoneOffset());
}
