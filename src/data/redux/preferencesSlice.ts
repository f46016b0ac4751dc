import type {Language} from '@chalkmark/terms';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as generateUuid} from 'uuid';

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  /** Null uses the entry's default server. */
  serverUrl: string | null;
  deviceId: string;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): Preferences => ({
    language: null,
    serverUrl: null,
    deviceId: generateUuid(),
  }),
  reducers: {
    setLanguage: (state, {payload}: PayloadAction<Language | null>) => {
      state.language = payload;
    },
    setServerUrl: (state, {payload}: PayloadAction<string | null>) => {
      state.serverUrl = payload;
    },
  },
});

export const {setLanguage, setServerUrl} = preferencesSlice.actions;
