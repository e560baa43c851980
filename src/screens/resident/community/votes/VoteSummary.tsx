import { useTranslation } from 'react-i18next';
import type { Vote } from '../../../../api';
import {
  Column,
  ProgressBar,
  Row,
  StatusBadge,
  Typography,
} from '../../../../components';
import { useFormatters } from '../../../../hooks';
import { TimeLeftBadge } from './TimeLeftBadge';

export function VoteSummary({ vote }: { vote: Vote }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const participationRate =
    vote.totalBallotCount / Math.max(1, vote.householdCount);
  const participationText = t('votes.participation', {
    ballotCount: formatNumber(vote.totalBallotCount),
    householdCount: formatNumber(vote.householdCount),
    percent: Math.round(participationRate * 100),
  });
  return (
    <>
      <Row wrap gap={6}>
        {vote.status === 'open' ? (
          <TimeLeftBadge closesAt={vote.closesAt} />
        ) : (
          <StatusBadge label={t('votes.closed.label')} />
        )}
        {vote.ballot && <StatusBadge tone="info" label={t('votes.voted')} />}
      </Row>
      <Column>
        <Typography variant="section">{vote.title}</Typography>
        <Typography variant="detail">
          {t(`votes.${vote.status}.closeTime`, {
            time: formatDateTime(vote.closesAt),
          })}
        </Typography>
      </Column>
      <Column gap={6}>
        <ProgressBar label={participationText} fraction={participationRate} />
        <Typography variant="caption">{participationText}</Typography>
      </Column>
    </>
  );
}
