import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';
import { Column, Row } from './Layout';

const minTextWidth = 96;

interface TextRowProps extends ViewProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Lines of text between two accessories. At a large font size, `trailing` moves below the text. */
export function TextRow({
  leading,
  trailing,
  children,
  ...viewProps
}: TextRowProps) {
  const flexBasis = minTextWidth * useWindowDimensions().fontScale;
  return (
    <Row {...viewProps}>
      {leading}
      <Row fill wrap gap={8}>
        <Column style={[styles.text, { flexBasis }]}>{children}</Column>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1 },
});
