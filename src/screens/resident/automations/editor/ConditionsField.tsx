import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits, type AutomationInput } from '../../../../api';
import {
  Button,
  ErrorText,
  RowGroup,
  Section,
  Typography,
} from '../../../../components';
import { removeItem, replaceItem } from '../../../../utils/arrays';
import { describeCondition } from '../automationText';
import { useTextContext } from '../useTextContext';
import { ConditionSheet } from './ConditionSheet';
import { conditionIcons } from './conditionTypes';
import { EditorItem } from './EditorItem';

export function ConditionsField({
  control,
}: {
  control: Control<AutomationInput>;
}) {
  const { t } = useTranslation();
  const textContext = useTextContext();
  const { field, formState } = useController({ control, name: 'conditions' });
  const [editedIndex, setEditedIndex] = useState<number>();
  const conditions = field.value;
  const errors = formState.errors.conditions;

  return (
    <Section
      title={t('automations.editor.conditions')}
      detail={`${conditions.length}/${inputLimits.conditionCount}`}
    >
      <RowGroup>
        {conditions.map((condition, index) => (
          <EditorItem
            key={index}
            icon={conditionIcons[condition.type]}
            description={describeCondition(textContext, condition)}
            errorMessage={errors?.[index]?.message}
            onEdit={() => setEditedIndex(index)}
            onRemove={() => field.onChange(removeItem(conditions, index))}
          />
        ))}
      </RowGroup>
      {conditions.length > 1 && (
        <Typography variant="caption">
          {t('automations.editor.allConditions')}
        </Typography>
      )}
      <ErrorText message={errors?.message} />
      {conditions.length < inputLimits.conditionCount && (
        <Button
          variant="dashed"
          icon="plus"
          label={t('automations.editor.addCondition')}
          onPress={() => setEditedIndex(conditions.length)}
        />
      )}
      {editedIndex !== undefined && (
        <ConditionSheet
          initialCondition={conditions[editedIndex]}
          onSave={condition =>
            field.onChange(replaceItem(conditions, editedIndex, condition))
          }
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Section>
  );
}
