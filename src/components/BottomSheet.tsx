import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../theme';
import { ActionBar } from './ActionBar';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

/** For content that scrolls by itself, such as a virtualised list. */
export function BottomSheetFrame({
  title,
  onClose,
  children,
  footer,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, { paddingTop: insets.top }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.dismissArea}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.titleRow}>
            <Column fill>
              <Typography role="heading" variant="heading">
                {title}
              </Typography>
            </Column>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {children}
          {footer ? <ActionBar>{footer}</ActionBar> : null}
        </View>
      </View>
    </Modal>
  );
}

export function BottomSheet({ children, ...frameProps }: BottomSheetProps) {
  const styles = useStyles();
  return (
    <BottomSheetFrame {...frameProps}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </BottomSheetFrame>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    dismissArea: { flexGrow: 1, minHeight: 48 },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: 24,
      borderTopRightRadius: 24,
      backgroundColor: colors.screenBackground,
    },
    titleRow: { padding: 8, paddingLeft: spacing.gutter },
    content: {
      gap: spacing.card,
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.gutter,
    },
  }),
);
