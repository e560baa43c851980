import type { WriteAction } from '../hooks';
import { Button, type ButtonProps } from './Button';

export function WriteButton({
  action,
  disabled,
  ...buttonProps
}: Omit<ButtonProps, 'onPress' | 'isLoading'> & { action: WriteAction }) {
  return (
    <Button
      {...buttonProps}
      onPress={action.execute}
      isLoading={action.isPending}
      disabled={disabled || action.isDisabled}
    />
  );
}
