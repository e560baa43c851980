import { useTranslation } from 'react-i18next';
import { useSignOut } from '../hooks';
import { Button, type ButtonProps } from './Button';

export function SignOutButton({
  variant = 'danger',
}: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Button
      variant={variant}
      icon="logout"
      label={t('settings.signOut')}
      isLoading={isSigningOut}
      onPress={signOut}
    />
  );
}
