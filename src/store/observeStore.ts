import type { RootState, StoreContext } from './types';

/** Calls `onChange` with the selected value now and at each change, until `signal` aborts. */
export function observeStore<Value>(
  { store, signal }: Pick<StoreContext, 'store' | 'signal'>,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value, previousValue: Value | undefined) => void,
): void {
  let value = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) onChange(value, previousValue);
  });
  signal.addEventListener('abort', unsubscribe);
  onChange(value, undefined);
}
