import type { DateTimeInputProps } from '../src/native/NativeServices';
import { createThemedStyles, fontFamilies, radii, sizes } from '../src/theme';

export function BrowserDateTimeInput({
  mode,
  label,
  value,
  minimumDate,
  onChange,
}: DateTimeInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={minimumDate}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={useStyle()}
    />
  );
}

const useStyle = createThemedStyles(colors => ({
  height: sizes.touchTarget,
  padding: '0 12px',
  border: 0,
  borderRadius: radii.button,
  font: `15px ${fontFamilies.semiBold}`,
  color: colors.brand,
  backgroundColor: colors.brandTint,
}));
