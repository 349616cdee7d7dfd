import { useEffect, useEffectEvent, useRef } from 'react';

import { toCentreDate, useCentres } from '@/features/centres';
import { useNow, type QueryResult } from '@/features/connection';

/**
 * Returns the current date at one centre, or the earliest and latest across all centres.
 * `today` is the latest, so that every centre's current date can be chosen.
 */
export function useCurrentDates(centreId: string | undefined) {
  const nowMs = useNow();
  const centres = useCentres();
  const chosenCentres = centres.filter(({ id }) => id === centreId);
  const offsets = (chosenCentres.length > 0 ? chosenCentres : centres).map(
    ({ utcOffsetMinutes }) => utcOffsetMinutes,
  );
  if (offsets.length === 0) offsets.push(-new Date(nowMs).getTimezoneOffset());
  return {
    earliestToday: toCentreDate(nowMs, Math.min(...offsets)),
    today: toCentreDate(nowMs, Math.max(...offsets)),
  };
}

/** Refetches `query` when `today` changes, because a request with no date then means a new one. */
export function useRefetchAtMidnight(query: QueryResult, today: string, isEnabled = true): void {
  const previousToday = useRef(today);
  const refetch = useEffectEvent(() => isEnabled && void query.refetch());

  useEffect(() => {
    if (previousToday.current !== today) refetch();
    previousToday.current = today;
  }, [today]);
}
