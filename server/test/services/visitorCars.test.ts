import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { lockOccupancy } from '../../src/features/households/households.ts';
import { reservations } from '../../src/features/visitorCars/tables.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import { createResident } from '../support/factories.ts';
import { fetchBody } from '../support/householdRequests.ts';
import { sendDuringTransaction } from '../support/sendDuringTransaction.ts';
import {
  buildRequestWithRetry,
  cancelReservation,
  fetchEvents,
  reserveVisitorCar,
  sampleReports,
  sendReport,
} from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const reportEntry = resident =>
  sendReport(resident, sampleReports.vehicleEntry);
const advanceToEnd = () =>
  environment.clock.setTime('2030-03-06T12:00:00+09:00');
const fetchActiveReservations = async resident =>
  (await fetchBody(resident, '/visitor-cars')).activeReservations;
const fetchPastReservations = async resident =>
  (await fetchBody(resident, '/visitor-cars/history')).items;

async function createReservation({ failureMode = 'none' } = {}) {
  const resident = await createResident(environment);
  resident.gateway.failureMode = failureMode;
  const { id } = await getSuccessBody(reserveVisitorCar(resident));
  await environment.waitForJobs();
  return { resident, id };
}

async function recoverGateway({ gateway }) {
  gateway.failureMode = 'none';
  await environment.runCronJob('runScheduler');
}

describe('the limit of 3 active reservations', () => {
  it('holds under simultaneous requests', async () => {
    const resident = await createResident(environment);

    const responses = await Promise.all(
      [1, 2, 3, 4, 5, 6].map(digit =>
        reserveVisitorCar(resident, { plate: `12가000${digit}` }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 200, 200, 409, 409, 409,
    ]);
  });

  it.each([
    ['entered', { code: 'reservation_limit_reached' }, reportEntry],
    ['cancelled', { status: 'booked' }, cancelReservation],
    ['expired', { status: 'booked' }, advanceToEnd],
  ])(
    'with one of three %s gives a fourth %j',
    async (_name, expectedBody, changeReservation) => {
      const { resident, id } = await createReservation();
      await reserveVisitorCar(resident, { date: '2030-03-07' });
      await reserveVisitorCar(resident, { date: '2030-03-08' });
      await changeReservation(resident, id);

      const response = await reserveVisitorCar(resident, {
        date: '2030-03-09',
      });

      expect(response.body).toMatchObject(expectedBody);
    },
  );
});

describe('a reservation', () => {
  it('is created once for a retry', async () => {
    const resident = await createResident(environment);

    const responses = await Promise.all(
      buildRequestWithRetry(() => reserveVisitorCar(resident)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await fetchActiveReservations(resident)).toHaveLength(1);
  });

  it.each([
    [11, 409],
    [12, 200],
  ])(
    'from hour %i for a plate that is reserved until 12 gives %i',
    async (fromHour, expectedStatus) => {
      const { resident } = await createReservation();

      expect(
        (await reserveVisitorCar(resident, { fromHour, toHour: 14 })).status,
      ).toBe(expectedStatus);
    },
  );

  it('expires at toHour', async () => {
    const { resident } = await createReservation();

    advanceToEnd();

    expect(await fetchPastReservations(resident)).toMatchObject([
      { status: 'expired' },
    ]);
  });

  it.each([
    ['entered', reportEntry],
    ['expired', advanceToEnd],
  ])('that is %s cannot be cancelled', async (_name, changeReservation) => {
    const { resident, id } = await createReservation();
    await changeReservation(resident);

    expect((await cancelReservation(resident, id)).body.code).toBe(
      'reservation_not_cancellable',
    );
  });

  it('adds its plate once to the recent plates, newest first', async () => {
    const { resident } = await createReservation();
    await reserveVisitorCar(resident, { date: '2030-03-07' });
    await reserveVisitorCar(resident, { plate: '34나5678' });

    expect((await fetchBody(resident, '/visitor-cars')).recentPlates).toEqual([
      '34나5678',
      '12가3456',
    ]);
  });
});

describe('a failed delivery', () => {
  it('is shown until a retry succeeds', async () => {
    const { resident, id } = await createReservation({
      failureMode: 'serverError',
    });
    expect(await fetchActiveReservations(resident)).toMatchObject([
      { deliveryPending: true },
    ]);

    await recoverGateway(resident);

    expect(await fetchActiveReservations(resident)).toMatchObject([
      { deliveryPending: false },
    ]);
    expect(resident.gateway.reservations.get(id).plate).toBe('12가3456');
  });

  it('is replaced by a later cancellation', async () => {
    const { resident, id } = await createReservation({
      failureMode: 'connectionReset',
    });
    await cancelReservation(resident, id);
    await environment.waitForJobs();

    await recoverGateway(resident);

    expect(resident.gateway.reservations.get(id)).toBeNull();
  });
});

describe('a vehicle entry', () => {
  it.each([
    [{ plate: '12가 3456' }, 'entered', true],
    [{ plate: '서울12가3456' }, 'entered', true],
    [{ plate: '112가3456' }, 'booked', false],
    [{ observedAt: '2030-03-06T08:59:00+09:00' }, 'booked', false],
  ])(
    'with %j leaves the reservation %s',
    async (overrides, status, hasReservation) => {
      const { resident } = await createReservation();

      await sendReport(resident, {
        ...sampleReports.vehicleEntry,
        ...overrides,
      });

      expect(await fetchActiveReservations(resident)).toMatchObject([
        { status },
      ]);
      expect(await fetchEvents(resident, 'vehicleEntry')).toMatchObject([
        { payload: { hasReservation } },
      ]);
    },
  );

  it('does not reactivate a reservation that is cancelled at the same time', async () => {
    const { resident, id } = await createReservation();

    await sendDuringTransaction(
      environment,
      async transaction => {
        await lockOccupancy(transaction, resident.household);
        await transaction
          .update(reservations)
          .set({ status: 'cancelled' })
          .where(eq(reservations.id, id));
      },
      () => [reportEntry(resident)],
    );

    expect(await fetchActiveReservations(resident)).toEqual([]);
  });
});
