import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { selectOutboxItems } from '@/features/outbox';
import { AddVisitorScreen } from '@/screens/common/AddVisitorScreen';
import { VisitorsScreen } from '@/screens/common/VisitorsScreen';
import {
  advanceTime,
  buildManager,
  buildPage,
  buildVisitor,
  renderScreen,
  replyLost,
} from '@/test';
import { createFakeRecords } from '@/test/fakeRecords';
import { pressControl } from '@/test/formActions';

const buildEarlierVisitor = () =>
  buildVisitor({ name: 'Tom Baker', date: '2027-01-10', timeIn: '2027-01-10T16:00:00+05:30' });

async function renderVisitors(visitors = [], options = {}) {
  const app = await renderScreen(VisitorsScreen, {
    screens: { AddVisitor: AddVisitorScreen },
    routes: { 'GET /visitors': buildPage(visitors, { onSiteCount: 0, dayCount: 0 }) },
    ...options,
  });
  return Object.assign(app, { records: createFakeRecords(app.network) });
}

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function addVisitor(name) {
  await pressControl('Add visitor');
  typeText('Name', name);
  await pressControl('Check in');
}

it('shows the empty state', async () => {
  await renderVisitors();

  expect(screen.getByText('No visitors logged today.')).toBeOnTheScreen();
});

it('counts and lists a visitor who is added offline', async () => {
  const app = await renderVisitors([buildEarlierVisitor()]);
  await app.setOnline(false);

  await addVisitor(' Sara Lindqvist ');

  expect(screen.getByText('Sara Lindqvist')).toBeOnTheScreen();
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  expect(screen.getByText('2 on site · 1 today')).toBeOnTheScreen();
});

it('sends three visitors once each after a lost reply and an expired token', async () => {
  const app = await renderVisitors();
  await app.setOnline(false);
  for (const name of ['Sara', 'Daniel', 'Tom']) await addVisitor(name);
  app.network.once('POST /visitors', (request) => {
    app.records.handlers['POST /visitors'](request);
    app.accounts.expireAccessTokens();
    return replyLost();
  });

  await app.setOnline(true);
  await advanceTime(60_000);

  expect(app.network.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(app.records.appliedWrites.map(({ name }) => name).sort()).toEqual([
    'Daniel',
    'Sara',
    'Tom',
  ]);
  expect(app.select(selectOutboxItems)).toEqual([]);
});

it('opens the form with the name focused, and submits once from the keyboard', async () => {
  const app = await renderVisitors();
  await pressControl('Add visitor');
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
  typeText('Name', 'Sara');

  fireEvent(screen.getByLabelText('Purpose'), 'submitEditing');
  fireEvent(screen.getByLabelText('Purpose'), 'submitEditing');
  await advanceTime();

  expect(app.records.appliedWrites).toMatchObject([{ name: 'Sara', centreId: 'centre-1' }]);
});

it('shows each error beside its field and keeps the text', async () => {
  await renderVisitors();
  await pressControl('Add visitor');
  typeText('Company', 'a'.repeat(81));

  await pressControl('Check in');

  expect(screen.getByText("Enter the visitor's name.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Company')).toHaveProp(
    'accessibilityHint',
    expect.stringMatching(/80/),
  );
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('a'.repeat(81));
});

it('restores a draft after a restart, and asks before discarding it', async () => {
  const app = await renderVisitors();
  await pressControl('Add visitor');
  typeText('Name', 'Sara');

  await app.restart();
  await pressControl('Add visitor');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sara');
  await pressControl('Close');
  await pressControl('Discard');
  await pressControl('Add visitor');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it('checks out in one tap, and moves the card only after a moment', async () => {
  const app = await renderVisitors([buildVisitor()]);
  await app.setOnline(false);

  await pressControl('Check out Daniel Okafor');
  expect(screen.getByText('09:00 to 11:24')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check out Daniel Okafor' })).toBeDisabled();

  await advanceTime(2000);
  expect(screen.getByRole('heading', { name: 'Checked out' })).toBeOnTheScreen();
});

it('asks when a visitor from an earlier day left', async () => {
  const app = await renderVisitors([buildEarlierVisitor()]);
  expect(screen.getByText('Not checked out from an earlier day.')).toBeOnTheScreen();
  await pressControl('Check out Tom Baker');

  typeText('Time', '5:30 pm');
  await pressControl('Check out');

  expect(app.records.appliedWrites).toMatchObject([{ timeOut: '2027-01-10T17:30:00.000+05:30' }]);
});

it('rejects a time out before the time in', async () => {
  const app = await renderVisitors([buildEarlierVisitor()]);
  await pressControl('Check out Tom Baker');

  typeText('Time', '5:30');
  await pressControl('Check out');

  expect(screen.getByText('Enter 16:00 or later, on the 24-hour clock.')).toBeOnTheScreen();
  expect(app.records.appliedWrites).toEqual([]);
});

it("drops yesterday's checked-out visitors at the centre's midnight", async () => {
  const visitor = buildVisitor({ timeOut: '2027-01-11T10:00:00+05:30' });
  await renderVisitors([visitor], { now: '2027-01-11T23:59:30+05:30' });
  expect(screen.getByText('Daniel Okafor')).toBeOnTheScreen();

  await advanceTime(31_000);

  expect(screen.getByText('No visitors logged today.')).toBeOnTheScreen();
});

it('lets a manager choose the centre and an earlier date', async () => {
  const app = await renderVisitors([], { user: buildManager() });

  await pressControl('Centre, All centres');
  await userEvent.press(screen.getByRole('radio', { name: 'Lakeside Tower' }));
  await pressControl('Date, Today');
  await pressControl('Friday 8 January 2027');

  const { query } = app.network.getRequests('GET /visitors').at(-1);
  expect(query).toEqual({ centreId: 'centre-2', date: '2027-01-08' });
  expect(screen.getByText('No visitors logged that day.')).toBeOnTheScreen();
});

it('says that the list is incomplete when only a queued visitor is known', async () => {
  await renderVisitors([], { routes: { 'GET /visitors': replyLost } });

  await addVisitor('Sara Lindqvist');

  expect(screen.getByText('Sara Lindqvist')).toBeOnTheScreen();
  expect(screen.getByText(/^The rest of this list/)).toBeOnTheScreen();
});
