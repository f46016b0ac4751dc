import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sortBy, unionBy} from 'es-toolkit';
import {endSession} from './sessionSlice';
import type {StoredPaperSlip} from './storedProfile';

const initialState: StoredPaperSlip[] = [];

/** The signed-in administrator's queued and rejected slips, oldest first. `PaperSlipQueue` persists them. */
export const paperSlipsSlice = createSlice({
  name: 'paperSlips',
  initialState,
  reducers: {
    upsertPaperSlips: (slips, {payload}: PayloadAction<StoredPaperSlip[]>) =>
      sortBy(
        unionBy(payload, slips, slip => slip.id),
        ['sequenceNumber'],
      ),
    removePaperSlip: (slips, {payload}: PayloadAction<string>) =>
      slips.filter(({id}) => id !== payload),
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
});

export const {removePaperSlip, upsertPaperSlips} = paperSlipsSlice.actions;
