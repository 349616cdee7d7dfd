import type { AssignmentInput, LocalDate } from '@/api';

export interface AssignmentValues {
  target: 'people' | 'centres';
  /** The centre of `userIds`. */
  centreId: string;
  userIds: string[];
  centreIds: string[];
  weekdays: number[];
  /** Null for each centre's own current date. */
  startDate: LocalDate | null;
  endDate: LocalDate | null;
}

export function toAssignmentBody(values: AssignmentValues): Omit<AssignmentInput, 'clientId'> {
  const { target, centreId, userIds, centreIds, weekdays, startDate, endDate } = values;
  return {
    ...(target === 'people' ? { centreId, userIds } : { centreIds }),
    weekdays,
    startDate: startDate ?? undefined,
    endDate: endDate ?? undefined,
  };
}
