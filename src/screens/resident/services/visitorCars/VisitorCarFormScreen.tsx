import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, type ReservationInput } from '../../../../api';
import {
  Card,
  DateTimeField,
  FilterChips,
  HourField,
  ScrollScreen,
  Section,
  SubmitButton,
  TextField,
  Typography,
} from '../../../../components';
import {
  useDiscardGuard,
  useFormatters,
  useFormSubmit,
} from '../../../../hooks';

const defaultVisitHours = 3;

export function VisitorCarFormScreen() {
  const { t } = useTranslation();
  const { getToday, formatTime } = useFormatters();
  const recentPlates =
    api.useGetReservationOverviewQuery().currentData?.recentPlates ?? [];
  const [createReservation] = api.useCreateReservationMutation();
  const currentHour = Number.parseInt(formatTime(new Date().toISOString()), 10);
  const form = useForm<ReservationInput>({
    defaultValues: {
      plate: '',
      date: getToday(),
      fromHour: currentHour,
      toHour: Math.min(24, currentHour + defaultVisitHours),
    },
  });
  const { control } = form;
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const submitAction = useFormSubmit(
    form,
    async (reservationInput, idempotencyHeader) => {
      await createReservation({
        ...idempotencyHeader,
        reservationInput,
      }).unwrap();
      closeScreen();
    },
  );

  return (
    <ScrollScreen
      footer={
        <SubmitButton label={t('visitorCars.submit')} action={submitAction} />
      }
    >
      <Section title={t('visitorCars.vehicleSection')}>
        <Card>
          <TextField
            control={control}
            name="plate"
            label={t('visitorCars.plate')}
            placeholder={t('visitorCars.plateExample')}
            autoCorrect={false}
          />
          {recentPlates.length > 0 && (
            <>
              <Typography variant="caption">
                {t('visitorCars.recentPlates')}
              </Typography>
              <FilterChips
                values={recentPlates}
                selectedValue={form.watch('plate')}
                getLabel={plate => plate}
                onSelect={plate =>
                  form.setValue('plate', plate, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            </>
          )}
        </Card>
      </Section>
      <Section title={t('visitorCars.periodSection')}>
        <Card>
          <DateTimeField
            control={control}
            name="date"
            mode="date"
            label={t('common.date')}
            minimumDate={getToday()}
          />
          <HourField
            control={control}
            name="fromHour"
            label={t('visitorCars.fromHour')}
            min={0}
            max={23}
          />
          <HourField
            control={control}
            name="toHour"
            label={t('visitorCars.toHour')}
            min={1}
            max={24}
          />
        </Card>
      </Section>
    </ScrollScreen>
  );
}
