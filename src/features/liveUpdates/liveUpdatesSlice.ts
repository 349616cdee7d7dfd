import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const liveUpdatesSlice = createSlice({
  name: 'liveUpdates',
  initialState: { isStreaming: false },
  reducers: {
    streamingChanged(state, action: PayloadAction<boolean>) {
      state.isStreaming = action.payload;
    },
  },
});

export const { streamingChanged } = liveUpdatesSlice.actions;
