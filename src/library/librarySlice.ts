// SCAFFOLD
import { createSlice } from '@reduxjs/toolkit';

export const librarySlice = createSlice({
  name: 'library',
  initialState: {},
  reducers: {},
});

declare module '../state/types' {
  interface RootState {
    library: object;
  }
}
