import type { Role } from '@/api';
import { useCaptureRecovery } from '@/features/photos';
import { AdminScreen } from '@/screens/admin/AdminScreen';
import { CentreFormScreen } from '@/screens/admin/CentreFormScreen';
import { UserFormScreen } from '@/screens/admin/UserFormScreen';
import { AddServiceRequestScreen } from '@/screens/common/AddServiceRequestScreen';
import { AddVisitorScreen } from '@/screens/common/AddVisitorScreen';
import { AlertsScreen } from '@/screens/common/AlertsScreen';
import { ChangePasswordScreen } from '@/screens/common/ChangePasswordScreen';
import { DataDeletionScreen } from '@/screens/common/DataDeletionScreen';
import { IssueDetailScreen } from '@/screens/common/IssueDetailScreen';
import { PhotoViewerScreen } from '@/screens/common/PhotoViewerScreen';
import { RaiseIssueScreen } from '@/screens/common/RaiseIssueScreen';
import { ServiceRequestsScreen } from '@/screens/common/ServiceRequestsScreen';
import { SettingsScreen } from '@/screens/common/SettingsScreen';
import { SyncScreen } from '@/screens/common/SyncScreen';
import { TaskDetailScreen } from '@/screens/common/TaskDetailScreen';
import { VisitorsScreen } from '@/screens/common/VisitorsScreen';
import { AbsencesScreen } from '@/screens/manager/AbsencesScreen';
import { EmployeeDetailScreen } from '@/screens/manager/EmployeeDetailScreen';
import { ReportsScreen } from '@/screens/manager/ReportsScreen';
import { TaskSetAssignmentsScreen } from '@/screens/manager/TaskSetAssignmentsScreen';
import { TaskSetEditorScreen } from '@/screens/manager/TaskSetEditorScreen';
import { TeamScreen } from '@/screens/manager/TeamScreen';

import { ManagerTabs } from './ManagerTabs';
import { screenOptions, Stack } from './navigators';
import { StaffTabs } from './StaffTabs';

/** Registers only the screens that `role` may open. */
export function MainStack({ role }: { role: Role }) {
  useCaptureRecovery();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={role === 'staff' ? StaffTabs : ManagerTabs} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        // From iOS 26 a swipe anywhere goes back, which would compete with panning the photo.
        options={{ animation: 'fade', fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="RaiseIssue" component={RaiseIssueScreen} />
      <Stack.Screen name="IssueDetail" component={IssueDetailScreen} />
      <Stack.Screen name="AddVisitor" component={AddVisitorScreen} />
      <Stack.Screen name="AddServiceRequest" component={AddServiceRequestScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
      {role !== 'staff' && (
        <Stack.Group>
          <Stack.Screen name="Visitors" component={VisitorsScreen} />
          <Stack.Screen name="ServiceRequests" component={ServiceRequestsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="TeamOnDate" component={TeamScreen} />
          <Stack.Screen name="EmployeeDetail" component={EmployeeDetailScreen} />
          <Stack.Screen name="Reports" component={ReportsScreen} />
          <Stack.Screen name="TaskSetEditor" component={TaskSetEditorScreen} />
          <Stack.Screen name="TaskSetAssignments" component={TaskSetAssignmentsScreen} />
          <Stack.Screen name="Absences" component={AbsencesScreen} />
        </Stack.Group>
      )}
      {role === 'admin' && (
        <Stack.Group>
          <Stack.Screen name="Admin" component={AdminScreen} />
          <Stack.Screen name="UserForm" component={UserFormScreen} />
          <Stack.Screen name="CentreForm" component={CentreFormScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
