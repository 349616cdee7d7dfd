import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Issue, IssueEvent } from '@/api';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/features/connection';

import { TimelineEvent } from './TimelineEvent';

/** A list carries no events, but it has everything that the first one shows. */
function buildRaisedEvent(issue: Issue): IssueEvent {
  return {
    id: issue.id,
    issueId: issue.id,
    type: 'raised',
    fromStatus: null,
    toStatus: 'raised',
    byUserId: issue.raisedBy,
    byUserName: issue.raisedByName,
    at: issue.raisedAt,
    note: issue.note,
    photoKey: issue.photoKey,
    photoSource: issue.photoSource,
    photoRemoved: issue.photoRemoved,
    assigneeName: null,
  };
}

export function IssueTimeline({ issue, isLoading }: { issue: Issue; isLoading: boolean }) {
  const { t } = useTranslation(['issues', 'common']);
  const nowMs = useNow();
  const knownEvents = issue.events ?? [];
  const isLoaded = knownEvents[0]?.type === 'raised';
  const events = isLoaded ? knownEvents : [buildRaisedEvent(issue), ...knownEvents];
  const isPartial = !isLoaded && issue.version > 1;

  return (
    <Card>
      <View role="list" aria-label={t('timeline.label')}>
        {events.map((event, index) => (
          <TimelineEvent
            key={event.id}
            event={event}
            issueTitle={issue.title}
            nowMs={nowMs}
            isLast={index === events.length - 1}
          />
        ))}
      </View>
      {isPartial && isLoading && (
        <View accessible role="progressbar" aria-label={t('common:loading')}>
          <Skeleton height={44} />
        </View>
      )}
      {isPartial && !isLoading && <Text color="muted">{t('timeline.partial')}</Text>}
    </Card>
  );
}
