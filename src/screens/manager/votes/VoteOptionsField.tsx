import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits, type VoteInput } from '../../../api';
import {
  Button,
  Card,
  ErrorText,
  IconButton,
  LabeledTextBox,
  Section,
  Typography,
} from '../../../components';
import { removeItem, replaceItem } from '../../../utils/arrays';

export function VoteOptionsField({
  control,
  isReadOnly,
}: {
  control: Control<VoteInput>;
  isReadOnly: boolean;
}) {
  const { t } = useTranslation();
  const { field, formState } = useController({ control, name: 'options' });
  const options = field.value;
  const errors = formState.errors.options;
  const canRemove =
    !isReadOnly && options.length > inputLimits.minVoteOptionCount;
  const canAdd = !isReadOnly && options.length < inputLimits.voteOptionCount;

  return (
    <Section
      title={t('voteEditor.options')}
      detail={`${options.length}/${inputLimits.voteOptionCount}`}
    >
      <Card>
        {options.map((option, index) => {
          const label = t('voteEditor.option', { position: index + 1 });
          return (
            <LabeledTextBox
              key={index}
              label={label}
              value={option}
              onChangeText={text =>
                field.onChange(replaceItem(options, index, text))
              }
              errorMessage={errors?.[index]?.message}
              readOnly={isReadOnly}
              characterLimit={inputLimits.voteOptionLength}
              trailing={
                canRemove && (
                  <IconButton
                    icon="close"
                    color="textSecondary"
                    label={t('common.removeItem', { item: label })}
                    onPress={() => field.onChange(removeItem(options, index))}
                  />
                )
              }
            />
          );
        })}
        <ErrorText message={errors?.message} />
        {canAdd && (
          <Button
            variant="dashed"
            icon="plus"
            label={t('voteEditor.addOption')}
            onPress={() => field.onChange([...options, ''])}
          />
        )}
        {isReadOnly && (
          <Typography variant="detail">
            {t('errors.vote_has_ballots')}
          </Typography>
        )}
      </Card>
    </Section>
  );
}
