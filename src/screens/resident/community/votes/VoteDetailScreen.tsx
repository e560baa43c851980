import { useTranslation } from 'react-i18next';
import { api } from '../../../../api';
import {
  Card,
  EditHeaderButton,
  InlineMessage,
  QueryContent,
  ScrollScreen,
  Typography,
} from '../../../../components';
import { useFormatters } from '../../../../hooks';
import type { ScreenProps } from '../../../../navigation/routeParams';
import { joinDetails } from '../../../../utils/text';
import { BallotForm } from './BallotForm';
import { VoteResults } from './VoteResults';
import { VoteSummary } from './VoteSummary';

export function VoteDetailScreen({
  route,
  navigation,
}: ScreenProps<'VoteDetail'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { voteId, cachedVote } = route.params;
  const query = api.useGetVoteQuery({ voteId });
  return (
    <ScrollScreen onRefresh={query.refetch}>
      <QueryContent query={query} cachedData={cachedVote}>
        {vote => (
          <>
            {vote.status === 'open' && (
              <EditHeaderButton
                onPress={() => navigation.navigate('VoteEditor', { vote })}
              />
            )}
            <Card>
              <VoteSummary vote={vote} />
              {vote.description !== '' && (
                <Typography selectable>{vote.description}</Typography>
              )}
            </Card>
            {vote.ballot && (
              <InlineMessage
                tone="info"
                icon="vote-outline"
                title={t('votes.householdBallot', {
                  option: vote.options[vote.ballot.optionIndex],
                })}
                message={joinDetails([
                  vote.ballot.castByName,
                  formatDateTime(vote.ballot.castAt),
                ])}
              />
            )}
            {vote.ballotCounts ? (
              <VoteResults
                options={vote.options}
                ballotCounts={vote.ballotCounts}
              />
            ) : (
              <BallotForm vote={vote} />
            )}
            <Typography variant="caption">
              {t(`votes.${vote.status}.rules`)}
            </Typography>
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
