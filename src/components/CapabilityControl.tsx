import type { Capability, CapabilityValue } from '../api';
import { useLocale } from '../hooks';
import { formatCapabilityValue } from '../utils/deviceText';
import { RangeControl } from './RangeControl';
import { SegmentedControl } from './SegmentedControl';

interface CapabilityControlProps {
  capability: Capability;
  value: CapabilityValue | undefined;
  disabled?: boolean;
  debounceMs?: number;
  onChange: (value: CapabilityValue) => Promise<void> | void;
}

/** Draws the control for any capability that a driver declares. */
export function CapabilityControl({
  capability,
  value,
  disabled,
  debounceMs,
  onChange,
}: CapabilityControlProps) {
  const locale = useLocale();
  if (capability.type === 'range') {
    return (
      <RangeControl
        capability={capability}
        value={Number(value ?? capability.min)}
        disabled={disabled}
        debounceMs={debounceMs}
        onChange={onChange}
      />
    );
  }
  const optionValues =
    capability.type === 'boolean'
      ? [false, true]
      : capability.options.map(option => option.value);
  return (
    <SegmentedControl<CapabilityValue>
      label={capability.label[locale]}
      options={optionValues.map(optionValue => ({
        value: optionValue,
        label: formatCapabilityValue(capability, optionValue, locale),
      }))}
      selectedValue={value}
      disabled={disabled}
      onSelect={onChange}
    />
  );
}
