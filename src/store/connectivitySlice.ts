import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isNetworkConnected: true, isServerReachable: true },
  reducers: {
    setNetworkConnected(state, action: PayloadAction<boolean>) {
      state.isNetworkConnected = action.payload;
    },
    setServerReachable(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: {
    selectIsOffline: state =>
      !state.isNetworkConnected || !state.isServerReachable,
  },
});

export const { setNetworkConnected, setServerReachable } =
  connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
