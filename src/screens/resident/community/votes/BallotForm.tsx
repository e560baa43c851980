import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type Vote } from '../../../../api';
import {
  ChoiceCard,
  Column,
  InlineMessage,
  PendingApprovalMessage,
  WriteButton,
} from '../../../../components';
import {
  useAccount,
  useConfirmation,
  useToast,
  useWriteAction,
} from '../../../../hooks';
import { spacing } from '../../../../theme';
import { isActiveResident } from '../../../../utils/accountAccess';
import { joinDetails } from '../../../../utils/text';

export function BallotForm({ vote }: { vote: Vote }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const requestConfirmation = useConfirmation();
  const canVote = isActiveResident(useAccount());
  const [castBallot] = api.useCastBallotMutation();
  const { ballot, options, hasPreviousOccupantBallot } = vote;
  // Held as text, so that a manager's edit of the options cannot move the selection to another option.
  const [draftOption, setDraftOption] = useState<string>();
  const castOption = ballot ? options[ballot.optionIndex] : undefined;
  const selectedOption =
    options.find(option => option === draftOption) ?? castOption;

  function confirmReplacement() {
    return requestConfirmation({
      title: t('votes.replaceTitle'),
      message: ballot
        ? t('votes.replaceMessage', {
            ballot: joinDetails([castOption, ballot.castByName]),
          })
        : t('votes.previousOccupant'),
      confirmLabel: t('votes.replace'),
    });
  }

  const castAction = useWriteAction(async () => {
    const replacesBallot = ballot !== null || hasPreviousOccupantBallot;
    if (selectedOption && (!replacesBallot || (await confirmReplacement()))) {
      const ballotInput = {
        optionIndex: options.indexOf(selectedOption),
        optionText: selectedOption,
      };
      await castBallot({ voteId: vote.id, ballotInput }).unwrap();
      setDraftOption(undefined);
      showSuccess(t('votes.ballotSaved'));
    }
  });

  return (
    <>
      <PendingApprovalMessage />
      {hasPreviousOccupantBallot && (
        <InlineMessage tone="info" title={t('votes.previousOccupant')} />
      )}
      <Column role="radiogroup" aria-label={vote.title} gap={spacing.card}>
        {options.map(option => (
          <ChoiceCard
            key={option}
            title={option}
            isSelected={option === selectedOption}
            disabled={!canVote || castAction.isDisabled}
            onPress={() => setDraftOption(option)}
          />
        ))}
      </Column>
      {canVote && (
        <WriteButton
          label={t(ballot ? 'votes.changeBallot' : 'votes.castBallot')}
          disabled={selectedOption === castOption}
          action={castAction}
        />
      )}
    </>
  );
}
