import type { Alert } from '@/api';
import { i18n } from '@/i18n';
import { formatTime } from '@/i18n/format';

const t = i18n.getFixedT(null, 'alerts');

function getTitle({ type, issueStatus }: Alert): string {
  const hasOwnTitle = issueStatus === 'acknowledged' || issueStatus === 'in_progress';
  if (type === 'issue_status_changed' && hasOwnTitle) return t(`titles.${issueStatus}`);
  // A newer server can send a type that this version has no text for.
  return t([`titles.${type}`, 'titles.unknown']);
}

function getBody({ type, subject, note, doneCount, totalCount, createdAt }: Alert): string {
  if (type === 'checklist_overdue') {
    return t('bodies.overdue', { doneCount, count: totalCount ?? 0, time: formatTime(createdAt) });
  }
  if (type === 'taskset_changed') {
    return subject ? t('bodies.taskSetUpdated', { subject }) : t('bodies.taskSetRemoved');
  }
  if (!subject) return t('bodies.unavailable');
  if (type === 'deletion_requested') return t('bodies.deletionRequested', { subject });
  return note ? `${subject}: ${note}` : subject;
}

/** Returns the title and body of `alert` in the current language. */
export function getAlertText(alert: Alert) {
  return { title: getTitle(alert), body: getBody(alert) };
}
