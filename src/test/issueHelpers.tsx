import { fireEvent, screen } from '@testing-library/react-native';

import { buildChecklist, buildIssue, buildPage, replyError, testNow } from '@/test';

import { pressControl } from './formActions';
import { renderApp } from './renderApp';

const transitions = {
  raised: ['acknowledged', 'resolved'],
  acknowledged: ['in_progress', 'resolved'],
  in_progress: ['resolved'],
  resolved: ['in_progress'],
};

/** The issue routes, on issues that are kept in memory. */
function createFakeIssues(initialIssues) {
  const issuesById = new Map();

  function addEvent(id, fields, event) {
    const previous = issuesById.get(id);
    const issue = { ...previous, ...fields, version: previous.version + 1 };
    const defaults = {
      id: `event-${issue.version}`,
      at: testNow,
      note: '',
      byUserName: 'Meera Shah',
    };
    const statuses = { fromStatus: previous.status, toStatus: issue.status };
    issuesById.set(id, {
      ...issue,
      events: [...issue.events, { ...defaults, ...statuses, ...event }],
    });
  }

  function addIssue(issue) {
    const { id, raisedAt: at, raisedByName: byUserName } = issue;
    const event = { id, type: 'raised', toStatus: 'raised', at, byUserName };
    if (!issuesById.has(id)) issuesById.set(id, { ...issue, events: [event] });
  }

  function setStatus(id, status, note = '') {
    const resolution =
      status === 'resolved'
        ? { resolutionNote: note, resolvedAt: testNow }
        : { resolutionNote: null, resolvedAt: null };
    addEvent(id, { status, ...resolution }, { type: 'status_changed', note });
  }

  function getReply(id, user) {
    const issue = issuesById.get(id);
    if (!issue) return replyError(404, 'not_found');
    return { ...issue, allowedTransitions: user.role === 'staff' ? [] : transitions[issue.status] };
  }

  function listIssues({ query, user }) {
    const issues = [...issuesById.keys()]
      .map((id) => ({ ...getReply(id, user), events: undefined }))
      .filter(({ centreId }) => !query.centreId || centreId === query.centreId)
      .filter(
        ({ raisedBy, assigneeId }) =>
          query.scope === 'all' || [raisedBy, assigneeId].includes(user.id),
      );
    const statusCounts = { raised: 0, acknowledged: 0, in_progress: 0, resolved: 0 };
    issues.forEach(({ status }) => (statusCounts[status] += 1));
    const items = issues.filter(({ status }) =>
      query.status === 'open' ? status !== 'resolved' : status === query.status,
    );
    return buildPage(items, { statusCounts });
  }

  const routes = {
    'GET /issues': listIssues,
    'GET /issues/:id': ({ params, user }) => getReply(params.id, user),
    'POST /issues'({ body, user }) {
      addIssue(buildIssue({ ...body, id: body.clientId, raisedBy: user.id }));
      return getReply(body.clientId, user);
    },
    'POST /issues/:id/transitions'({ params, body, user }) {
      if (issuesById.get(params.id).status !== body.fromStatus)
        return replyError(409, 'stale_status');
      setStatus(params.id, body.toStatus, body.resolutionNote);
      return getReply(params.id, user);
    },
    'PUT /issues/:id/assignee'({ params, body: { assigneeId }, user }) {
      const assigneeName = assigneeId && 'Ravi Menon';
      addEvent(params.id, { assigneeId, assigneeName }, { type: 'assigned', assigneeName });
      return getReply(params.id, user);
    },
    'POST /issues/:id/updates'({ params, body, user }) {
      addEvent(params.id, {}, { id: body.clientId, type: 'update', note: body.note });
      return getReply(params.id, user);
    },
    'GET /centres/:id/members': buildPage([
      { id: 'user-2', displayName: 'Ravi Menon', role: 'staff' },
    ]),
  };

  initialIssues.forEach(addIssue);
  return { routes, setStatus, getAll: () => [...issuesById.values()] };
}

export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const getField = (label) => screen.getByLabelText(label, { exact: true });
export const enterText = (label, text) => fireEvent.changeText(getField(label), text);

export const openIssuesTab = () => pressControl('Issues', 'tab');

/** Renders the app on its Issues tab. `app.issues` is the server's state. */
export async function renderIssuesTab({ issues = [], routes, ...options } = {}) {
  const fakeIssues = createFakeIssues(issues);
  const app = await renderApp({
    ...options,
    routes: { 'GET /tasks/today': buildChecklist(), ...fakeIssues.routes, ...routes },
  });
  await openIssuesTab();
  return Object.assign(app, { issues: fakeIssues });
}

export async function fillIssueForm({ title, note = '', hasPhoto = false }) {
  await pressControl('Raise issue');
  enterText('Title', title);
  enterText('Note', note);
  if (hasPhoto) await pressControl('Take photo');
}

export async function submitIssue(fields) {
  await fillIssueForm(fields);
  await pressControl('Submit issue');
}
