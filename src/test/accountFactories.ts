export const buildDeletionRequest = (overrides = {}) => ({
  id: 'request-1',
  userId: 'user-1',
  userName: 'Asha Nair',
  userEmail: 'asha@northwind.example',
  createdAt: '2027-01-11T09:00:00+05:30',
  status: 'open',
  completedAt: null,
  ...overrides,
});
