import { describe, expect, it } from 'vitest';
import { fetchDashboard, sendCommand } from '../support/deviceRequests.ts';
import { createResident, createUser } from '../support/factories.ts';
import { fetchBody } from '../support/householdRequests.ts';
import { sendBatch, sendReport } from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const heater = {
  driver: 'heating',
  capabilities: [{ key: 'targetTemperature', min: 10, max: 30, step: 1 }],
  state: { targetTemperature: 20 },
};
const fan = {
  driver: 'ventilation',
  capabilities: [{ key: 'level', values: ['off', 'high'] }],
  state: { level: 'off' },
};

const buildAddition = definition => ({
  type: 'deviceAdded',
  externalId: 'addedDevice',
  room: '거실',
  name: '새 기기',
  online: true,
  ...definition,
});

async function sendCommandToAddedDevice(definition, command) {
  const resident = await createResident(environment);
  const addition = buildAddition(structuredClone(definition));
  resident.gateway.getHousehold(resident.household).devices.push(addition);
  await sendReport(resident, addition);
  resident.deviceIds.addedDevice = (await fetchDashboard(resident)).devices.at(
    -1,
  ).id;
  return sendCommand(resident, 'addedDevice', command);
}

it('lists the supported appliances', async () => {
  const drivers = await fetchBody(
    await createUser(environment),
    '/appliance-drivers',
  );

  expect(drivers.map(({ name }) => name.en)).toEqual([
    'Air conditioner',
    'Air purifier',
    'Washer',
    'Dryer',
    'Refrigerator',
    'Robot vacuum',
  ]);
});

it.each([
  ['light', { power: true, brightness: 50 }, { brightness: 0 }],
  [
    'heating',
    { power: true, targetTemperature: 20 },
    { targetTemperature: 39.5 },
  ],
  ['gasValve', { locked: false }, { locked: true }],
  ['airPurifier', { power: true, fanSpeed: 'auto' }, { fanSpeed: 'high' }],
  ['washer', { operation: 'running' }, { operation: 'paused' }],
  ['dryer', { operation: 'stopped' }, { operation: 'running' }],
  [
    'refrigerator',
    { fridgeTemperature: 3, freezerTemperature: -18, quickFreeze: false },
    { freezerTemperature: -23 },
  ],
  ['robotVacuum', { operation: 'docked' }, { operation: 'cleaning' }],
])('controls a device with the %s driver', async (driver, state, command) => {
  const response = await sendCommandToAddedDevice({ driver, state }, command);

  expect(response.body).toMatchObject({
    result: 'ok',
    device: { state: command },
  });
});

describe('a device that declares less than its driver', () => {
  it.each([
    [{ targetTemperature: 30 }, heater, { min: 10, max: 30, step: 1 }],
    [
      { level: 'high' },
      fan,
      { options: [{ value: 'off' }, { value: 'high' }] },
    ],
  ])(
    'accepts %j and returns the narrowed capability',
    async (command, definition, expectedCapability) => {
      const response = await sendCommandToAddedDevice(definition, command);

      expect(response.body).toMatchObject({
        result: 'ok',
        device: { capabilities: [expectedCapability] },
      });
    },
  );

  it.each([
    [{ targetTemperature: 9 }, heater],
    [{ targetTemperature: 31 }, heater],
    [{ targetTemperature: 20.5 }, heater],
    [{ level: 'mid' }, fan],
  ])('rejects %j', async (command, definition) => {
    const response = await sendCommandToAddedDevice(definition, command);

    expect(response.body.code).toBe('value_out_of_range');
  });
});

it.each([
  [[{ key: 'targetTemperature', max: 41 }], 'value_out_of_range', heater],
  [[{ key: 'targetTemperature', step: 0.25 }], 'value_out_of_range', heater],
  [
    [{ key: 'targetTemperature', min: 30, max: 10 }],
    'value_out_of_range',
    heater,
  ],
  [[{ key: 'level', values: ['off', 'turbo'] }], 'value_out_of_range', fan],
  [[{ key: 'brightness' }], 'capability_unsupported', fan],
  [[{ key: 'level' }, { key: 'level' }], 'invalid_value', fan],
])(
  'rejects the declaration %j as %s',
  async (capabilities, code, definition) => {
    const { body } = await sendBatch(await createResident(environment), [
      buildAddition({ ...definition, capabilities }),
    ]);

    expect(body.rejected).toMatchObject([{ code }]);
  },
);

it('replaces the state of an offline device whose capabilities change', async () => {
  const resident = await createResident(environment);

  await sendBatch(resident, [
    buildAddition(heater),
    buildAddition({ ...fan, online: false }),
  ]);

  expect((await fetchDashboard(resident)).devices.at(-1).state).toEqual({
    level: 'off',
  });
});
