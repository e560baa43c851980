import { api } from '../api';
import { canControlHome } from '../utils/accountAccess';
import { useAccount } from './useAccount';
import { useDashboardField } from './useDashboard';

/** Returns the number of requests that wait for this user's approval. */
export function usePendingMemberCount(): number {
  const account = useAccount();
  const dashboardCount = useDashboardField('pendingMemberCount');
  // A head in a complex without home control has no dashboard.
  const { currentData: members = [] } = api.useListMembersQuery(undefined, {
    skip: account.membership?.role !== 'head' || canControlHome(account),
  });
  return dashboardCount ?? members.filter(member => member.isPending).length;
}
