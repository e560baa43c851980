import { useTranslation } from 'react-i18next';
import { api } from '../../../../api';
import { useConfirmedAction } from '../../../../hooks';
import { SettingsRow } from '../SettingsRow';
import { useMoveOutConfirmation } from '../useMoveOutConfirmation';

export function LeaveHouseholdRow({ isPending }: { isPending: boolean }) {
  const { t } = useTranslation();
  const sendWithMoveOutConfirmation = useMoveOutConfirmation();
  const [leaveHousehold] = api.useLeaveHouseholdMutation();
  const textKey = isPending ? 'withdraw' : 'leave';
  const label = t(`household.${textKey}.label`);
  const leaveAction = useConfirmedAction(
    {
      title: t(`household.${textKey}.title`),
      message: t(`household.${textKey}.message`),
      confirmLabel: label,
      isDestructive: true,
    },
    () =>
      sendWithMoveOutConfirmation(confirmMoveOut =>
        leaveHousehold({ body: { confirmMoveOut } }).unwrap(),
      ),
  );
  return (
    <SettingsRow
      icon="home-export-outline"
      title={label}
      disabled={leaveAction.isDisabled}
      onPress={leaveAction.execute}
    />
  );
}
