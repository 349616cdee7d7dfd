import {
  createMigrate,
  getStoredState,
  type MigrationManifest,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';

import type { KeyValueStorage } from '@/services';

import type { StorageFailure } from './storageSlice';

const readAttemptCount = 3;

export interface GuardedStorageOptions<State> {
  key: string;
  version: number;
  migrations?: MigrationManifest;
  /** The persisted fields. Defaults to all. */
  whitelist?: string[];
  throttle?: number;
  /**
   * Given for state that exists nowhere else. An unreadable value is then never overwritten:
   * writes go to a fallback key, and this function merges the two once both can be read.
   * It throws if `stored` has the wrong shape.
   */
  merge?(stored: State, current: State | undefined): Partial<State>;
  onFailureChange?(failure: StorageFailure | null): void;
}

/**
 * Returns the redux-persist configuration of one key. On its own, redux-persist overwrites a value
 * that it failed to read, and never repeats a failed write.
 */
export function createGuardedStorage<State extends object>(
  storage: KeyValueStorage,
  { migrations = {}, merge, onFailureChange, ...options }: GuardedStorageOptions<State>,
) {
  const keys = merge ? [options.key, `${options.key}-fallback`] : [options.key];
  /** The keys whose content is in the store or is expendable. Only these are written. */
  const loadedKeys = new Set<string>();
  let pendingWrite: { value: string; keys: string[] } | null = null;
  let lastWrite = Promise.resolve();
  let hasFailedWrite = false;
  let reportedFailure: StorageFailure | null = null;

  function reportFailure() {
    const readFailure = loadedKeys.size < keys.length ? 'read' : null;
    const failure = hasFailedWrite ? 'write' : readFailure;
    if (failure !== reportedFailure) onFailureChange?.(failure);
    reportedFailure = failure;
  }

  /** Resolves with null when the value cannot be read, parsed or migrated. */
  async function readKey(key: string): Promise<{ state: State | undefined } | null> {
    for (let attempt = 0; attempt < readAttemptCount; attempt++) {
      try {
        const stored = (await getStoredState({ key, storage })) as PersistedState;
        if (!stored) return { state: undefined };
        if (stored._persist.version > options.version) return null;
        const state = (await createMigrate(migrations)(stored, options.version)) as State;
        return { state: { ...state, ...merge?.(state, undefined) } };
      } catch {
        continue;
      }
    }
    return null;
  }

  /** Reads each key that is not loaded yet, and calls `onLoad` with its state. */
  async function load(onLoad: (state: State | undefined) => void): Promise<void> {
    for (const key of keys.filter((candidate) => !loadedKeys.has(candidate))) {
      const result = await readKey(key);
      if (loadedKeys.has(key) || (!result && merge)) continue;
      loadedKeys.add(key);
      onLoad(result?.state);
    }
    reportFailure();
  }

  async function writePendingValue(): Promise<void> {
    const write = pendingWrite;
    if (!write) return;
    const [targetKey, ...mergedKeys] = write.keys.map((key) => `persist:${key}`);
    try {
      if (!targetKey) throw new Error(`no readable storage key for "${options.key}"`);
      await storage.setItem(targetKey, write.value);
      for (const mergedKey of mergedKeys) await storage.removeItem(mergedKey);
      if (pendingWrite === write) pendingWrite = null;
      hasFailedWrite = false;
    } catch {
      hasFailedWrite = true;
    }
    reportFailure();
  }

  /** Writes the latest value, if it is not stored yet, after any write in progress. */
  const flush = () => (lastWrite = lastWrite.then(writePendingValue));

  const reconcile = (stored: State, current: State): State => ({
    ...current,
    ...(merge ? merge(stored, current) : stored),
  });

  const config: PersistConfig<State> = {
    ...options,
    // A timeout would rehydrate with no state, and the next write would erase the stored one.
    timeout: 0,
    storage: {
      getItem: (key: string) => storage.getItem(key),
      removeItem: (key: string) => storage.removeItem(key),
      setItem(_key: string, value: string) {
        pendingWrite = { value, keys: keys.filter((key) => loadedKeys.has(key)) };
        return flush();
      },
    },
    async getStoredState() {
      const states: State[] = [];
      await load((state) => state && states.push(state));
      return (states.length > 0 ? states.reduce(reconcile) : undefined) as PersistedState;
    },
    stateReconciler: (stored, _original, current) => reconcile(stored, current),
  };

  return { config, load, flush };
}
