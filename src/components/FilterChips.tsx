import { Chip } from './Chip';
import { Row } from './Layout';
import type { SubTabsProps } from './SubTabs';

export function FilterChips<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SubTabsProps<Value>) {
  return (
    <Row role="radiogroup" wrap gap={8}>
      {values.map(value => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </Row>
  );
}
