import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  api,
  type ErrorCode,
  type Facility,
  type FacilitySlot,
} from '../../../../api';
import {
  Avatar,
  Card,
  ErrorText,
  PendingApprovalMessage,
  QueryContent,
  ScrollScreen,
  Section,
  TitleRow,
  Typography,
  WriteButton,
} from '../../../../components';
import {
  useAccount,
  useErrorMessage,
  useFormatters,
  useFormSubmit,
  useToast,
} from '../../../../hooks';
import { isActiveResident } from '../../../../utils/accountAccess';
import { formatHourRange } from '../../../../utils/dateTimeFormat';
import { joinDetails } from '../../../../utils/text';
import { DateSelector } from './DateSelector';
import { SlotGrid } from './SlotGrid';

const errorCodesByStatus: Partial<Record<FacilitySlot['status'], ErrorCode>> = {
  full: 'slot_full',
  past: 'slot_in_past',
  bookedByHousehold: 'slot_already_booked',
};

export function BookingForm({ facility }: { facility: Facility }) {
  const { t } = useTranslation();
  const { getToday, formatTimeRange, formatDay } = useFormatters();
  const { getCodeMessage } = useErrorMessage();
  const { showSuccess } = useToast();
  const canBook = isActiveResident(useAccount());
  const [date, setDate] = useState(getToday);
  const query = api.useListSlotsQuery({ facilityId: facility.id, date });
  const remainingWeeklyBookings = query.currentData?.remainingWeeklyBookings;
  const [createBooking] = api.useCreateBookingMutation();
  const form = useForm({ defaultValues: { slotStart: '' } });
  const slotStart = form.watch('slotStart');
  const slot = query.currentData?.slots.find(
    ({ start }) => start === slotStart,
  );
  const slotErrorCode = slot && errorCodesByStatus[slot.status];

  const submitAction = useFormSubmit(
    form,
    async (values, idempotencyHeader) => {
      const bookingInput = { facilityId: facility.id, start: values.slotStart };
      const { start, end } = await createBooking({
        ...idempotencyHeader,
        bookingInput,
      }).unwrap();
      form.reset({ slotStart: '' });
      showSuccess(
        t('facilities.booked', {
          time: `${formatDay(start)} ${formatTimeRange(start, end)}`,
        }),
      );
    },
  );

  const footer = (
    <>
      {!submitAction.isPending && (
        <ErrorText
          message={
            slotErrorCode
              ? getCodeMessage(slotErrorCode)
              : submitAction.errorMessage
          }
        />
      )}
      <WriteButton
        label={
          slot
            ? t('facilities.book', {
                time: formatTimeRange(slot.start, slot.end),
              })
            : t('facilities.selectSlot')
        }
        disabled={slot?.status !== 'available'}
        action={submitAction}
      />
    </>
  );

  return (
    <ScrollScreen onRefresh={query.refetch} footer={canBook && footer}>
      <PendingApprovalMessage />
      <Card>
        <TitleRow
          leading={<Avatar name={facility.name} />}
          title={facility.name}
          subtitle={joinDetails([
            formatHourRange(facility.openHour, facility.closeHour),
            t('facilities.weeklyLimit', { count: facility.maxBookingsPerWeek }),
            !facility.isOpen && t('facilities.closed'),
          ])}
        />
        {facility.description !== '' && (
          <Typography>{facility.description}</Typography>
        )}
      </Card>
      <DateSelector
        today={query.data?.today ?? getToday()}
        selectedDate={date}
        closedDates={facility.closedDates}
        onSelect={setDate}
      />
      <Section
        title={t('common.time')}
        detail={
          typeof remainingWeeklyBookings === 'number'
            ? t('facilities.remainingBookings', {
                count: remainingWeeklyBookings,
              })
            : undefined
        }
      >
        <QueryContent query={query}>
          {({ slots }) => (
            <SlotGrid
              slots={slots}
              selectedStart={slot?.start}
              canBook={canBook}
              onSelect={start => form.reset({ slotStart: start })}
            />
          )}
        </QueryContent>
      </Section>
    </ScrollScreen>
  );
}
