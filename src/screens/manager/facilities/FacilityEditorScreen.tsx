import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, inputLimits, type FacilityUpdateResult } from '../../../api';
import {
  Card,
  HourField,
  ScrollScreen,
  Section,
  SubmitButton,
  TextField,
  ToggleField,
} from '../../../components';
import { useDiscardGuard, useFormSubmit, useToast } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routeParams';
import { AffectedBookingsSheet } from './AffectedBookingsSheet';
import { ClosedDatesField } from './ClosedDatesField';
import { buildFacilityDraft, buildFacilityInput } from './facilityDraft';

const numberFields = [
  {
    name: 'slotMinutes',
    min: inputLimits.minSlotMinutes,
    max: inputLimits.slotMinutes,
  },
  { name: 'capacity', min: 1, max: inputLimits.facilityCapacity },
  { name: 'maxBookingsPerWeek', min: 1, max: inputLimits.weeklyBookingCount },
] as const;

export function FacilityEditorScreen({ route }: ScreenProps<'FacilityEditor'>) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { facility } = route.params;
  const [createFacility] = api.useCreateFacilityMutation();
  const [updateFacility] = api.useUpdateFacilityMutation();
  // Set while the manager reviews the bookings that the edit would cancel.
  const [unsavedResult, setUnsavedResult] = useState<FacilityUpdateResult>();
  const form = useForm({ defaultValues: buildFacilityDraft(facility) });
  const { control } = form;
  const closeScreen = useDiscardGuard(form.formState.isDirty);

  const submitAction = useFormSubmit(form, async (draft, idempotencyHeader) => {
    const facilityInput = buildFacilityInput(draft);
    if (facility) {
      const affectedBookingsHash = unsavedResult?.affectedBookingsHash;
      const result = await updateFacility({
        facilityId: facility.id,
        facilityInput,
        affectedBookingsHash,
      }).unwrap();
      setUnsavedResult(result.isSaved ? undefined : result);
      if (!result.isSaved) {
        return;
      }
    } else {
      await createFacility({ ...idempotencyHeader, facilityInput }).unwrap();
    }
    showSuccess(t('common.saved'));
    closeScreen();
  });

  return (
    <ScrollScreen
      footer={<SubmitButton label={t('common.save')} action={submitAction} />}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('common.name')}
          characterLimit={inputLimits.facilityNameLength}
        />
        <TextField
          control={control}
          name="description"
          multiline
          label={t('common.description')}
          characterLimit={inputLimits.facilityDescriptionLength}
        />
        <ToggleField
          control={control}
          name="isOpen"
          label={t('facilityEditor.isOpen')}
        />
      </Card>
      <Section title={t('facilityEditor.hours')}>
        <Card>
          <HourField
            control={control}
            name="openHour"
            label={t('facilityEditor.openHour')}
            min={0}
            max={23}
          />
          <HourField
            control={control}
            name="closeHour"
            label={t('facilityEditor.closeHour')}
            min={1}
            max={24}
          />
        </Card>
      </Section>
      <Section title={t('facilityEditor.rules')}>
        <Card>
          {numberFields.map(({ name, min, max }) => (
            <TextField
              key={name}
              control={control}
              name={name}
              inputMode="numeric"
              label={t(`facilityEditor.${name}`)}
              hint={t('facilityEditor.range', { min, max })}
            />
          ))}
        </Card>
      </Section>
      <ClosedDatesField control={control} />
      {unsavedResult && (
        <AffectedBookingsSheet
          bookings={unsavedResult.affectedBookings}
          confirmAction={submitAction}
          onClose={() => setUnsavedResult(undefined)}
        />
      )}
    </ScrollScreen>
  );
}
