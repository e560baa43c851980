import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { createComplex, createHousehold } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { runComplexCommand } from './support/runCommand.ts';

const environment = useTestEnvironment();

/** FakeGateway responds with 404 when onRequest throws. */
async function createHouseholdWithStrictGateway(complexOverrides) {
  const complex = await createComplex(environment, complexOverrides);
  complex.gateway.onRequest = ({ building = '101' }) => {
    if (building !== '101') {
      throw new Error(`Building ${building} is unknown`);
    }
  };
  return createHousehold(environment, { complex });
}

async function runCheck(complex, options) {
  const result = await runComplexCommand(
    environment,
    'check-gateway',
    complex,
    options,
  );
  return {
    ...result,
    failures: result.stdout.split('\n').filter(line => line.startsWith('FAIL')),
  };
}

describe('a conforming gateway', () => {
  it('passes every check', async () => {
    const { complex } = await createHouseholdWithStrictGateway();

    const { exitCode, stdout } = await runCheck(complex);

    expect(stdout).toContain('All 25 checks passed.');
    expect(exitCode).toBe(0);
  });

  it('receives only the operations of the configured features', async () => {
    const { complex } = await createHouseholdWithStrictGateway({
      features: ['elevator'],
      iotEnabled: false,
    });

    await runCheck(complex);

    expect(
      new Set(complex.gateway.requests.map(request => request.operation)),
    ).toEqual(
      new Set(['status', 'household', 'device-command', 'elevator-call']),
    );
  });

  it('returns the snapshot that --building and --unit select', async () => {
    const { complex } = await createHouseholdWithStrictGateway();
    await createHousehold(environment, { complex, unit: '1502' });

    const { stdout } = await runCheck(complex, [
      '--building=101동',
      '--unit=1502호',
    ]);

    expect(stdout).toContain('PASS household: returns a snapshot of 101/1502');
  });
});

describe('a gateway with one defect', () => {
  it('is checked no further if status fails', async () => {
    const { complex } = await createHouseholdWithStrictGateway();
    complex.gateway.failureMode = 'serverError';

    expect(await runCheck(complex)).toMatchObject({
      exitCode: 1,
      stdout:
        'FAIL status: accepts a signed request (Expected HTTP 200, received 500)',
      stderr: 'error: 1 of 1 checks failed',
    });
  });

  it('fails for invalid weather', async () => {
    const { complex } = await createHouseholdWithStrictGateway();
    complex.gateway.weather.condition = 'sunny';

    expect((await runCheck(complex)).failures).toEqual([
      expect.stringContaining('weather.condition'),
    ]);
  });

  it.each([
    [{ driver: 'sauna' }, 'driver: Invalid option'],
    [
      {
        capabilities: [{ key: 'power' }, { key: 'targetTemperature', max: 45 }],
      },
      'must be a subset of 5 to 40',
    ],
    [{ state: { power: true } }, 'state.targetTemperature is missing'],
    [{ externalId: 'livingLight' }, 'externalId livingLight is not unique'],
  ])('fails for a heating device with %j', async (fields, expectedReason) => {
    const household = await createHouseholdWithStrictGateway();
    const { complex } = household;
    Object.assign(complex.gateway.getDevice(household, 'heating'), fields);

    expect((await runCheck(complex)).failures).toEqual([
      expect.stringContaining(expectedReason),
    ]);
  });

  it('fails for an observedAt that labels Korean time as UTC', async () => {
    const { complex } = await createHouseholdWithStrictGateway();
    complex.gateway.responseOverrides = { observedAt: '2030-03-06T10:00:00Z' };

    expect((await runCheck(complex)).failures).toEqual([
      expect.stringContaining('observedAt is not in the future'),
    ]);
  });

  it('fails during a rotation until it has the new secret', async () => {
    const { complex } = await createHouseholdWithStrictGateway();
    await runComplexCommand(environment, 'rotate-gateway-secret', complex);

    expect((await runCheck(complex)).failures).toEqual([
      expect.stringContaining('accepts the new secret'),
    ]);
  });
});

describe('a gateway that accepts every request', () => {
  async function checkPermissiveGateway() {
    const requests = [];
    const httpServer = createServer(async (request, response) => {
      const body = await json(request);
      requests.push(body);
      response.end(
        JSON.stringify({
          ...body,
          observedAt: environment.clock.now(),
          devices: [],
          state: {},
        }),
      );
    });
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    environment.registerCleanup(() => httpServer.close());
    const complex = await createComplex(environment, {
      gatewayUrl: `http://127.0.0.1:${httpServer.address().port}`,
    });
    await createHousehold(environment, { complex });
    return { requests, ...(await runCheck(complex)) };
  }

  it.each([
    'status: rejects a wrong signature',
    'status: rejects an empty signature',
    'status: rejects a stale timestamp',
    'household: rejects an unknown household',
    'device-command: rejects a wrong signature',
    'security-mode: rejects an expired command for an unknown household',
  ])('fails "%s"', async checkName => {
    expect((await checkPermissiveGateway()).stdout).toContain(
      `FAIL ${checkName}`,
    );
  });

  it('receives commands only for a household that does not exist', async () => {
    const { requests } = await checkPermissiveGateway();

    const addresses = requests
      .filter(request => request.commandId)
      .map(({ building, unit }) => `${building}/${unit}`);
    expect([...new Set(addresses)]).toEqual(['MARU-CHECK/MARU-CHECK']);
  });

  it('receives no reservation', async () => {
    const { requests } = await checkPermissiveGateway();

    expect(
      requests.filter(request => request.operation === 'visitor-car'),
    ).toMatchObject([{ reservation: null }, { reservation: null }]);
  });
});

it('fails if the complex has no household to request', async () => {
  const { stdout } = await runCheck(await createComplex(environment));

  expect(stdout).toContain('No household to request; run import-households');
});
