import { buildDailyTask, buildIssue, buildServiceRequest, buildVisitor } from './factories';

/** By route: the record that a write starts from, and the fields that it sets. */
const writes = {
  'POST /tasks/:id/complete': [
    buildDailyTask,
    ({ completedAt }) => ({ status: 'done', completedAt }),
  ],
  'POST /tasks/:id/undo': [buildDailyTask, () => ({ status: 'pending', completedAt: null })],
  'PUT /tasks/:id/photo': [buildDailyTask, ({ photoKey }) => ({ photoKey })],
  'POST /issues': [buildIssue, (body) => body],
  'POST /issues/:id/updates': [buildIssue, () => ({})],
  'POST /visitors': [buildVisitor, (body) => body],
  'POST /visitors/:id/check-out': [buildVisitor, ({ timeOut }) => ({ timeOut })],
  'POST /service-requests': [buildServiceRequest, (body) => body],
  'PUT /service-requests/:id/status': [buildServiceRequest, ({ status }) => ({ status })],
};

/** Adds the outbox's routes to `network`. Like the server, they apply each `clientId` once. */
export function createFakeRecords(network) {
  const recordsById = new Map();
  /** The writes that took effect, in order. */
  const appliedWrites = [];

  const handlers = Object.fromEntries(
    Object.entries(writes).map(([route, [buildRecord, getFields]]) => [
      route,
      ({ params, body, user }) => {
        const id = params.id ?? body.clientId;
        if (!appliedWrites.some(({ clientId }) => clientId === body.clientId)) {
          const record = recordsById.get(id) ?? buildRecord({ id });
          recordsById.set(id, { ...record, ...getFields(body), version: record.version + 1 });
          appliedWrites.push({ ...body, route, recordId: id, userId: user.id });
        }
        return recordsById.get(id);
      },
    ]),
  );
  Object.entries(handlers).forEach(([route, handler]) => network.on(route, handler));

  return { handlers, appliedWrites };
}
