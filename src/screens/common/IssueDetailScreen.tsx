import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { QueryFallback, SyncBanner } from '@/features/connection';
import { IssueDetail } from '@/features/issues/IssueDetail';
import { useIssue } from '@/features/issues/useIssue';
import type { RootScreenProps } from '@/navigation/routes';

export function IssueDetailScreen({ navigation, route }: RootScreenProps<'IssueDetail'>) {
  const { t } = useTranslation('issues');
  const { issue, query, isDiscarded } = useIssue(route.params.issueId);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isDiscarded && isFocused) navigation.goBack();
  }, [isDiscarded, isFocused, navigation]);

  // An alert can point this screen at another issue, which must not inherit the open sheets.
  if (issue) return <IssueDetail key={issue.id} issue={issue} query={query} />;
  return (
    <Screen title={t('detail.title')} leading="back" banner={<SyncBanner query={query} />}>
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}
