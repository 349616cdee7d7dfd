import type { DailyTask } from '@/api';
import { Text } from '@/components/ui/Text';

import { getTaskStatusText } from './taskText';

/** The caption under the title of another person's task. */
export function TaskStatusLine({ task }: { task: DailyTask }) {
  const text = getTaskStatusText(task);
  return text ? (
    <Text variant="caption" color="muted">
      {text}
    </Text>
  ) : null;
}
