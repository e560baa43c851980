import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, pagedQueryOptions, type Vote } from '../../../../api';
import {
  Card,
  EmptyState,
  FilterChips,
  FloatingButton,
  PagedList,
  PendingApprovalMessage,
} from '../../../../components';
import { useAccount } from '../../../../hooks';
import { VoteSummary } from './VoteSummary';

const statuses: Vote['status'][] = ['open', 'closed'];

export function VoteSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useAccount();
  const [status, setStatus] = useState<Vote['status']>('open');
  const query = api.useVotePagesInfiniteQuery({ status }, pagedQueryOptions);
  return (
    <>
      <PagedList
        query={query}
        header={
          <>
            <PendingApprovalMessage />
            <FilterChips
              values={statuses}
              selectedValue={status}
              getLabel={value => t(`votes.${value}.label`)}
              onSelect={setStatus}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon="vote-outline"
            title={t(`votes.${status}.emptyTitle`)}
            message={t(`votes.${status}.emptyMessage`)}
          />
        }
        renderItem={vote => (
          <Card
            onPress={() =>
              navigation.navigate('VoteDetail', {
                voteId: vote.id,
                cachedVote: vote,
              })
            }
          >
            <VoteSummary vote={vote} />
          </Card>
        )}
      />
      {isManager && (
        <FloatingButton
          label={t('manager.createVote')}
          onPress={() => {
            setStatus('open');
            navigation.navigate('VoteEditor', {});
          }}
        />
      )}
    </>
  );
}
