import {createSlice} from '@reduxjs/toolkit';

/** What `createSessionManager` reports. Tokens stay out of the store. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    isRestored: false,
    user: null,
    isExpired: false,
    isLocked: false,
    lockSetting: null,
    roster: null,
    needsPin: false,
    isUnlockedByPin: false,
    isPasswordRequested: false,
  },
  reducers: {
    setSession: (_state, {payload}) => ({isRestored: true, ...payload}),
  },
});

export const {setSession} = sessionSlice.actions;

export const selectIsShared = state => state.session.roster !== null;
