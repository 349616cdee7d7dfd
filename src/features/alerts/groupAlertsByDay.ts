import type { Alert } from '@/api';
import { getDate } from '@/i18n/format';

export interface AlertListItem {
  alert: Alert;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Marks where each centre date starts and ends in `alerts`, which are newest first. */
export function groupAlertsByDay(alerts: readonly Alert[]): AlertListItem[] {
  const dates = alerts.map(({ createdAt }) => getDate(createdAt));
  return alerts.map((alert, index) => ({
    alert,
    isFirstOfDay: dates[index] !== dates[index - 1],
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
}
