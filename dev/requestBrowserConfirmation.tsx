import { createRoot } from 'react-dom/client';
import { Modal, StyleSheet, View } from 'react-native';
import { Button, Card, Row, Typography } from '../src/components';
import type { ConfirmationOptions } from '../src/native/NativeServices';
import { createThemedStyles, spacing } from '../src/theme';

interface ConfirmationDialogProps extends ConfirmationOptions {
  onClose: (isConfirmed: boolean) => void;
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}: ConfirmationDialogProps) {
  const styles = useStyles();
  return (
    <Modal transparent aria-label={title} onRequestClose={() => onClose(false)}>
      <View role="alertdialog" aria-label={title} style={styles.backdrop}>
        <Card style={styles.dialog}>
          <Typography variant="heading">{title}</Typography>
          {message ? (
            <Typography color="textSecondary">{message}</Typography>
          ) : null}
          <Row gap={8}>
            <Button
              variant="tinted"
              isCompact
              fill
              label={cancelLabel}
              onPress={() => onClose(false)}
            />
            <Button
              variant={isDestructive ? 'danger' : 'filled'}
              isCompact
              fill
              label={confirmLabel}
              onPress={() => onClose(true)}
            />
          </Row>
        </Card>
      </View>
    </Modal>
  );
}

export function requestBrowserConfirmation(
  options: ConfirmationOptions,
): Promise<boolean> {
  const root = createRoot(document.createElement('div'));
  return new Promise<boolean>(resolve =>
    root.render(<ConfirmationDialog {...options} onClose={resolve} />),
  ).finally(() => root.unmount());
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.gutter,
      backgroundColor: colors.backdrop,
    },
    dialog: { width: '100%', maxWidth: 340, padding: spacing.gutter },
  }),
);
