import { useTranslation } from 'react-i18next';
import type { Tone } from '../theme';
import { StatusBadge } from './StatusBadge';

const resultTones = {
  ok: 'success',
  failed: 'danger',
  timeout: 'danger',
  offline: 'warning',
  unavailable: 'warning',
  pending: 'info',
  waiting: 'brand',
  notRun: 'brand',
  unknown: 'warning',
} satisfies Record<string, Tone>;

export type DisplayedResult = keyof typeof resultTones;

export function ResultBadge({ result }: { result: DisplayedResult }) {
  const { t } = useTranslation();
  return (
    <StatusBadge
      tone={resultTones[result]}
      label={t(`history.results.${result}`)}
    />
  );
}
