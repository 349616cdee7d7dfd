import { useEffect, useEffectEvent, useRef } from 'react';

import type { CentreSummary } from '@/api';
import { toCentreDate, useCentres } from '@/features/centres';
import { useNow, type QueryResult } from '@/features/connection';

const getOffset = (centre: CentreSummary) => centre.utcOffsetMinutes;

/**
 * Returns the current date at one centre, or the earliest and latest across all centres.
 * `today` is the latest, so that every centre's current date can be chosen.
 */
export function useCurrentDates(centreId: string | undefined) {
  const nowMs = useNow();
  const centres = useCentres();
  const chosenCentres = centres.filter(({ id }) => id === centreId);
  const offsets = (chosenCentres.length > 0 ? chosenCentres : centres).map(getOffset);
  if (offsets.length === 0) offsets.push(-new Date(nowMs).getTimezoneOffset());
  return {
    /** Changes at the midnight of any centre. */
    datesKey: [...new Set(centres.map(getOffset))]
      .map((offset) => toCentreDate(nowMs, offset))
      .join(),
    earliestToday: toCentreDate(nowMs, Math.min(...offsets)),
    today: toCentreDate(nowMs, Math.max(...offsets)),
  };
}

/** Refetches `query` when `datesKey` changes, because a request with no date then means a new one. */
export function useRefetchAtMidnight(query: QueryResult, datesKey: string, isEnabled = true): void {
  const previousKey = useRef(datesKey);
  const refetch = useEffectEvent(() => isEnabled && void query.refetch());

  useEffect(() => {
    if (previousKey.current !== datesKey) refetch();
    previousKey.current = datesKey;
  }, [datesKey]);
}
