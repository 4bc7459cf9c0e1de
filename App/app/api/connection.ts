import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RouteName } from '@haulbook/data';

import { type RootState, useAppSelector } from '@app/redux';

export interface Connection {
  /** Whether our server answered the last call, whatever the radio says. */
  isOnline: boolean;
  /** How many calls it has answered. */
  answers: number;
  /** Goes up when what is on screen may be out of date. */
  revision: number;
  lastWrite?: { name: RouteName };
}

const initialState: Connection = { isOnline: true, answers: 0, revision: 0 };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    answered(connection) {
      if (!connection.isOnline) connection.revision += 1;
      connection.isOnline = true;
      connection.answers += 1;
    },
    lost(connection) {
      connection.isOnline = false;
    },
    outdated(connection) {
      connection.revision += 1;
    },
    wrote(connection, { payload: name }: PayloadAction<RouteName>) {
      connection.lastWrite = { name };
    },
  },
});

export const { answered, lost, outdated, wrote } = connectionSlice.actions;

export const selectIsOnline = (state: RootState) => state.connection.isOnline;

export const useIsOnline = () => useAppSelector(selectIsOnline);
