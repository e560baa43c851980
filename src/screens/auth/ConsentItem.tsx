import Checkbox from 'expo-checkbox';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { Column, Row, Typography } from '../../components';
import { createThemedStyles, radii, sizes, useThemeColors } from '../../theme';

interface ConsentItemProps {
  label: string;
  text: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function ConsentItem({
  label,
  text,
  isChecked,
  onChange,
}: ConsentItemProps) {
  const styles = useStyles();
  const colors = useThemeColors();
  // Keeps both checkboxes within the viewport of a small screen.
  const maxHeight = Math.max(88, (useWindowDimensions().height - 500) / 2);
  return (
    <Column>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        tabIndex={0}
        style={[styles.document, { maxHeight }]}
      >
        <Typography variant="detail" color="textPrimary" style={styles.text}>
          {text}
        </Typography>
      </ScrollView>
      <Row>
        <Checkbox
          aria-label={label}
          value={isChecked}
          onValueChange={onChange}
          color={isChecked ? colors.checkbox : colors.controlOutline}
          hitSlop={12}
          style={styles.checkbox}
        />
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onChange(!isChecked)}
          style={styles.label}
        >
          <Typography variant="rowTitle">{label}</Typography>
        </Pressable>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    document: {
      borderRadius: radii.field,
      backgroundColor: colors.inputBackground,
    },
    text: { padding: 12 },
    checkbox: { width: 24, height: 24, borderRadius: 6 },
    label: { flex: 1, minHeight: sizes.field, justifyContent: 'center' },
  }),
);
