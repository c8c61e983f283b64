// SCAFFOLD
import { createSlice } from '@reduxjs/toolkit';

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: {},
  reducers: {},
});

declare module '../state/types' {
  interface RootState {
    alerts: object;
  }
}
