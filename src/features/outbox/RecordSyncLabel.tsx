import { SyncStatusLabel } from '@/components/ui/SyncStatusLabel';

import { useSyncState } from './outboxHooks';

/** Shows `prefix`, followed by the record's sync state unless it is synced. */
export function RecordSyncLabel({ recordId, prefix }: { recordId: string; prefix?: string }) {
  const { status } = useSyncState(recordId);
  return <SyncStatusLabel status={status === 'synced' ? null : status} prefix={prefix} />;
}
