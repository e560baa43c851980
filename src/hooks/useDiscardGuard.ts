import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useConfirmation';

/** Asks before the screen closes with unsaved changes. Returns a function that closes it without asking. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isGuardDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldClose =
      isGuardDisabled.current ||
      (await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (shouldClose) {
      navigation.dispatch(data.action);
    }
  });

  return ({ closesPreviousScreen = false } = {}) => {
    isGuardDisabled.current = true;
    // The user may have left while the request was in progress.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.pop(closesPreviousScreen ? 2 : 1));
    }
  };
}
