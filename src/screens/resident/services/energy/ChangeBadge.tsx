import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../../components';

export function ChangeBadge({ changePercent }: { changePercent: number }) {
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
      tone="success"
      label={t('energy.decrease', { percent: -changePercent })}
    />
  );
}
