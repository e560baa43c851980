import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  fontFamilies,
  radii,
  sizes,
  useThemeColors,
} from '../theme';

export interface TextBoxProps extends TextInputProps {
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  hasError,
  leading,
  trailing,
  style,
  ...inputProps
}: TextBoxProps) {
  const styles = useStyles();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focusedBox,
        hasError && styles.invalidBox,
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.inputBackground,
    },
    focusedBox: { borderColor: colors.brand },
    invalidBox: { borderColor: colors.danger },
    leading: { paddingLeft: 14 },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.field - 2,
      paddingHorizontal: 14,
      fontFamily: fontFamilies.regular,
      fontSize: 15,
      color: colors.textPrimary,
    },
    multilineInput: {
      maxHeight: 240,
      paddingTop: 14,
      paddingBottom: 14,
      textAlignVertical: 'top',
    },
  }),
);
