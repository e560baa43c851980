import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  api,
  type AbuseReason,
  type AbuseReportInput,
  type Author,
} from '../../../../api';
import { MenuSheet, type MenuItem } from '../../../../components';
import {
  useAccount,
  useConfirmedAction,
  useToast,
  useWriteAction,
} from '../../../../hooks';

const abuseReasons: AbuseReason[] = [
  'spam',
  'harassment',
  'privacy',
  'inappropriate',
  'other',
];

export interface ContentMenuProps {
  contentType: AbuseReportInput['contentType'];
  content: { id: string; author: Author };
  onEdit?: () => void;
  onDelete: () => Promise<unknown>;
}

export function ContentMenuSheet({
  contentType,
  content,
  onEdit,
  onDelete,
  onClose,
}: ContentMenuProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { author } = content;
  const isAuthor = useAccount().id === author.id;
  const [isReporting, setIsReporting] = useState(false);
  const [createAbuseReport] = api.useCreateAbuseReportMutation();
  const [blockUser] = api.useBlockUserMutation();

  const deleteAction = useConfirmedAction(
    {
      title: t(`feed.${contentType}.deleteTitle`),
      message: t('common.irreversible'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    onDelete,
  );
  const blockAction = useConfirmedAction(
    {
      title: t('feed.blockTitle', { name: author.displayName }),
      message: t('feed.blockMessage'),
      confirmLabel: t('feed.block'),
      isDestructive: true,
    },
    () => blockUser({ userId: author.id }).unwrap(),
  );
  const reportAction = useWriteAction(async (reason: AbuseReason) => {
    await createAbuseReport({
      abuseReportInput: { contentType, contentId: content.id, reason },
    }).unwrap();
    showSuccess(t('feed.reported'));
  });

  function buildMenuItems(): MenuItem[] {
    if (isReporting) {
      return abuseReasons.map(reason => ({
        label: t(`moderation.reasons.${reason}`),
        onSelect: () => reportAction.execute(reason).then(onClose),
      }));
    }
    if (!isAuthor) {
      return [
        {
          icon: 'flag-outline',
          label: t('feed.report'),
          onSelect: () => setIsReporting(true),
        },
        {
          icon: 'account-cancel-outline',
          label: t('feed.blockAuthor'),
          isDestructive: true,
          onSelect: () => blockAction.execute().then(onClose),
        },
      ];
    }
    const editItem: MenuItem = {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onSelect: () => {
        onClose();
        onEdit?.();
      },
    };
    const deleteItem: MenuItem = {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onSelect: () => deleteAction.execute().then(onClose),
    };
    return onEdit ? [editItem, deleteItem] : [deleteItem];
  }

  return (
    <MenuSheet
      title={
        isReporting ? t('feed.reportTitle') : t(`feed.${contentType}.menu`)
      }
      items={buildMenuItems()}
      disabled={[deleteAction, blockAction, reportAction].some(
        action => action.isDisabled,
      )}
      onClose={onClose}
    />
  );
}
