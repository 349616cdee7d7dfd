import { randomUUID } from 'node:crypto';

/** The time at which every test starts. */
export const testNow = '2027-01-11T11:24:00+05:30';
export const testDate = '2027-01-11';

const centreFields = { centreId: 'centre-1', centreName: 'Harbour Point' };
const noPhoto = { photoKey: null, photoSource: null, photoRemoved: false };

export const buildCentre = (overrides = {}) => ({
  id: 'centre-1',
  orgId: 'org-1',
  name: 'Harbour Point',
  timezone: 'Asia/Kolkata',
  utcOffsetMinutes: 330,
  today: testDate,
  onTrackThreshold: 80,
  active: true,
  staffCount: 4,
  ...overrides,
});

export function buildUser({ centres = [buildCentre()], ...overrides } = {}) {
  return {
    id: 'user-1',
    orgId: 'org-1',
    role: 'staff',
    displayName: 'Asha Nair',
    email: 'asha@northwind.example',
    centreIds: centres.map(({ id }) => id),
    centres: centres.map(({ id, name, utcOffsetMinutes }) => ({ id, name, utcOffsetMinutes })),
    active: true,
    mustChangePassword: false,
    invited: false,
    ...overrides,
  };
}

export const buildManager = (overrides = {}) =>
  buildUser({
    id: 'manager-1',
    role: 'manager',
    displayName: 'Meera Shah',
    email: 'meera@northwind.example',
    centres: [buildCentre(), buildCentre({ id: 'centre-2', name: 'Lakeside Tower' })],
    ...overrides,
  });

export const buildAdmin = (overrides = {}) =>
  buildManager({
    id: 'admin-1',
    role: 'admin',
    displayName: 'Anita Rao',
    email: 'anita@northwind.example',
    ...overrides,
  });

export const buildDailyTask = (overrides = {}) => ({
  id: randomUUID(),
  userId: 'user-1',
  userName: 'Asha Nair',
  centreId: 'centre-1',
  templateId: randomUUID(),
  date: testDate,
  area: 'washrooms',
  title: 'Clean basins and mirrors',
  instructions: '',
  photoRequired: false,
  sortOrder: 0,
  status: 'pending',
  completedAt: null,
  receivedAt: null,
  lastActionAt: null,
  ...noPhoto,
  photoAttachedAt: null,
  clientId: null,
  version: 1,
  ...overrides,
});

export const buildTaskDay = (overrides = {}) => ({
  date: testDate,
  startsAt: '2027-01-11T00:00:00+05:30',
  endsAt: '2027-01-12T00:00:00+05:30',
  ...centreFields,
  absenceKind: null,
  tasks: [],
  ...overrides,
});

export const buildChecklist = (tasks = [], overrides = {}) => ({
  days: [buildTaskDay({ tasks })],
  hasAssignments: true,
  ...overrides,
});

export const buildIssue = (overrides = {}) => ({
  id: randomUUID(),
  orgId: 'org-1',
  ...centreFields,
  area: 'washrooms',
  title: 'Leak under the left basin',
  note: '',
  ...noPhoto,
  status: 'raised',
  raisedBy: 'user-1',
  raisedByName: 'Asha Nair',
  raisedAt: '2027-01-11T09:00:00+05:30',
  assigneeId: null,
  assigneeName: null,
  resolutionNote: null,
  resolvedAt: null,
  version: 1,
  allowedTransitions: [],
  canAddUpdate: true,
  ...overrides,
});

export const buildVisitor = (overrides = {}) => ({
  id: randomUUID(),
  ...centreFields,
  name: 'Daniel Okafor',
  company: '',
  host: '',
  purpose: '',
  date: testDate,
  timeIn: '2027-01-11T09:00:00+05:30',
  timeOut: null,
  loggedBy: 'user-1',
  version: 1,
  ...overrides,
});

export const buildServiceRequest = (overrides = {}) => ({
  id: randomUUID(),
  ...centreFields,
  requester: 'Priya Menon',
  category: 'catering',
  description: 'Tea for eight in the board room',
  status: 'open',
  createdBy: 'user-1',
  createdAt: '2027-01-11T09:00:00+05:30',
  doneAt: null,
  changedAt: '2027-01-11T09:00:00+05:30',
  version: 1,
  ...overrides,
});

export const buildPage = (items = [], overrides = {}) => ({
  items,
  nextCursor: null,
  ...overrides,
});
