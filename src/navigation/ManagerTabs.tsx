import { useTranslation } from 'react-i18next';

import { createTabIcon } from '@/components/layout/createTabIcon';
import { IssuesScreen } from '@/screens/common/IssuesScreen';
import { DashboardScreen } from '@/screens/manager/DashboardScreen';
import { MoreScreen } from '@/screens/manager/MoreScreen';
import { TaskSetsScreen } from '@/screens/manager/TaskSetsScreen';
import { TeamScreen } from '@/screens/manager/TeamScreen';

import { renderTabBar, screenOptions, Tabs } from './navigators';

export function ManagerTabs() {
  const { t } = useTranslation('navigation');

  return (
    <Tabs.Navigator screenOptions={screenOptions} tabBar={renderTabBar}>
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={{
          title: t('dashboard'),
          tabBarIcon: createTabIcon('dashboard-line', 'dashboard-fill'),
        }}
      />
      <Tabs.Screen
        name="Team"
        component={TeamScreen}
        options={{ title: t('team'), tabBarIcon: createTabIcon('team-line', 'team-fill') }}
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
        name="TaskSets"
        component={TaskSetsScreen}
        options={{ title: t('taskSets'), tabBarIcon: createTabIcon('task-line', 'task-fill') }}
      />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={{ title: t('more'), tabBarIcon: createTabIcon('apps-2-line', 'apps-2-fill') }}
      />
    </Tabs.Navigator>
  );
}
