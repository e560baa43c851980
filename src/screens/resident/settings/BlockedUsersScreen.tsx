import { useTranslation } from 'react-i18next';
import { api, type Author } from '../../../api';
import {
  Avatar,
  Card,
  EmptyState,
  QueryList,
  TitleRow,
  WriteButton,
} from '../../../components';
import { useWriteAction } from '../../../hooks';

function BlockedUserCard({ user }: { user: Author }) {
  const { t } = useTranslation();
  const [unblockUser] = api.useUnblockUserMutation();
  const unblockAction = useWriteAction(() =>
    unblockUser({ userId: user.id }).unwrap(),
  );
  return (
    <Card>
      <TitleRow
        leading={<Avatar name={user.displayName} />}
        titleVariant="rowTitle"
        title={user.displayName}
        trailing={
          <WriteButton
            variant="tinted"
            isCompact
            label={t('feed.unblock')}
            action={unblockAction}
          />
        }
      />
    </Card>
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = api.useListBlockedUsersQuery();
  return (
    <QueryList
      query={query}
      items={query.currentData ?? []}
      emptyState={
        <EmptyState
          icon="account-cancel-outline"
          title={t('feed.noBlocksTitle')}
          message={t('feed.noBlocksMessage')}
        />
      }
      renderItem={user => <BlockedUserCard user={user} />}
    />
  );
}
