import Slider from '@react-native-community/slider';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import type { RangeCapability } from '../api';
import { useLocale } from '../hooks';
import { sizes, useThemeColors } from '../theme';
import { snapToRange } from '../utils/capabilityValues';
import { formatCapabilityValue } from '../utils/deviceText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface RangeControlProps {
  capability: RangeCapability;
  value: number;
  disabled?: boolean;
  /** Taps within this interval produce one onChange, with the final value. */
  debounceMs?: number;
  onChange: (value: number) => Promise<void> | void;
}

export function RangeControl({
  capability,
  value,
  disabled,
  debounceMs = 0,
  onChange,
}: RangeControlProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const colors = useThemeColors();
  const { min, max, step } = capability;
  const label = capability.label[locale];
  // Displayed until onChange settles. The control then returns to `value`.
  const [draftValue, setDraftValue] = useState<number>();
  const displayedValue = draftValue ?? value;
  const isSliding = useRef(false);

  const commitValue = useDebouncedCallback(async (newValue: number) => {
    await onChange(newValue);
    setDraftValue(current => (current === newValue ? undefined : current));
  }, debounceMs);
  useEffect(
    () => () => {
      commitValue.flush();
    },
    [commitValue],
  );

  const snapValue = (rawValue: number) => snapToRange(capability, rawValue);

  function changeValue(rawValue: number) {
    setDraftValue(snapValue(rawValue));
    commitValue(snapValue(rawValue));
    if (debounceMs === 0) {
      commitValue.flush();
    }
  }

  return (
    <Column>
      <Typography
        variant="metric"
        align="center"
        aria-live="polite"
        color={disabled ? 'textSecondary' : 'textPrimary'}
      >
        {formatCapabilityValue(capability, displayedValue, locale)}
      </Typography>
      <Row gap={8}>
        <IconButton
          hasBackground
          icon="minus"
          label={t('common.decrease', { label })}
          disabled={disabled || displayedValue <= min}
          onPress={() => changeValue(displayedValue - step)}
        />
        <Slider
          accessibilityLabel={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={displayedValue}
          value={displayedValue}
          minimumValue={min}
          maximumValue={max}
          step={step}
          disabled={disabled}
          onSlidingStart={() => {
            isSliding.current = true;
            commitValue.cancel();
          }}
          // A screen reader or a keyboard changes the value without a sliding gesture.
          onValueChange={rawValue =>
            isSliding.current
              ? setDraftValue(snapValue(rawValue))
              : changeValue(rawValue)
          }
          onSlidingComplete={rawValue => {
            isSliding.current = false;
            changeValue(rawValue);
          }}
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.controlOutline}
          thumbTintColor={colors.brand}
          style={styles.slider}
        />
        <IconButton
          hasBackground
          icon="plus"
          label={t('common.increase', { label })}
          disabled={disabled || displayedValue >= max}
          onPress={() => changeValue(displayedValue + step)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touchTarget },
});
