import type { Action, Reducer } from '@reduxjs/toolkit';
import { persistReducer, REHYDRATE } from 'redux-persist';

import type { DraftsState } from '@/features/drafts/draftsSlice';
import type { OutboxState } from '@/features/outbox/outboxSlice';
import type { KeyValueStorage } from '@/services';

import { createGuardedStorage, type GuardedStorageOptions } from './guardedStorage';
import { sliceReducers } from './rootReducer';
import { storageFailureChanged } from './storageSlice';

function mergeOutbox(stored: OutboxState, current: OutboxState | undefined) {
  const items = [...stored.items, ...(current?.items ?? [])];
  return { items: [...new Map(items.map((item) => [item.id, item])).values()] };
}

function mergeDrafts(stored: DraftsState, current: DraftsState | undefined) {
  return { entries: { ...stored.entries, ...current?.entries } };
}

/**
 * Gives each persisted slice its own storage key, so that one unreadable value costs no other.
 * To change a stored shape, increase its `version` and add that number to its `migrations`.
 */
export function createPersistence(storage: KeyValueStorage, dispatch: (action: Action) => void) {
  const retryFunctions: (() => Promise<void>)[] = [];

  function persist<State extends object>(
    reducer: Reducer<State>,
    options: GuardedStorageOptions<State>,
  ): Reducer<State> {
    const { key } = options;
    const { config, load, flush } = createGuardedStorage(storage, {
      ...options,
      // Only the loss of unsent work is reported to the user.
      onFailureChange:
        options.merge && ((failure) => dispatch(storageFailureChanged({ key, failure }))),
    });
    retryFunctions.push(async () => {
      await load((payload) => dispatch({ type: REHYDRATE, key, payload } as Action));
      await flush();
    });
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  const reducers: typeof sliceReducers = {
    ...sliceReducers,
    outbox: persist(sliceReducers.outbox, {
      key: 'outbox',
      version: 1,
      whitelist: ['items'],
      merge: mergeOutbox,
    }),
    drafts: persist(sliceReducers.drafts, { key: 'drafts', version: 1, merge: mergeDrafts }),
    session: persist(sliceReducers.session, { key: 'session', version: 1 }),
    preferences: persist(sliceReducers.preferences, { key: 'preferences', version: 1 }),
    connection: persist(sliceReducers.connection, {
      key: 'connection',
      version: 1,
      whitelist: ['clockSkewMs'],
    }),
    shownAlerts: persist(sliceReducers.shownAlerts, { key: 'shownAlerts', version: 1 }),
    centres: persist(sliceReducers.centres, { key: 'centres', version: 1 }),
    acknowledgements: persist(sliceReducers.acknowledgements, {
      key: 'acknowledgements',
      version: 1,
    }),
    savedQueries: persist(sliceReducers.savedQueries, {
      key: 'savedQueries',
      version: 1,
      throttle: 100,
    }),
  };

  /** Repeats each failed read and write. */
  async function retryFailures(): Promise<void> {
    await Promise.all(retryFunctions.map((retry) => retry()));
  }

  return { reducers, retryFailures };
}
