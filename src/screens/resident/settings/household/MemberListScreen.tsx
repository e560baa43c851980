import { useTranslation } from 'react-i18next';
import { api } from '../../../../api';
import {
  InlineMessage,
  MemberCard,
  QueryContent,
  ScrollScreen,
} from '../../../../components';
import { useAccount } from '../../../../hooks';
import { MemberActions } from './MemberActions';

export function MemberListScreen() {
  const { t } = useTranslation();
  const isHead = useAccount().membership?.role === 'head';
  const query = api.useListMembersQuery();
  return (
    <ScrollScreen onRefresh={query.refetch}>
      <QueryContent query={query}>
        {members =>
          members.map(member => (
            <MemberCard key={member.membershipId} member={member}>
              {isHead && !member.isHead && <MemberActions member={member} />}
            </MemberCard>
          ))
        }
      </QueryContent>
      <InlineMessage
        icon="account-plus-outline"
        title={t('members.inviteTitle')}
        message={t('members.inviteMessage')}
      />
    </ScrollScreen>
  );
}
