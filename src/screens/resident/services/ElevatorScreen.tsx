import { useTranslation } from 'react-i18next';
import type { ElevatorCall, ElevatorState } from '../../../api';
import {
  EmptyState,
  GatewayOfflineMessage,
  NotFoundState,
  QueryContent,
  ScrollScreen,
  WriteButton,
} from '../../../components';
import { useDashboard, useElevatorCall } from '../../../hooks';
import { featureAppearances, type IconName } from '../../../utils/appearances';

function getCallIcon(call: ElevatorCall | null): IconName {
  if (call?.status === 'arrived') {
    return 'check-bold';
  }
  return call?.direction
    ? `arrow-${call.direction}-bold`
    : featureAppearances.elevator.icon;
}

function ElevatorPanel({ elevator }: { elevator: ElevatorState }) {
  const { t } = useTranslation();
  const { callAction, call, statusText } = useElevatorCall(elevator);
  return (
    <ScrollScreen
      isCentered
      footer={
        <WriteButton
          label={t('elevator.call')}
          disabled={call !== null && call.status !== 'arrived'}
          action={callAction}
        />
      }
    >
      <GatewayOfflineMessage />
      <EmptyState
        icon={getCallIcon(call)}
        title={statusText ?? t('elevator.idle')}
        message={t('elevator.destination', { floor: elevator.floor })}
      />
    </ScrollScreen>
  );
}

export function ElevatorScreen() {
  return (
    <QueryContent query={useDashboard()}>
      {({ elevator }) =>
        elevator ? <ElevatorPanel elevator={elevator} /> : <NotFoundState />
      }
    </QueryContent>
  );
}
