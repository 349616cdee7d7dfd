import { i18n } from '@/i18n';

const roundToTenth = (value: number) => Math.round(value * 10) / 10;

/** "45 min", "3.5 h", or from two days on "2.5 days". */
export function formatDuration(minutes: number): string {
  const hours = minutes / 60;
  if (hours < 1) return i18n.t('reports:duration.minutes', { value: Math.max(minutes, 1) });
  if (hours < 48) return i18n.t('reports:duration.hours', { value: roundToTenth(hours) });
  return i18n.t('reports:duration.days', { value: roundToTenth(hours / 24) });
}
