import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../../components';
import { useSecondsUntil } from '../../../../hooks';

export function TimeLeftBadge({ closesAt }: { closesAt: string }) {
  const { t } = useTranslation();
  const minuteCount = Math.ceil(useSecondsUntil(Date.parse(closesAt)) / 60);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (dayCount > 0) {
    return (
      <StatusBadge
        tone="success"
        label={t('votes.daysLeft', { count: dayCount })}
      />
    );
  }
  if (hourCount > 0) {
    return (
      <StatusBadge
        tone="warning"
        label={t('votes.hoursLeft', { count: hourCount })}
      />
    );
  }
  return (
    <StatusBadge
      tone="warning"
      label={
        minuteCount > 0
          ? t('votes.minutesLeft', { count: minuteCount })
          : t('votes.closed.label')
      }
    />
  );
}
