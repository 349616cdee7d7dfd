import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AddServiceRequestScreen } from '@/screens/common/AddServiceRequestScreen';
import { ServiceRequestsScreen } from '@/screens/common/ServiceRequestsScreen';
import { advanceTime, buildPage, buildServiceRequest, renderScreen } from '@/test';
import { createFakeRecords } from '@/test/fakeRecords';
import { pressControl } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

const openRequest = buildServiceRequest({ description: 'Tea for eight' });
const doneRequest = buildServiceRequest({
  description: 'Coffee spill',
  status: 'done',
  doneAt: '2027-01-11T09:30:00+05:30',
});
const bothRequests = buildPage([openRequest, doneRequest], { statusCounts: { open: 1, done: 1 } });
const noRequests = buildPage([], { statusCounts: { open: 0, done: 0 } });

async function renderRequests(listHandler, options = {}) {
  const app = await renderScreen(ServiceRequestsScreen, {
    screens: { AddServiceRequest: AddServiceRequestScreen },
    routes: { 'GET /service-requests': listHandler },
    ...options,
  });
  return Object.assign(app, { records: createFakeRecords(app.network) });
}

async function chooseCategory(category) {
  if (Platform.OS === 'ios') await pressControl(/Category/);
  fireEvent(screen.getByLabelText('Category'), 'valueChange', category);
  if (Platform.OS === 'ios') await pressControl('Done');
}

it('shows the empty state', async () => {
  await renderRequests(noRequests);

  expect(screen.getByText('No service requests yet.')).toBeOnTheScreen();
});

it('filters by status offline', async () => {
  const app = await renderRequests(bothRequests);
  await app.setOnline(false);

  await pressControl('Done 1', 'radio');

  expect(screen.getByText('Priya Menon · done 09:30')).toBeOnTheScreen();
  expect(screen.queryByText('Tea for eight')).toBeNull();
});

it('loads done requests when open ones fill the first page', async () => {
  const statusCounts = { open: 80, done: 1 };
  await renderRequests(({ query }) => {
    if (query.status === 'done') return buildPage([doneRequest], { statusCounts });
    return buildPage([openRequest], { statusCounts, nextCursor: query.cursor ? null : 'next' });
  });

  await pressControl('Done 1', 'radio');

  expect(screen.getByText('Coffee spill')).toBeOnTheScreen();
});

it('keeps a queued change in the open count under the done filter of a long list', async () => {
  const statusCounts = { open: 80, done: 1 };
  const app = await renderRequests(({ query }) => {
    if (query.status === 'done') return buildPage([doneRequest], { statusCounts });
    return buildPage([openRequest], { statusCounts, nextCursor: query.cursor ? null : 'next' });
  });
  await app.setOnline(false);
  await pressControl('Mark done: Tea for eight');

  await pressControl('Done 2', 'radio');

  expect(screen.getByRole('radio', { name: 'Open 79' })).toBeOnTheScreen();
});

it('counts a request as done while the change is queued', async () => {
  const app = await renderRequests(bothRequests);
  await app.setOnline(false);

  await pressControl('Mark done: Tea for eight');

  expect(screen.getByRole('radio', { name: 'Open 0' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Done 2' })).toBeOnTheScreen();
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
});

it('does not reopen a request on a double tap', async () => {
  const app = await renderRequests(bothRequests);

  await pressControl('Mark done: Tea for eight');
  await pressControl(/^Reopen: Tea for eight/);

  expect(app.records.appliedWrites).toMatchObject([{ status: 'done' }]);
});

it('reopens a done request', async () => {
  const app = await renderRequests(bothRequests);

  await pressControl('Reopen: Coffee spill');

  expect(app.records.appliedWrites).toMatchObject([{ recordId: doneRequest.id, status: 'open' }]);
});

it('names every missing field', async () => {
  await renderRequests(noRequests);
  await pressControl('Add request');

  await pressControl('Save request');

  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
  expect(screen.getByText('Enter who asked for this.')).toBeOnTheScreen();
  expect(screen.getByText('Describe what is needed.')).toBeOnTheScreen();
});

it('adds a request and lists it, also from the Done filter', async () => {
  const app = await renderRequests(noRequests);
  await pressControl('Done 0', 'radio');
  await pressControl('Add request');
  await chooseCategory('setup');
  fireEvent.changeText(screen.getByLabelText('Requester'), 'Arjun Bose');
  fireEvent.changeText(screen.getByLabelText('Description'), '20 chairs');

  await pressControl('Save request');

  expect(screen.getByText('20 chairs')).toBeOnTheScreen();
  expect(app.records.appliedWrites).toMatchObject([{ category: 'setup', requester: 'Arjun Bose' }]);
});

it('says so when the request of an alert no longer exists', async () => {
  await renderRequests(noRequests, { params: { requestId: 'missing' } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('keeps the open count on the tab current', async () => {
  const app = await renderApp({ routes: { 'GET /service-requests': noRequests } });

  app.network.on('GET /service-requests', bothRequests);
  app.events.emit('service_requests');
  await advanceTime(1500);

  expect(screen.getByRole('tab', { name: 'Requests, 1 open' })).toBeOnTheScreen();
});

it('forgets the category of a form that was closed without text', async () => {
  await renderRequests(noRequests);
  await pressControl('Add request');
  await chooseCategory('cleaning');
  await pressControl('Close');

  await pressControl('Add request');
  await pressControl('Save request');

  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
});
