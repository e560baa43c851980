import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, inputLimits, type VoteInput } from '../../../api';
import {
  Card,
  DateTimeField,
  DeleteButton,
  ScrollScreen,
  Section,
  SubmitButton,
  TextField,
} from '../../../components';
import {
  useDiscardGuard,
  useFormatters,
  useFormSubmit,
  useToast,
} from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routeParams';
import { addCalendarDays } from '../../../utils/dateTimeFormat';
import { VoteOptionsField } from './VoteOptionsField';

const defaultDurationDays = 7;

export function VoteEditorScreen({ route }: ScreenProps<'VoteEditor'>) {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const { showSuccess } = useToast();
  const { vote } = route.params;
  const hasBallots = (vote?.totalBallotCount ?? 0) > 0;
  const [createVote] = api.useCreateVoteMutation();
  const [updateVote] = api.useUpdateVoteMutation();
  const [deleteVote] = api.useDeleteVoteMutation();
  const form = useForm<VoteInput>({
    defaultValues: {
      title: vote?.title ?? '',
      description: vote?.description ?? '',
      options: vote?.options ?? ['', ''],
      closeDate:
        vote?.closeDate ?? addCalendarDays(getToday(), defaultDurationDays),
      closeTime: vote?.closeTime ?? '18:00',
    },
  });
  const { control } = form;
  const closeScreen = useDiscardGuard(form.formState.isDirty);

  const submitAction = useFormSubmit(
    form,
    async (voteInput, idempotencyHeader) => {
      const request = vote
        ? updateVote({ voteId: vote.id, voteInput })
        : createVote({ ...idempotencyHeader, voteInput });
      await request.unwrap();
      showSuccess(t(vote ? 'common.saved' : 'voteEditor.opened'));
      closeScreen();
    },
  );

  return (
    <ScrollScreen
      footer={
        <SubmitButton
          label={t(vote ? 'common.save' : 'voteEditor.open')}
          action={submitAction}
        />
      }
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('common.title')}
          characterLimit={inputLimits.voteTitleLength}
        />
        <TextField
          control={control}
          name="description"
          multiline
          label={t('common.description')}
          characterLimit={inputLimits.voteDescriptionLength}
        />
      </Card>
      <VoteOptionsField control={control} isReadOnly={hasBallots} />
      <Section title={t('voteEditor.closing')}>
        <Card>
          <DateTimeField
            control={control}
            name="closeDate"
            mode="date"
            label={t('common.date')}
            minimumDate={getToday()}
          />
          <DateTimeField
            control={control}
            name="closeTime"
            mode="time"
            label={t('common.time')}
          />
        </Card>
      </Section>
      {vote && !hasBallots && (
        <DeleteButton
          label={t('voteEditor.delete')}
          confirmationTitle={t('voteEditor.deleteTitle')}
          onDelete={async () => {
            await deleteVote({ voteId: vote.id }).unwrap();
            closeScreen({ closesPreviousScreen: true });
          }}
        />
      )}
    </ScrollScreen>
  );
}
