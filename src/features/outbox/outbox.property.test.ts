import fc from 'fast-check';

import { createClientId } from '@/api';
import { selectUserId } from '@/features/session';
import {
  advanceTime,
  buildDailyTask,
  buildUser,
  replyError,
  replyForeign,
  replyLost,
  replyNever,
} from '@/test';
import { startOutboxApp } from '@/test/startOutboxApp';

import {
  enqueueCheckOut,
  enqueueCompletion,
  enqueueIssueUpdate,
  enqueueUndo,
  selectRecordList,
} from '.';

const users = [buildUser(), buildUser({ id: 'user-2', email: 'ravi@northwind.example' })];

const getTask = (app, index) =>
  buildDailyTask({ id: `${app.select(selectUserId)}-task-${index % 3}` });

async function switchUser(app, user) {
  await app.signOut();
  await app.setOnline(true);
  await app.signIn(user);
}

const commands = {
  tick: (app, index) => app.dispatch(enqueueCompletion(getTask(app, index))),
  tickWithPhoto: (app, index) =>
    app.dispatch(enqueueCompletion(getTask(app, index), app.addPhoto())),
  undo: (app, index) => app.dispatch(enqueueUndo(getTask(app, index))),
  raiseIssue: (app) => app.raiseIssue({ photo: app.addPhoto() }),
  async updateIssue(app) {
    const [issue] = app.select(selectRecordList, 'issue');
    if (issue) await app.dispatch(enqueueIssueUpdate(createClientId(), issue, { note: 'Note' }));
  },
  logVisitor: (app) => app.logVisitor('Ada'),
  async checkOut(app) {
    const [visitor] = app.select(selectRecordList, 'visitor');
    if (visitor) await app.dispatch(enqueueCheckOut(visitor));
  },
  wait: (_app, index) => advanceTime(index * 7000),
  toggleNetwork: (app) => app.setOnline(app.network.isOffline),
  expireTokens: (app) => app.accounts.expireAccessTokens(),
  killAndStart(app) {
    app.stop();
    return app.start();
  },
  switchUser: (app, index) => switchUser(app, users[index % 2]),
};

const faults = {
  none: (apply) => apply(),
  unavailable: () => replyError(503, 'unavailable'),
  proxyError: () => replyForeign(502),
  timeoutBeforeApply: () => replyNever(),
  timeoutAfterApply: (apply) => apply() && replyNever(),
  lostReply: (apply) => apply() && replyLost(),
  rejection: () => replyError(403, 'forbidden'),
};

function injectFaults(app, faultNames) {
  const handlers = { ...app.handlers, 'POST /media': ({ body }) => ({ photoKey: body.clientId }) };
  const acceptedIds = new Set();
  for (const [route, handler] of Object.entries(handlers)) {
    app.network.on(route, (request) => {
      const { clientId } = request.body;
      const faultName = faultNames.shift() ?? 'none';
      const apply = () => acceptedIds.add(clientId) && handler(request);
      // The server answers a replay with the existing record, never with a rejection.
      return faultName === 'rejection' && acceptedIds.has(clientId)
        ? apply()
        : faults[faultName](apply);
    });
  }
}

/** Records the latest state of every item that enters the outbox, in order of entry. */
function trackItems(app) {
  const itemsById = new Map();
  const subscribe = () =>
    app.store.subscribe(() =>
      app.store.getState().outbox.items.forEach((item) => itemsById.set(item.id, item)),
    );
  const { start } = app;
  app.start = () => start().then(subscribe);
  subscribe();
  return itemsById;
}

async function runScenario(steps, faultNames) {
  const app = await startOutboxApp();
  const remainingFaultNames = [...faultNames];
  injectFaults(app, remainingFaultNames);
  const itemsById = trackItems(app);

  for (const [name, index] of steps) await commands[name](app, index);
  remainingFaultNames.length = 0;
  await advanceTime(130_000);
  for (const user of users) {
    await switchUser(app, user);
    await advanceTime(1000);
  }

  const remainingItems = app.store.getState().outbox.items;
  app.stop();
  return { items: [...itemsById.values()], remainingItems, appliedWrites: app.appliedWrites };
}

it('applies each item once, in order and as its user, or keeps it visibly failed', async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(commands)), fc.nat(5));
  const steps = fc.array(step, { minLength: 10, maxLength: 30 });
  const faultNames = fc.array(fc.constantFrom(...Object.keys(faults)), {
    minLength: 10,
    maxLength: 40,
  });

  const property = fc.asyncProperty(steps, faultNames, async (...scenario) => {
    const { items, remainingItems, appliedWrites } = await runScenario(...scenario);

    for (const recordId of new Set(items.map((item) => item.recordId))) {
      const isOfRecord = (entry) => entry.recordId === recordId;
      const heldItems = remainingItems.filter(isOfRecord);
      if (heldItems.length > 0) expect(heldItems[0].lastError).not.toBeNull();

      // A failed item that is no longer held was corrected or superseded by a later action.
      const expectedWrites = items
        .filter((item) => isOfRecord(item) && !item.lastError)
        .filter((item) => !heldItems.some(({ id }) => id === item.id))
        .map(({ id, userId }) => ({ clientId: id, userId }));
      expect(appliedWrites.filter(isOfRecord)).toMatchObject(expectedWrites);
    }
  });

  await fc.assert(property, { seed: 20270111, numRuns: 60 });
});
