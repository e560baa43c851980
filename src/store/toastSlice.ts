import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SocketEvents } from '../api/generatedSchemas';
import { endSession } from './sessionSlice';

interface Toast {
  tone: 'success' | 'danger';
  message: string;
}

interface ToastState {
  toast: Toast | null;
  pushMessage: SocketEvents['push:message'] | null;
}

const initialState: ToastState = { toast: null, pushMessage: null };

export const toastSlice = createSlice({
  name: 'toasts',
  initialState,
  reducers: {
    setToast(state, action: PayloadAction<ToastState['toast']>) {
      state.toast = action.payload;
    },
    setPushMessage(state, action: PayloadAction<ToastState['pushMessage']>) {
      state.pushMessage = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(endSession, () => initialState);
  },
});

export const { setToast, setPushMessage } = toastSlice.actions;
