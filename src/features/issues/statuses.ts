import type { Issue, IssueStatus, IssueStatusCounts, IssueStatusFilter } from '@/api';
import type { IconName } from '@/components/ui/glyphs';
import type { Tone } from '@/theme';

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const statusAppearances = {
  raised: { icon: 'flag-line', tone: 'danger' },
  acknowledged: { icon: 'eye-line', tone: 'info' },
  in_progress: { icon: 'tools-line', tone: 'warning' },
  resolved: { icon: 'check-line', tone: 'success' },
} as const satisfies Record<IssueStatus, Appearance>;

export const actionAppearances = {
  acknowledge: statusAppearances.acknowledged,
  start: statusAppearances.in_progress,
  resolve: statusAppearances.resolved,
  reopen: { icon: 'arrow-go-back-line', tone: 'warning' },
} as const satisfies Record<string, Appearance>;

/** Names a transition. The server decides which ones are allowed. */
export function getTransitionAction(
  fromStatus: IssueStatus | null,
  toStatus: IssueStatus,
): keyof typeof actionAppearances {
  if (fromStatus === 'resolved') return 'reopen';
  if (toStatus === 'resolved') return 'resolve';
  return toStatus === 'acknowledged' ? 'acknowledge' : 'start';
}

export const statusFilters = [
  'open',
  'raised',
  'acknowledged',
  'in_progress',
  'resolved',
] as const satisfies IssueStatusFilter[];

export function matchesStatusFilter(status: IssueStatus, filter: IssueStatusFilter): boolean {
  return filter === 'open' ? status !== 'resolved' : status === filter;
}

export function getFilterCount(counts: IssueStatusCounts, filter: IssueStatusFilter): number {
  return filter === 'open'
    ? counts.raised + counts.acknowledged + counts.in_progress
    : counts[filter];
}

/** Reports whether the server has yet to accept `issue`. It numbers versions from 1. */
export const isQueued = (issue: Issue) => issue.version === 0;
