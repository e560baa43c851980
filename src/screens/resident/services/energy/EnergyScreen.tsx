import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type Utility } from '../../../../api';
import {
  EmptyState,
  QueryContent,
  ScrollScreen,
  SubTabs,
} from '../../../../components';
import { UtilityUsagePanel } from './UtilityUsagePanel';

export function EnergyScreen() {
  const { t } = useTranslation();
  const query = api.useGetEnergyUsageQuery();
  const [selectedUtility, setSelectedUtility] = useState<Utility>();

  return (
    <QueryContent query={query}>
      {allUsages => {
        const usages = allUsages.filter(({ months }) =>
          months.some(month => month.reading),
        );
        const usage =
          usages.find(({ utility }) => utility === selectedUtility) ??
          usages[0];
        return (
          <>
            {usage && (
              <SubTabs
                values={usages.map(({ utility }) => utility)}
                selectedValue={usage.utility}
                getLabel={utility => t(`energy.utilities.${utility}`)}
                onSelect={setSelectedUtility}
              />
            )}
            <ScrollScreen onRefresh={query.refetch}>
              {usage ? (
                <UtilityUsagePanel months={usage.months} />
              ) : (
                <EmptyState
                  icon="chart-bar"
                  title={t('energy.emptyTitle')}
                  message={t('energy.emptyMessage')}
                />
              )}
            </ScrollScreen>
          </>
        );
      }}
    </QueryContent>
  );
}
