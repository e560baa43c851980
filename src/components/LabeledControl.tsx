import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../theme';
import { ErrorText } from './ErrorText';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface LabeledControlProps {
  label: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A label with a compact control beside it, or below it when the text is large. */
export function LabeledControl({
  label,
  errorMessage,
  children,
}: LabeledControlProps) {
  return (
    <Column gap={6}>
      <Row wrap gap={8} style={styles.row}>
        <Typography variant="rowTitle">{label}</Typography>
        {children}
      </Row>
      <ErrorText message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: sizes.touchTarget,
  },
});
