import { useTranslation } from 'react-i18next';

import { createTabIcon } from '@/components/layout/createTabIcon';
import { useMyIssuesSubscription } from '@/features/issues/issuePages';
import { useOpenRequestCount } from '@/features/serviceRequests/useServiceRequestList';
import { useVisitorsSubscription } from '@/features/visitors/useVisitorList';
import { IssuesScreen } from '@/screens/common/IssuesScreen';
import { ServiceRequestsScreen } from '@/screens/common/ServiceRequestsScreen';
import { SettingsScreen } from '@/screens/common/SettingsScreen';
import { VisitorsScreen } from '@/screens/common/VisitorsScreen';
import { TodayScreen } from '@/screens/staff/TodayScreen';

import { renderTabBar, screenOptions, Tabs } from './navigators';

export function StaffTabs() {
  const { t } = useTranslation(['navigation', 'serviceRequests']);
  const openRequestCount = useOpenRequestCount();
  // A tab mounts on its first visit, by when the phone may be offline.
  useMyIssuesSubscription();
  useVisitorsSubscription();

  return (
    <Tabs.Navigator screenOptions={screenOptions} tabBar={renderTabBar}>
      <Tabs.Screen
        name="Today"
        component={TodayScreen}
        options={{
          title: t('today'),
          tabBarIcon: createTabIcon('checkbox-circle-line', 'checkbox-circle-fill'),
        }}
      />
      <Tabs.Screen
        name="Issues"
        component={IssuesScreen}
        options={{
          title: t('issues'),
          tabBarIcon: createTabIcon('error-warning-line', 'error-warning-fill'),
        }}
      />
      <Tabs.Screen
        name="Visitors"
        component={VisitorsScreen}
        options={{
          title: t('visitors'),
          tabBarIcon: createTabIcon('id-card-line', 'id-card-fill'),
        }}
      />
      <Tabs.Screen
        name="ServiceRequests"
        component={ServiceRequestsScreen}
        options={{
          title: t('requests'),
          tabBarBadge: openRequestCount,
          tabBarAccessibilityLabel:
            openRequestCount > 0
              ? t('serviceRequests:openTab', { title: t('requests'), count: openRequestCount })
              : undefined,
          tabBarIcon: createTabIcon('service-line', 'service-fill'),
        }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{
          title: t('settings'),
          tabBarIcon: createTabIcon('settings-4-line', 'settings-4-fill'),
        }}
      />
    </Tabs.Navigator>
  );
}
