import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconButton,
  LabeledControl,
  Section,
} from '../../../components';
import { useAppEnvironment, useFormatters } from '../../../hooks';
import type { FacilityDraft } from './facilityDraft';

export function ClosedDatesField({
  control,
}: {
  control: Control<FacilityDraft>;
}) {
  const { t } = useTranslation();
  const { getToday, formatCalendarDate } = useFormatters();
  const { DateTimeInput } = useAppEnvironment().nativeServices;
  const { field, fieldState } = useController({ control, name: 'closedDates' });
  const today = getToday();
  const [newDate, setNewDate] = useState(today);
  const upcomingDates = field.value.filter(date => date >= today);

  return (
    <Section title={t('facilityEditor.closedDates')}>
      <Card>
        {upcomingDates.map(date => (
          <LabeledControl key={date} label={formatCalendarDate(date)}>
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('common.removeItem', { item: formatCalendarDate(date) })}
              onPress={() =>
                field.onChange(
                  upcomingDates.filter(otherDate => otherDate !== date),
                )
              }
            />
          </LabeledControl>
        ))}
        <LabeledControl
          label={t('facilityEditor.newClosedDate')}
          errorMessage={fieldState.error?.message}
        >
          <DateTimeInput
            mode="date"
            label={t('facilityEditor.newClosedDate')}
            value={newDate}
            minimumDate={today}
            onChange={setNewDate}
          />
        </LabeledControl>
        <Button
          variant="dashed"
          icon="plus"
          label={t('facilityEditor.addClosedDate')}
          disabled={upcomingDates.includes(newDate)}
          onPress={() => field.onChange([...upcomingDates, newDate].sort())}
        />
      </Card>
    </Section>
  );
}
