import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { fetchControlLogs, sendCommand } from '../support/deviceRequests.ts';
import { createResident } from '../support/factories.ts';
import { buildRequestWithRetry } from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const sendLevel = (resident, level = 'high') =>
  sendCommand(resident, 'ventilation', { level });

it('sends the gateway the id of the log row and a deadline', async () => {
  const resident = await createResident(environment);

  await sendLevel(resident);

  const [{ id }] = await fetchControlLogs(resident);
  expect(resident.gateway.getRequests('device-command')).toMatchObject([
    { commandId: id, deadlineAt: '2030-03-06T01:00:10.000Z' },
  ]);
});

it.each([
  ['another state', { state: { level: 'low' } }, 'low'],
  ['an undeclared value', { state: { level: 'turbo' } }, 'off'],
  ['an incomplete state', { state: {} }, 'off'],
  ['another commandId', { commandId: randomUUID() }, 'off'],
  ['a future observedAt', { observedAt: '2031-01-01T00:00:00Z' }, 'off'],
])(
  'fails when the response has %s',
  async (_name, responseOverrides, level) => {
    const resident = await createResident(environment);
    resident.gateway.responseOverrides = responseOverrides;

    const response = await sendLevel(resident);

    expect(response.body).toMatchObject({
      result: 'failed',
      device: { state: { level } },
    });
  },
);

it('returns the first result to a retry of a failed command', async () => {
  const resident = await createResident(environment);
  const [request, retry] = buildRequestWithRetry(() => sendLevel(resident));
  resident.gateway.failureMode = 'serverError';
  await request;
  resident.gateway.failureMode = 'none';

  expect((await retry).body.result).toBe('failed');
});

it('rejects a different command with a used Idempotency-Key', async () => {
  const resident = await createResident(environment);
  const idempotencyKey = randomUUID();
  await sendLevel(resident).set('Idempotency-Key', idempotencyKey);

  const response = await sendLevel(resident, 'low').set(
    'Idempotency-Key',
    idempotencyKey,
  );

  expect(response.body.fields).toMatchObject([{ path: 'idempotency-key' }]);
});

it('confirms a command while the gateway of another complex has not responded', async () => {
  const resident = await createResident(environment);
  const otherResident = await createResident(environment);
  let response;
  otherResident.gateway.onRequest = async () => {
    response = await sendLevel(resident);
  };

  await sendLevel(otherResident);

  expect(response?.body.result).toBe('ok');
});
