import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../theme';
import type { FieldProps } from './ControlFields';
import { ErrorText } from './ErrorText';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

const digitIndexes = [0, 1, 2, 3, 4, 5];

/** Six boxes under one transparent input, so that paste and one-time-code autofill work. */
export function CodeField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const digits: string = field.value;
  const focusedIndex = isFocused
    ? Math.min(digits.length, digitIndexes.length - 1)
    : undefined;

  return (
    <Column gap={6}>
      <Typography variant="label">{label}</Typography>
      <View>
        <Row aria-hidden gap={6}>
          {digitIndexes.map(index => (
            <View
              key={index}
              style={[
                styles.box,
                fieldState.invalid && styles.invalidBox,
                index === focusedIndex && styles.focusedBox,
              ]}
            >
              <Typography variant="tabTitle" maxFontSizeMultiplier={1.4}>
                {digits[index]}
              </Typography>
            </View>
          ))}
        </Row>
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={digits}
          onChangeText={text =>
            field.onChange(
              text
                .normalize('NFKC')
                .replace(/\D/g, '')
                .slice(0, digitIndexes.length),
            )
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <ErrorText message={fieldState.error?.message} />
    </Column>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    box: {
      flex: 1,
      height: sizes.field,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.inputBackground,
    },
    focusedBox: { borderWidth: 2, borderColor: colors.brand },
    invalidBox: { borderColor: colors.danger },
    // iOS sends no touches to a view whose opacity is below 0.01.
    input: { opacity: 0.02, color: 'transparent' },
  }),
);
