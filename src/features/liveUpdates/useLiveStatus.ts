import { selectIsOffline } from '@/features/connection';
import { useAppSelector, type RootState } from '@/store';

/** `live`: changes arrive as they happen. `polling`: they arrive within 30 seconds. */
export type LiveStatus = 'live' | 'polling' | 'offline';

export function selectLiveStatus(state: RootState): LiveStatus {
  if (selectIsOffline(state)) return 'offline';
  return state.liveUpdates.isStreaming ? 'live' : 'polling';
}

export function useLiveStatus(): LiveStatus {
  return useAppSelector(selectLiveStatus);
}
