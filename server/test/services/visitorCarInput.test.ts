import { expect, it } from 'vitest';
import { getSuccessBody } from '../support/apiClient.ts';
import { createResident } from '../support/factories.ts';
import { createResidentInComplex } from '../support/householdRequests.ts';
import { reserveVisitorCar } from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

it.each([
  ['12가 3456', '12가3456'],
  ['123-나-4567', '123나4567'],
  ['１２가３４５６', '12가3456'],
  ['12가3456'.normalize('NFD'), '12가3456'],
  ['서울 12바 3456', '서울12바3456'],
])('stores the plate %j as %s', async (plate, expectedPlate) => {
  const response = await reserveVisitorCar(await createResident(environment), {
    plate,
  });

  expect(response.body).toMatchObject({
    plate: expectedPlate,
    status: 'booked',
  });
});

it.each([
  [{ plate: '1가3456' }, 'plate', 'invalid_plate'],
  [{ plate: '12A3456' }, 'plate', 'invalid_plate'],
  [{ plate: '12가345' }, 'plate', 'invalid_plate'],
  [{ plate: '평양12가3456' }, 'plate', 'invalid_plate'],
  [{ date: '2030-03-05' }, 'date', 'date_in_past'],
  [{ date: '2031-02-29' }, 'date', 'invalid_value'],
  [{ fromHour: 15, toHour: 15 }, 'toHour', 'hours_reversed'],
  [{ toHour: 10 }, 'toHour', 'hours_in_past'],
  [{ toHour: 25 }, 'toHour', 'invalid_value'],
])('rejects %j at %s as %s', async (overrides, path, code) => {
  const response = await reserveVisitorCar(
    await createResident(environment),
    overrides,
  );

  expect(response.status).toBe(422);
  expect(response.body.fields).toMatchObject([{ path, code }]);
});

it('uses the date and midnight of the time zone of the complex', async () => {
  const resident = await createResidentInComplex(environment, {
    timeZone: 'America/Los_Angeles',
  });

  const { id } = await getSuccessBody(
    reserveVisitorCar(resident, {
      date: '2030-03-05',
      fromHour: 0,
      toHour: 24,
    }),
  );
  await environment.waitForJobs();

  expect(resident.gateway.reservations.get(id)).toEqual({
    building: '101',
    unit: '1201',
    plate: '12가3456',
    startsAt: '2030-03-05T08:00:00.000Z',
    endsAt: '2030-03-06T08:00:00.000Z',
  });
});
