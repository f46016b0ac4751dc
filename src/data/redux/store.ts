import type {Identity} from '@chalkmark/contract';
import type {Store} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import type {PersistState} from 'redux-persist';
import type {preferencesSlice} from './preferencesSlice';
import type {sessionSlice} from './sessionSlice';
import type {StoredPaperSlip, Profile} from './storedProfile';

type Persisted<State> = State & {_persist?: PersistState};

export interface RootState {
  session: ReturnType<typeof sessionSlice.reducer>;
  preferences: Persisted<ReturnType<typeof preferencesSlice.reducer>>;
  profile: Persisted<Profile>;
  paperSlips: StoredPaperSlip[];
}

export type AppStore = Store<RootState>;

export const useAppSelector = useSelector.withTypes<RootState>();

export function selectIdentity(state: RootState): Identity | null {
  return state.session.status === 'signedIn' ? state.profile.identity : null;
}
