import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, buildIssue, buildManager, replyError, replyNever } from '@/test';
import { pressControl } from '@/test/formActions';
import {
  enterText,
  getButton,
  getField,
  openIssuesTab,
  queryButton,
  renderIssuesTab,
} from '@/test/issueHelpers';

const issueId = 'issue-1';
const transitionRoute = 'POST /issues/:id/transitions';

async function openIssue(fields = {}, options = {}) {
  const issues = [buildIssue({ id: issueId, title: 'Leak', ...fields })];
  const app = await renderIssuesTab({ issues, ...options });
  await pressControl(/^Leak/);
  return app;
}

const openAsManager = (fields) => openIssue(fields, { user: buildManager() });
const getTimeline = () => within(screen.getByLabelText('Timeline'));

describe('roles', () => {
  it('shows staff no status or assignment actions', async () => {
    await openIssue();

    expect(queryButton(/Acknowledge|Start|Resolve|Reopen|Assign|More actions/)).toBeNull();
    expect(getButton('Add update')).toBeVisible();
  });

  it('offers no update to staff who are not involved', async () => {
    await openIssue({ canAddUpdate: false });

    expect(queryButton('Add update')).toBeNull();
  });
});

describe('status changes', () => {
  it('offers a manager the next step after each change', async () => {
    await openAsManager();

    await pressControl('Acknowledge');
    await pressControl('Start');
    await pressControl('Resolve');
    enterText('What was done?', 'New washer');
    await pressControl('Mark as resolved');
    await pressControl('Reopen');

    expect(getTimeline().getByText('Reopened')).toBeVisible();
    expect(getTimeline().getByText('New washer')).toBeVisible();
    expect(getButton('Resolve')).toBeVisible();
  });

  it('shows the reply without waiting for a refetch', async () => {
    const app = await openAsManager();
    app.network.on('GET /issues', replyNever);
    app.network.on('GET /issues/:id', replyNever);

    await pressControl('Acknowledge');

    expect(getButton('Start')).toBeVisible();
  });

  it('shows the current state after a stale change', async () => {
    const app = await openAsManager();
    app.issues.setStatus(issueId, 'resolved', 'Fixed by the landlord');

    await pressControl('Acknowledge');

    expect(
      screen.getByText("Someone else has just changed this issue's status."),
    ).toBeOnTheScreen();
    expect(getButton('Reopen')).toBeVisible();
  });

  it('says that a change needs a connection', async () => {
    const app = await openAsManager();
    await app.setOnline(false);

    await pressControl('Acknowledge');

    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  });
});

describe('resolving', () => {
  async function fillResolution(note) {
    const app = await openAsManager();
    await pressControl('More actions');
    await pressControl(/^Resolve,/);
    enterText('What was done?', note);
    return app;
  }

  it('is blocked without a note', async () => {
    const app = await fillResolution('  ');

    await pressControl('Mark as resolved');

    expect(screen.getByText('Add a note about what was done.')).toBeVisible();
    expect(app.network.getRequests(transitionRoute)).toEqual([]);
  });

  it('sends the uploaded photo of the fix', async () => {
    const app = await fillResolution('New washer');
    await pressControl('Add a photo of the fix');

    await pressControl('Mark as resolved');

    const [upload] = app.network.getRequests('POST /media');
    expect(app.network.getRequests(transitionRoute)[0].body.photoKey).toBe(upload.body.clientId);
  });

  it('uses one clientId for repeated taps', async () => {
    const app = await fillResolution('New washer');

    const submitButton = getButton('Mark as resolved');
    [1, 2, 3].forEach(() => fireEvent.press(submitButton));
    await advanceTime();

    expect(
      new Set(app.network.getRequests(transitionRoute).map(({ body }) => body.clientId)).size,
    ).toBe(1);
  });

  it('keeps the note after a failure, and succeeds on the next try', async () => {
    const app = await fillResolution('New washer');
    app.network.once(transitionRoute, replyError(503, 'unavailable'));

    await pressControl('Mark as resolved');
    expect(screen.getByText(/The server is busy/)).toBeVisible();
    await pressControl('Mark as resolved');

    expect(within(screen.getByTestId('resolution')).getByText('New washer')).toBeVisible();
  });

  it('resolves from the current status after a conflict', async () => {
    const app = await fillResolution('New washer');
    app.issues.setStatus(issueId, 'acknowledged');

    await pressControl('Mark as resolved');
    await pressControl('Mark as resolved');

    expect(app.issues.getAll()[0].resolutionNote).toBe('New washer');
  });

  it('posts the note as an update when someone else resolved the issue first', async () => {
    const app = await fillResolution('New washer');
    app.issues.setStatus(issueId, 'resolved', 'Fixed by the landlord');

    await pressControl('Mark as resolved');
    await pressControl('Post as an update');

    expect(app.issues.getAll()[0].events.at(-1)).toMatchObject({
      type: 'update',
      note: 'New washer',
    });
  });

  it('reopens the sheet with its note after a restart', async () => {
    const app = await fillResolution('New washer');

    await app.restart();
    await openIssuesTab();
    await pressControl(/^Leak/);

    expect(getField('What was done?')).toHaveDisplayValue('New washer');
  });
});

