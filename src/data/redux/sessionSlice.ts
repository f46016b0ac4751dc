import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AppErrorCode} from 'repositories/AppError';

/** `offline` lasts from a drop until the refetch after the next subscription, so it also means that data is stale. */
type ConnectionStatus = 'connecting' | 'online' | 'offline';

interface SessionState {
  status: 'restoring' | 'signedIn' | 'signedOut';
  /** Why the last session ended or could not be restored. Null after a voluntary sign-out. */
  signOutCause: AppErrorCode | null;
  connectionStatus: ConnectionStatus;
}

const initialState: SessionState = {
  status: 'restoring',
  signOutCause: null,
  connectionStatus: 'connecting',
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (state): SessionState => ({
      ...state,
      status: 'signedIn',
      signOutCause: null,
    }),
    endSession: (
      _state,
      {payload}: PayloadAction<AppErrorCode | null>,
    ): SessionState => ({
      ...initialState,
      status: 'signedOut',
      signOutCause: payload,
    }),
    setConnectionStatus: (
      state,
      {payload}: PayloadAction<ConnectionStatus>,
    ) => {
      state.connectionStatus = payload;
    },
  },
});

export const {endSession, setConnectionStatus, startSession} =
  sessionSlice.actions;
