import { describe, expect, it } from 'vitest';
import {
  createBooking,
  createFacility,
  sendFacility,
} from '../support/communityFactories.ts';
import { createPendingMember } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  createCommunity,
  createCommunityWithFacility,
  fetchSlots,
} from './communityRequests.ts';

const environment = useTestEnvironment();

describe('a new facility', () => {
  it.each([
    [{ closeHour: 9 }, 'closeHour', 'hours_reversed'],
    [{ slotMinutes: 600 }, 'slotMinutes', 'slot_exceeds_opening_hours'],
    [{ capacity: 0 }, 'capacity', 'invalid_value'],
    [{ closedDates: ['2030-02-30'] }, 'closedDates.0', 'invalid_value'],
  ])('with %j is rejected on %s as %s', async (overrides, path, code) => {
    const { manager } = await createCommunity(environment);

    const response = await sendFacility(manager, overrides);

    expect(response.body.fields).toMatchObject([{ path, code }]);
  });

  it('is listed before a closed one', async () => {
    const { manager, resident } = await createCommunityWithFacility(
      environment,
      { isOpen: false },
    );
    await createFacility(manager, { name: 'Gym' });

    const response = await resident.apiClient.get('/facilities');

    expect(response.body).toMatchObject([
      { name: 'Gym' },
      { name: 'Tennis court' },
    ]);
  });
});

describe('the slot list', () => {
  it.each([
    [
      { closeHour: 13, slotMinutes: 90 },
      ['2030-03-07T00:00:00.000Z', '2030-03-07T01:30:00.000Z'],
    ],
    [{ openHour: 23, closeHour: 24 }, ['2030-03-07T14:00:00.000Z']],
    [{ closedDates: ['2030-03-07'] }, []],
    [{ isOpen: false }, []],
  ])(
    'of a facility with %j has the start times %j',
    async (overrides, expectedStarts) => {
      const { resident, facility } = await createCommunityWithFacility(
        environment,
        overrides,
      );

      const { slots } = await fetchSlots(resident, facility);

      expect(slots.map(slot => slot.start)).toEqual(expectedStarts);
    },
  );

  it("defaults to today in the complex's time zone", async () => {
    const { manager } = await createCommunity(environment, {
      timeZone: 'America/New_York',
    });
    const facility = await createFacility(manager, { closeHour: 10 });

    const response = await manager.apiClient.get(
      `/facilities/${facility.id}/slots`,
    );

    expect(response.body).toMatchObject({
      date: '2030-03-05',
      slots: [{ start: '2030-03-05T14:00:00.000Z' }],
    });
  });

  it('gives the status and remaining capacity of each slot', async () => {
    const { resident, otherResident, facility } =
      await createCommunityWithFacility(environment, { closeHour: 13 });
    await createBooking(resident, facility);
    await createBooking(otherResident, facility, '2030-03-07T11:00:00+09:00');
    environment.clock.setTime('2030-03-07T09:00:00+09:00');

    expect(await fetchSlots(resident, facility)).toMatchObject({
      remainingWeeklyBookings: 1,
      slots: [
        { status: 'past' },
        { status: 'bookedByHousehold', remainingCapacity: 0 },
        { status: 'full', remainingCapacity: 0 },
        { status: 'available', remainingCapacity: 1 },
      ],
    });
  });

  it("does not reveal the household's bookings to a pending member", async () => {
    const { resident, facility } = await createCommunityWithFacility(
      environment,
      { openHour: 10, closeHour: 11 },
    );
    await createBooking(resident, facility);
    const pendingMember = await createPendingMember(environment, resident);

    expect(await fetchSlots(pendingMember, facility)).toMatchObject({
      remainingWeeklyBookings: null,
      slots: [{ status: 'full' }],
    });
  });
});
