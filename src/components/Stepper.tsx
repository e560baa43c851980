import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Typography } from './Typography';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  formatValue,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  return (
    <Row gap={4}>
      <IconButton
        hasBackground
        icon="minus"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Typography
        variant="section"
        align="center"
        aria-live="polite"
        style={styles.value}
      >
        {formatValue(value)}
      </Typography>
      <IconButton
        hasBackground
        icon="plus"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 56 },
});
