import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type Facility } from '../api';
import { useAccount } from '../hooks';
import { formatHourRange } from '../utils/dateTimeFormat';
import { joinDetails, matchesSearch } from '../utils/text';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { EmptyState, NoSearchResults } from './EmptyState';
import { FloatingButton } from './FloatingButton';
import { Icon } from './Icon';
import { QueryList } from './QueryList';
import { SearchField } from './SearchField';
import { StatusBadge } from './StatusBadge';
import { TitleRow } from './TitleRow';

interface FacilityListProps {
  header?: ReactNode;
  onSelect: (facility: Facility) => void;
}

export function FacilityList({ header, onSelect }: FacilityListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useAccount();
  const [searchText, setSearchText] = useState('');
  const query = api.useListFacilitiesQuery();
  const facilities = query.currentData ?? [];

  return (
    <>
      <QueryList
        query={query}
        items={facilities.filter(({ name, description }) =>
          matchesSearch(`${name} ${description}`, searchText),
        )}
        header={
          <>
            {header}
            {facilities.length > 0 && (
              <SearchField
                label={t('facilities.search')}
                value={searchText}
                onChange={setSearchText}
              />
            )}
          </>
        }
        emptyState={
          facilities.length > 0 ? (
            <NoSearchResults />
          ) : (
            <EmptyState
              icon="dumbbell"
              title={t('facilities.emptyTitle')}
              message={t('facilities.emptyMessage')}
            />
          )
        }
        renderItem={facility => (
          <Card onPress={() => onSelect(facility)}>
            <TitleRow
              leading={<Avatar name={facility.name} />}
              title={facility.name}
              subtitle={joinDetails([
                formatHourRange(facility.openHour, facility.closeHour),
                t('facilities.slotLength', { minutes: facility.slotMinutes }),
              ])}
              trailing={
                facility.isOpen ? (
                  <Icon name="chevron-right" />
                ) : (
                  <StatusBadge tone="warning" label={t('facilities.closed')} />
                )
              }
            />
          </Card>
        )}
      />
      {isManager && (
        <FloatingButton
          label={t('manager.addFacility')}
          onPress={() => navigation.navigate('FacilityEditor', {})}
        />
      )}
    </>
  );
}
