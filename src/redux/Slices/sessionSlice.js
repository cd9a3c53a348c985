import {createSlice} from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {isRestored: false, user: null, isExpired: false},
  reducers: {
    setSession: (_state, {payload: {user, isExpired = false}}) => ({
      isRestored: true,
      user,
      isExpired,
    }),
  },
});

export const {setSession} = sessionSlice.actions;
