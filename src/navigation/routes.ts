import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Area, IssueScope, IssueStatusFilter, LocalDate } from '@/api';

/** The tabs of both roles. Staff and managers each have five of them. */
export type TabParamList = {
  Today: undefined;
  Issues: { scope?: IssueScope; status?: IssueStatusFilter } | undefined;
  Visitors: undefined;
  ServiceRequests: { requestId?: string } | undefined;
  Settings: undefined;
  Dashboard: undefined;
  Team: { date?: LocalDate } | undefined;
  TaskSets: undefined;
  More: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  ForgotPassword: { organisationCode: string; email: string };
  SetPassword: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TaskDetail: { taskId: string };
  PhotoViewer: { photoKey: string; title: string; caption: string };
  /** With `failedIssueId`, the form corrects that outbox item. */
  RaiseIssue: { area?: Area; failedIssueId?: string } | undefined;
  IssueDetail: { issueId: string };
  AddVisitor: undefined;
  AddServiceRequest: undefined;
  Alerts: undefined;
  Sync: undefined;
  ChangePassword: undefined;
  DataDeletion: undefined;

  // Staff have these three as tabs. Managers open them from More.
  Visitors: undefined;
  ServiceRequests: { requestId?: string } | undefined;
  Settings: undefined;

  /** Reports opens a date over itself, so that Back returns to the report. */
  TeamOnDate: { date?: LocalDate };
  EmployeeDetail: { userId: string; displayName: string; date?: LocalDate };
  Reports: undefined;
  TaskSetEditor: { taskSetId?: string; duplicatedTaskSetId?: string } | undefined;
  TaskSetAssignments: { taskSetId: string };
  /** With `userId`, that person's away dates. Without it, the centre's closed dates. */
  Absences: { centreId: string; userId?: string; name: string };

  Admin: { section?: 'people' | 'centres' | 'deletionRequests' } | undefined;
  UserForm: { userId?: string } | undefined;
  CentreForm: { centreId?: string } | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}
