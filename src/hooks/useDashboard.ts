import { api, type Dashboard } from '../api';
import { canControlHome } from '../utils/accountAccess';
import { useOptionalAccount } from './useAccount';

function useDashboardOptions() {
  const account = useOptionalAccount();
  return {
    skip: !account || !canControlHome(account),
    // Socket events keep the dashboard current, so another screen that reads it needs no request.
    refetchOnMountOrArgChange: false,
  };
}

export function useDashboard() {
  return api.useGetDashboardQuery(undefined, useDashboardOptions());
}

/** Renders the caller only when this field changes. */
export function useDashboardField<Key extends keyof Dashboard>(
  key: Key,
): Dashboard[Key] | undefined {
  return api.useGetDashboardQuery(undefined, {
    ...useDashboardOptions(),
    selectFromResult: ({ currentData }) => ({ value: currentData?.[key] }),
  }).value;
}
