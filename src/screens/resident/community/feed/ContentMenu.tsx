import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../components';
import { useAccount, useIsOffline } from '../../../../hooks';
import { canWriteToFeed } from '../../../../utils/accountAccess';
import { ContentMenuSheet, type ContentMenuProps } from './ContentMenuSheet';

export function ContentMenu(menuProps: ContentMenuProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  if (!canWriteToFeed(useAccount())) {
    return null;
  }
  return (
    <View style={styles.container}>
      <IconButton
        icon="dots-vertical"
        color="textSecondary"
        label={t(`feed.${menuProps.contentType}.menu`)}
        disabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ContentMenuSheet {...menuProps} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginRight: -12 },
});
