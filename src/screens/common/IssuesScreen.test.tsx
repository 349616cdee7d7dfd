import { fireEvent, screen } from '@testing-library/react-native';

import { api, createClientId } from '@/api';
import { enqueueIssueUpdate } from '@/features/outbox';
import { advanceTime, buildIssue, buildManager, buildPage, replyError } from '@/test';
import { pressControl } from '@/test/formActions';
import { getButton, queryButton, renderIssuesTab, submitIssue } from '@/test/issueHelpers';

const issues = [
  buildIssue({ title: 'Leak' }),
  buildIssue({ title: 'Blind', status: 'in_progress', raisedBy: 'user-2', assigneeId: 'user-1' }),
  buildIssue({ title: 'Kettle', raisedBy: 'user-2' }),
  buildIssue({ title: 'Lamp', status: 'resolved' }),
];

const getListedTitles = () =>
  screen
    .queryAllByText(/^(Leak|Blind|Kettle|Lamp|Door)$/)
    .map(({ props }) => props.children)
    .sort();

it('shows staff the open issues that they raised or were assigned', async () => {
  await renderIssuesTab({ issues });

  expect(getListedTitles()).toEqual(['Blind', 'Leak']);
  expect(getButton(/^Blind, .*Assigned to you/)).toBeVisible();
});

it("shows staff their colleagues' issues under All at this centre", async () => {
  await renderIssuesTab({ issues });

  await pressControl('All at this centre', 'radio');

  expect(getListedTitles()).toEqual(['Blind', 'Kettle', 'Leak']);
});

it('filters the board by status', async () => {
  await renderIssuesTab({ issues, user: buildManager() });

  await pressControl('Resolved 1', 'radio');

  expect(getListedTitles()).toEqual(['Lamp']);
  expect(screen.getByText('3 open across 2 centres')).toBeVisible();
});

it('filters the board and its counts by centre', async () => {
  const doorIssue = buildIssue({ title: 'Door', centreId: 'centre-2' });
  await renderIssuesTab({ issues: [...issues, doorIssue], user: buildManager() });

  await pressControl('Centre, All centres');
  await pressControl('Lakeside Tower', 'radio');

  expect(getListedTitles()).toEqual(['Door']);
  expect(screen.getByText('1 open at Lakeside Tower')).toBeVisible();
});

it('filters the saved open issues by status while offline', async () => {
  const app = await renderIssuesTab({ issues, user: buildManager() });
  await app.setOnline(false);

  await pressControl('Raised 2', 'radio');

  expect(getListedTitles()).toEqual(['Kettle', 'Leak']);
});

it('does not report an empty list for resolved issues that are not saved', async () => {
  const app = await renderIssuesTab({ issues, user: buildManager() });
  await app.setOnline(false);

  await pressControl('Resolved 1', 'radio');

  expect(screen.getByText("Can't reach the server")).toBeVisible();
});

it('tells an empty filter from an empty board', async () => {
  await renderIssuesTab({ issues: [buildIssue({ status: 'resolved' })] });

  expect(screen.getByText('Everything is resolved')).toBeVisible();
});

it('recovers from a failed load with Retry', async () => {
  const prepare = ({ network }) => network.once('GET /issues', replyError(500, 'internal_error'));
  await renderIssuesTab({ issues, prepare, user: buildManager() });
  expect(queryButton(/^Leak/)).toBeNull();

  await pressControl('Retry');

  expect(getButton(/^Leak/)).toBeVisible();
});

it('loads the next page at the end of the list', async () => {
  const statusCounts = { raised: 2, acknowledged: 0, in_progress: 0, resolved: 0 };
  const getPage = ({ query }) =>
    query.cursor === 'page-2'
      ? buildPage([issues[2]], { statusCounts })
      : buildPage([issues[0]], { statusCounts, nextCursor: 'page-2' });
  await renderIssuesTab({ user: buildManager(), routes: { 'GET /issues': getPage } });

  fireEvent(screen.getByTestId('issue-list'), 'endReached');
  await advanceTime();

  expect(getListedTitles()).toEqual(['Kettle', 'Leak']);
});

describe('an issue that was raised on this phone', () => {
  it('is counted while it is queued', async () => {
    const app = await renderIssuesTab();
    await app.setOnline(false);

    await submitIssue({ title: 'Leak' });

    expect(screen.getByRole('radio', { name: 'Open 1' })).toBeVisible();
  });

  it('is counted once under a filter that is not saved', async () => {
    const app = await renderIssuesTab();
    await submitIssue({ title: 'Leak' });
    await app.setOnline(false);

    await pressControl('Resolved 0', 'radio');

    expect(screen.getByRole('radio', { name: 'Open 1' })).toBeVisible();
  });

  async function goOfflineAfterResolution() {
    const app = await renderIssuesTab();
    await submitIssue({ title: 'Leak' });
    await advanceTime(60_000);
    const [issue] = app.issues.getAll();
    app.issues.setStatus(issue.id, 'resolved', 'Fixed');
    await app.dispatch(api.util.invalidateTags(['issues']));
    await app.setOnline(false);
    return { app, issue };
  }

  it('is not listed as open under a filter that is not saved once it is resolved', async () => {
    await goOfflineAfterResolution();

    await pressControl('All at this centre', 'radio');

    expect(getListedTitles()).toEqual([]);
  });

  it('does not return to the open list with a queued update once it is resolved', async () => {
    const { app, issue } = await goOfflineAfterResolution();

    await app.dispatch(enqueueIssueUpdate(createClientId(), issue, { note: 'Thanks' }));

    expect(getListedTitles()).toEqual([]);
  });
});
