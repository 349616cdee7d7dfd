import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@/api';
import { showToast } from '@/components/ui/showToast';
import { getServerTimeMs } from '@/features/connection';
import { useCurrentUser } from '@/features/session';
import { getTodayAtOffset } from '@/i18n/format';
import { useAppStore } from '@/store';

import { markAlertsRead } from './alertThunks';

/** Returns a function that marks an alert as read and opens its target, or says why it cannot. */
export function useOpenAlert(): (alert: Alert) => void {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const store = useAppStore();
  const isStaff = useCurrentUser().role === 'staff';

  return useCallback(
    ({ id, read, targetType, targetId, subject, date, createdAt }) => {
      if (!read) void store.dispatch(markAlertsRead(id));

      if (date && date < getTodayAtOffset(createdAt, getServerTimeMs(store.getState()))) {
        return showToast('info', t('checklistClosed'));
      }
      if (isStaff && (targetType === 'checklist' || targetType === 'task_set')) {
        return navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }
      // The server sends a subject only while the target exists and is in the user's scope.
      if (subject === null) return showToast('info', t('targetGone'));

      switch (targetType) {
        case 'issue':
          return navigation.navigate('IssueDetail', { issueId: targetId });
        case 'task_set':
          return navigation.navigate('TaskSetEditor', { taskSetId: targetId });
        case 'deletion_request':
          return navigation.navigate('Admin', { section: 'deletionRequests' });
        case 'service_request': {
          const params = { requestId: targetId };
          return isStaff
            ? navigation.navigate('Tabs', { screen: 'ServiceRequests', params }, { pop: true })
            : navigation.navigate('ServiceRequests', params);
        }
      }
    },
    [isStaff, navigation, store, t],
  );
}
