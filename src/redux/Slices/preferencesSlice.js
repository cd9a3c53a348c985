import {createSlice} from '@reduxjs/toolkit';

const STORAGE_KEY = 'preferences';

/** Settings of the device, shared by its users. `appearance` is `system`, `light` or `dark`. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {appearance: 'system'},
  reducers: {mergePreferences: (state, {payload}) => ({...state, ...payload})},
});

const {mergePreferences} = preferencesSlice.actions;

export const loadPreferences =
  () =>
  async (dispatch, _getState, {platformServices}) =>
    dispatch(
      mergePreferences(
        await platformServices.credentialStore.getItem(STORAGE_KEY),
      ),
    );

export const savePreferences =
  changes =>
  (dispatch, getState, {platformServices}) => {
    dispatch(mergePreferences(changes));
    return platformServices.credentialStore.setItem(
      STORAGE_KEY,
      getState().preferences,
    );
  };
