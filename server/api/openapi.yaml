openapi: '3.0.3'
info:
  title: 'Walkround API'
  version: '1.0.0'
  description: |
    - Timestamps in replies are RFC 3339 with the UTC offset of the record's centre.
    - Every reply has an `X-Server-Time` header, in Unix milliseconds, and an `X-Request-Id`.
    - A write's `clientId` makes it idempotent, and becomes the id of the record that it creates.
      A replay returns the existing record.
    - Text is trimmed. Names and titles hold 80 Unicode code points, and notes 500.
    - A JSON body is at most 1 MB.
    - A record outside the caller's scope is 404, and an action outside the caller's role is 403.
    - A write with an action time is also accepted at a centre that the caller left after that time,
      for 30 days from leaving.
    - A list without a `cursor` parameter is complete, and its `nextCursor` is null.
security:
  - { bearerAuth: [] }
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Reports that the process is running.
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Reports whether PostgreSQL is reachable.
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/login:
    post:
      operationId: login
      tags: [session]
      summary: Starts a session.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LoginInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [session]
      summary: Rotates the refresh token. The previous one stays valid until its successor is used.
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RefreshTokenInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: logout
      tags: [session]
      summary: Ends the session of a refresh token.
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RefreshTokenInput' } }
      responses:
        '204': { description: 'No content' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [session]
      summary: Emails a one-time code. The reply is the same whether or not the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PasswordResetInput' } }
      responses:
        '204': { description: 'No content' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [session]
      summary: Sets a new password with a one-time code, and ends all sessions.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmationInput' }
      responses:
        '204': { description: 'No content' }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getMe
      tags: [me]
      summary: Returns the caller's user record.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/password:
    put:
      operationId: changePassword
      tags: [me]
      summary: Changes the password and ends the other sessions.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PasswordChangeInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/push-tokens:
    put:
      operationId: setPushTokens
      tags: [session]
      summary: Stores the push tokens of this device.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PushTokensInput' } }
      responses:
        '204': { description: 'No content' }
        default: { $ref: '#/components/responses/Failure' }
  /me/deletion-requests:
    get:
      operationId: listMyDeletionRequests
      tags: [users]
      summary: Lists the caller's deletion requests.
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DeletionRequestList' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createDeletionRequest
      tags: [users]
      summary: Requests data deletion, or returns the open request.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClientWrite' } } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DeletionRequest' } }
        default: { $ref: '#/components/responses/Failure' }
  /tasks/today:
    get:
      operationId: getChecklist
      tags: [tasks]
      summary: Returns the caller's checklist for today and the next working day.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Checklist' } } }
        default: { $ref: '#/components/responses/Failure' }
  /tasks/{id}:
    get:
      operationId: getTask
      tags: [tasks]
      summary: Returns a task to its owner or a manager of its centre.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DailyTask' } } }
        default: { $ref: '#/components/responses/Failure' }
  /tasks/{id}/complete:
    post:
      operationId: completeTask
      tags: [tasks]
      summary: Marks a task done. The last write by action time wins.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/TaskCompletionInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DailyTask' } } }
        default: { $ref: '#/components/responses/Failure' }
  /tasks/{id}/undo:
    post:
      operationId: undoTask
      tags: [tasks]
      summary: Marks a task pending and keeps its photo.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskUndoInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DailyTask' } } }
        default: { $ref: '#/components/responses/Failure' }
  /tasks/{id}/photo:
    put:
      operationId: attachTaskPhoto
      tags: [tasks]
      summary: Attaches or replaces a task's photo without changing its status.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskPhotoInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DailyTask' } } }
        default: { $ref: '#/components/responses/Failure' }
  /media:
    post:
      operationId: uploadPhoto
      tags: [media]
      summary: Stores a photo and its thumbnail.
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/PhotoUploadInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/UploadedPhoto' } }
        default: { $ref: '#/components/responses/Failure' }
  /media/{photoKey}:
    get:
      operationId: getPhoto
      tags: [media]
      summary: Returns a photo, or 410 if it was removed.
      parameters:
        - { $ref: '#/components/parameters/PhotoKey' }
        - { name: size, in: query, schema: { $ref: '#/components/schemas/PhotoSize' } }
      responses:
        '200':
          description: OK
          headers: { Cache-Control: { required: true, schema: { type: string } } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
  /issues:
    get:
      operationId: listIssues
      tags: [issues]
      summary: Lists issues, newest first.
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/IssueStatusFilter' } }
        - { $ref: '#/components/parameters/CentreFilter' }
        - { name: scope, in: query, schema: { $ref: '#/components/schemas/IssueScope' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/IssueList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createIssue
      tags: [issues]
      summary: Raises an issue.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/IssueInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Issue' } } }
        default: { $ref: '#/components/responses/Failure' }
  /issues/{id}:
    get:
      operationId: getIssue
      tags: [issues]
      summary: Returns an issue with its events.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Issue' } } }
        default: { $ref: '#/components/responses/Failure' }
  /issues/{id}/transitions:
    post:
      operationId: transitionIssue
      tags: [issues]
      summary: Changes an issue's status (managers). A stale `fromStatus` gets 409.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/IssueTransitionInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Issue' } } }
        default: { $ref: '#/components/responses/Failure' }
  /issues/{id}/assignee:
    put:
      operationId: assignIssue
      tags: [issues]
      summary: Assigns an issue to someone active at its centre (managers).
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/IssueAssigneeInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Issue' } } }
        default: { $ref: '#/components/responses/Failure' }
  /issues/{id}/updates:
    post:
      operationId: addIssueUpdate
      tags: [issues]
      summary: Adds a note to the timeline (raiser, assignee and managers).
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/IssueUpdateInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Issue' } } }
        default: { $ref: '#/components/responses/Failure' }
  /visitors:
    get:
      operationId: listVisitors
      tags: [visitors]
      summary: Lists a date's visitors, on site first. Today includes earlier visitors who are not checked out.
      parameters:
        - { $ref: '#/components/parameters/CentreFilter' }
        - { $ref: '#/components/parameters/DateFilter' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/VisitorList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createVisitor
      tags: [visitors]
      summary: Logs a visitor.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VisitorInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Visitor' } } }
        default: { $ref: '#/components/responses/Failure' }
  /visitors/{id}/check-out:
    post:
      operationId: checkOutVisitor
      tags: [visitors]
      summary: Checks a visitor out. The earliest check-out wins.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/VisitorCheckOutInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Visitor' } } }
        default: { $ref: '#/components/responses/Failure' }
  /service-requests:
    get:
      operationId: listServiceRequests
      tags: [service_requests]
      summary: Lists service requests, open first, then newest first.
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/RequestStatus' } }
        - { $ref: '#/components/parameters/CentreFilter' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ServiceRequestList' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createServiceRequest
      tags: [service_requests]
      summary: Logs a service request.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ServiceRequestInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ServiceRequest' } }
        default: { $ref: '#/components/responses/Failure' }
  /service-requests/{id}:
    get:
      operationId: getServiceRequest
      tags: [service_requests]
      summary: Returns a service request.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ServiceRequest' } }
        default: { $ref: '#/components/responses/Failure' }
  /service-requests/{id}/status:
    put:
      operationId: setServiceRequestStatus
      tags: [service_requests]
      summary: Marks a request done or open. The last write by `changedAt` wins.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ServiceRequestStatusInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ServiceRequest' } }
        default: { $ref: '#/components/responses/Failure' }
  /alerts:
    get:
      operationId: listAlerts
      tags: [alerts]
      summary: Lists the caller's alerts, newest first.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AlertList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /alerts/read:
    post:
      operationId: markAlertsRead
      tags: [alerts]
      summary: Marks alerts as read.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AlertsReadInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadCount' } } }
        default: { $ref: '#/components/responses/Failure' }
  /events:
    get:
      operationId: streamEvents
      tags: [events]
      summary: Streams changes as server-sent events.
      responses:
        '200':
          description: The `data` of each event is a LiveEvent. A comment is sent on opening and every 15 seconds.
          content: { text/event-stream: { schema: { $ref: '#/components/schemas/LiveEvent' } } }
        default: { $ref: '#/components/responses/Failure' }
  /dashboard:
    get:
      operationId: getDashboard
      tags: [progress]
      summary: Returns completion totals for the caller's centres (managers).
      parameters:
        - { $ref: '#/components/parameters/CentreFilter' }
        - { $ref: '#/components/parameters/DateFilter' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Dashboard' } } }
        default: { $ref: '#/components/responses/Failure' }
  /employees:
    get:
      operationId: listEmployees
      tags: [progress]
      summary: Lists each person's progress (managers). People with no tasks come last in a numeric sort.
      parameters:
        - { $ref: '#/components/parameters/CentreFilter' }
        - { $ref: '#/components/parameters/DateFilter' }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/EmployeeSort' } }
        - { name: order, in: query, schema: { $ref: '#/components/schemas/SortOrder' } }
        - { $ref: '#/components/parameters/Search' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/EmployeeList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /employees/{id}/tasks:
    get:
      operationId: getEmployeeTasks
      tags: [progress]
      summary: Returns a person's tasks for a date (managers).
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/CentreFilter' }
        - { $ref: '#/components/parameters/DateFilter' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/EmployeeTasks' } }
        default: { $ref: '#/components/responses/Failure' }
  /reports/summary:
    get:
      operationId: getReportSummary
      tags: [reports]
      summary: Summarises at most 366 days (managers).
      parameters:
        - {
            name: startDate,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/LocalDate' },
          }
        - {
            name: endDate,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/LocalDate' },
          }
        - { $ref: '#/components/parameters/CentreFilter' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ReportSummary' } }
        default: { $ref: '#/components/responses/Failure' }
  /reports/export:
    get:
      operationId: exportRecords
      tags: [reports]
      summary: Streams at most 366 days of records as CSV (managers). A failure midway aborts the connection.
      parameters:
        - {
            name: recordType,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/RecordType' },
          }
        - {
            name: startDate,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/LocalDate' },
          }
        - {
            name: endDate,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/LocalDate' },
          }
        - { $ref: '#/components/parameters/CentreFilter' }
      responses:
        '200':
          description: UTF-8 with a byte order mark and CRLF record ends.
          headers:
            X-Row-Count:
              required: true
              description: The number of records after the header row.
              schema: { type: integer }
          content: { text/csv: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
  /task-sets:
    get:
      operationId: listTaskSets
      tags: [task_sets]
      summary: Lists all task sets by name (managers).
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskSetList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createTaskSet
      tags: [task_sets]
      summary: Creates a task set (managers).
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskSetInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskSet' } } }
        default: { $ref: '#/components/responses/Failure' }
  /task-sets/{id}:
    get:
      operationId: getTaskSet
      tags: [task_sets]
      summary: Returns a task set (managers).
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskSet' } } }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateTaskSet
      tags: [task_sets]
      summary: Saves a task set (managers). A stale `version` gets 409.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/TaskSetUpdateInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskSet' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteTaskSet
      tags: [task_sets]
      summary: Archives a task set and ends its assignments (managers).
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: 'No content' }
        default: { $ref: '#/components/responses/Failure' }
  /task-sets/{id}/assignments:
    get:
      operationId: listAssignments
      tags: [task_sets]
      summary: Lists a set's current and future assignments in the caller's centres (managers).
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AssignmentList' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createAssignments
      tags: [task_sets]
      summary: Assigns a set to people or whole centres (managers).
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AssignmentInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AssignmentList' } }
        default: { $ref: '#/components/responses/Failure' }
  /assignments/{id}:
    delete:
      operationId: endAssignment
      tags: [task_sets]
      summary: Ends an assignment at once (managers).
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: 'No content' }
        default: { $ref: '#/components/responses/Failure' }
  /absences:
    get:
      operationId: listAbsences
      tags: [progress]
      summary: Lists a person's away dates or a centre's closed dates, latest first (managers).
      parameters:
        - { name: userId, in: query, schema: { type: string, format: uuid } }
        - { $ref: '#/components/parameters/CentreFilter' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AbsenceList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createAbsence
      tags: [progress]
      summary: Marks a person away or a centre closed (managers).
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AbsenceInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Absence' } } }
        default: { $ref: '#/components/responses/Failure' }
  /absences/{id}:
    delete:
      operationId: cancelAbsence
      tags: [progress]
      summary: Cancels an absence (managers).
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: 'No content' }
        default: { $ref: '#/components/responses/Failure' }
  /centres:
    get:
      operationId: listCentres
      tags: [centres]
      summary: Lists all of the caller's centres by name, inactive ones included.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CentreList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /centres/{id}/members:
    get:
      operationId: listCentreMembers
      tags: [users]
      summary: Lists all of a centre's active people by name (managers).
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /timezones:
    get:
      operationId: listTimezones
      tags: [timezones]
      summary: Lists the time zones that a centre can use.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TimezoneList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/centres:
    post:
      operationId: createCentre
      tags: [centres]
      summary: Creates a centre (admins).
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CentreInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Centre' } } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/centres/{id}:
    patch:
      operationId: updateCentre
      tags: [centres]
      summary: Edits a centre (admins).
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CentreUpdateInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Centre' } } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/users:
    get:
      operationId: listUsers
      tags: [users]
      summary: Lists users by name (admins).
      parameters:
        - { $ref: '#/components/parameters/Search' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/UserList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: inviteUser
      tags: [users]
      summary: Creates a login with a temporary password (admins).
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserInput' } } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/IssuedPassword' } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/users/{id}:
    get:
      operationId: getUser
      tags: [users]
      summary: Returns a user (admins).
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateUser
      tags: [users]
      summary: Edits, disables or enables a user (admins).
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UserUpdateInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/users/{id}/password-reset:
    post:
      operationId: resetUserPassword
      tags: [users]
      summary: Issues a temporary password and ends the user's sessions (admins).
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClientWrite' } } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/IssuedPassword' } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/deletion-requests:
    get:
      operationId: listDeletionRequests
      tags: [users]
      summary: Lists all open deletion requests, oldest first (admins).
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DeletionRequestList' } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/deletion-requests/{id}/complete:
    post:
      operationId: completeDeletionRequest
      tags: [users]
      summary: Erases the user's personal data (admins).
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClientWrite' } } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DeletionRequest' } }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    PhotoKey:
      name: photoKey
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string }
    Limit:
      name: limit
      in: query
      description: The page size. Defaults to 50.
      schema: { type: integer, minimum: 1, maximum: 200 }
    CentreFilter:
      name: centreId
      in: query
      description: Defaults to all of the caller's centres.
      schema: { type: string, format: uuid }
    DateFilter:
      name: date
      in: query
      description: Defaults to each centre's current date.
      schema: { $ref: '#/components/schemas/LocalDate' }
    Search:
      name: search
      in: query
      description: Text to find, ignoring case.
      schema: { type: string, maxLength: 254 }
  responses:
    Failure:
      description: An error.
      content: { application/json: { schema: { $ref: '#/components/schemas/ApiError' } } }
  schemas:
    LocalDate:
      type: string
      format: date
      description: A date in a centre's time zone.
      x-go-type: localdate.Date
      x-go-type-import: { path: walkround/server/internal/localdate }
    Weekdays:
      type: array
      description: ISO weekdays, 1 (Monday) to 7 (Sunday).
      maxItems: 7
      items: { type: integer, minimum: 1, maximum: 7 }
    ErrorCode:
      type: string
      enum:
        [
          invalid_input,
          body_too_large,
          invalid_credentials,
          temporary_password_expired,
          too_many_attempts,
          unauthenticated,
          access_removed,
          password_change_required,
          invalid_reset_code,
          forbidden,
          not_found,
          client_id_conflict,
          outside_task_date,
          photo_required,
          photo_missing,
          photo_removed,
          photo_too_large,
          photo_not_jpeg,
          photo_unreadable,
          photo_too_many_pixels,
          stale_status,
          invalid_transition,
          version_conflict,
          task_set_assigned_elsewhere,
          last_admin,
          centre_has_staff,
          unavailable,
          internal_error,
        ]
    FieldError:
      type: string
      description: Why a field was rejected.
      enum: [required, too_short, too_long, invalid, out_of_range, taken, incorrect, unchanged]
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: Technical English. Clients word errors by `code`.
        fields:
          type: object
          description: Rejected fields by path, such as `title` or `templates.3.title`.
          additionalProperties: { $ref: '#/components/schemas/FieldError' }
    Role:
      type: string
      enum: [staff, manager, admin]
    Area:
      type: string
      enum: [washrooms, pantry, common_areas, soft_services]
    TaskStatus:
      type: string
      enum: [pending, done]
    PhotoSource:
      type: string
      enum: [camera, library]
    PhotoSize:
      type: string
      enum: [full, thumbnail]
    AbsenceKind:
      type: string
      enum: [away, closed]
    IssueStatus:
      type: string
      enum: [raised, acknowledged, in_progress, resolved]
    IssueStatusFilter:
      type: string
      description: '`open` is every status except `resolved`.'
      enum: [open, raised, acknowledged, in_progress, resolved]
    IssueScope:
      type: string
      description: '`mine` is the issues raised by or assigned to the caller.'
      enum: [all, mine]
    IssueEventType:
      type: string
      enum: [raised, status_changed, assigned, update]
    ServiceCategory:
      type: string
      enum: [catering, cleaning, setup, other]
    RequestStatus:
      type: string
      enum: [open, done]
    AlertType:
      type: string
      enum:
        [
          issue_assigned,
          taskset_changed,
          checklist_overdue,
          issue_resolved,
          issue_raised,
          issue_status_changed,
          issue_updated,
          service_request_created,
          deletion_requested,
        ]
    AlertTargetType:
      type: string
      enum: [issue, task_set, checklist, service_request, deletion_request]
    EmployeeSort:
      type: string
      enum: [completion, name, centre, done, pending]
    SortOrder:
      type: string
      enum: [asc, desc]
    RecordType:
      type: string
      enum: [tasks, issues, visitors, service_requests]
    EventType:
      type: string
      description: The kind of data that changed. Equal to the tag of the operations that read it.
      enum: [tasks, progress, issues, visitors, service_requests, alerts, task_sets, centres, users]
    LiveEvent:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/EventType' }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    ClientWrite:
      type: object
      required: [clientId]
      properties:
        clientId: { type: string, format: uuid }
    CentreSummary:
      type: object
      required: [id, name, utcOffsetMinutes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        utcOffsetMinutes: { type: integer, description: "The centre's current offset from UTC." }
    User:
      type: object
      required:
        [
          id,
          orgId,
          role,
          displayName,
          email,
          centreIds,
          centres,
          active,
          mustChangePassword,
          invited,
        ]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string }
        email: { type: string }
        centreIds: { type: array, items: { type: string, format: uuid } }
        centres:
          type: array
          items: { $ref: '#/components/schemas/CentreSummary' }
          description: The centres in `centreIds`, by name.
        active: { type: boolean }
        mustChangePassword:
          type: boolean
          description: True until a temporary password is replaced.
        invited: { type: boolean, description: 'True until the user first sets a password.' }
        pushTokens:
          type: array
          items: { type: string }
          description: Present only in the caller's own record.
    LoginInput:
      type: object
      required: [organisationCode, email, password]
      properties:
        organisationCode: { type: string }
        email: { type: string }
        password: { type: string }
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    RefreshTokenInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string }
    PasswordResetInput:
      type: object
      required: [organisationCode, email]
      properties:
        organisationCode: { type: string }
        email: { type: string }
    PasswordResetConfirmationInput:
      type: object
      required: [organisationCode, email, code, newPassword]
      properties:
        organisationCode: { type: string }
        email: { type: string }
        code: { type: string }
        newPassword: { type: string }
    PasswordChangeInput:
      type: object
      required: [newPassword]
      properties:
        currentPassword:
          type: string
          description: Required unless the current password is temporary.
        newPassword: { type: string, description: '10 characters to 72 bytes.' }
    PushTokensInput:
      type: object
      required: [pushTokens]
      properties:
        pushTokens:
          type: array
          items: { type: string }
          description: Replaces the tokens of the calling session.
    DeletionRequest:
      type: object
      required: [id, userId, userName, userEmail, createdAt, status, completedAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        userName: { type: string }
        userEmail: { type: string }
        createdAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/RequestStatus' }
        completedAt: { type: string, format: date-time, nullable: true }
    DeletionRequestList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeletionRequest' } }
        nextCursor: { type: string, nullable: true }
    DailyTask:
      type: object
      required:
        [
          id,
          userId,
          userName,
          centreId,
          templateId,
          date,
          area,
          title,
          instructions,
          photoRequired,
          sortOrder,
          status,
          completedAt,
          receivedAt,
          lastActionAt,
          photoKey,
          photoSource,
          photoAttachedAt,
          photoRemoved,
          clientId,
          version,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        userName: { type: string }
        centreId: { type: string, format: uuid }
        templateId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/LocalDate' }
        area: { $ref: '#/components/schemas/Area' }
        title: { type: string }
        instructions: { type: string }
        photoRequired: { type: boolean }
        sortOrder: { type: integer }
        status: { $ref: '#/components/schemas/TaskStatus' }
        completedAt: { type: string, format: date-time, nullable: true }
        receivedAt:
          type: string
          format: date-time
          nullable: true
          description: When the server received the completion.
        lastActionAt:
          type: string
          format: date-time
          nullable: true
          description: The action time of the latest completion, undo or photo. A new action must be later.
        photoKey: { type: string, format: uuid, nullable: true }
        photoSource: { allOf: [{ $ref: '#/components/schemas/PhotoSource' }], nullable: true }
        photoAttachedAt: { type: string, format: date-time, nullable: true }
        photoRemoved: { type: boolean }
        clientId:
          type: string
          format: uuid
          nullable: true
          description: The action that set the current status.
        version: { type: integer, description: 'Increases with every change.' }
    TaskDay:
      type: object
      required: [date, startsAt, endsAt, centreId, centreName, absenceKind, tasks]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        centreId: { type: string, format: uuid }
        centreName: { type: string }
        absenceKind: { allOf: [{ $ref: '#/components/schemas/AbsenceKind' }], nullable: true }
        tasks:
          type: array
          items: { $ref: '#/components/schemas/DailyTask' }
          description: In checklist order. Pending tasks on an absence date are left out.
    Checklist:
      type: object
      required: [days, hasAssignments]
      properties:
        days:
          type: array
          items: { $ref: '#/components/schemas/TaskDay' }
          description: Today, then the next working day within 7 days if there is one.
        hasAssignments:
          type: boolean
          description: Whether any current or future assignment covers the caller.
    TaskCompletionInput:
      type: object
      required: [clientId, completedAt]
      properties:
        clientId: { type: string, format: uuid }
        completedAt: { type: string, format: date-time }
        photoKey: { type: string, format: uuid }
    TaskUndoInput:
      type: object
      required: [clientId, undoneAt]
      properties:
        clientId: { type: string, format: uuid }
        undoneAt: { type: string, format: date-time }
    TaskPhotoInput:
      type: object
      required: [clientId, attachedAt, photoKey]
      properties:
        clientId: { type: string, format: uuid }
        attachedAt: { type: string, format: date-time }
        photoKey: { type: string, format: uuid }
    PhotoUploadInput:
      type: object
      required: [clientId, photoSource, file]
      properties:
        clientId: { type: string, format: uuid, description: 'Becomes the photoKey.' }
        photoSource: { $ref: '#/components/schemas/PhotoSource' }
        file:
          type: string
          format: binary
          description: A JPEG of at most 5 MB and 2048 px a side.
    UploadedPhoto:
      type: object
      required: [photoKey]
      properties:
        photoKey: { type: string, format: uuid }
    IssueEvent:
      type: object
      required:
        [
          id,
          issueId,
          type,
          fromStatus,
          toStatus,
          byUserId,
          byUserName,
          at,
          note,
          photoKey,
          photoSource,
          photoRemoved,
          assigneeName,
        ]
      properties:
        id: { type: string, format: uuid }
        issueId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/IssueEventType' }
        fromStatus: { allOf: [{ $ref: '#/components/schemas/IssueStatus' }], nullable: true }
        toStatus: { $ref: '#/components/schemas/IssueStatus' }
        byUserId: { type: string, format: uuid }
        byUserName: { type: string }
        at: { type: string, format: date-time }
        note: { type: string }
        photoKey: { type: string, format: uuid, nullable: true }
        photoSource: { allOf: [{ $ref: '#/components/schemas/PhotoSource' }], nullable: true }
        photoRemoved: { type: boolean }
        assigneeName:
          type: string
          nullable: true
          description: 'For `assigned`: the new assignee, or null when unassigned.'
    Issue:
      type: object
      required:
        [
          id,
          orgId,
          centreId,
          centreName,
          area,
          title,
          note,
          photoKey,
          photoSource,
          photoRemoved,
          status,
          raisedBy,
          raisedByName,
          raisedAt,
          assigneeId,
          assigneeName,
          resolutionNote,
          resolvedAt,
          version,
          allowedTransitions,
          canAddUpdate,
        ]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        centreId: { type: string, format: uuid }
        centreName: { type: string }
        area: { $ref: '#/components/schemas/Area' }
        title: { type: string }
        note: { type: string }
        photoKey: { type: string, format: uuid, nullable: true }
        photoSource: { allOf: [{ $ref: '#/components/schemas/PhotoSource' }], nullable: true }
        photoRemoved: { type: boolean }
        status: { $ref: '#/components/schemas/IssueStatus' }
        raisedBy: { type: string, format: uuid }
        raisedByName: { type: string }
        raisedAt: { type: string, format: date-time }
        assigneeId: { type: string, format: uuid, nullable: true }
        assigneeName: { type: string, nullable: true }
        resolutionNote: { type: string, nullable: true }
        resolvedAt: { type: string, format: date-time, nullable: true }
        version: { type: integer, description: 'Increases with every change and event.' }
        allowedTransitions:
          type: array
          items: { $ref: '#/components/schemas/IssueStatus' }
          description: The statuses that the caller may set, next step first.
        canAddUpdate: { type: boolean }
        events:
          type: array
          items: { $ref: '#/components/schemas/IssueEvent' }
          description: Oldest first. Absent in lists.
    IssueStatusCounts:
      type: object
      required: [raised, acknowledged, in_progress, resolved]
      properties:
        raised: { type: integer }
        acknowledged: { type: integer }
        in_progress: { type: integer }
        resolved: { type: integer }
    IssueList:
      type: object
      required: [items, nextCursor, statusCounts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Issue' } }
        nextCursor: { type: string, nullable: true }
        statusCounts:
          allOf: [{ $ref: '#/components/schemas/IssueStatusCounts' }]
          description: Counts for the centre and scope filters, whatever the status filter.
    IssueInput:
      type: object
      required: [clientId, centreId, area, title, raisedAt]
      properties:
        clientId: { type: string, format: uuid }
        centreId: { type: string, format: uuid }
        area: { $ref: '#/components/schemas/Area' }
        title: { type: string }
        note: { type: string }
        photoKey: { type: string, format: uuid }
        raisedAt: { type: string, format: date-time }
    IssueTransitionInput:
      type: object
      required: [clientId, fromStatus, toStatus]
      properties:
        clientId: { type: string, format: uuid }
        fromStatus: { $ref: '#/components/schemas/IssueStatus' }
        toStatus: { $ref: '#/components/schemas/IssueStatus' }
        resolutionNote:
          type: string
          description: Required to resolve. Kept as the event note for any status.
        photoKey: { type: string, format: uuid }
    IssueAssigneeInput:
      type: object
      required: [clientId, assigneeId]
      properties:
        clientId: { type: string, format: uuid }
        assigneeId: { type: string, format: uuid, nullable: true }
    IssueUpdateInput:
      type: object
      required: [clientId, note, postedAt]
      properties:
        clientId: { type: string, format: uuid, description: "Becomes the event's id." }
        note: { type: string }
        photoKey: { type: string, format: uuid }
        postedAt: { type: string, format: date-time }
    Visitor:
      type: object
      required:
        [
          id,
          centreId,
          centreName,
          name,
          company,
          host,
          purpose,
          date,
          timeIn,
          timeOut,
          loggedBy,
          version,
        ]
      properties:
        id: { type: string, format: uuid }
        centreId: { type: string, format: uuid }
        centreName: { type: string }
        name: { type: string }
        company: { type: string }
        host: { type: string }
        purpose: { type: string }
        date:
          allOf: [{ $ref: '#/components/schemas/LocalDate' }]
          description: The centre date of `timeIn`.
        timeIn: { type: string, format: date-time }
        timeOut: { type: string, format: date-time, nullable: true }
        loggedBy: { type: string, format: uuid }
        version: { type: integer }
    VisitorList:
      type: object
      required: [items, nextCursor, onSiteCount, dayCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Visitor' } }
        nextCursor: { type: string, nullable: true }
        onSiteCount: { type: integer }
        dayCount: { type: integer, description: 'Visitors who arrived on the listed date.' }
    VisitorInput:
      type: object
      required: [clientId, centreId, name, timeIn]
      properties:
        clientId: { type: string, format: uuid }
        centreId: { type: string, format: uuid }
        name: { type: string }
        company: { type: string }
        host: { type: string }
        purpose: { type: string }
        timeIn: { type: string, format: date-time }
    VisitorCheckOutInput:
      type: object
      required: [clientId, timeOut]
      properties:
        clientId: { type: string, format: uuid }
        timeOut: { type: string, format: date-time }
    ServiceRequest:
      type: object
      required:
        [
          id,
          centreId,
          centreName,
          requester,
          category,
          description,
          status,
          createdBy,
          createdAt,
          doneAt,
          changedAt,
          version,
        ]
      properties:
        id: { type: string, format: uuid }
        centreId: { type: string, format: uuid }
        centreName: { type: string }
        requester: { type: string }
        category: { $ref: '#/components/schemas/ServiceCategory' }
        description: { type: string }
        status: { $ref: '#/components/schemas/RequestStatus' }
        createdBy: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        doneAt: { type: string, format: date-time, nullable: true }
        changedAt:
          type: string
          format: date-time
          description: The action time of the current status.
        version: { type: integer }
    RequestStatusCounts:
      type: object
      required: [open, done]
      properties:
        open: { type: integer }
        done: { type: integer }
    ServiceRequestList:
      type: object
      required: [items, nextCursor, statusCounts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ServiceRequest' } }
        nextCursor: { type: string, nullable: true }
        statusCounts: { $ref: '#/components/schemas/RequestStatusCounts' }
    ServiceRequestInput:
      type: object
      required: [clientId, centreId, requester, category, description, createdAt]
      properties:
        clientId: { type: string, format: uuid }
        centreId: { type: string, format: uuid }
        requester: { type: string }
        category: { $ref: '#/components/schemas/ServiceCategory' }
        description: { type: string }
        createdAt: { type: string, format: date-time }
    ServiceRequestStatusInput:
      type: object
      required: [clientId, status, changedAt]
      properties:
        clientId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/RequestStatus' }
        changedAt: { type: string, format: date-time }
    Alert:
      type: object
      required:
        [
          id,
          userId,
          type,
          targetType,
          targetId,
          createdAt,
          read,
          subject,
          note,
          issueStatus,
          date,
          doneCount,
          totalCount,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/AlertType' }
        targetType: { $ref: '#/components/schemas/AlertTargetType' }
        targetId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        read: { type: boolean }
        subject:
          type: string
          nullable: true
          description: The target's current title, name or description. Null when it has none, is gone or is out of scope.
        note: { type: string, nullable: true, description: 'The note of the issue event.' }
        issueStatus:
          allOf: [{ $ref: '#/components/schemas/IssueStatus' }]
          nullable: true
          description: The status after the issue event.
        date:
          allOf: [{ $ref: '#/components/schemas/LocalDate' }]
          nullable: true
          description: For `checklist_overdue`, as are the counts.
        doneCount: { type: integer, nullable: true }
        totalCount: { type: integer, nullable: true }
    AlertList:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        nextCursor: { type: string, nullable: true }
        unreadCount: { type: integer }
    AlertsReadInput:
      type: object
      required: [clientId]
      properties:
        clientId: { type: string, format: uuid }
        alertIds:
          type: array
          items: { type: string, format: uuid }
          description: Absent to mark all as read.
    UnreadCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
    CentreProgress:
      type: object
      required:
        [
          id,
          name,
          date,
          doneCount,
          totalCount,
          completionPercent,
          onTrackThreshold,
          onTrack,
          closed,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        date: { $ref: '#/components/schemas/LocalDate' }
        doneCount: { type: integer }
        totalCount: { type: integer }
        completionPercent:
          type: integer
          minimum: 0
          maximum: 100
          nullable: true
          description: Null when `totalCount` is 0.
        onTrackThreshold: { type: integer, minimum: 0, maximum: 100 }
        onTrack: { type: boolean }
        closed: { type: boolean }
    AreaProgress:
      type: object
      required: [area, doneCount, totalCount, completionPercent]
      properties:
        area: { $ref: '#/components/schemas/Area' }
        doneCount: { type: integer }
        totalCount: { type: integer }
        completionPercent:
          type: integer
          minimum: 0
          maximum: 100
          nullable: true
          description: Null when `totalCount` is 0.
    SetupProgress:
      type: object
      required: [hasCentre, hasStaff, hasAssignment]
      properties:
        hasCentre: { type: boolean }
        hasStaff: { type: boolean }
        hasAssignment: { type: boolean }
    Dashboard:
      type: object
      required:
        [
          doneCount,
          totalCount,
          completionPercent,
          onTrackCount,
          centreCount,
          openIssueCount,
          centres,
          areas,
          setup,
        ]
      properties:
        doneCount: { type: integer }
        totalCount: { type: integer }
        completionPercent:
          type: integer
          minimum: 0
          maximum: 100
          nullable: true
          description: Null when `totalCount` is 0.
        onTrackCount: { type: integer }
        centreCount: { type: integer, description: 'Centres with at least one task.' }
        openIssueCount: { type: integer }
        centres:
          type: array
          items: { $ref: '#/components/schemas/CentreProgress' }
          description: Lowest first, then centres with no tasks.
        areas:
          type: array
          items: { $ref: '#/components/schemas/AreaProgress' }
          description: Empty unless exactly one centre is in view.
        setup:
          allOf: [{ $ref: '#/components/schemas/SetupProgress' }]
          description: Which first steps are done in the caller's centres.
    EmployeeProgress:
      type: object
      required:
        [
          id,
          displayName,
          centreId,
          centreName,
          date,
          doneCount,
          totalCount,
          completionPercent,
          pendingCount,
          absenceKind,
        ]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        centreId: { type: string, format: uuid }
        centreName: { type: string }
        date: { $ref: '#/components/schemas/LocalDate' }
        doneCount: { type: integer }
        totalCount: { type: integer }
        completionPercent:
          type: integer
          minimum: 0
          maximum: 100
          nullable: true
          description: Null when `totalCount` is 0.
        pendingCount: { type: integer }
        absenceKind: { allOf: [{ $ref: '#/components/schemas/AbsenceKind' }], nullable: true }
    EmployeeList:
      type: object
      required: [items, nextCursor, workingCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EmployeeProgress' } }
        nextCursor: { type: string, nullable: true }
        workingCount:
          type: integer
          description: People with at least one task, whatever the search.
    EmployeeTasks:
      type: object
      required: [employee, today, tasks]
      properties:
        employee: { $ref: '#/components/schemas/EmployeeProgress' }
        today:
          allOf: [{ $ref: '#/components/schemas/LocalDate' }]
          description: The current date at the employee's centre.
        tasks: { type: array, items: { $ref: '#/components/schemas/DailyTask' } }
    DayProgress:
      type: object
      required: [date, doneCount, totalCount, completionPercent]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        doneCount: { type: integer }
        totalCount: { type: integer }
        completionPercent:
          type: integer
          minimum: 0
          maximum: 100
          nullable: true
          description: Null when `totalCount` is 0.
    MissedTask:
      type: object
      required: [templateId, title, area, missedCount, totalCount]
      properties:
        templateId: { type: string, format: uuid }
        title: { type: string }
        area: { $ref: '#/components/schemas/Area' }
        missedCount: { type: integer }
        totalCount: { type: integer }
    ReportSummary:
      type: object
      required:
        [
          startDate,
          endDate,
          doneCount,
          totalCount,
          completionPercent,
          onTrackThreshold,
          days,
          mostMissedTasks,
          resolvedIssueCount,
          medianResolutionMinutes,
        ]
      properties:
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
        doneCount: { type: integer }
        totalCount: { type: integer }
        completionPercent:
          type: integer
          minimum: 0
          maximum: 100
          nullable: true
          description: Null when `totalCount` is 0.
        onTrackThreshold:
          type: integer
          minimum: 0
          maximum: 100
          nullable: true
          description: Null unless all the centres share it.
        days:
          type: array
          items: { $ref: '#/components/schemas/DayProgress' }
          description: Every date of the range.
        mostMissedTasks: { type: array, items: { $ref: '#/components/schemas/MissedTask' } }
        resolvedIssueCount: { type: integer }
        medianResolutionMinutes: { type: integer, nullable: true }
    TaskTemplate:
      type: object
      required: [id, taskSetId, area, title, instructions, photoRequired, sortOrder]
      properties:
        id: { type: string, format: uuid }
        taskSetId: { type: string, format: uuid }
        area: { $ref: '#/components/schemas/Area' }
        title: { type: string }
        instructions: { type: string }
        photoRequired: { type: boolean }
        sortOrder: { type: integer }
    TaskSet:
      type: object
      required: [id, orgId, name, version, updatedAt, canEdit, templates]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
        canEdit: { type: boolean }
        templates: { type: array, items: { $ref: '#/components/schemas/TaskTemplate' } }
    AreaCount:
      type: object
      required: [area, taskCount]
      properties:
        area: { $ref: '#/components/schemas/Area' }
        taskCount: { type: integer }
    TaskSetSummary:
      type: object
      required:
        [
          id,
          name,
          version,
          updatedAt,
          canEdit,
          taskCount,
          areaCounts,
          wholeCentreCount,
          personCount,
          weekdays,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
        canEdit: { type: boolean }
        taskCount: { type: integer }
        areaCounts: { type: array, items: { $ref: '#/components/schemas/AreaCount' } }
        wholeCentreCount:
          type: integer
          description: Centres in the caller's scope with a current whole-centre assignment.
        personCount:
          type: integer
          description: People in the caller's scope with a current personal assignment.
        weekdays:
          allOf: [{ $ref: '#/components/schemas/Weekdays' }]
          description: The union over those assignments.
    TaskSetList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TaskSetSummary' } }
        nextCursor: { type: string, nullable: true }
    TaskTemplateInput:
      type: object
      required: [area, title, photoRequired]
      properties:
        id:
          type: string
          format: uuid
          description: An id of this set keeps that template. Any other value, or none, creates one.
        area: { $ref: '#/components/schemas/Area' }
        title: { type: string }
        instructions: { type: string }
        photoRequired: { type: boolean }
    TaskSetInput:
      type: object
      required: [clientId, name, templates]
      properties:
        clientId: { type: string, format: uuid }
        name: { type: string }
        templates:
          type: array
          items: { $ref: '#/components/schemas/TaskTemplateInput' }
          description: 1 to 200, in checklist order.
    TaskSetUpdateInput:
      type: object
      required: [clientId, version, name, templates]
      properties:
        clientId: { type: string, format: uuid }
        version: { type: integer, description: 'The version that was edited.' }
        name: { type: string }
        templates: { type: array, items: { $ref: '#/components/schemas/TaskTemplateInput' } }
    Assignment:
      type: object
      required:
        [id, taskSetId, userId, userName, centreId, centreName, weekdays, startDate, endDate]
      properties:
        id: { type: string, format: uuid }
        taskSetId: { type: string, format: uuid }
        userId:
          type: string
          format: uuid
          nullable: true
          description: Null for a whole centre.
        userName: { type: string, nullable: true }
        centreId: { type: string, format: uuid }
        centreName: { type: string }
        weekdays: { $ref: '#/components/schemas/Weekdays' }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { allOf: [{ $ref: '#/components/schemas/LocalDate' }], nullable: true }
    AssignmentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Assignment' } }
        nextCursor: { type: string, nullable: true }
    AssignmentInput:
      type: object
      required: [clientId]
      properties:
        clientId: { type: string, format: uuid }
        centreId:
          type: string
          format: uuid
          description: Required unless `centreIds` is given.
        centreIds:
          type: array
          items: { type: string, format: uuid }
          description: Assigns to several whole centres.
        userIds:
          type: array
          items: { type: string, format: uuid }
          description: Staff of `centreId`. Absent for the whole centre.
        weekdays: { $ref: '#/components/schemas/Weekdays' }
        startDate:
          allOf: [{ $ref: '#/components/schemas/LocalDate' }]
          description: Defaults to each centre's current date.
        endDate: { $ref: '#/components/schemas/LocalDate' }
    Absence:
      type: object
      required:
        [id, kind, centreId, userId, startDate, endDate, createdBy, createdByName, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AbsenceKind' }
        centreId: { type: string, format: uuid, nullable: true }
        userId: { type: string, format: uuid, nullable: true }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
        createdBy: { type: string, format: uuid }
        createdByName: { type: string }
        createdAt: { type: string, format: date-time }
    AbsenceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Absence' } }
        nextCursor: { type: string, nullable: true }
    AbsenceInput:
      type: object
      required: [clientId, startDate, endDate]
      properties:
        clientId: { type: string, format: uuid }
        userId:
          type: string
          format: uuid
          description: Marks a person away. Give this or `centreId`.
        centreId: { type: string, format: uuid, description: 'Marks a centre closed.' }
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
    Centre:
      type: object
      required:
        [id, orgId, name, timezone, utcOffsetMinutes, today, onTrackThreshold, active, staffCount]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        timezone: { type: string }
        utcOffsetMinutes: { type: integer }
        today: { $ref: '#/components/schemas/LocalDate' }
        onTrackThreshold: { type: integer, minimum: 0, maximum: 100 }
        active: { type: boolean }
        staffCount: { type: integer, description: 'Active staff.' }
    CentreList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Centre' } }
        nextCursor: { type: string, nullable: true }
    Member:
      type: object
      required: [id, displayName, role]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
    MemberList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string, nullable: true }
    Timezone:
      type: object
      required: [name, country, utcOffsetMinutes]
      properties:
        name: { type: string }
        country: { type: string, description: In English. Empty for UTC. }
        utcOffsetMinutes: { type: integer }
    TimezoneList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Timezone' } }
        nextCursor: { type: string, nullable: true }
    CentreInput:
      type: object
      required: [clientId, name, timezone]
      properties:
        clientId: { type: string, format: uuid }
        name: { type: string }
        timezone: { type: string }
        onTrackThreshold: { type: integer, minimum: 0, maximum: 100 }
    CentreUpdateInput:
      type: object
      required: [clientId]
      properties:
        clientId: { type: string, format: uuid }
        name: { type: string }
        timezone: { type: string }
        onTrackThreshold: { type: integer, minimum: 0, maximum: 100 }
        active: { type: boolean }
    UserList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/User' } }
        nextCursor: { type: string, nullable: true }
    UserInput:
      type: object
      required: [clientId, displayName, email, role, centreIds]
      properties:
        clientId: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        centreIds: { type: array, items: { type: string, format: uuid } }
        taskSetIds:
          type: array
          items: { type: string, format: uuid }
          description: Task sets to assign to a staff member.
        weekdays: { $ref: '#/components/schemas/Weekdays' }
    UserUpdateInput:
      type: object
      required: [clientId]
      properties:
        clientId: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        centreIds: { type: array, items: { type: string, format: uuid } }
        active: { type: boolean }
    IssuedPassword:
      type: object
      required: [user, temporaryPassword, organisationCode, emailQueued]
      properties:
        user: { $ref: '#/components/schemas/User' }
        temporaryPassword:
          type: string
          nullable: true
          description: Valid for 7 days. Null when a replay finds that the user has set a password.
        organisationCode: { type: string }
        emailQueued: { type: boolean }
