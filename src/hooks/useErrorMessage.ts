import { useTranslation } from 'react-i18next';
import { inputLimits, type ErrorCode } from '../api';
import { getErrorBody, isConnectionError } from '../api/apiErrors';

export function useErrorMessage() {
  const { t } = useTranslation();

  function getCodeMessage(code: ErrorCode, retryAfterSeconds = 0): string {
    return t(`errors.${code}`, {
      ...inputLimits,
      seconds: retryAfterSeconds,
      minutes: Math.ceil(retryAfterSeconds / 60),
      // A newer server can send a code that this version does not know.
      defaultValue: t('errors.internal_error'),
    });
  }

  function getErrorMessage(error: unknown): string {
    if (isConnectionError(error)) {
      return t('errors.service_unavailable');
    }
    const errorBody = getErrorBody(error);
    return getCodeMessage(
      errorBody?.fields?.[0]?.code ?? errorBody?.code ?? 'internal_error',
      errorBody?.retryAfterSeconds,
    );
  }

  return { getCodeMessage, getErrorMessage };
}
