import { describe, expect, it } from 'vitest';
import { rotateGatewaySecret } from '../../src/features/complexes/gatewayEndpoint.ts';
import { signBody } from '../../src/gateway/signatures.ts';
import { createComplex, createResident } from '../support/factories.ts';
import {
  fetchEvents,
  sampleReports,
  sendBatch,
  sendRawBatch,
  sendReport,
  setSecurityMode,
} from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const emptyBatch = '{"reports":[]}';

const rotateSecret = complex =>
  rotateGatewaySecret(environment.server.dependencies, complex.id, 24);

it.each([
  ['no signature', () => ({})],
  ['the signature of another body', secret => signBody([secret], '{}')],
  [
    'a malformed signature',
    secret => ({
      ...signBody([secret], emptyBatch),
      'webhook-signature': 'v1',
    }),
  ],
  [
    'a signature from 6 minutes ago',
    secret => signBody([secret], emptyBatch, new Date(Date.now() - 360_000)),
  ],
])('gives 401 for a batch with %s', async (_name, buildHeaders) => {
  const complex = await createComplex(environment);

  const response = await sendRawBatch(
    complex,
    emptyBatch,
    buildHeaders(complex.gateway.connection.secret),
  );

  expect(response.status).toBe(401);
});

it('rejects a signed body that is not JSON', async () => {
  const complex = await createComplex(environment);

  const response = await sendRawBatch(complex, '{');

  expect(response.body.code).toBe('malformed_request');
});

describe('the gateway of another complex', () => {
  it('cannot write to this complex', async () => {
    const resident = await createResident(environment);
    const { gateway } = await createComplex(environment);

    const { status } = await gateway.sendReports(
      [gateway.buildReport(resident.household, sampleReports.emergency)],
      { complexId: resident.complex.id },
    );

    expect(status).toBe(401);
    expect(await fetchEvents(resident, 'emergency')).toEqual([]);
  });

  it('has its own addresses and report ids', async () => {
    const firstResident = await createResident(environment);
    const secondResident = await createResident(environment);

    await sendReport(firstResident, {
      id: '1',
      type: 'emergency',
      kind: 'fire',
    });
    await sendReport(secondResident, {
      id: '1',
      type: 'emergency',
      kind: 'panic',
    });

    expect(await fetchEvents(secondResident, 'emergency')).toMatchObject([
      { payload: { kind: 'panic' } },
    ]);
  });
});

describe('after a rotation with an overlap of 24 hours', () => {
  it.each([
    ['previous', 23, 200, 'ok'],
    ['previous', 24, 401, 'failed'],
    ['new', 0, 200, 'ok'],
    ['new', 24, 200, 'ok'],
  ])(
    'the %s secret after %i hours gives %i for a report and %s for a command',
    async (secretName, hours, expectedStatus, expectedResult) => {
      const resident = await createResident(environment);
      const { connection } = resident.gateway;
      const secrets = {
        previous: connection.secret,
        new: await rotateSecret(resident.complex),
      };
      connection.secret = secrets[secretName];

      environment.clock.advanceTime({ hours });

      expect((await sendBatch(resident, [])).status).toBe(expectedStatus);
      expect((await setSecurityMode(resident, 'away')).body.result).toBe(
        expectedResult,
      );
    },
  );
});
