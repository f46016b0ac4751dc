import type {Language} from '@chalkmark/terms';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as generateUuid} from 'uuid';

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  /** Null uses the entry's default server. */
  serverUrl: string | null;
  deviceId: string;
  /** The identity whose hall screen was open when the app last ran. */
  hallScreenIdentityId: string | null;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): Preferences => ({
    language: null,
    serverUrl: null,
    deviceId: generateUuid(),
    hallScreenIdentityId: null,
  }),
  reducers: {
    setLanguage: (state, {payload}: PayloadAction<Language | null>) => {
      state.language = payload;
    },
    setHallScreenIdentityId: (
      state,
      {payload}: PayloadAction<string | null>,
    ) => {
      state.hallScreenIdentityId = payload;
    },
    setServerUrl: (state, {payload}: PayloadAction<string | null>) => {
      state.serverUrl = payload;
    },
  },
});

export const {setHallScreenIdentityId, setLanguage, setServerUrl} =
  preferencesSlice.actions;
