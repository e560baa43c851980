import { Icon, ListRow, type ListRowProps } from '../../../components';
import type { IconName } from '../../../utils/appearances';

export function SettingsRow({
  icon,
  ...rowProps
}: ListRowProps & { icon: IconName }) {
  return <ListRow leading={<Icon name={icon} color="brand" />} {...rowProps} />;
}
