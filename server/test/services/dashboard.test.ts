import { expect, it } from 'vitest';
import { fetchDashboard } from '../support/deviceRequests.ts';
import { createResident } from '../support/factories.ts';
import { createResidentInComplex } from '../support/householdRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const serviceProperties = [
  'security',
  'elevator',
  'waitingParcelCount',
  'visitors',
  'vehicleEntries',
  'unacknowledgedEmergencies',
];

it.each([
  ['security', 'security'],
  ['elevator', 'elevator'],
  ['parcel', 'waitingParcelCount'],
  ['visitorImage', 'visitors'],
  ['vehicleEntry', 'vehicleEntries'],
  ['emergency', 'unacknowledgedEmergencies'],
])(
  'with only the feature key %s, the only service summary is %s',
  async (featureKey, expectedProperty) => {
    const dashboard = await fetchDashboard(
      await createResidentInComplex(environment, { features: [featureKey] }),
    );

    expect(
      serviceProperties.filter(property => dashboard[property] !== null),
    ).toEqual([expectedProperty]);
  },
);

it.each([
  [
    'valid',
    { condition: 'snow', temperatureCelsius: -3 },
    { condition: 'snow', temperatureCelsius: -3 },
  ],
  ['missing', undefined, null],
  ['invalid', { condition: 'snow', temperatureCelsius: 999 }, null],
])(
  'replaces the weather and stays online when the gateway has %s weather',
  async (_name, weather, expectedWeather) => {
    const resident = await createResident(environment);
    await environment.runCronJob('runScheduler');

    resident.gateway.weather = weather;
    await environment.runCronJob('runScheduler');

    expect(await fetchDashboard(resident)).toMatchObject({
      weather: expectedWeather,
      gatewayOnline: true,
    });
  },
);

it('emits weather:changed only for a poll that changes the weather', async () => {
  const resident = await createResident(environment);
  await environment.runCronJob('runScheduler');
  const socket = await connectSocket(environment, resident);
  await environment.runCronJob('runScheduler');

  resident.gateway.weather = { condition: 'snow', temperatureCelsius: -3 };
  await environment.runCronJob('runScheduler');

  expect(await socket.waitForEvent('weather:changed')).toEqual({
    weather: { condition: 'snow', temperatureCelsius: -3 },
  });
});
