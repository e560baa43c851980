import { Alert } from 'react-native';
import type { ConfirmationOptions } from './NativeServices';

export function requestNativeConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: ConfirmationOptions): Promise<boolean> {
  return new Promise(resolve => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
