import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ErrorText,
  Icon,
  IconButton,
  Row,
  Touchable,
  Typography,
} from '../../../../components';
import { sizes, spacing } from '../../../../theme';
import type { IconName } from '../../../../utils/appearances';
import { capitalizeText } from '../../../../utils/text';

interface EditorItemProps {
  icon: IconName;
  description: string;
  errorMessage: string | undefined;
  onEdit: () => void;
  onRemove: () => void;
  /** Replaces the remove button. */
  controls?: ReactNode;
}

export function EditorItem({
  icon,
  description,
  errorMessage,
  onEdit,
  onRemove,
  controls,
}: EditorItemProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.item}>
      <Row gap={0}>
        <Touchable onPress={onEdit} style={styles.content}>
          <Icon name={icon} color="brand" />
          <Typography variant="rowTitle" style={styles.description}>
            {capitalizeText(description)}
          </Typography>
        </Touchable>
        {controls || (
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('common.removeItem', { item: description })}
            onPress={onRemove}
          />
        )}
      </Row>
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { padding: 4, paddingLeft: spacing.cardPadding },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingVertical: 6,
  },
  description: { flex: 1 },
});
