import { selectIsOffline } from '../store/connectivitySlice';
import { useAppSelector } from '../store/storeHooks';

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
