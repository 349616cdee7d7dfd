import { createClientId } from '@/api';
import { enqueueCompletion, enqueueIssue, enqueueVisitor } from '@/features/outbox';

import { createTestApp } from './createTestApp';
import { buildDailyTask } from './factories';
import { createFakeRecords } from './fakeRecords';

/** Starts the store against a server that accepts every outbox write. */
export async function startOutboxApp(options) {
  const app = createTestApp(options);

  return Object.assign(app, createFakeRecords(app.network), {
    async completeTasks(count) {
      const tasks = Array.from({ length: count }, () => buildDailyTask());
      await app.dispatch((dispatch) => tasks.forEach((task) => dispatch(enqueueCompletion(task))));
      return tasks;
    },
    async raiseIssue(fields = {}, clientId = createClientId()) {
      const defaults = { centreId: 'centre-1', area: 'pantry', title: 'Broken tap', note: '' };
      await app.dispatch(enqueueIssue(clientId, { ...defaults, ...fields }));
      return clientId;
    },
    async logVisitor(name, clientId = createClientId()) {
      const fields = { centreId: 'centre-1', name, company: '', host: '', purpose: '' };
      await app.dispatch(enqueueVisitor(clientId, fields));
      return clientId;
    },
  }).start();
}
