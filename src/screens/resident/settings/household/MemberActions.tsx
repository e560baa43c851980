import { useTranslation } from 'react-i18next';
import { api, type HouseholdMember } from '../../../../api';
import { ButtonRow, WriteButton } from '../../../../components';
import { useConfirmedAction } from '../../../../hooks';

/** The head's controls for another member. */
export function MemberActions({ member }: { member: HouseholdMember }) {
  const { t } = useTranslation();
  const { membershipId, displayName, isPending } = member;
  const [approveMember] = api.useApproveMemberMutation();
  const [removeMember] = api.useRemoveMemberMutation();
  const [transferHeadRole] = api.useTransferHeadRoleMutation();
  const removalKey = isPending ? 'reject' : 'remove';
  const promotionKey = isPending ? 'approve' : 'transfer';

  const buildConfirmation = (key: typeof removalKey | typeof promotionKey) => ({
    title: t(`members.${key}.title`, { name: displayName }),
    message: t(`members.${key}.message`),
    confirmLabel: t(`members.${key}.label`),
  });
  const removalAction = useConfirmedAction(
    { ...buildConfirmation(removalKey), isDestructive: true },
    () => removeMember({ membershipId }).unwrap(),
  );
  const promotionAction = useConfirmedAction(
    buildConfirmation(promotionKey),
    () =>
      (isPending ? approveMember : transferHeadRole)({ membershipId }).unwrap(),
  );

  return (
    <ButtonRow>
      <WriteButton
        variant="danger"
        isCompact
        label={t(`members.${removalKey}.label`)}
        action={removalAction}
      />
      <WriteButton
        variant={isPending ? 'filled' : 'tinted'}
        isCompact
        label={t(`members.${promotionKey}.label`)}
        action={promotionAction}
      />
    </ButtonRow>
  );
}
