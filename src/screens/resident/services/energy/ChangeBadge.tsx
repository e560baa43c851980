import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../../components';

interface ChangeBadgeProps {
  changePercent: number;
  /** A lower reading for an unfinished month is not yet a saving. */
  isPartial: boolean;
}

export function ChangeBadge({ changePercent, isPartial }: ChangeBadgeProps) {
  const { t } = useTranslation();
  if (changePercent === 0) {
    return <StatusBadge label={t('energy.unchanged')} />;
  }
  return changePercent > 0 ? (
    <StatusBadge
      tone="warning"
      label={t('energy.increase', { percent: changePercent })}
    />
  ) : (
    <StatusBadge
      tone={isPartial ? 'brand' : 'success'}
      label={t('energy.decrease', { percent: -changePercent })}
    />
  );
}
