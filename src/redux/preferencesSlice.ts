import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { useAppDispatch, useAppSelector } from './hooks';

/** A JSON value that is remembered on this device for the signed-in member. */
export interface Preference<Value> {
  key: string;
  defaultValue: Value;
}

export type PreferenceValues = Record<string, unknown>;

const initialState: PreferenceValues = {};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesLoaded: (_state, action: PayloadAction<PreferenceValues>) => action.payload,
    preferenceChanged(state, action: PayloadAction<{ key: string; value: unknown }>) {
      state[action.payload.key] = action.payload.value;
    },
    preferenceDeleted(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

export const { preferencesLoaded, preferenceChanged, preferenceDeleted } = preferencesSlice.actions;

export function definePreference<Value>(key: string, defaultValue: Value): Preference<Value> {
  return { key, defaultValue };
}

/** Like `useState`. Setting `defaultValue` deletes the stored value. */
export function usePreference<Value>({
  key,
  defaultValue,
}: Preference<Value>): [Value, (value: Value) => void] {
  const dispatch = useAppDispatch();
  const storedValue = useAppSelector((state) => state.preferences[key]) as Value | undefined;
  function setValue(value: Value): void {
    dispatch(value === defaultValue ? preferenceDeleted(key) : preferenceChanged({ key, value }));
  }
  return [storedValue === undefined ? defaultValue : storedValue, setValue];
}