describe('assigning', () => {
  it('assigns a member of the centre', async () => {
    await openAsManager();

    await pressControl('Assign');
    await pressControl(/Ravi Menon/, 'radio');

    expect(getTimeline().getByText('Assigned to Ravi Menon')).toBeVisible();
  });

  it('removes the assignee', async () => {
    await openAsManager({ assigneeId: 'user-2', assigneeName: 'Ravi Menon' });

    await pressControl('Change assignee');
    await pressControl('Nobody', 'radio');

    expect(screen.getByText('Not assigned yet')).toBeVisible();
  });
});

describe('updates', () => {
  async function postUpdate(note) {
    await pressControl('Add update');
    enterText('What is new?', note);
    await pressControl('Post update');
  }

  it('shows queued updates in the timeline, and each once after the sync', async () => {
    const app = await openIssue();
    await app.setOnline(false);

    await postUpdate('Plumber called');
    await postUpdate('Plumber arrived');
    expect(getTimeline().getAllByText('Pending sync')).toHaveLength(2);

    await app.setOnline(true);
    expect(getTimeline().getAllByText(/^Plumber/)).toHaveLength(2);
    expect(getTimeline().queryByText('Pending sync')).toBeNull();
  });

  it('lets a refused update be corrected', async () => {
    const app = await openIssue();
    app.network.once('POST /issues/:id/updates', replyError(422, 'invalid_input'));
    await postUpdate('Plumber called');

    await pressControl('Edit');
    expect(getField('What is new?')).toHaveDisplayValue('Plumber called');
    enterText('What is new?', 'Plumber booked');
    await pressControl('Post update');

    expect(getTimeline().getByText(/^Plumber/)).toHaveTextContent('Plumber booked');
    expect(queryButton('Edit')).toBeNull();
  });
});

describe('loading', () => {
  it('opens offline from a saved list', async () => {
    const app = await renderIssuesTab({ issues: [buildIssue({ note: 'Left basin', version: 3 })] });
    await app.setOnline(false);
    await app.restart();
    await openIssuesTab();

    await pressControl(/^Leak/);

    expect(screen.getByText('Left basin')).toBeVisible();
    expect(screen.getByText(/rest of the timeline isn't saved/)).toBeVisible();
  });

  it('withholds a listed issue once the server denies access', async () => {
    await openIssue(
      { note: 'Left basin' },
      { routes: { 'GET /issues/:id': replyError(404, 'not_found') } },
    );

    expect(screen.getByText('This is no longer available to you.')).toBeVisible();
    expect(screen.queryByText('Left basin')).toBeNull();
  });
});
