import { useAppDispatch } from '../store/storeHooks';
import { setToast } from '../store/toastSlice';
import { useErrorMessage } from './useErrorMessage';

export function useToast() {
  const dispatch = useAppDispatch();
  const { getErrorMessage } = useErrorMessage();
  const showFailure = (message: string) =>
    dispatch(setToast({ tone: 'danger', message }));
  return {
    showSuccess: (message: string) =>
      dispatch(setToast({ tone: 'success', message })),
    showFailure,
    showError: (error: unknown) => showFailure(getErrorMessage(error)),
  };
}
