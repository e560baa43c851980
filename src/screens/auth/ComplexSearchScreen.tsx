import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import {
  ActionBar,
  Button,
  ChoiceCard,
  EmptyState,
  HeaderButton,
  IconDisc,
  QueryList,
  SearchField,
} from '../../components';
import { useSearchText } from '../../hooks';
import type { ScreenProps } from '../../navigation/routeParams';
import { StepHeading } from './StepHeading';

export function ComplexSearchScreen({
  navigation,
}: ScreenProps<'ComplexSearch'>) {
  const { t } = useTranslation();
  const { searchText, setSearchText, search } = useSearchText();
  const query = api.useSearchComplexesQuery({ search });
  const [selectedId, setSelectedId] = useState<string>();
  const selectedComplex = query.currentData?.find(
    ({ id }) => id === selectedId,
  );

  return (
    <>
      {!navigation.canGoBack() && (
        <HeaderButton
          icon="account-circle-outline"
          label={t('titles.AccountSettings')}
          onPress={() => navigation.navigate('AccountSettings')}
        />
      )}
      <QueryList
        query={query}
        items={query.currentData ?? []}
        header={
          <>
            <StepHeading
              stepNumber={1}
              title={t('link.complexTitle')}
              message={t('link.complexMessage')}
            />
            <SearchField
              label={t('link.search')}
              value={searchText}
              onChange={setSearchText}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon="home-search-outline"
            title={t('link.noComplexTitle')}
            message={t('link.noComplexMessage')}
          />
        }
        renderItem={complex => (
          <ChoiceCard
            leading={<IconDisc icon="office-building-outline" />}
            title={complex.name}
            description={complex.address}
            isSelected={complex.id === selectedId}
            onPress={() => setSelectedId(complex.id)}
          />
        )}
      />
      <ActionBar>
        <Button
          label={t('common.next')}
          disabled={!selectedComplex}
          onPress={() =>
            selectedComplex &&
            navigation.navigate('HouseholdLink', { complex: selectedComplex })
          }
        />
      </ActionBar>
    </>
  );
}
