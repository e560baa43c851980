import { screen } from '@testing-library/react-native';
import type { Automation } from '../../../../src/api';
import {
  buildAutomation,
  buildAutomationRun,
  buildFieldErrorBody,
  pressLabel,
  pressText,
  renderSignedInApp,
  setUpFakes,
} from '../../../support';

const fakes = setUpFakes();

async function openAutomations(automations: Automation[]) {
  fakes.apiServer.setResponse('GET /automations', automations);
  await renderSignedInApp(fakes);
  await pressLabel('Automations');
}

it('shows "No automations yet – create one" for an empty list', async () => {
  await openAutomations([]);

  expect(
    await screen.findByText('No automations yet – create one'),
  ).toBeVisible();
});

it('shows the last result as "1 of 1 succeeded"', async () => {
  await openAutomations([buildAutomation({ lastRun: buildAutomationRun() })]);

  expect(await screen.findByText('1 of 1 succeeded')).toBeVisible();
});

it('disables Run now until the minimum run interval has elapsed', async () => {
  await openAutomations([buildAutomation({ secondsUntilRunnable: 60 })]);

  expect(await screen.findByLabelText(/^Again in \d+ s$/)).toBeDisabled();
});

it("saves a template with the household's own devices", async () => {
  fakes.apiServer.setResponse('POST /automations', buildAutomation());
  await openAutomations([]);

  await pressText('Wake up');
  await pressLabel('Save');

  expect(
    await fakes.apiServer.waitForRequestBodies('POST /automations'),
  ).toEqual([
    {
      name: 'Wake up',
      conditions: [{ type: 'time', time: '07:00', weekdays: [1, 2, 3, 4, 5] }],
      actions: [{ deviceId: 'light', command: { power: true } }],
    },
  ]);
});

it.each([
  ['conditions', 'contradictory_conditions', /can’t be in two states at once/],
  ['actions.0', 'value_out_of_range', /doesn’t accept that value/],
] as const)(
  "shows the error for %s and keeps the editor's content",
  async (path, errorCode, expectedMessage) => {
    fakes.apiServer.setError(
      'POST /automations',
      422,
      buildFieldErrorBody(path, errorCode),
    );
    await openAutomations([]);
    await pressText('Wake up');

    await pressLabel('Save');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByText('Turn on the living room light')).toBeVisible();
  },
);
