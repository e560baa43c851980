import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import {
  Column,
  EmptyState,
  FloatingButton,
  QueryFallback,
  QueryList,
  SubTabs,
} from '../../../components';
import { useDashboard } from '../../../hooks';
import { AutomationCard } from './AutomationCard';
import { TemplateList } from './TemplateList';

const filters = ['all', 'enabled', 'disabled'] as const;

export function AutomationListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const dashboardQuery = useDashboard();
  const query = api.useListAutomationsQuery();
  const automations = query.currentData ?? [];

  // The sentences and the templates need the household's devices.
  if (!dashboardQuery.currentData) {
    return <QueryFallback query={dashboardQuery} />;
  }
  return (
    <>
      {automations.length > 0 && (
        <SubTabs
          values={filters}
          selectedValue={filter}
          getLabel={value => t(`automations.filters.${value}`)}
          onSelect={setFilter}
        />
      )}
      <QueryList
        query={query}
        items={automations.filter(
          ({ enabled }) =>
            filter === 'all' || enabled === (filter === 'enabled'),
        )}
        emptyState={
          automations.length > 0 ? (
            <EmptyState
              icon="filter-outline"
              title={t('automations.noMatchTitle')}
              message={t('automations.noMatchMessage')}
            />
          ) : (
            <Column>
              <EmptyState
                icon="lightning-bolt-outline"
                title={t('automations.emptyTitle')}
                message={t('automations.emptyMessage')}
              />
              <TemplateList
                onSelect={params =>
                  navigation.navigate('AutomationEditor', params)
                }
              />
            </Column>
          )
        }
        renderItem={automation => (
          <AutomationCard
            automation={automation}
            fetchedAtMs={query.fulfilledTimeStamp ?? 0}
          />
        )}
      />
      {automations.length > 0 && (
        <FloatingButton
          label={t('titles.AutomationTemplates')}
          onPress={() => {
            setFilter('all');
            navigation.navigate('AutomationTemplates');
          }}
        />
      )}
    </>
  );
}
