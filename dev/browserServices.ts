import type { NativeServices } from '../src/native/NativeServices';
import { BrowserBarChart } from './BrowserBarChart';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserPhotoService } from './browserPhotoService';
import { requestBrowserConfirmation } from './requestBrowserConfirmation';

export const browserServices: NativeServices = {
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
  },
  photos: browserPhotoService,
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, {
      signal: controller.signal,
    });
    window.addEventListener('offline', notifyListener, {
      signal: controller.signal,
    });
    notifyListener();
    return () => controller.abort();
  },
  requestConfirmation: requestBrowserConfirmation,
  DateTimeInput: BrowserDateTimeInput,
  BarChart: BrowserBarChart,
};
