import { useTranslation } from 'react-i18next';
import type { ControlLog, Device, SecurityMode } from '../api';
import { useLocale } from '../hooks';
import type { IconName } from '../utils/appearances';
import { describeValues, getQualifiedDeviceName } from '../utils/deviceText';
import { joinDetails } from '../utils/text';
import { IconDisc } from './IconDisc';
import { ListRow } from './ListRow';
import { ResultBadge } from './ResultBadge';

const sourceIcons: Record<ControlLog['source'], IconName> = {
  app: 'cellphone',
  automation: 'lightning-bolt-outline',
  wallpad: 'tablet-dashboard',
};

interface ControlLogRowProps {
  controlLog: ControlLog;
  device: Device | undefined;
  timeText: string;
  showsDeviceName?: boolean;
}

export function ControlLogRow({
  controlLog,
  device,
  timeText,
  showsDeviceName,
}: ControlLogRowProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { target, command, source, userName, automationName, result } =
    controlLog;

  function describeCommand(): string {
    if (device) {
      return joinDetails([
        showsDeviceName && getQualifiedDeviceName(device, locale),
        describeValues(device, command, locale),
      ]);
    }
    return target === 'security'
      ? joinDetails([
          t('features.security'),
          t(`security.modes.${command.mode as SecurityMode}`),
        ])
      : t('features.elevator');
  }

  return (
    <ListRow
      leading={<IconDisc icon={sourceIcons[source]} />}
      title={describeCommand()}
      subtitle={joinDetails([
        timeText,
        t(`history.sources.${source}`),
        userName ?? automationName,
      ])}
      trailing={<ResultBadge result={result} />}
    />
  );
}
