import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { api, pagedQueryOptions } from '../../../api';
import { getPagedItems, RowGroup, Section } from '../../../components';
import { SettingsRow } from './SettingsRow';

export function ManagerSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const reportsQuery = api.useReportedContentPagesInfiniteQuery(
    {
      status: 'unreviewed',
    },
    pagedQueryOptions,
  );
  const reportCount = getPagedItems(reportsQuery).length;
  return (
    <Section title={t('settings.managerSection')}>
      <RowGroup>
        <SettingsRow
          icon="bullhorn-outline"
          title={t('manager.writeNotice')}
          onPress={() => navigate('NoticeEditor', {})}
        />
        <SettingsRow
          icon="vote-outline"
          title={t('manager.createVote')}
          onPress={() => navigate('VoteEditor', {})}
        />
        <SettingsRow
          icon="dumbbell"
          title={t('titles.ManagedFacilities')}
          onPress={() => navigate('ManagedFacilities')}
        />
        <SettingsRow
          icon="flag-outline"
          title={t('titles.ReportQueue')}
          value={
            reportCount > 0
              ? t('settings.waiting', {
                  total: `${reportCount}${reportsQuery.hasNextPage ? '+' : ''}`,
                })
              : undefined
          }
          onPress={() => navigate('ReportQueue')}
        />
        <SettingsRow
          icon="office-building-outline"
          title={t('titles.Households')}
          onPress={() => navigate('Households')}
        />
      </RowGroup>
    </Section>
  );
}
