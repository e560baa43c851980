import { useTranslation } from 'react-i18next';
import type { ConfirmationOptions } from '../native/NativeServices';
import { useAppEnvironment } from './useAppEnvironment';

export type ConfirmationRequest = Omit<ConfirmationOptions, 'cancelLabel'> & {
  cancelLabel?: string;
};

export function useConfirmation() {
  const { t } = useTranslation();
  const { nativeServices } = useAppEnvironment();
  return (request: ConfirmationRequest) =>
    nativeServices.requestConfirmation({
      cancelLabel: t('common.cancel'),
      ...request,
    });
}
