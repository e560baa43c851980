import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HouseholdSummary } from '../../../api';
import { IconDisc, StatusBadge, TitleRow } from '../../../components';
import { joinDetails } from '../../../utils/text';

export function HouseholdTitleRow({
  household,
  trailing,
}: {
  household: HouseholdSummary;
  trailing?: ReactNode;
}) {
  const { t } = useTranslation();
  const { building, unit, floor, memberCount, hasRegistrationCode } = household;
  return (
    <TitleRow
      leading={
        <IconDisc
          icon="home-outline"
          variant={memberCount > 0 ? 'filled' : 'muted'}
        />
      }
      titleVariant="rowTitle"
      title={t('household.address', { building, unit })}
      subtitle={joinDetails([
        t('elevator.floor', { floor }),
        memberCount > 0
          ? t('households.memberCount', { count: memberCount })
          : t('households.noMembers'),
      ])}
      trailing={
        hasRegistrationCode ? (
          trailing
        ) : (
          <StatusBadge
            tone="warning"
            label={t('households.filters.withoutCode')}
          />
        )
      }
    />
  );
}
