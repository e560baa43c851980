import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../hooks';
import { WriteButton } from './WriteButton';

interface DeleteButtonProps {
  label: string;
  confirmationTitle: string;
  onDelete: () => Promise<void>;
}

export function DeleteButton({
  label,
  confirmationTitle,
  onDelete,
}: DeleteButtonProps) {
  const { t } = useTranslation();
  const deleteAction = useConfirmedAction(
    {
      title: confirmationTitle,
      message: t('common.irreversible'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    onDelete,
  );
  return (
    <WriteButton
      variant="danger"
      icon="trash-can-outline"
      label={label}
      action={deleteAction}
    />
  );
}
