import { beforeAll, describe, expect, it } from 'vitest';
import {
  buildAction,
  buildDeviceCondition,
  buildTimeCondition,
  createAutomation,
  fetchAutomations,
  sendAutomation,
  sendAutomationUpdate,
} from '../support/automationFactories.ts';
import { createResident, type TestResident } from '../support/factories.ts';
import { createResidentInComplex } from '../support/householdRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { createScheduledAutomation } from './runHelpers.ts';

const environment = useTestEnvironment();

describe('an invalid automation', () => {
  let resident: TestResident;
  const buildPowerCondition = (value: boolean) =>
    buildDeviceCondition(resident, 'livingLight', 'power', value);

  beforeAll(async () => {
    resident = await createResident(environment);
  });

  it.each([
    ['required', 'name', () => ' '],
    ['too_long', 'name', () => '가'.repeat(41)],
    ['conditions_required', 'conditions', () => []],
    [
      'too_many_conditions',
      'conditions',
      () => Array(4).fill(buildPowerCondition(true)),
    ],
    [
      'multiple_instant_conditions',
      'conditions',
      () => [buildTimeCondition(), { type: 'securityMode', mode: 'away' }],
    ],
    [
      'contradictory_conditions',
      'conditions',
      () => [true, false].map(buildPowerCondition),
    ],
    [
      'manual_condition_combined',
      'conditions',
      () => [{ type: 'manual' }, buildTimeCondition()],
    ],
    ['actions_required', 'actions', () => []],
    [
      'too_many_actions',
      'actions',
      () => Array(11).fill(buildAction(resident, 'heating', { power: true })),
    ],
  ])(
    'is rejected with %s on %s and not saved',
    async (code, path, buildValue) => {
      const response = await sendAutomation(resident, { [path]: buildValue() });

      expect(response.status).toBe(422);
      expect(response.body.fields).toMatchObject([{ path, code }]);
      expect(await fetchAutomations(resident)).toEqual([]);
    },
  );

  it.each([
    ['24:00', [1], 'conditions.0.time', 'invalid_value'],
    ['07:00', [], 'conditions.0.weekdays', 'weekdays_required'],
    ['07:00', [0], 'conditions.0.weekdays.0', 'invalid_value'],
  ])(
    'with time %s on weekdays %j is rejected on %s',
    async (time, weekdays, path, code) => {
      const response = await sendAutomation(resident, {
        conditions: [buildTimeCondition(time, weekdays)],
      });

      expect(response.body.fields).toMatchObject([{ path, code }]);
    },
  );

  it.each([
    ['bedroomLight', 'brightness', 50, 'capability_unsupported'],
    ['ventilation', 'level', 'turbo', 'value_out_of_range'],
  ] as const)(
    'with the condition %s.%s = %j is rejected as %s',
    async (externalId, key, value, code) => {
      const response = await sendAutomation(resident, {
        conditions: [buildDeviceCondition(resident, externalId, key, value)],
      });

      expect(response.body.fields).toMatchObject([
        { path: 'conditions.0', code },
      ]);
    },
  );

  it.each([
    ['gasValve', { locked: false }, 'gas_unlock_forbidden'],
    ['heating', { targetTemperature: 41 }, 'value_out_of_range'],
    ['heating', { currentTemperature: 20 }, 'capability_unsupported'],
  ] as const)(
    'with the second action %s %j is rejected as %s',
    async (externalId, command, code) => {
      const response = await sendAutomation(resident, {
        actions: [
          buildAction(resident, 'livingLight', { power: true }),
          buildAction(resident, externalId, command),
        ],
      });

      expect(response.body.fields).toMatchObject([{ path: 'actions.1', code }]);
    },
  );

  it.each([
    [
      'conditions',
      (owner: TestResident) =>
        buildDeviceCondition(owner, 'heating', 'power', true),
    ],
    [
      'actions',
      (owner: TestResident) => buildAction(owner, 'heating', { power: true }),
    ],
  ])(
    "with another household's device in its %s is rejected with 404",
    async (fieldName, buildItem) => {
      const otherResident = await createResident(environment);

      const response = await sendAutomation(resident, {
        [fieldName]: [buildItem(otherResident)],
      });

      expect(response.status).toBe(404);
    },
  );
});

describe('validation', () => {
  it('accepts 3 conditions and 10 actions, appliances included', async () => {
    const resident = await createResident(environment);

    const response = await sendAutomation(resident, {
      conditions: [
        buildTimeCondition(),
        buildDeviceCondition(resident, 'gasValve', 'locked', false),
        buildDeviceCondition(resident, 'heating', 'currentTemperature', 28),
      ],
      actions: Array(10).fill(
        buildAction(resident, 'airConditioner', { mode: 'cool' }),
      ),
    });

    expect(response.status).toBe(200);
  });

  it('rejects a security condition in a complex without that feature', async () => {
    const resident = await createResidentInComplex(environment, {
      features: [],
    });

    const response = await sendAutomation(resident, {
      conditions: [{ type: 'securityMode', mode: null }],
    });

    expect(response.status).toBe(422);
    expect(response.body.code).toBe('feature_unavailable');
  });

  it('keeps the saved automation when an edit is invalid', async () => {
    const { resident, automation } =
      await createScheduledAutomation(environment);

    const response = await sendAutomationUpdate(resident, automation, {
      name: 'Cooking',
      actions: [buildAction(resident, 'gasValve', { locked: false })],
    });

    expect(response.body.code).toBe('gas_unlock_forbidden');
    expect(await fetchAutomations(resident)).toEqual([automation]);
  });

  it("rejects a household's 51st automation", async () => {
    const resident = await createResident(environment);
    await Promise.all(
      Array.from({ length: 50 }, () => createAutomation(resident)),
    );

    const response = await sendAutomation(resident);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('automation_limit_reached');
  });
});
