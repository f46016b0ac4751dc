import type {Identity} from '@chalkmark/contract';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Profile, QueuedMark} from './storedProfile';

const initialState: Profile = {
  serverUrl: '',
  competitionId: null,
  identity: null,
  marks: [],
  clockOffsetMs: 0,
};

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    resetProfile: () => initialState,
    setIdentity: (
      state,
      {payload}: PayloadAction<{serverUrl: string; identity: Identity}>,
    ) => {
      state.serverUrl = payload.serverUrl;
      state.identity = payload.identity;
      state.competitionId =
        payload.identity.role === 'admin'
          ? null
          : payload.identity.competitionId;
    },
    clearIdentity: state => {
      state.identity = null;
    },
    replaceMarks: (
      state,
      {
        payload,
      }: PayloadAction<{removedIds: string[]; addedMarks: QueuedMark[]}>,
    ) => {
      state.marks = [
        ...state.marks.filter(mark => !payload.removedIds.includes(mark.id)),
        ...payload.addedMarks,
      ];
    },
    updateMarks: (
      state,
      {
        payload,
      }: PayloadAction<{
        ids: string[];
        changes: Partial<
          Pick<QueuedMark, 'status' | 'isAttempted' | 'wasQueued' | 'errorCode'>
        >;
      }>,
    ) => {
      for (const mark of state.marks.filter(({id}) =>
        payload.ids.includes(id),
      )) {
        Object.assign(mark, payload.changes);
      }
    },
    syncClock: {
      prepare: (localTime: string) => ({
        payload: Date.parse(`${localTime}Z`) - Date.now(),
      }),
      reducer: (state, {payload}: PayloadAction<number>) => {
        state.clockOffsetMs = payload;
      },
    },
  },
  selectors: {
    /** The competition's local date by the server's clock. The device's clock only measures the time since `syncClock`. */
    selectToday: ({clockOffsetMs}) =>
      new Date(Date.now() + clockOffsetMs).toISOString().slice(0, 10),
    /** The queued and rejected marks that are in storage, oldest first. */
    selectStoredMarks: createSelector(
      [(state: Profile) => state.marks],
      marks => marks.filter(mark => mark.status !== 'storing'),
    ),
  },
});

export const {
  clearIdentity,
  replaceMarks,
  resetProfile,
  setIdentity,
  syncClock,
  updateMarks,
} = profileSlice.actions;
export const {selectStoredMarks, selectToday} = profileSlice.selectors;
