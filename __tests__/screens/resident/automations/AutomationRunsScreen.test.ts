import { screen } from '@testing-library/react-native';
import type { AutomationRun, DeviceCondition } from '../../../../src/api';
import {
  buildAutomation,
  buildAutomationRun,
  buildLight,
  buildPage,
  pressLabel,
  renderSignedInApp,
  setUpFakes,
} from '../../../support';

const fakes = setUpFakes();
const unmetCondition: DeviceCondition = {
  type: 'deviceState',
  deviceId: 'light',
  key: 'power',
  value: true,
};

async function openRunHistory(run: Partial<AutomationRun>) {
  fakes.apiServer.setResponse('GET /automations', [buildAutomation()]);
  fakes.apiServer.setResponse('GET /automations/:automationId/runs', {
    ...buildPage([buildAutomationRun(run)]),
    devices: [buildLight()],
  });
  await renderSignedInApp(fakes);
  await pressLabel('Automations');
  await pressLabel('Run history');
}

it.each([
  [
    'conditionNotMet',
    'This condition wasn’t met: the living room light is on.',
  ],
  [
    'conditionDeviceOffline',
    'The device was offline, so this couldn’t be checked: the living room light is on.',
  ],
  ['minRunInterval', 'It had already run less than 60 seconds earlier.'],
  ['alreadyRunning', 'The previous run hadn’t finished.'],
  [
    'maxChainDepth',
    'Automations kept triggering each other, so the chain was stopped.',
  ],
] as const)('explains the skip reason %s', async (skipReason, expectedText) => {
  await openRunHistory({ status: 'skipped', skipReason, unmetCondition });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it.each([
  ['missed', 'Maru couldn’t start it within 5 minutes, so it didn’t run.'],
  ['interrupted', 'The server stopped during this run. It won’t be repeated.'],
] as const)('explains the status %s', async (status, expectedText) => {
  await openRunHistory({ status });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it.each([
  ['running', ['Done', 'In progress', 'Waiting']],
  ['interrupted', ['Done', 'Unknown', 'Not run']],
] as const)(
  'labels the unfinished actions of a run that is %s',
  async (status, expectedLabels) => {
    const action = { deviceId: 'light', command: { power: true } };
    await openRunHistory({
      status,
      actions: [action, action, action],
      actionResults: ['ok'],
    });

    const badges = await screen.findAllByText(
      /^(Done|In progress|Waiting|Unknown|Not run)$/,
    );

    expect(badges.map(badge => badge.props.children)).toEqual(expectedLabels);
  },
);
