import type { IconName } from '../utils/appearances';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

export interface MenuItem {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  disabled: boolean;
  onClose: () => void;
}

/** An item closes the sheet after its confirmation, because iOS dismisses an alert together with its modal. */
export function MenuSheet({ title, items, disabled, onClose }: MenuSheetProps) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map(({ label, icon, isDestructive, onSelect }) => (
          <ListRow
            key={label}
            leading={
              icon && (
                <Icon name={icon} color={isDestructive ? 'danger' : 'brand'} />
              )
            }
            title={label}
            titleColor={isDestructive ? 'danger' : undefined}
            trailing={null}
            disabled={disabled}
            onPress={onSelect}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
