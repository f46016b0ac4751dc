import type {Identity} from '@chalkmark/contract';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {PaperSlip, Profile, QueuedMark} from './storedProfile';

const initialState: Profile = {
  serverUrl: '',
  competitionId: null,
  identity: null,
  marks: [],
  paperSlips: [],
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
    addPaperSlip: (state, {payload}: PayloadAction<PaperSlip>) => {
      state.paperSlips.push(payload);
    },
    rejectPaperSlip: (
      state,
      {payload}: PayloadAction<{id: string; errorCode: string}>,
    ) => {
      const slip = state.paperSlips.find(({id}) => id === payload.id);
      if (slip) {
        slip.errorCode = payload.errorCode;
      }
    },
    removePaperSlip: (state, {payload}: PayloadAction<string>) => {
      state.paperSlips = state.paperSlips.filter(({id}) => id !== payload);
    },
  },
  selectors: {
    /** The queued and rejected marks that are in storage, oldest first. */
    selectStoredMarks: createSelector(
      [(state: Profile) => state.marks],
      marks => marks.filter(mark => mark.status !== 'storing'),
    ),
  },
});

export const {
  addPaperSlip,
  clearIdentity,
  rejectPaperSlip,
  removePaperSlip,
  replaceMarks,
  resetProfile,
  setIdentity,
  updateMarks,
} = profileSlice.actions;
export const {selectStoredMarks} = profileSlice.selectors;
