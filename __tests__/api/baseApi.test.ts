import { screen } from '@testing-library/react-native';
import {
  buildErrorBody,
  buildLight,
  buildPost,
  fillField,
  pressLabel,
  renderDashboard,
  setUpFakes,
} from '../support';

const fakes = setUpFakes();
const commandRoute = 'POST /devices/:deviceId/commands';
const commandEndpoint = 'POST /devices/light/commands';

describe('a device command', () => {
  beforeEach(async () => {
    fakes.apiServer.setResponse(commandRoute, {
      result: 'ok',
      device: buildLight({ state: { power: true }, version: 2 }),
    });
    await renderDashboard(fakes);
  });

  it('is retried with the same Idempotency-Key after a dropped request', async () => {
    fakes.apiServer.dropRequests(commandRoute, 1);

    await pressLabel('Living room light');
    await screen.findByText('Living room light on');

    const keys = fakes.apiServer.getIdempotencyKeys(commandEndpoint);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('is retried only once', async () => {
    fakes.apiServer.dropRequests(commandRoute, 2);

    await pressLabel('Living room light');
    await screen.findByText(/Check your connection and try again/);

    expect(fakes.apiServer.getRequests(commandEndpoint)).toHaveLength(2);
  });

  it('is not retried after a 4xx', async () => {
    fakes.apiServer.setError(
      commandRoute,
      409,
      buildErrorBody('device_offline'),
    );

    await pressLabel('Living room light');
    await screen.findByText('This device is offline.');

    expect(fakes.apiServer.getRequests(commandEndpoint)).toHaveLength(1);
  });

  it('has a new Idempotency-Key for each user action', async () => {
    await pressLabel('Living room light');
    await screen.findByText('Living room light on');
    fakes.apiServer.setResponse(commandRoute, {
      result: 'ok',
      device: buildLight({ version: 3 }),
    });

    await pressLabel('Living room light');
    await screen.findByText('Living room light off');

    expect(
      new Set(fakes.apiServer.getIdempotencyKeys(commandEndpoint)).size,
    ).toBe(2);
  });
});

it('reuses the Idempotency-Key when a form is resubmitted after no response', async () => {
  fakes.apiServer.setResponse('POST /posts', buildPost({ text: 'Lost cat' }));
  fakes.apiServer.dropRequests('POST /posts', 2);
  await renderDashboard(fakes);
  await pressLabel('Community');
  await screen.findByText('No posts yet');
  await pressLabel('Write a post');
  await fillField('Text', 'Lost cat');
  await pressLabel('Post');
  await screen.findByText(/Check your connection and try again/);

  await pressLabel('Post');
  await screen.findByLabelText('Write a post');

  const keys = fakes.apiServer.getIdempotencyKeys('POST /posts');
  expect(keys).toEqual([expect.any(String), keys[0], keys[0]]);
});
