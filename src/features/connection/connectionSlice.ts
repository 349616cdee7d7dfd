import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ClockSample } from '@/api';
import type { AppThunk, RootState } from '@/store/types';

const clockToleranceMs = 1000;

export interface ConnectionState {
  /** For display and retries only. A request is sent whatever its value. */
  isOffline: boolean;
  /** Server time minus device time. */
  clockSkewMs: number;
}

const initialState: ConnectionState = { isOffline: false, clockSkewMs: 0 };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    reachabilityChanged(state, { payload: isReachable }: PayloadAction<boolean>) {
      state.isOffline = !isReachable;
    },
    clockSkewChanged(state, action: PayloadAction<number>) {
      state.clockSkewMs = action.payload;
    },
  },
});

export const { reachabilityChanged, clockSkewChanged } = connectionSlice.actions;

export const selectIsOffline = (state: RootState) => state.connection.isOffline;
export const selectClockSkewMs = (state: RootState) => state.connection.clockSkewMs;

/** Returns the current server time in Unix milliseconds. Not for use in useSelector. */
export const getServerTimeMs = (state: RootState) => Date.now() + selectClockSkewMs(state);

export function recordReachability(isReachable: boolean): AppThunk {
  return (dispatch, getState) => {
    if (selectIsOffline(getState()) === isReachable) dispatch(reachabilityChanged(isReachable));
  };
}

/** Changes `clockSkewMs` only when the round trip of `sample` cannot explain the difference. */
export function recordClockSample({ serverTimeMs, sentAtMs, receivedAtMs }: ClockSample): AppThunk {
  return (dispatch, getState) => {
    const sampledSkewMs = Math.round(serverTimeMs - (sentAtMs + receivedAtMs) / 2);
    const uncertaintyMs = (receivedAtMs - sentAtMs) / 2 + clockToleranceMs;
    if (Math.abs(sampledSkewMs - selectClockSkewMs(getState())) > uncertaintyMs) {
      dispatch(clockSkewChanged(sampledSkewMs));
    }
  };
}
