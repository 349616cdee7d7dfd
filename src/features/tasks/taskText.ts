import type { DailyTask } from '@/api';
import { formatPhotoCaption } from '@/features/photos';
import { i18n } from '@/i18n';
import { formatDate, formatTime, getDate } from '@/i18n/format';

import { isPhotoOutstanding } from './taskCounts';

const lateSyncThresholdMs = 10 * 60_000;

/** What a manager is told beside a completion: a late arrival, and proof from the library. */
export function getReviewNotes({ completedAt, receivedAt, photoSource }: DailyTask): string[] {
  const notes: string[] = [];
  if (
    completedAt &&
    receivedAt &&
    Date.parse(receivedAt) - Date.parse(completedAt) > lateSyncThresholdMs
  ) {
    const time = formatTime(receivedAt);
    const date = getDate(receivedAt);
    notes.push(
      date === getDate(completedAt)
        ? i18n.t('tasks:status.synced', { time })
        : i18n.t('tasks:status.syncedOnDate', { time, date: formatDate(date, 'short') }),
    );
  }
  if (photoSource === 'library') notes.push(i18n.t('photos:fromLibrary'));
  return notes;
}

/** "Done 08:12", "Photo required", or an empty string. */
export function getOwnStatusText(task: DailyTask): string {
  if (task.completedAt) return i18n.t('tasks:status.done', { time: formatTime(task.completedAt) });
  return isPhotoOutstanding(task) ? i18n.t('tasks:photoRequired') : '';
}

/** The status as a manager reads it: "Done 08:12 · synced 10:30 · From library". */
export function getTaskStatusText(task: DailyTask): string {
  return [getOwnStatusText(task), ...getReviewNotes(task)].filter(Boolean).join(' · ');
}

export function getPhotoCaption({ userName, photoAttachedAt, photoSource }: DailyTask): string {
  return formatPhotoCaption(userName, photoAttachedAt, photoSource);
}
