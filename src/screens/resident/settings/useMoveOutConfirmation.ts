import { useTranslation } from 'react-i18next';
import { getErrorBody } from '../../../api/apiErrors';
import { useConfirmation } from '../../../hooks';

/**
 * The server rejects a request that would terminate the occupancy unless confirmMoveOut is set. The
 * returned function then asks the user and repeats the request. It resolves to false if they decline.
 */
export function useMoveOutConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return async (
    sendRequest: (confirmMoveOut: boolean) => Promise<unknown>,
  ): Promise<boolean> => {
    try {
      await sendRequest(false);
      return true;
    } catch (error) {
      if (getErrorBody(error)?.code !== 'move_out_confirmation_required') {
        throw error;
      }
    }
    const isConfirmed = await requestConfirmation({
      title: t('household.lastMemberTitle'),
      message: t('household.moveOutMessage'),
      confirmLabel: t('household.moveOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(true);
    }
    return isConfirmed;
  };
}
