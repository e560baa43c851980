import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii, spacing, type ColorName } from '../theme';
import { Icon } from './Icon';
import { TextRow } from './TextRow';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isUnread?: boolean;
  isExpanded?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  isUnread,
  isExpanded,
  disabled,
  onPress,
}: ListRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const style = [styles.row, isUnread && styles.unreadRow];
  const content = (
    <>
      <TextRow
        leading={leading}
        trailing={
          value ? (
            <Typography variant="detail" numberOfLines={1}>
              {value}
            </Typography>
          ) : (
            trailing
          )
        }
        style={styles.content}
      >
        <Typography
          variant="rowTitle"
          color={disabled ? 'textSecondary' : titleColor}
        >
          {title}
        </Typography>
        {subtitle ? <Typography variant="detail">{subtitle}</Typography> : null}
      </TextRow>
      {trailing === undefined && onPress && <Icon name="chevron-right" />}
      {isUnread && (
        <View
          accessible
          role="img"
          aria-label={t('common.unread')}
          style={styles.unreadDot}
        />
      )}
    </>
  );
  return onPress ? (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      disabled={disabled}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: 56,
      paddingVertical: 12,
      paddingHorizontal: spacing.cardPadding,
    },
    unreadRow: { backgroundColor: colors.infoTint },
    unreadDot: {
      position: 'absolute',
      left: 5,
      width: 6,
      height: 6,
      borderRadius: radii.round,
      backgroundColor: colors.info,
    },
    content: { flex: 1 },
  }),
);
