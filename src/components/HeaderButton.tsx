import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { IconButton, type IconButtonProps } from './IconButton';

function buildHeaderOptions(buttonProps: IconButtonProps) {
  return { headerRight: () => <IconButton {...buttonProps} /> };
}

/** Puts a button at the right of the current screen's header while it is mounted. */
export function HeaderButton(buttonProps: IconButtonProps) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions(buildHeaderOptions(buttonProps));
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, buttonProps]);
  return null;
}
