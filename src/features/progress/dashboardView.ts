import type { CentreProgress, Dashboard } from '@/api';

/** Returns the threshold that all of `centres` have, or null. */
export function getSharedThreshold(centres: CentreProgress[]): number | null {
  const threshold = centres[0]?.onTrackThreshold ?? null;
  return centres.every(({ onTrackThreshold }) => onTrackThreshold === threshold) ? threshold : null;
}

/** Returns the first and last dates that the totals cover. Centres in other time zones differ. */
export function getDashboardDates(centres: CentreProgress[], today: string): [string, string] {
  const dates = centres.map(({ date }) => date).sort();
  return [dates[0] ?? today, dates[dates.length - 1] ?? today];
}

export function needsSetup({ totalCount, setup }: Dashboard): boolean {
  return totalCount === 0 && !(setup.hasCentre && setup.hasStaff && setup.hasAssignment);
}
