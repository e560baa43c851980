import { beforeEach, describe, expect, it } from 'vitest';
import type {
  Booking,
  Facility,
  FacilityInput,
  FacilityUpdateResult,
} from '../../src/features/facilities/schemas.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import { createBooking, sendBooking } from '../support/communityFactories.ts';
import type { TestResident, TestUser } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  createCommunityWithFacility,
  fetchItems,
} from './communityRequests.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let otherResident: TestResident;
let manager: TestUser;
let facility: Facility;
let booking: Booking;

beforeEach(async () => {
  ({ resident, otherResident, manager, facility } =
    await createCommunityWithFacility(environment, { capacity: 2 }));
  booking = await createBooking(resident, facility);
});

function requestEdit(
  changes: Partial<FacilityInput>,
  affectedBookingsHash?: string,
) {
  return getSuccessBody<FacilityUpdateResult>(
    manager.apiClient
      .put(`/manager/facilities/${facility.id}`)
      .query({ affectedBookingsHash })
      .send({ ...facility, ...changes }),
  );
}

async function confirmEdit(changes: Partial<FacilityInput>) {
  const { affectedBookingsHash } = await requestEdit(changes);
  await requestEdit(changes, affectedBookingsHash);
  await environment.waitForJobs();
}

describe('an unconfirmed facility edit', () => {
  it.each([
    { isOpen: false },
    { closedDates: ['2030-03-07'] },
    { openHour: 11 },
    { closeHour: 10 },
    { slotMinutes: 30 },
  ])('of %j lists the affected booking and saves nothing', async changes => {
    const result = await requestEdit(changes);

    expect(result).toMatchObject({
      isSaved: false,
      affectedBookings: [{ id: booking.id, building: '101', unit: '1201' }],
    });
    expect((await manager.apiClient.get('/facilities')).body).toEqual([
      facility,
    ]);
    expect(await fetchItems(resident, '/bookings')).toEqual([booking]);
  });

  it.each([
    { name: 'Court A' },
    { capacity: 1 },
    { openHour: 10 },
    { closedDates: ['2030-03-08'] },
  ])('of %j affects no booking and is saved', async changes => {
    const result = await requestEdit(changes);

    expect(result).toMatchObject({ isSaved: true, affectedBookings: [] });
    expect((await resident.apiClient.get('/facilities')).body).toMatchObject([
      changes,
    ]);
  });
});

describe('a confirmed facility edit', () => {
  it('lists the booking as cancelled by the manager', async () => {
    await confirmEdit({ isOpen: false });

    expect(await fetchItems(resident, '/bookings')).toMatchObject([
      { status: 'cancelled', cancelledByManager: true },
    ]);
  });

  it('sends one push to the affected household, even when it is retried', async () => {
    await confirmEdit({ isOpen: false });
    await confirmEdit({ isOpen: false });

    expect(environment.pushSender.messages).toEqual([
      {
        token: resident.pushToken,
        title: 'Booking cancelled',
        body: 'The office cancelled your Tennis court booking for Mar 7, 10:00.',
        data: { type: 'booking', id: booking.id },
      },
    ]);
  });

  it('cancels the latest booking when the capacity is reduced', async () => {
    await createBooking(otherResident, facility);

    await confirmEdit({ capacity: 1 });

    expect(await fetchItems(resident, '/bookings')).toEqual([booking]);
    expect(await fetchItems(otherResident, '/bookings')).toMatchObject([
      { status: 'cancelled' },
    ]);
  });

  it('is not saved if another booking was made after the preview', async () => {
    const { affectedBookingsHash } = await requestEdit({ isOpen: false });
    await createBooking(otherResident, facility);

    const result = await requestEdit({ isOpen: false }, affectedBookingsHash);

    expect(result).toMatchObject({
      isSaved: false,
      affectedBookings: [{ unit: '1201' }, { unit: '1202' }],
    });
  });
});

describe('a booking that is in progress when slotMinutes changes', () => {
  beforeEach(async () => {
    environment.clock.setTime('2030-03-07T10:10:00+09:00');
    await confirmEdit({ slotMinutes: 30, capacity: 1 });
  });

  it('is not cancelled', async () => {
    expect(await fetchItems(resident, '/bookings')).toMatchObject([
      { status: 'booked' },
    ]);
  });

  it.each([
    ['10:30', 409],
    ['11:00', 200],
  ])(
    'occupies the new slots until 11:00, so booking %s gives %i',
    async (time, expectedStatus) => {
      const response = await sendBooking(
        otherResident,
        facility,
        `2030-03-07T${time}:00+09:00`,
      );

      expect(response.status).toBe(expectedStatus);
    },
  );
});
