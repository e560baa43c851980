import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  inputLimits,
  type AutomationAction,
  type AutomationInput,
} from '../../../../api';
import {
  Button,
  ErrorText,
  IconButton,
  RowGroup,
  Section,
} from '../../../../components';
import { getDeviceAppearance } from '../../../../utils/appearances';
import { moveItem, removeItem, replaceItem } from '../../../../utils/arrays';
import { describeAction } from '../automationText';
import { useTextContext } from '../useTextContext';
import { ActionSheet } from './ActionSheet';
import { EditorItem } from './EditorItem';

export function ActionsField({
  control,
}: {
  control: Control<AutomationInput>;
}) {
  const { t } = useTranslation();
  const textContext = useTextContext();
  const { field, formState } = useController({ control, name: 'actions' });
  const [editedIndex, setEditedIndex] = useState<number>();
  const [isReordering, setIsReordering] = useState(false);
  const actions = field.value;
  const errors = formState.errors.actions;

  function renderAction(action: AutomationAction, index: number) {
    const device = textContext.devices.find(({ id }) => id === action.deviceId);
    const description = describeAction(textContext, action);
    return (
      <EditorItem
        key={index}
        icon={device ? getDeviceAppearance(device).icon : 'help-circle-outline'}
        description={description}
        errorMessage={errors?.[index]?.message}
        onEdit={() => setEditedIndex(index)}
        onRemove={() => field.onChange(removeItem(actions, index))}
        controls={
          isReordering && (
            <>
              <IconButton
                icon="arrow-up"
                label={t('automations.editor.moveUp', { item: description })}
                disabled={index === 0}
                onPress={() =>
                  field.onChange(moveItem(actions, index, index - 1))
                }
              />
              <IconButton
                icon="arrow-down"
                label={t('automations.editor.moveDown', { item: description })}
                disabled={index === actions.length - 1}
                onPress={() =>
                  field.onChange(moveItem(actions, index, index + 1))
                }
              />
            </>
          )
        }
      />
    );
  }

  return (
    <Section
      title={t('automations.editor.actions')}
      detail={`${actions.length}/${inputLimits.actionCount}`}
    >
      <RowGroup>{actions.map(renderAction)}</RowGroup>
      <ErrorText message={errors?.message} />
      {actions.length < inputLimits.actionCount && (
        <Button
          variant="dashed"
          icon="plus"
          label={t('automations.editor.addAction')}
          onPress={() => setEditedIndex(actions.length)}
        />
      )}
      {actions.length > 1 && (
        <Button
          variant="text"
          isCompact
          icon={isReordering ? 'check' : 'swap-vertical'}
          label={t(
            isReordering
              ? 'automations.editor.finishReordering'
              : 'automations.editor.reorder',
          )}
          onPress={() => setIsReordering(!isReordering)}
        />
      )}
      {editedIndex !== undefined && (
        <ActionSheet
          initialAction={actions[editedIndex]}
          onSave={action =>
            field.onChange(replaceItem(actions, editedIndex, action))
          }
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Section>
  );
}
