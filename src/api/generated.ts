import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'operations',
  'session',
  'me',
  'users',
  'tasks',
  'media',
  'issues',
  'visitors',
  'service_requests',
  'alerts',
  'events',
  'progress',
  'reports',
  'task_sets',
  'centres',
  'timezones',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/healthz` }),
        providesTags: ['operations'],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/readyz` }),
        providesTags: ['operations'],
      }),
      login: build.mutation<LoginApiResponse, LoginApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.loginInput,
        }),
        invalidatesTags: ['session'],
      }),
      refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: 'POST',
          body: queryArg.refreshTokenInput,
        }),
        invalidatesTags: ['session'],
      }),
      logout: build.mutation<LogoutApiResponse, LogoutApiArg>({
        query: (queryArg) => ({
          url: `/auth/logout`,
          method: 'POST',
          body: queryArg.refreshTokenInput,
        }),
        invalidatesTags: ['session'],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset`,
          method: 'POST',
          body: queryArg.passwordResetInput,
        }),
        invalidatesTags: ['session'],
      }),
      confirmPasswordReset: build.mutation<
        ConfirmPasswordResetApiResponse,
        ConfirmPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset/confirm`,
          method: 'POST',
          body: queryArg.passwordResetConfirmationInput,
        }),
        invalidatesTags: ['session'],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['me'],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: (queryArg) => ({
          url: `/me/password`,
          method: 'PUT',
          body: queryArg.passwordChangeInput,
        }),
        invalidatesTags: ['me'],
      }),
      setPushTokens: build.mutation<SetPushTokensApiResponse, SetPushTokensApiArg>({
        query: (queryArg) => ({
          url: `/me/push-tokens`,
          method: 'PUT',
          body: queryArg.pushTokensInput,
        }),
        invalidatesTags: ['session'],
      }),
      listMyDeletionRequests: build.query<
        ListMyDeletionRequestsApiResponse,
        ListMyDeletionRequestsApiArg
      >({
        query: () => ({ url: `/me/deletion-requests` }),
        providesTags: ['users'],
      }),
      createDeletionRequest: build.mutation<
        CreateDeletionRequestApiResponse,
        CreateDeletionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/me/deletion-requests`,
          method: 'POST',
          body: queryArg.clientWrite,
        }),
        invalidatesTags: ['users'],
      }),
      getChecklist: build.query<GetChecklistApiResponse, GetChecklistApiArg>({
        query: () => ({ url: `/tasks/today` }),
        providesTags: ['tasks'],
      }),
      getTask: build.query<GetTaskApiResponse, GetTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['tasks'],
      }),
      completeTask: build.mutation<CompleteTaskApiResponse, CompleteTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.id))}/complete`,
          method: 'POST',
          body: queryArg.taskCompletionInput,
        }),
        invalidatesTags: ['tasks'],
      }),
      undoTask: build.mutation<UndoTaskApiResponse, UndoTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.id))}/undo`,
          method: 'POST',
          body: queryArg.taskUndoInput,
        }),
        invalidatesTags: ['tasks'],
      }),
      attachTaskPhoto: build.mutation<AttachTaskPhotoApiResponse, AttachTaskPhotoApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${encodeURIComponent(String(queryArg.id))}/photo`,
          method: 'PUT',
          body: queryArg.taskPhotoInput,
        }),
        invalidatesTags: ['tasks'],
      }),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: 'POST',
          body: queryArg.photoUploadInput,
        }),
        invalidatesTags: ['media'],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.photoKey))}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: ['media'],
      }),
      listIssues: build.query<ListIssuesApiResponse, ListIssuesApiArg>({
        query: (queryArg) => ({
          url: `/issues`,
          params: {
            status: queryArg.status,
            centreId: queryArg.centreId,
            scope: queryArg.scope,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['issues'],
      }),
      createIssue: build.mutation<CreateIssueApiResponse, CreateIssueApiArg>({
        query: (queryArg) => ({
          url: `/issues`,
          method: 'POST',
          body: queryArg.issueInput,
        }),
        invalidatesTags: ['issues'],
      }),
      getIssue: build.query<GetIssueApiResponse, GetIssueApiArg>({
        query: (queryArg) => ({
          url: `/issues/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['issues'],
      }),
      transitionIssue: build.mutation<TransitionIssueApiResponse, TransitionIssueApiArg>({
        query: (queryArg) => ({
          url: `/issues/${encodeURIComponent(String(queryArg.id))}/transitions`,
          method: 'POST',
          body: queryArg.issueTransitionInput,
        }),
        invalidatesTags: ['issues'],
      }),
      assignIssue: build.mutation<AssignIssueApiResponse, AssignIssueApiArg>({
        query: (queryArg) => ({
          url: `/issues/${encodeURIComponent(String(queryArg.id))}/assignee`,
          method: 'PUT',
          body: queryArg.issueAssigneeInput,
        }),
        invalidatesTags: ['issues'],
      }),
      addIssueUpdate: build.mutation<AddIssueUpdateApiResponse, AddIssueUpdateApiArg>({
        query: (queryArg) => ({
          url: `/issues/${encodeURIComponent(String(queryArg.id))}/updates`,
          method: 'POST',
          body: queryArg.issueUpdateInput,
        }),
        invalidatesTags: ['issues'],
      }),
      listVisitors: build.query<ListVisitorsApiResponse, ListVisitorsApiArg>({
        query: (queryArg) => ({
          url: `/visitors`,
          params: {
            centreId: queryArg.centreId,
            date: queryArg.date,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['visitors'],
      }),
      createVisitor: build.mutation<CreateVisitorApiResponse, CreateVisitorApiArg>({
        query: (queryArg) => ({
          url: `/visitors`,
          method: 'POST',
          body: queryArg.visitorInput,
        }),
        invalidatesTags: ['visitors'],
      }),
      checkOutVisitor: build.mutation<CheckOutVisitorApiResponse, CheckOutVisitorApiArg>({
        query: (queryArg) => ({
          url: `/visitors/${encodeURIComponent(String(queryArg.id))}/check-out`,
          method: 'POST',
          body: queryArg.visitorCheckOutInput,
        }),
        invalidatesTags: ['visitors'],
      }),
      listServiceRequests: build.query<ListServiceRequestsApiResponse, ListServiceRequestsApiArg>({
        query: (queryArg) => ({
          url: `/service-requests`,
          params: {
            status: queryArg.status,
            centreId: queryArg.centreId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['service_requests'],
      }),
      createServiceRequest: build.mutation<
        CreateServiceRequestApiResponse,
        CreateServiceRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/service-requests`,
          method: 'POST',
          body: queryArg.serviceRequestInput,
        }),
        invalidatesTags: ['service_requests'],
      }),
      getServiceRequest: build.query<GetServiceRequestApiResponse, GetServiceRequestApiArg>({
        query: (queryArg) => ({
          url: `/service-requests/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['service_requests'],
      }),
      setServiceRequestStatus: build.mutation<
        SetServiceRequestStatusApiResponse,
        SetServiceRequestStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/service-requests/${encodeURIComponent(String(queryArg.id))}/status`,
          method: 'PUT',
          body: queryArg.serviceRequestStatusInput,
        }),
        invalidatesTags: ['service_requests'],
      }),
      listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
        query: (queryArg) => ({
          url: `/alerts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['alerts'],
      }),
      markAlertsRead: build.mutation<MarkAlertsReadApiResponse, MarkAlertsReadApiArg>({
        query: (queryArg) => ({
          url: `/alerts/read`,
          method: 'POST',
          body: queryArg.alertsReadInput,
        }),
        invalidatesTags: ['alerts'],
      }),
      streamEvents: build.query<StreamEventsApiResponse, StreamEventsApiArg>({
        query: () => ({ url: `/events` }),
        providesTags: ['events'],
      }),
      getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
        query: (queryArg) => ({
          url: `/dashboard`,
          params: {
            centreId: queryArg.centreId,
            date: queryArg.date,
          },
        }),
        providesTags: ['progress'],
      }),
      listEmployees: build.query<ListEmployeesApiResponse, ListEmployeesApiArg>({
        query: (queryArg) => ({
          url: `/employees`,
          params: {
            centreId: queryArg.centreId,
            date: queryArg.date,
            sort: queryArg.sort,
            order: queryArg.order,
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['progress'],
      }),
      getEmployeeTasks: build.query<GetEmployeeTasksApiResponse, GetEmployeeTasksApiArg>({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}/tasks`,
          params: {
            centreId: queryArg.centreId,
            date: queryArg.date,
          },
        }),
        providesTags: ['progress'],
      }),
      getReportSummary: build.query<GetReportSummaryApiResponse, GetReportSummaryApiArg>({
        query: (queryArg) => ({
          url: `/reports/summary`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            centreId: queryArg.centreId,
          },
        }),
        providesTags: ['reports'],
      }),
      exportRecords: build.query<ExportRecordsApiResponse, ExportRecordsApiArg>({
        query: (queryArg) => ({
          url: `/reports/export`,
          params: {
            recordType: queryArg.recordType,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            centreId: queryArg.centreId,
          },
        }),
        providesTags: ['reports'],
      }),
      listTaskSets: build.query<ListTaskSetsApiResponse, ListTaskSetsApiArg>({
        query: () => ({ url: `/task-sets` }),
        providesTags: ['task_sets'],
      }),
      createTaskSet: build.mutation<CreateTaskSetApiResponse, CreateTaskSetApiArg>({
        query: (queryArg) => ({
          url: `/task-sets`,
          method: 'POST',
          body: queryArg.taskSetInput,
        }),
        invalidatesTags: ['task_sets'],
      }),
      getTaskSet: build.query<GetTaskSetApiResponse, GetTaskSetApiArg>({
        query: (queryArg) => ({
          url: `/task-sets/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['task_sets'],
      }),
      updateTaskSet: build.mutation<UpdateTaskSetApiResponse, UpdateTaskSetApiArg>({
        query: (queryArg) => ({
          url: `/task-sets/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.taskSetUpdateInput,
        }),
        invalidatesTags: ['task_sets'],
      }),
      deleteTaskSet: build.mutation<DeleteTaskSetApiResponse, DeleteTaskSetApiArg>({
        query: (queryArg) => ({
          url: `/task-sets/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['task_sets'],
      }),
      listAssignments: build.query<ListAssignmentsApiResponse, ListAssignmentsApiArg>({
        query: (queryArg) => ({
          url: `/task-sets/${encodeURIComponent(String(queryArg.id))}/assignments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['task_sets'],
      }),
      createAssignments: build.mutation<CreateAssignmentsApiResponse, CreateAssignmentsApiArg>({
        query: (queryArg) => ({
          url: `/task-sets/${encodeURIComponent(String(queryArg.id))}/assignments`,
          method: 'POST',
          body: queryArg.assignmentInput,
        }),
        invalidatesTags: ['task_sets'],
      }),
      endAssignment: build.mutation<EndAssignmentApiResponse, EndAssignmentApiArg>({
        query: (queryArg) => ({
          url: `/assignments/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['task_sets'],
      }),
      listAbsences: build.query<ListAbsencesApiResponse, ListAbsencesApiArg>({
        query: (queryArg) => ({
          url: `/absences`,
          params: {
            userId: queryArg.userId,
            centreId: queryArg.centreId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['progress'],
      }),
      createAbsence: build.mutation<CreateAbsenceApiResponse, CreateAbsenceApiArg>({
        query: (queryArg) => ({
          url: `/absences`,
          method: 'POST',
          body: queryArg.absenceInput,
        }),
        invalidatesTags: ['progress'],
      }),
      cancelAbsence: build.mutation<CancelAbsenceApiResponse, CancelAbsenceApiArg>({
        query: (queryArg) => ({
          url: `/absences/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['progress'],
      }),
      listCentres: build.query<ListCentresApiResponse, ListCentresApiArg>({
        query: () => ({ url: `/centres` }),
        providesTags: ['centres'],
      }),
      listCentreMembers: build.query<ListCentreMembersApiResponse, ListCentreMembersApiArg>({
        query: (queryArg) => ({
          url: `/centres/${encodeURIComponent(String(queryArg.id))}/members`,
        }),
        providesTags: ['users'],
      }),
      listTimezones: build.query<ListTimezonesApiResponse, ListTimezonesApiArg>({
        query: () => ({ url: `/timezones` }),
        providesTags: ['timezones'],
      }),
      createCentre: build.mutation<CreateCentreApiResponse, CreateCentreApiArg>({
        query: (queryArg) => ({
          url: `/admin/centres`,
          method: 'POST',
          body: queryArg.centreInput,
        }),
        invalidatesTags: ['centres'],
      }),
      updateCentre: build.mutation<UpdateCentreApiResponse, UpdateCentreApiArg>({
        query: (queryArg) => ({
          url: `/admin/centres/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.centreUpdateInput,
        }),
        invalidatesTags: ['centres'],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: (queryArg) => ({
          url: `/admin/users`,
          params: {
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['users'],
      }),
      inviteUser: build.mutation<InviteUserApiResponse, InviteUserApiArg>({
        query: (queryArg) => ({
          url: `/admin/users`,
          method: 'POST',
          body: queryArg.userInput,
        }),
        invalidatesTags: ['users'],
      }),
      getUser: build.query<GetUserApiResponse, GetUserApiArg>({
        query: (queryArg) => ({
          url: `/admin/users/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['users'],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: (queryArg) => ({
          url: `/admin/users/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.userUpdateInput,
        }),
        invalidatesTags: ['users'],
      }),
      resetUserPassword: build.mutation<ResetUserPasswordApiResponse, ResetUserPasswordApiArg>({
        query: (queryArg) => ({
          url: `/admin/users/${encodeURIComponent(String(queryArg.id))}/password-reset`,
          method: 'POST',
          body: queryArg.clientWrite,
        }),
        invalidatesTags: ['users'],
      }),
      listDeletionRequests: build.query<
        ListDeletionRequestsApiResponse,
        ListDeletionRequestsApiArg
      >({
        query: () => ({ url: `/admin/deletion-requests` }),
        providesTags: ['users'],
      }),
      completeDeletionRequest: build.mutation<
        CompleteDeletionRequestApiResponse,
        CompleteDeletionRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/deletion-requests/${encodeURIComponent(String(queryArg.id))}/complete`,
          method: 'POST',
          body: queryArg.clientWrite,
        }),
        invalidatesTags: ['users'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 OK */ Health;
export type GetReadinessApiArg = void;
export type LoginApiResponse = /** status 200 OK */ Session;
export type LoginApiArg = {
  loginInput: LoginInput;
};
export type RefreshSessionApiResponse = /** status 200 OK */ Session;
export type RefreshSessionApiArg = {
  refreshTokenInput: RefreshTokenInput;
};
export type LogoutApiResponse = unknown;
export type LogoutApiArg = {
  refreshTokenInput: RefreshTokenInput;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetInput: PasswordResetInput;
};
export type ConfirmPasswordResetApiResponse = unknown;
export type ConfirmPasswordResetApiArg = {
  passwordResetConfirmationInput: PasswordResetConfirmationInput;
};
export type GetMeApiResponse = /** status 200 OK */ User;
export type GetMeApiArg = void;
export type ChangePasswordApiResponse = /** status 200 OK */ User;
export type ChangePasswordApiArg = {
  passwordChangeInput: PasswordChangeInput;
};
export type SetPushTokensApiResponse = unknown;
export type SetPushTokensApiArg = {
  pushTokensInput: PushTokensInput;
};
export type ListMyDeletionRequestsApiResponse = /** status 200 OK */ DeletionRequestList;
export type ListMyDeletionRequestsApiArg = void;
export type CreateDeletionRequestApiResponse = /** status 200 OK */ DeletionRequest;
export type CreateDeletionRequestApiArg = {
  clientWrite: ClientWrite;
};
export type GetChecklistApiResponse = /** status 200 OK */ Checklist;
export type GetChecklistApiArg = void;
export type GetTaskApiResponse = /** status 200 OK */ DailyTask;
export type GetTaskApiArg = {
  id: string;
};
export type CompleteTaskApiResponse = /** status 200 OK */ DailyTask;
export type CompleteTaskApiArg = {
  id: string;
  taskCompletionInput: TaskCompletionInput;
};
export type UndoTaskApiResponse = /** status 200 OK */ DailyTask;
export type UndoTaskApiArg = {
  id: string;
  taskUndoInput: TaskUndoInput;
};
export type AttachTaskPhotoApiResponse = /** status 200 OK */ DailyTask;
export type AttachTaskPhotoApiArg = {
  id: string;
  taskPhotoInput: TaskPhotoInput;
};
export type UploadPhotoApiResponse = /** status 200 OK */ UploadedPhoto;
export type UploadPhotoApiArg = {
  photoUploadInput: PhotoUploadInput;
};
export type GetPhotoApiResponse = /** status 200 OK */ Blob;
export type GetPhotoApiArg = {
  photoKey: string;
  size?: PhotoSize;
};
export type ListIssuesApiResponse = /** status 200 OK */ IssueList;
export type ListIssuesApiArg = {
  status?: IssueStatusFilter;
  /** Defaults to all of the caller's centres. */
  centreId?: string;
  scope?: IssueScope;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size. Defaults to 50. */
  limit?: number;
};
export type CreateIssueApiResponse = /** status 200 OK */ Issue;
export type CreateIssueApiArg = {
  issueInput: IssueInput;
};
export type GetIssueApiResponse = /** status 200 OK */ Issue;
export type GetIssueApiArg = {
  id: string;
};
export type TransitionIssueApiResponse = /** status 200 OK */ Issue;
export type TransitionIssueApiArg = {
  id: string;
  issueTransitionInput: IssueTransitionInput;
};
export type AssignIssueApiResponse = /** status 200 OK */ Issue;
export type AssignIssueApiArg = {
  id: string;
  issueAssigneeInput: IssueAssigneeInput;
};
export type AddIssueUpdateApiResponse = /** status 200 OK */ Issue;
export type AddIssueUpdateApiArg = {
  id: string;
  issueUpdateInput: IssueUpdateInput;
};
export type ListVisitorsApiResponse = /** status 200 OK */ VisitorList;
export type ListVisitorsApiArg = {
  /** Defaults to all of the caller's centres. */
  centreId?: string;
  /** Defaults to each centre's current date. */
  date?: LocalDate;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size. Defaults to 50. */
  limit?: number;
};
export type CreateVisitorApiResponse = /** status 200 OK */ Visitor;
export type CreateVisitorApiArg = {
  visitorInput: VisitorInput;
};
export type CheckOutVisitorApiResponse = /** status 200 OK */ Visitor;
export type CheckOutVisitorApiArg = {
  id: string;
  visitorCheckOutInput: VisitorCheckOutInput;
};
export type ListServiceRequestsApiResponse = /** status 200 OK */ ServiceRequestList;
export type ListServiceRequestsApiArg = {
  status?: RequestStatus;
  /** Defaults to all of the caller's centres. */
  centreId?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size. Defaults to 50. */
  limit?: number;
};
export type CreateServiceRequestApiResponse = /** status 200 OK */ ServiceRequest;
export type CreateServiceRequestApiArg = {
  serviceRequestInput: ServiceRequestInput;
};
export type GetServiceRequestApiResponse = /** status 200 OK */ ServiceRequest;
export type GetServiceRequestApiArg = {
  id: string;
};
export type SetServiceRequestStatusApiResponse = /** status 200 OK */ ServiceRequest;
export type SetServiceRequestStatusApiArg = {
  id: string;
  serviceRequestStatusInput: ServiceRequestStatusInput;
};
export type ListAlertsApiResponse = /** status 200 OK */ AlertList;
export type ListAlertsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size. Defaults to 50. */
  limit?: number;
};
export type MarkAlertsReadApiResponse = /** status 200 OK */ UnreadCount;
export type MarkAlertsReadApiArg = {
  alertsReadInput: AlertsReadInput;
};
export type StreamEventsApiResponse =
  /** status 200 The `data` of each event is a LiveEvent. A comment is sent on opening and every 15 seconds. */ LiveEvent;
export type StreamEventsApiArg = void;
export type GetDashboardApiResponse = /** status 200 OK */ Dashboard;
export type GetDashboardApiArg = {
  /** Defaults to all of the caller's centres. */
  centreId?: string;
  /** Defaults to each centre's current date. */
  date?: LocalDate;
};
export type ListEmployeesApiResponse = /** status 200 OK */ EmployeeList;
export type ListEmployeesApiArg = {
  /** Defaults to all of the caller's centres. */
  centreId?: string;
  /** Defaults to each centre's current date. */
  date?: LocalDate;
  sort?: EmployeeSort;
  order?: SortOrder;
  /** Text to find, ignoring case. */
  search?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size. Defaults to 50. */
  limit?: number;
};
export type GetEmployeeTasksApiResponse = /** status 200 OK */ EmployeeTasks;
export type GetEmployeeTasksApiArg = {
  id: string;
  /** Defaults to all of the caller's centres. */
  centreId?: string;
  /** Defaults to each centre's current date. */
  date?: LocalDate;
};
export type GetReportSummaryApiResponse = /** status 200 OK */ ReportSummary;
export type GetReportSummaryApiArg = {
  startDate: LocalDate;
  endDate: LocalDate;
  /** Defaults to all of the caller's centres. */
  centreId?: string;
};
export type ExportRecordsApiResponse =
  /** status 200 UTF-8 with a byte order mark and CRLF record ends. */ Blob;
export type ExportRecordsApiArg = {
  recordType: RecordType;
  startDate: LocalDate;
  endDate: LocalDate;
  /** Defaults to all of the caller's centres. */
  centreId?: string;
};
export type ListTaskSetsApiResponse = /** status 200 OK */ TaskSetList;
export type ListTaskSetsApiArg = void;
export type CreateTaskSetApiResponse = /** status 200 OK */ TaskSet;
export type CreateTaskSetApiArg = {
  taskSetInput: TaskSetInput;
};
export type GetTaskSetApiResponse = /** status 200 OK */ TaskSet;
export type GetTaskSetApiArg = {
  id: string;
};
export type UpdateTaskSetApiResponse = /** status 200 OK */ TaskSet;
export type UpdateTaskSetApiArg = {
  id: string;
  taskSetUpdateInput: TaskSetUpdateInput;
};
export type DeleteTaskSetApiResponse = unknown;
export type DeleteTaskSetApiArg = {
  id: string;
};
export type ListAssignmentsApiResponse = /** status 200 OK */ AssignmentList;
export type ListAssignmentsApiArg = {
  id: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size. Defaults to 50. */
  limit?: number;
};
export type CreateAssignmentsApiResponse = /** status 200 OK */ AssignmentList;
export type CreateAssignmentsApiArg = {
  id: string;
  assignmentInput: AssignmentInput;
};
export type EndAssignmentApiResponse = unknown;
export type EndAssignmentApiArg = {
  id: string;
};
export type ListAbsencesApiResponse = /** status 200 OK */ AbsenceList;
export type ListAbsencesApiArg = {
  userId?: string;
  /** Defaults to all of the caller's centres. */
  centreId?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size. Defaults to 50. */
  limit?: number;
};
export type CreateAbsenceApiResponse = /** status 200 OK */ Absence;
export type CreateAbsenceApiArg = {
  absenceInput: AbsenceInput;
};
export type CancelAbsenceApiResponse = unknown;
export type CancelAbsenceApiArg = {
  id: string;
};
export type ListCentresApiResponse = /** status 200 OK */ CentreList;
export type ListCentresApiArg = void;
export type ListCentreMembersApiResponse = /** status 200 OK */ MemberList;
export type ListCentreMembersApiArg = {
  id: string;
};
export type ListTimezonesApiResponse = /** status 200 OK */ TimezoneList;
export type ListTimezonesApiArg = void;
export type CreateCentreApiResponse = /** status 200 OK */ Centre;
export type CreateCentreApiArg = {
  centreInput: CentreInput;
};
export type UpdateCentreApiResponse = /** status 200 OK */ Centre;
export type UpdateCentreApiArg = {
  id: string;
  centreUpdateInput: CentreUpdateInput;
};
export type ListUsersApiResponse = /** status 200 OK */ UserList;
export type ListUsersApiArg = {
  /** Text to find, ignoring case. */
  search?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size. Defaults to 50. */
  limit?: number;
};
export type InviteUserApiResponse = /** status 200 OK */ IssuedPassword;
export type InviteUserApiArg = {
  userInput: UserInput;
};
export type GetUserApiResponse = /** status 200 OK */ User;
export type GetUserApiArg = {
  id: string;
};
export type UpdateUserApiResponse = /** status 200 OK */ User;
export type UpdateUserApiArg = {
  id: string;
  userUpdateInput: UserUpdateInput;
};
export type ResetUserPasswordApiResponse = /** status 200 OK */ IssuedPassword;
export type ResetUserPasswordApiArg = {
  id: string;
  clientWrite: ClientWrite;
};
export type ListDeletionRequestsApiResponse = /** status 200 OK */ DeletionRequestList;
export type ListDeletionRequestsApiArg = void;
export type CompleteDeletionRequestApiResponse = /** status 200 OK */ DeletionRequest;
export type CompleteDeletionRequestApiArg = {
  id: string;
  clientWrite: ClientWrite;
};
export type Health = {
  status: string;
};
export type ErrorCode =
  | 'invalid_input'
  | 'body_too_large'
  | 'invalid_credentials'
  | 'temporary_password_expired'
  | 'too_many_attempts'
  | 'unauthenticated'
  | 'access_removed'
  | 'password_change_required'
  | 'invalid_reset_code'
  | 'forbidden'
  | 'not_found'
  | 'client_id_conflict'
  | 'outside_task_date'
  | 'photo_required'
  | 'photo_missing'
  | 'photo_removed'
  | 'photo_too_large'
  | 'photo_not_jpeg'
  | 'photo_unreadable'
  | 'photo_too_many_pixels'
  | 'stale_status'
  | 'invalid_transition'
  | 'version_conflict'
  | 'task_set_assigned_elsewhere'
  | 'last_admin'
  | 'centre_has_staff'
  | 'unavailable'
  | 'internal_error';
export type FieldError =
  | 'required'
  | 'too_short'
  | 'too_long'
  | 'invalid'
  | 'out_of_range'
  | 'taken'
  | 'incorrect'
  | 'unchanged';
export type ApiError = {
  code: ErrorCode;
  /** Technical English. Clients word errors by `code`. */
  message: string;
  /** Rejected fields by path, such as `title` or `templates.3.title`. */
  fields?: {
    [key: string]: FieldError;
  };
};
export type Role = 'staff' | 'manager' | 'admin';
export type CentreSummary = {
  id: string;
  name: string;
  /** The centre's current offset from UTC. */
  utcOffsetMinutes: number;
};
export type User = {
  id: string;
  orgId: string;
  role: Role;
  displayName: string;
  email: string;
  centreIds: string[];
  /** The centres in `centreIds`, by name. */
  centres: CentreSummary[];
  active: boolean;
  /** True until a temporary password is replaced. */
  mustChangePassword: boolean;
  /** True until the user first sets a password. */
  invited: boolean;
  /** Present only in the caller's own record. */
  pushTokens?: string[];
};
export type Session = {
  accessToken: string;
  refreshToken: string;
  user: User;
};
export type LoginInput = {
  organisationCode: string;
  email: string;
  password: string;
};
export type RefreshTokenInput = {
  refreshToken: string;
};
export type PasswordResetInput = {
  organisationCode: string;
  email: string;
};
export type PasswordResetConfirmationInput = {
  organisationCode: string;
  email: string;
  code: string;
  newPassword: string;
};
export type PasswordChangeInput = {
  /** Required unless the current password is temporary. */
  currentPassword?: string;
  /** 10 characters to 72 bytes. */
  newPassword: string;
};
export type PushTokensInput = {
  /** Replaces the tokens of the calling session. */
  pushTokens: string[];
};
export type RequestStatus = 'open' | 'done';
export type DeletionRequest = {
  id: string;
  userId: string;
  userName: string;
  userEmail: string;
  createdAt: string;
  status: RequestStatus;
  completedAt: string | null;
};
export type DeletionRequestList = {
  items: DeletionRequest[];
  nextCursor: string | null;
};
export type ClientWrite = {
  clientId: string;
};
export type LocalDate = string;
export type AbsenceKind = 'away' | 'closed';
export type Area = 'washrooms' | 'pantry' | 'common_areas' | 'soft_services';
export type TaskStatus = 'pending' | 'done';
export type PhotoSource = 'camera' | 'library';
export type DailyTask = {
  id: string;
  userId: string;
  userName: string;
  centreId: string;
  templateId: string;
  date: LocalDate;
  area: Area;
  title: string;
  instructions: string;
  photoRequired: boolean;
  sortOrder: number;
  status: TaskStatus;
  completedAt: string | null;
  /** When the server received the completion. */
  receivedAt: string | null;
  /** The action time of the latest completion, undo or photo. A new action must be later. */
  lastActionAt: string | null;
  photoKey: string | null;
  photoSource: PhotoSource | null;
  photoAttachedAt: string | null;
  photoRemoved: boolean;
  /** The action that set the current status. */
  clientId: string | null;
  /** Increases with every change. */
  version: number;
};
export type TaskDay = {
  date: LocalDate;
  startsAt: string;
  endsAt: string;
  centreId: string;
  centreName: string;
  absenceKind: AbsenceKind | null;
  /** In checklist order. Pending tasks on an absence date are left out. */
  tasks: DailyTask[];
};
export type Checklist = {
  /** Today, then the next working day within 7 days if there is one. */
  days: TaskDay[];
  /** Whether any current or future assignment covers the caller. */
  hasAssignments: boolean;
};
export type TaskCompletionInput = {
  clientId: string;
  completedAt: string;
  photoKey?: string;
};
export type TaskUndoInput = {
  clientId: string;
  undoneAt: string;
};
export type TaskPhotoInput = {
  clientId: string;
  attachedAt: string;
  photoKey: string;
};
export type UploadedPhoto = {
  photoKey: string;
};
export type PhotoUploadInput = {
  /** Becomes the photoKey. */
  clientId: string;
  photoSource: PhotoSource;
  /** A JPEG of at most 5 MB and 2048 px a side. */
  file: Blob;
};
export type PhotoSize = 'full' | 'thumbnail';
export type IssueStatus = 'raised' | 'acknowledged' | 'in_progress' | 'resolved';
export type IssueEventType = 'raised' | 'status_changed' | 'assigned' | 'update';
export type IssueEvent = {
  id: string;
  issueId: string;
  type: IssueEventType;
  fromStatus: IssueStatus | null;
  toStatus: IssueStatus;
  byUserId: string;
  byUserName: string;
  at: string;
  note: string;
  photoKey: string | null;
  photoSource: PhotoSource | null;
  photoRemoved: boolean;
  /** For `assigned`: the new assignee, or null when unassigned. */
  assigneeName: string | null;
};
export type Issue = {
  id: string;
  orgId: string;
  centreId: string;
  centreName: string;
  area: Area;
  title: string;
  note: string;
  photoKey: string | null;
  photoSource: PhotoSource | null;
  photoRemoved: boolean;
  status: IssueStatus;
  raisedBy: string;
  raisedByName: string;
  raisedAt: string;
  assigneeId: string | null;
  assigneeName: string | null;
  resolutionNote: string | null;
  resolvedAt: string | null;
  /** Increases with every change and event. */
  version: number;
  /** The statuses that the caller may set, next step first. */
  allowedTransitions: IssueStatus[];
  canAddUpdate: boolean;
  /** Oldest first. Absent in lists. */
  events?: IssueEvent[];
};
export type IssueStatusCounts = {
  raised: number;
  acknowledged: number;
  in_progress: number;
  resolved: number;
};
export type IssueList = {
  items: Issue[];
  nextCursor: string | null;
  /** Counts for the centre and scope filters, whatever the status filter. */
  statusCounts: IssueStatusCounts;
};
export type IssueStatusFilter = 'open' | 'raised' | 'acknowledged' | 'in_progress' | 'resolved';
export type IssueScope = 'all' | 'mine';
export type IssueInput = {
  clientId: string;
  centreId: string;
  area: Area;
  title: string;
  note?: string;
  photoKey?: string;
  raisedAt: string;
};
export type IssueTransitionInput = {
  clientId: string;
  fromStatus: IssueStatus;
  toStatus: IssueStatus;
  /** Required to resolve. Kept as the event note for any status. */
  resolutionNote?: string;
  photoKey?: string;
};
export type IssueAssigneeInput = {
  clientId: string;
  assigneeId: string | null;
};
export type IssueUpdateInput = {
  /** Becomes the event's id. */
  clientId: string;
  note: string;
  photoKey?: string;
  postedAt: string;
};
export type Visitor = {
  id: string;
  centreId: string;
  centreName: string;
  name: string;
  company: string;
  host: string;
  purpose: string;
  /** The centre date of `timeIn`. */
  date: LocalDate;
  timeIn: string;
  timeOut: string | null;
  loggedBy: string;
  version: number;
};
export type VisitorList = {
  items: Visitor[];
  nextCursor: string | null;
  onSiteCount: number;
  /** Visitors who arrived on the listed date. */
  dayCount: number;
};
export type VisitorInput = {
  clientId: string;
  centreId: string;
  name: string;
  company?: string;
  host?: string;
  purpose?: string;
  timeIn: string;
};
export type VisitorCheckOutInput = {
  clientId: string;
  timeOut: string;
};
export type ServiceCategory = 'catering' | 'cleaning' | 'setup' | 'other';
export type ServiceRequest = {
  id: string;
  centreId: string;
  centreName: string;
  requester: string;
  category: ServiceCategory;
  description: string;
  status: RequestStatus;
  createdBy: string;
  createdAt: string;
  doneAt: string | null;
  /** The action time of the current status. */
  changedAt: string;
  version: number;
};
export type RequestStatusCounts = {
  open: number;
  done: number;
};
export type ServiceRequestList = {
  items: ServiceRequest[];
  nextCursor: string | null;
  statusCounts: RequestStatusCounts;
};
export type ServiceRequestInput = {
  clientId: string;
  centreId: string;
  requester: string;
  category: ServiceCategory;
  description: string;
  createdAt: string;
};
export type ServiceRequestStatusInput = {
  clientId: string;
  status: RequestStatus;
  changedAt: string;
};
export type AlertType =
  | 'issue_assigned'
  | 'taskset_changed'
  | 'checklist_overdue'
  | 'issue_resolved'
  | 'issue_raised'
  | 'issue_status_changed'
  | 'issue_updated'
  | 'service_request_created'
  | 'deletion_requested';
export type AlertTargetType =
  'issue' | 'task_set' | 'checklist' | 'service_request' | 'deletion_request';
export type Alert = {
  id: string;
  userId: string;
  type: AlertType;
  targetType: AlertTargetType;
  targetId: string;
  createdAt: string;
  read: boolean;
  /** The target's current title, name or description. Null when it has none, is gone or is out of scope. */
  subject: string | null;
  /** The note of the issue event. */
  note: string | null;
  /** The status after the issue event. */
  issueStatus: IssueStatus | null;
  /** For `checklist_overdue`, as are the counts. */
  date: LocalDate | null;
  doneCount: number | null;
  totalCount: number | null;
};
export type AlertList = {
  items: Alert[];
  nextCursor: string | null;
  unreadCount: number;
};
export type UnreadCount = {
  unreadCount: number;
};
export type AlertsReadInput = {
  clientId: string;
  /** Absent to mark all as read. */
  alertIds?: string[];
};
export type EventType =
  | 'tasks'
  | 'progress'
  | 'issues'
  | 'visitors'
  | 'service_requests'
  | 'alerts'
  | 'task_sets'
  | 'centres'
  | 'users';
export type LiveEvent = {
  type: EventType;
};
export type CentreProgress = {
  id: string;
  name: string;
  date: LocalDate;
  doneCount: number;
  totalCount: number;
  /** Null when `totalCount` is 0. */
  completionPercent: number | null;
  onTrackThreshold: number;
  onTrack: boolean;
  closed: boolean;
};
export type AreaProgress = {
  area: Area;
  doneCount: number;
  totalCount: number;
  /** Null when `totalCount` is 0. */
  completionPercent: number | null;
};
export type SetupProgress = {
  hasCentre: boolean;
  hasStaff: boolean;
  hasAssignment: boolean;
};
export type Dashboard = {
  doneCount: number;
  totalCount: number;
  /** Null when `totalCount` is 0. */
  completionPercent: number | null;
  onTrackCount: number;
  /** Centres with at least one task. */
  centreCount: number;
  openIssueCount: number;
  /** Lowest first, then centres with no tasks. */
  centres: CentreProgress[];
  /** Empty unless exactly one centre is in view. */
  areas: AreaProgress[];
  /** Which first steps are done in the caller's centres. */
  setup: SetupProgress;
};
export type EmployeeProgress = {
  id: string;
  displayName: string;
  centreId: string;
  centreName: string;
  date: LocalDate;
  doneCount: number;
  totalCount: number;
  /** Null when `totalCount` is 0. */
  completionPercent: number | null;
  pendingCount: number;
  absenceKind: AbsenceKind | null;
};
export type EmployeeList = {
  items: EmployeeProgress[];
  nextCursor: string | null;
  /** People with at least one task, whatever the search. */
  workingCount: number;
};
export type EmployeeSort = 'completion' | 'name' | 'centre' | 'done' | 'pending';
export type SortOrder = 'asc' | 'desc';
export type EmployeeTasks = {
  employee: EmployeeProgress;
  /** The current date at the employee's centre. */
  today: LocalDate;
  tasks: DailyTask[];
};
export type DayProgress = {
  date: LocalDate;
  doneCount: number;
  totalCount: number;
  /** Null when `totalCount` is 0. */
  completionPercent: number | null;
};
export type MissedTask = {
  templateId: string;
  title: string;
  area: Area;
  missedCount: number;
  totalCount: number;
};
export type ReportSummary = {
  startDate: LocalDate;
  endDate: LocalDate;
  doneCount: number;
  totalCount: number;
  /** Null when `totalCount` is 0. */
  completionPercent: number | null;
  /** Null unless all the centres share it. */
  onTrackThreshold: number | null;
  /** Every date of the range. */
  days: DayProgress[];
  mostMissedTasks: MissedTask[];
  resolvedIssueCount: number;
  medianResolutionMinutes: number | null;
};
export type RecordType = 'tasks' | 'issues' | 'visitors' | 'service_requests';
export type AreaCount = {
  area: Area;
  taskCount: number;
};
export type Weekdays = number[];
export type TaskSetSummary = {
  id: string;
  name: string;
  version: number;
  updatedAt: string;
  canEdit: boolean;
  taskCount: number;
  areaCounts: AreaCount[];
  /** Centres in the caller's scope with a current whole-centre assignment. */
  wholeCentreCount: number;
  /** People in the caller's scope with a current personal assignment. */
  personCount: number;
  /** The union over those assignments. */
  weekdays: Weekdays;
};
export type TaskSetList = {
  items: TaskSetSummary[];
  nextCursor: string | null;
};
export type TaskTemplate = {
  id: string;
  taskSetId: string;
  area: Area;
  title: string;
  instructions: string;
  photoRequired: boolean;
  sortOrder: number;
};
export type TaskSet = {
  id: string;
  orgId: string;
  name: string;
  version: number;
  updatedAt: string;
  canEdit: boolean;
  templates: TaskTemplate[];
};
export type TaskTemplateInput = {
  /** An id of this set keeps that template. Any other value, or none, creates one. */
  id?: string;
  area: Area;
  title: string;
  instructions?: string;
  photoRequired: boolean;
};
export type TaskSetInput = {
  clientId: string;
  name: string;
  /** 1 to 200, in checklist order. */
  templates: TaskTemplateInput[];
};
export type TaskSetUpdateInput = {
  clientId: string;
  /** The version that was edited. */
  version: number;
  name: string;
  templates: TaskTemplateInput[];
};
export type Assignment = {
  id: string;
  taskSetId: string;
  /** Null for a whole centre. */
  userId: string | null;
  userName: string | null;
  centreId: string;
  centreName: string;
  weekdays: Weekdays;
  startDate: LocalDate;
  endDate: LocalDate | null;
};
export type AssignmentList = {
  items: Assignment[];
  nextCursor: string | null;
};
export type AssignmentInput = {
  clientId: string;
  /** Required unless `centreIds` is given. */
  centreId?: string;
  /** Assigns to several whole centres. */
  centreIds?: string[];
  /** Staff of `centreId`. Absent for the whole centre. */
  userIds?: string[];
  weekdays?: Weekdays;
  /** Defaults to each centre's current date. */
  startDate?: LocalDate;
  endDate?: LocalDate;
};
export type Absence = {
  id: string;
  kind: AbsenceKind;
  centreId: string | null;
  userId: string | null;
  startDate: LocalDate;
  endDate: LocalDate;
  createdBy: string;
  createdByName: string;
  createdAt: string;
};
export type AbsenceList = {
  items: Absence[];
  nextCursor: string | null;
};
export type AbsenceInput = {
  clientId: string;
  /** Marks a person away. Give this or `centreId`. */
  userId?: string;
  /** Marks a centre closed. */
  centreId?: string;
  startDate: LocalDate;
  endDate: LocalDate;
};
export type Centre = {
  id: string;
  orgId: string;
  name: string;
  timezone: string;
  utcOffsetMinutes: number;
  today: LocalDate;
  onTrackThreshold: number;
  active: boolean;
  /** Active staff. */
  staffCount: number;
};
export type CentreList = {
  items: Centre[];
  nextCursor: string | null;
};
export type Member = {
  id: string;
  displayName: string;
  role: Role;
};
export type MemberList = {
  items: Member[];
  nextCursor: string | null;
};
export type Timezone = {
  name: string;
  /** In English. Empty for UTC. */
  country: string;
  utcOffsetMinutes: number;
};
export type TimezoneList = {
  items: Timezone[];
  nextCursor: string | null;
};
export type CentreInput = {
  clientId: string;
  name: string;
  timezone: string;
  onTrackThreshold?: number;
};
export type CentreUpdateInput = {
  clientId: string;
  name?: string;
  timezone?: string;
  onTrackThreshold?: number;
  active?: boolean;
};
export type UserList = {
  items: User[];
  nextCursor: string | null;
};
export type IssuedPassword = {
  user: User;
  /** Valid for 7 days. Null when a replay finds that the user has set a password. */
  temporaryPassword: string | null;
  organisationCode: string;
  emailQueued: boolean;
};
export type UserInput = {
  clientId: string;
  displayName: string;
  email: string;
  role: Role;
  centreIds: string[];
  /** Task sets to assign to a staff member. */
  taskSetIds?: string[];
  weekdays?: Weekdays;
};
export type UserUpdateInput = {
  clientId: string;
  displayName?: string;
  email?: string;
  role?: Role;
  centreIds?: string[];
  active?: boolean;
};
export const {
  useGetHealthQuery,
  useGetReadinessQuery,
  useLoginMutation,
  useRefreshSessionMutation,
  useLogoutMutation,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useGetMeQuery,
  useChangePasswordMutation,
  useSetPushTokensMutation,
  useListMyDeletionRequestsQuery,
  useCreateDeletionRequestMutation,
  useGetChecklistQuery,
  useGetTaskQuery,
  useCompleteTaskMutation,
  useUndoTaskMutation,
  useAttachTaskPhotoMutation,
  useUploadPhotoMutation,
  useGetPhotoQuery,
  useListIssuesQuery,
  useCreateIssueMutation,
  useGetIssueQuery,
  useTransitionIssueMutation,
  useAssignIssueMutation,
  useAddIssueUpdateMutation,
  useListVisitorsQuery,
  useCreateVisitorMutation,
  useCheckOutVisitorMutation,
  useListServiceRequestsQuery,
  useCreateServiceRequestMutation,
  useGetServiceRequestQuery,
  useSetServiceRequestStatusMutation,
  useListAlertsQuery,
  useMarkAlertsReadMutation,
  useStreamEventsQuery,
  useGetDashboardQuery,
  useListEmployeesQuery,
  useGetEmployeeTasksQuery,
  useGetReportSummaryQuery,
  useExportRecordsQuery,
  useListTaskSetsQuery,
  useCreateTaskSetMutation,
  useGetTaskSetQuery,
  useUpdateTaskSetMutation,
  useDeleteTaskSetMutation,
  useListAssignmentsQuery,
  useCreateAssignmentsMutation,
  useEndAssignmentMutation,
  useListAbsencesQuery,
  useCreateAbsenceMutation,
  useCancelAbsenceMutation,
  useListCentresQuery,
  useListCentreMembersQuery,
  useListTimezonesQuery,
  useCreateCentreMutation,
  useUpdateCentreMutation,
  useListUsersQuery,
  useInviteUserMutation,
  useGetUserQuery,
  useUpdateUserMutation,
  useResetUserPasswordMutation,
  useListDeletionRequestsQuery,
  useCompleteDeletionRequestMutation,
} = injectedRtkApi;
