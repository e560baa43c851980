import Checkbox from 'expo-checkbox';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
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
  return (
    <Column>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        tabIndex={0}
        style={styles.document}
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
      maxHeight: 132,
      borderRadius: radii.field,
      backgroundColor: colors.inputBackground,
    },
    text: { padding: 12 },
    checkbox: { width: 24, height: 24, borderRadius: 6 },
    label: { flex: 1, minHeight: sizes.field, justifyContent: 'center' },
  }),
);
