import { useTranslation } from 'react-i18next';
import type { Device } from '../../../../api';
import {
  EmptyState,
  IconDisc,
  ListRow,
  RowGroup,
  Section,
} from '../../../../components';
import { useLocale } from '../../../../hooks';
import { getDeviceAppearance } from '../../../../utils/appearances';
import { getDeviceName } from '../../../../utils/deviceText';
import { groupDevicesByRoom } from '../../../../utils/groupDevicesByRoom';

export function DevicePicker({
  devices,
  onSelect,
}: {
  devices: Device[];
  onSelect: (device: Device) => void;
}) {
  const { t } = useTranslation();
  const locale = useLocale();
  if (devices.length === 0) {
    return (
      <EmptyState
        icon="home-outline"
        title={t('dashboard.noDevicesTitle')}
        message={t('dashboard.noDevicesMessage')}
      />
    );
  }
  return groupDevicesByRoom(devices, locale).map(room => (
    <Section key={room.id} title={room.name}>
      <RowGroup>
        {room.devices.map(device => (
          <ListRow
            key={device.id}
            leading={<IconDisc {...getDeviceAppearance(device)} />}
            title={getDeviceName(device, locale)}
            onPress={() => onSelect(device)}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}
