import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Dashboard, ElevatorState } from '../../../api';
import { Grid } from '../../../components';
import { useColumnCount, useElevatorCall } from '../../../hooks';
import {
  featureAppearances,
  securityModeIcons,
} from '../../../utils/appearances';
import { QuickActionTile } from './QuickActionTile';

function ElevatorTile({ elevator }: { elevator: ElevatorState }) {
  const { t } = useTranslation();
  const { callAction, statusText } = useElevatorCall(elevator);
  return (
    <QuickActionTile
      isFilled
      icon={featureAppearances.elevator.icon}
      title={t('elevator.call')}
      subtitle={
        statusText ?? t('elevator.destination', { floor: elevator.floor })
      }
      isPending={callAction.isPending}
      disabled={callAction.isDisabled}
      onPress={callAction.execute}
    />
  );
}

export function QuickActions({
  security,
  elevator,
}: Pick<Dashboard, 'security' | 'elevator'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columnCount = useColumnCount(135, security && elevator ? 2 : 1);
  if (!security && !elevator) {
    return null;
  }
  return (
    <Grid columnCount={columnCount} gap={8}>
      {security && (
        <QuickActionTile
          icon={
            security.mode
              ? securityModeIcons[security.mode]
              : featureAppearances.security.icon
          }
          title={t('features.security')}
          subtitle={
            security.mode
              ? t(`security.modes.${security.mode}`)
              : t('security.unknown')
          }
          onPress={() => navigation.navigate('SecurityMode')}
        />
      )}
      {elevator && <ElevatorTile elevator={elevator} />}
    </Grid>
  );
}
