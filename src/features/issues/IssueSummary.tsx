import { useTranslation } from 'react-i18next';

import type { Issue } from '@/api';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/features/connection';
import { formatDateTime } from '@/i18n/format';

import { IssuePhoto } from './IssuePhoto';

export function IssueSummary({ issue }: { issue: Issue }) {
  const { t } = useTranslation(['issues', 'common']);
  const nowMs = useNow();

  return (
    <>
      <IssuePhoto
        record={issue}
        title={issue.title}
        authorName={issue.raisedByName}
        addedAt={issue.raisedAt}
      />
      <Stack gap="xs">
        <Text role="heading" variant="title" selectable>
          {issue.title}
        </Text>
        <Text variant="caption" color="muted">
          {`${t(`common:areas.${issue.area}`)} · ${issue.centreName}`}
        </Text>
        {issue.note ? <Text selectable>{issue.note}</Text> : null}
      </Stack>
      {issue.resolvedAt && (
        <Card testID="resolution">
          <Row gap="sm">
            <Icon name="checkbox-circle-fill" color="success" />
            <Stack fill>
              <Text variant="bodyStrong" color="success">
                {t('detail.resolvedAt', { time: formatDateTime(issue.resolvedAt, nowMs) })}
              </Text>
            </Stack>
          </Row>
          <Text selectable>{issue.resolutionNote}</Text>
        </Card>
      )}
    </>
  );
}
