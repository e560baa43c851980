import { useTranslation } from 'react-i18next';
import { api, type ElevatorCall, type ElevatorState } from '../api';
import { joinDetails } from '../utils/text';
import { useSecondsUntil } from './useSecondsUntil';
import { useToast } from './useToast';
import { useWriteAction } from './useWriteAction';

export function useElevatorCall(elevator: ElevatorState) {
  const { t } = useTranslation();
  const { showFailure } = useToast();
  const [callElevator] = api.useCallElevatorMutation();
  const isCurrent =
    useSecondsUntil(elevator.call ? Date.parse(elevator.call.expiresAt) : 0) >
    0;
  const call = isCurrent ? elevator.call : null;

  const callAction = useWriteAction(async (_input, idempotencyHeader) => {
    const { result } = await callElevator(idempotencyHeader).unwrap();
    if (result !== 'ok') {
      showFailure(t(`elevator.${result}`));
    }
  });

  function describeCall({
    status,
    currentFloor,
    direction,
  }: ElevatorCall): string {
    if (status !== 'moving') {
      return t(`elevator.${status}`);
    }
    return joinDetails([
      currentFloor !== null &&
        t('elevator.floor', {
          floor: currentFloor < 0 ? `B${-currentFloor}` : currentFloor,
        }),
      t(`elevator.${direction ?? 'moving'}`),
    ]);
  }

  return {
    callAction,
    call,
    statusText: call ? describeCall(call) : undefined,
  };
}
