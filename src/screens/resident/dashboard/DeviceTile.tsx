import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Device } from '../../../api';
import {
  Card,
  DeviceIcon,
  Spinner,
  Toggle,
  Touchable,
  Typography,
} from '../../../components';
import {
  useAnnouncement,
  useDeviceCommand,
  useFormatters,
  useLocale,
} from '../../../hooks';
import { sizes, useThemeColors } from '../../../theme';
import { getDeviceAppearance } from '../../../utils/appearances';
import {
  describeDeviceStatus,
  findCapability,
  getDeviceName,
  isDeviceActive,
} from '../../../utils/deviceText';
import { decapitalizeText } from '../../../utils/text';

function UnmemoizedDeviceTile({ device }: { device: Device }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const colors = useThemeColors();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { sendCommand, isPending, isDisabled, failureMessage } =
    useDeviceCommand(device);
  useAnnouncement(failureMessage);
  const name = getDeviceName(device, locale);
  const statusText = device.online
    ? describeDeviceStatus(device, locale)
    : t('devices.offline');
  const { tone } = getDeviceAppearance(device);
  const isActive = device.online && isDeviceActive(device);
  const hasToggle =
    device.online && device.kind === 'light' && findCapability(device, 'power');

  return (
    <Card
      style={[
        styles.card,
        isActive && { backgroundColor: colors[`${tone}Tint`] },
        !device.online && { backgroundColor: colors.inputBackground },
      ]}
    >
      <Touchable
        disabled={!device.online}
        onPress={() =>
          navigation.navigate('DeviceDetail', { deviceId: device.id })
        }
        style={styles.content}
      >
        <DeviceIcon device={device} />
        <View>
          <Typography
            variant="rowTitle"
            color={device.online ? 'textPrimary' : 'textSecondary'}
          >
            {`${name} `}
            <Typography
              variant="rowTitle"
              color={isActive ? tone : 'textSecondary'}
            >
              {decapitalizeText(statusText)}
            </Typography>
          </Typography>
          {!device.online && (
            <Typography variant="caption">
              {t('devices.updatedAt', {
                time: formatDateTime(device.updatedAt),
              })}
            </Typography>
          )}
          {failureMessage !== undefined && (
            <Typography role="alert" variant="label" color="danger">
              {failureMessage}
            </Typography>
          )}
        </View>
      </Touchable>
      <View style={styles.control}>
        {isPending && <Spinner />}
        {hasToggle && !isPending && (
          <Toggle
            label={name}
            value={isActive}
            disabled={isDisabled}
            onChange={power => sendCommand({ power })}
          />
        )}
      </View>
    </Card>
  );
}

/** A state event replaces only its own device object in the cache, so the other tiles skip rendering. */
export const DeviceTile = memo(UnmemoizedDeviceTile);

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  content: { flexGrow: 1, gap: 10, padding: 14 },
  control: {
    position: 'absolute',
    top: 10,
    right: 12,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
