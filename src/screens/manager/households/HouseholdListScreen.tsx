import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, pagedQueryOptions } from '../../../api';
import {
  Card,
  FilterChips,
  Icon,
  NoSearchResults,
  PagedList,
  SearchField,
} from '../../../components';
import { useSearchText } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routeParams';
import { HouseholdTitleRow } from './HouseholdTitleRow';

const filters = ['all', 'occupied', 'withoutCode'] as const;

export function HouseholdListScreen({ navigation }: ScreenProps<'Households'>) {
  const { t } = useTranslation();
  const { searchText, setSearchText, search } = useSearchText();
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const query = api.useHouseholdPagesInfiniteQuery(
    { search, filter },
    pagedQueryOptions,
  );
  return (
    <PagedList
      query={query}
      header={
        <>
          <SearchField
            label={t('households.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <FilterChips
            values={filters}
            selectedValue={filter}
            getLabel={value => t(`households.filters.${value}`)}
            onSelect={setFilter}
          />
        </>
      }
      emptyState={<NoSearchResults />}
      renderItem={household => (
        <Card
          onPress={() =>
            navigation.navigate('HouseholdDetail', {
              householdId: household.id,
            })
          }
        >
          <HouseholdTitleRow
            household={household}
            trailing={<Icon name="chevron-right" />}
          />
        </Card>
      )}
    />
  );
}
