import { describe, expect, it } from 'vitest';
import type { Facility } from '../../src/features/facilities/schemas.ts';
import { memberships } from '../../src/features/households/tables.ts';
import { createApiClient } from '../support/apiClient.ts';
import {
  defaultSlotStart,
  sendBooking,
} from '../support/communityFactories.ts';
import {
  createHousehold,
  createUser,
  type TestComplex,
  type TestUser,
} from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { createCommunityWithFacility } from './communityRequests.ts';

const environment = useTestEnvironment();
const requestCount = 200;

/** Inserts the membership directly, because linking 200 households through the API is slow. */
async function insertResident(complex: TestComplex) {
  const household = await createHousehold(environment, { complex });
  const user = await createUser(environment);
  await environment.db.insert(memberships).values({
    userId: user.userId,
    householdId: household.id,
    complexId: complex.id,
    role: 'head',
    status: 'active',
    statusChangedAt: environment.clock.now(),
  });
  return user;
}

/** Alternates the requests between two instances. Returns the count of each error code or booking status. */
async function sendSimultaneousBookings(
  facility: Facility,
  requests: { user: TestUser; start?: string }[],
) {
  const secondServer = await environment.startSecondServer();
  const responses = await Promise.all(
    requests.map(({ user, start }, index) => {
      const server = index % 2 === 0 ? environment.server : secondServer;
      const apiClient = createApiClient(server.url, user.token);
      return sendBooking({ ...user, apiClient }, facility, start);
    }),
  );
  const resultCounts: Record<string, number> = {};
  for (const { body } of responses) {
    const result = body.code ?? body.status;
    resultCounts[result] = (resultCounts[result] ?? 0) + 1;
  }
  return resultCounts;
}

describe(
  '200 simultaneous requests over two instances',
  { timeout: 120_000 },
  () => {
    it('give exactly 1 booking for a capacity of 1', async () => {
      const { complex, facility } = await createCommunityWithFacility(
        environment,
        { capacity: 1 },
      );
      const requests = [];
      for (let index = 0; index < requestCount; index++) {
        requests.push({ user: await insertResident(complex) });
      }

      expect(await sendSimultaneousBookings(facility, requests)).toEqual({
        booked: 1,
        slot_full: 199,
      });
    });

    it('give exactly 2 bookings to a household with a weekly limit of 2', async () => {
      const { resident, facility } = await createCommunityWithFacility(
        environment,
        { openHour: 0, closeHour: 24, slotMinutes: 10, maxBookingsPerWeek: 2 },
      );
      const requests = Array.from({ length: requestCount }, (_, index) => ({
        user: resident,
        start: new Date(
          Date.parse(defaultSlotStart) + index * 10 * 60_000,
        ).toISOString(),
      }));

      expect(await sendSimultaneousBookings(facility, requests)).toEqual({
        booked: 2,
        weekly_limit_reached: 198,
      });
    });
  },
);
