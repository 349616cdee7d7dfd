import type { Checklist, TaskDay } from '@/api';

export interface CurrentDays {
  /** Absent when the checklist holds no day for `nowMs`. */
  today?: TaskDay;
  nextWorkingDay?: TaskDay;
}

/** Picks the days out of a checklist that may have been loaded on an earlier date. */
export function getCurrentDays(checklist: Checklist | undefined, nowMs: number): CurrentDays {
  const [day, followingDay] =
    checklist?.days.filter(({ endsAt }) => nowMs < Date.parse(endsAt)) ?? [];
  if (!day) return {};
  // The first day had begun on the server, whatever the error of this phone's clock.
  const hasBegun = day === checklist?.days[0] || Date.parse(day.startsAt) <= nowMs;
  return hasBegun ? { today: day, nextWorkingDay: followingDay } : { nextWorkingDay: day };
}

/** Reports whether the date on which `checklist` was loaded has ended. */
export function isChecklistOutdated(checklist: Checklist | undefined, nowMs: number): boolean {
  const firstDay = checklist?.days[0];
  return firstDay !== undefined && Date.parse(firstDay.endsAt) <= nowMs;
}
