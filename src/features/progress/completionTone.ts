import type { Tone } from '@/theme';

/** The server sends overdue alerts below this percentage. */
const overduePercent = 50;

/** Returns the colour of `percent`. With no `threshold` there is no target to fall short of. */
export function getCompletionTone(percent: number, threshold: number | null | undefined): Tone {
  if (percent >= (threshold ?? overduePercent)) return 'primary';
  return percent < overduePercent ? 'danger' : 'warning';
}
