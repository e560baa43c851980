import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { QueryFallback, ScrollScreen, SignOutButton } from '../../components';
import { BrandHeading } from './BrandHeading';

export function AccountLoadingScreen() {
  const { t } = useTranslation();
  const query = api.useGetAccountQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  return (
    <ScrollScreen footer={query.isError && <SignOutButton />}>
      <BrandHeading title={t('titles.Tabs')} message={t('auth.tagline')} />
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}
