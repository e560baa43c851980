import { screen } from '@testing-library/react-native';
import type { CommandResult, Dashboard, Device } from '../../../../src/api';
import {
  buildDashboard,
  buildGasValve,
  buildHeating,
  buildLight,
  fixedInstant,
  pressLabel,
  renderSignedInApp,
  renderSignedOutApp,
  setUpFakes,
  signIn,
} from '../../../support';

const fakes = setUpFakes();

async function renderWithDashboard(overrides: Partial<Dashboard>) {
  fakes.apiServer.setResponse('GET /dashboard', buildDashboard(overrides));
  await renderSignedInApp(fakes);
}

function setCommandResponse(result: CommandResult, device: Device) {
  fakes.apiServer.setResponse('POST /devices/:deviceId/commands', {
    result,
    device,
  });
}

it('renders Home from one request after sign-in', async () => {
  await renderSignedOutApp(fakes);

  await signIn('head');
  await screen.findByText('Living room light off');
  await fakes.socketServer.waitForConnection();

  expect(fakes.apiServer.getEndpoints()).toEqual([
    'POST /auth/session',
    'GET /dashboard',
  ]);
});

describe('summary', () => {
  it('shows "Weather unavailable" without weather data', async () => {
    await renderWithDashboard({ weather: null });

    expect(await screen.findByText('Weather unavailable')).toBeVisible();
  });

  it('counts the active lights and names an open gas valve', async () => {
    const state = { power: true };
    await renderWithDashboard({
      devices: [
        buildLight({ id: 'first', state }),
        buildLight({ id: 'second', state }),
        buildLight(),
        buildGasValve(),
      ],
    });

    expect(await screen.findByText('2 lights on · gas open')).toBeVisible();
  });

  it('does not report an offline gas valve as locked', async () => {
    await renderWithDashboard({
      devices: [
        buildLight(),
        buildGasValve({ state: { locked: true }, online: false }),
      ],
    });

    expect(
      await screen.findByText('All lights off · 1 device offline'),
    ).toBeVisible();
  });

  it('omits the cards of features that the dashboard lacks', async () => {
    await renderWithDashboard({
      waitingParcelCount: 2,
      visitors: null,
      vehicleEntries: null,
      security: null,
      elevator: null,
    });

    expect(await screen.findByLabelText('Parcels waiting 2')).toBeVisible();
    expect(
      screen.queryByText(
        /New visitors|New entries|Security mode|Call elevator/,
      ),
    ).not.toBeOnTheScreen();
  });
});

describe('without devices', () => {
  it('shows "No devices registered for this home"', async () => {
    await renderWithDashboard({ devices: [] });

    expect(
      await screen.findByText('No devices registered for this home'),
    ).toBeVisible();
  });

  it('shows that the device sync is pending', async () => {
    await renderWithDashboard({ devices: [], deviceSyncPending: true });

    expect(await screen.findByText('Looking for your devices')).toBeVisible();
  });
});

describe('device tile', () => {
  it('shows the target temperature of active heating', async () => {
    await renderWithDashboard({ devices: [buildHeating()] });

    expect(await screen.findByText('Heating 22°C')).toBeVisible();
  });

  it('sends an absolute state from the switch of a light', async () => {
    setCommandResponse(
      'ok',
      buildLight({ state: { power: true }, version: 2 }),
    );
    await renderSignedInApp(fakes);

    await pressLabel('Living room light');
    await screen.findByText('Living room light on');

    expect(
      await fakes.apiServer.waitForRequestBodies(
        'POST /devices/light/commands',
      ),
    ).toEqual([{ command: { power: true } }]);
  });

  it('shows a spinner beside the confirmed state while a command is pending', async () => {
    fakes.apiServer.deferResponse('POST /devices/:deviceId/commands');
    await renderSignedInApp(fakes);

    await pressLabel('Living room light');

    expect(await screen.findByLabelText('Loading')).toBeVisible();
    expect(screen.getByText('Living room light off')).toBeVisible();
  });

  it.each([
    ['timeout', 'Device did not respond'],
    ['failed', 'The command failed'],
  ] as const)(
    'keeps the confirmed state after the result %s and shows "%s"',
    async (result, expectedMessage) => {
      setCommandResponse(result, buildLight());
      await renderSignedInApp(fakes);

      await pressLabel('Living room light');

      expect(await screen.findByText(expectedMessage)).toBeVisible();
      expect(screen.getByLabelText('Living room light')).not.toBeChecked();
    },
  );

  it('is disabled while the device is offline', async () => {
    await renderWithDashboard({ devices: [buildLight({ online: false })] });

    expect(await screen.findByText('Living room light offline')).toBeDisabled();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it("shows an offline device's last update in the complex's time zone", async () => {
    await renderWithDashboard({
      devices: [
        buildLight({ online: false, updatedAt: '2024-03-03T22:00:00.000Z' }),
      ],
    });

    expect(
      await screen.findByText('Last update: Mon, Mar 4, 2024 07:00'),
    ).toBeVisible();
  });
});

it('keeps an unacknowledged emergency visible on another tab', async () => {
  await renderWithDashboard({
    unacknowledgedEmergencies: [
      {
        id: 'event',
        payload: { type: 'emergency', kind: 'fire' },
        image: null,
        at: fixedInstant,
        collectedAt: null,
        read: false,
      },
    ],
  });

  await pressLabel('Community');
  await screen.findByText('No posts yet');

  expect(await screen.findByText('Fire detected')).toBeVisible();
});
