import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  ProgressBar,
  Section,
  StatusBadge,
  TitleRow,
} from '../../../../components';

export function VoteResults({
  options,
  ballotCounts,
}: {
  options: string[];
  ballotCounts: number[];
}) {
  const { t } = useTranslation();
  const totalCount = ballotCounts.reduce((sum, count) => sum + count, 0);
  const highestCount = Math.max(...ballotCounts);
  const isTie = ballotCounts.filter(count => count === highestCount).length > 1;
  return (
    <Section title={t('votes.results')}>
      <Card>
        {ballotCounts.map((count, optionIndex) => {
          const option = options[optionIndex] ?? '';
          const fraction = count / Math.max(1, totalCount);
          const isLeading = count > 0 && count === highestCount;
          return (
            <Column key={optionIndex} gap={6}>
              <TitleRow
                titleVariant="rowTitle"
                title={option}
                subtitle={t('votes.ballotCount', {
                  count,
                  percent: Math.round(fraction * 100),
                })}
                trailing={
                  isLeading && (
                    <StatusBadge
                      tone="success"
                      label={t(isTie ? 'votes.tie' : 'votes.leading')}
                    />
                  )
                }
              />
              <ProgressBar
                label={option}
                fraction={fraction}
                color={isLeading ? 'success' : 'brand'}
              />
            </Column>
          );
        })}
      </Card>
    </Section>
  );
}
