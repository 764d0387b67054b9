import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Appearance } from '@theme/ThemeProvider';
import type { Destination } from '@typings/routes';
import { boardChosen, signedOut } from './session.slice';

interface DeviceState {
  online: boolean;
  appearance: Appearance;
  /** The database is in a format newer than this app's. */
  outdated?: true;
  /** The screen to open on arriving at a board. */
  landing?: { boardId: string; destination?: Destination };
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { online: true, appearance: 'system' } as DeviceState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    newerFormatMet(state) {
      state.outdated = true;
    },
    appearanceChosen(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(boardChosen, (state, { payload }) => ({
        ...state,
        landing: payload,
      }))
      .addCase(signedOut, state => ({ ...state, landing: undefined })),
});

export const { connectionChanged, newerFormatMet, appearanceChosen } =
  deviceSlice.actions;
