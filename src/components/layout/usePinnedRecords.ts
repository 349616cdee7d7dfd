import { useEffect, useState } from 'react';

const pinDurationMs = 1200;

/**
 * Keeps a changed record at its position in a list for a moment, so that a second tap does not hit
 * the row that takes its place. Filter and sort by `pinnedRecords.get(id) ?? record`.
 */
export function usePinnedRecords<Value extends { id: string }>() {
  const [pinnedRecords, setPinnedRecords] = useState<ReadonlyMap<string, Value>>(new Map());

  useEffect(() => {
    if (pinnedRecords.size === 0) return;
    const timer = setTimeout(() => setPinnedRecords(new Map()), pinDurationMs);
    return () => clearTimeout(timer);
  }, [pinnedRecords]);

  /** Takes the record as it was before the change. */
  function pinRecord(record: Value) {
    setPinnedRecords((records) => new Map(records).set(record.id, record));
  }

  return { pinnedRecords, pinRecord };
}
