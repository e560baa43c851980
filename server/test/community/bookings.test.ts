import { beforeEach, describe, expect, it } from 'vitest';
import type {
  Booking,
  Facility,
} from '../../src/features/facilities/schemas.ts';
import { facilities } from '../../src/features/facilities/tables.ts';
import {
  createBooking,
  createFacility,
  defaultSlotStart,
  sendBooking,
} from '../support/communityFactories.ts';
import {
  createMember,
  type TestResident,
  type TestUser,
} from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  createCommunityWithFacility,
  fetchItems,
} from './communityRequests.ts';
import { runBlockedOperation } from './rowLocks.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let otherResident: TestResident;
let manager: TestUser;
let facility: Facility;

beforeEach(async () => {
  ({ resident, otherResident, manager, facility } =
    await createCommunityWithFacility(environment, {
      openHour: 6,
      closedDates: ['2030-03-09'],
    }));
});

describe('a booking', () => {
  it('is listed for every member of the household and for no other', async () => {
    const member = await createMember(environment, resident);

    await createBooking(resident, facility);

    expect(await fetchItems(member, '/bookings')).toMatchObject([
      {
        facilityName: 'Tennis court',
        start: '2030-03-07T01:00:00.000Z',
        end: '2030-03-07T02:00:00.000Z',
        status: 'booked',
        isCancellable: true,
      },
    ]);
    expect(await fetchItems(otherResident, '/bookings')).toEqual([]);
  });

  it('moves to the past list when it ends', async () => {
    const booking = await createBooking(resident, facility);

    environment.clock.setTime('2030-03-07T11:00:00+09:00');

    expect(await fetchItems(resident, '/bookings')).toEqual([]);
    expect(await fetchItems(resident, '/bookings?period=past')).toMatchObject([
      { id: booking.id, isCancellable: false },
    ]);
  });

  it.each([
    ['off the grid', '2030-03-07T10:30', 'slot_not_offered'],
    ['before openHour', '2030-03-07T05:00', 'slot_not_offered'],
    ['at closeHour', '2030-03-07T18:00', 'slot_not_offered'],
    ['on a closed date', '2030-03-09T10:00', 'slot_not_offered'],
    ['at the current time', '2030-03-06T10:00', 'slot_in_past'],
  ])(
    'that starts %s (%s) is rejected as %s',
    async (_description, localTime, code) => {
      const response = await sendBooking(
        resident,
        facility,
        `${localTime}:00+09:00`,
      );

      expect(response.status).toBe(422);
      expect(response.body.fields).toMatchObject([{ path: 'start', code }]);
    },
  );

  it('is rejected if the slot starts while the request waits for the facility lock', async () => {
    const response = await runBlockedOperation(environment.db, {
      lockedRow: { table: facilities, id: facility.id },
      startOperation: () => sendBooking(resident, facility),
      onBlocked: () => environment.clock.setTime(defaultSlotStart),
    });

    expect(response.body.code).toBe('slot_in_past');
  });

  it.each([
    ['another household', 'slot_full', () => otherResident],
    [
      'the same household',
      'slot_already_booked',
      () => createMember(environment, resident),
    ],
  ])(
    'of a booked slot by %s is rejected as %s',
    async (_description, expectedCode, getUser) => {
      await createBooking(resident, facility);

      const response = await sendBooking(await getUser(), facility);

      expect(response.status).toBe(409);
      expect(response.body.code).toBe(expectedCode);
    },
  );
});

describe('a household at the weekly limit', () => {
  const sundaySlotStart = '2030-03-10T17:00:00+09:00';
  let booking: Booking;

  beforeEach(async () => {
    booking = await createBooking(resident, facility);
    await createBooking(resident, facility, '2030-03-08T10:00:00+09:00');
  });

  it('cannot book Sunday, even after its bookings have ended', async () => {
    environment.clock.setTime('2030-03-10T09:00:00+09:00');

    const response = await sendBooking(resident, facility, sundaySlotStart);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('weekly_limit_reached');
  });

  it('can book Monday 06:00, which is still Sunday in UTC', async () => {
    const response = await sendBooking(
      resident,
      facility,
      '2030-03-10T21:00:00Z',
    );

    expect(response.status).toBe(200);
  });

  it('can book another facility', async () => {
    const response = await sendBooking(resident, await createFacility(manager));

    expect(response.status).toBe(200);
  });

  it('can book the same slot again after cancelling it', async () => {
    await resident.apiClient.delete(`/bookings/${booking.id}`);

    const response = await sendBooking(resident, facility);

    expect(response.status).toBe(200);
  });
});

describe('a cancellation', () => {
  let booking: Booking;
  const sendCancellation = () =>
    resident.apiClient.delete(`/bookings/${booking.id}`);

  beforeEach(async () => {
    booking = await createBooking(resident, facility);
  });

  it('one second before the start releases the slot', async () => {
    environment.clock.setTime('2030-03-07T09:59:59+09:00');

    await sendCancellation();

    expect((await sendBooking(otherResident, facility)).status).toBe(200);
  });

  it('can be retried, and leaves the booking listed as cancelled', async () => {
    await sendCancellation();

    const response = await sendCancellation();

    expect(response.status).toBe(204);
    expect(await fetchItems(resident, '/bookings')).toMatchObject([
      { status: 'cancelled', cancelledByManager: false },
    ]);
  });

  it('at the start of the slot is rejected', async () => {
    environment.clock.setTime(defaultSlotStart);

    const response = await sendCancellation();

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('booking_started');
  });
});
