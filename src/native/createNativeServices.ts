import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { NativeBarChart } from './NativeBarChart';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { nativePhotoService } from './nativePhotoService';
import type { NativeServices } from './NativeServices';
import { requestNativeConfirmation } from './requestNativeConfirmation';

export function createNativeServices(apiUrl: string): NativeServices {
  // By default NetInfo probes a Google URL. This must precede the first listener.
  NetInfo.configure({ reachabilityUrl: apiUrl.replace(/\/?$/, '/health') });
  return {
    storage: AsyncStorage,
    photos: nativePhotoService,
    // isConnected is null while the state is unknown.
    subscribeToConnectivity: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    requestConfirmation: requestNativeConfirmation,
    DateTimeInput: NativeDateTimeInput,
    BarChart: NativeBarChart,
  };
}
