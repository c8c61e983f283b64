// SCAFFOLD
import { createSlice } from '@reduxjs/toolkit';

export const journalSlice = createSlice({
  name: 'journal',
  initialState: {},
  reducers: {},
});

declare module '../state/types' {
  interface RootState {
    journal: object;
  }
}
