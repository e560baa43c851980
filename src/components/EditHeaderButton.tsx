import { useTranslation } from 'react-i18next';
import { useAccount, useIsOffline } from '../hooks';
import { HeaderButton } from './HeaderButton';

/** Opens a manager's editor from the screen that residents see. */
export function EditHeaderButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { isManager } = useAccount();
  const isOffline = useIsOffline();
  return isManager ? (
    <HeaderButton
      icon="pencil-outline"
      label={t('common.edit')}
      disabled={isOffline}
      onPress={onPress}
    />
  ) : null;
}
