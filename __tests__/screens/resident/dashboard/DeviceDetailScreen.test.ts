import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Device } from '../../../../src/api';
import {
  buildAirConditioner,
  buildDashboard,
  buildGasValve,
  buildHeating,
  buildLight,
  buildVentilation,
  fixedInstant,
  powerCapability,
  pressLabel,
  pressText,
  renderSignedInApp,
  setUpFakes,
} from '../../../support';

const fakes = setUpFakes();

async function openDevice(device: Device) {
  const { apiServer } = fakes;
  apiServer.setResponse(
    'GET /dashboard',
    buildDashboard({ devices: [device] }),
  );
  apiServer.setResponse('POST /devices/:deviceId/commands', {
    result: 'ok',
    device,
  });
  await renderSignedInApp(fakes);
  await pressText(new RegExp(`^${device.englishName} `));
  await screen.findByText('Recent history');
}

function waitForCommands(deviceId: string) {
  return fakes.apiServer.waitForRequestBodies(
    `POST /devices/${deviceId}/commands`,
  );
}

describe('light', () => {
  it('sends the selected power state', async () => {
    await openDevice(buildLight());

    await pressText('On');

    expect(await waitForCommands('light')).toEqual([
      { command: { power: true } },
    ]);
  });

  it('sends only the final brightness of a slider drag', async () => {
    await openDevice(buildLight());
    const slider = screen.getByLabelText('Brightness');

    fireEvent(slider, 'slidingStart', 80);
    fireEvent(slider, 'valueChange', 60);
    fireEvent(slider, 'valueChange', 35);
    fireEvent(slider, 'slidingComplete', 35);

    expect(await waitForCommands('light')).toEqual([
      { command: { brightness: 35 } },
    ]);
  });

  it('sends a brightness that a screen reader sets without a drag', async () => {
    await openDevice(buildLight());

    fireEvent(screen.getByLabelText('Brightness'), 'valueChange', 85);

    expect(await waitForCommands('light')).toEqual([
      { command: { brightness: 85 } },
    ]);
  });

  it('has no slider if the device does not declare brightness', async () => {
    await openDevice(buildLight({ capabilities: [powerCapability] }));

    expect(screen.queryByLabelText('Brightness')).not.toBeOnTheScreen();
  });

  it('lists the command, the source, the user and the result of a history row', async () => {
    fakes.apiServer.setResponse('GET /devices/:deviceId/history', [
      {
        id: 'log',
        target: 'device',
        deviceId: 'light',
        command: { brightness: 40 },
        source: 'app',
        userName: 'Jimin',
        automationName: null,
        result: 'timeout',
        at: fixedInstant,
      },
    ]);

    await openDevice(buildLight());

    expect(await screen.findByText('Brightness 40%')).toBeVisible();
    expect(
      screen.getByText('Mon, Mar 4, 2024 07:00 · App · Jimin'),
    ).toBeVisible();
    expect(screen.getByText('No response')).toBeVisible();
  });
});

describe('heating', () => {
  it('shows the current temperature without a control', async () => {
    await openDevice(buildHeating());

    expect(screen.getByText('19.5°C')).toBeVisible();
    expect(
      screen.queryByLabelText('Increase Current temperature'),
    ).not.toBeOnTheScreen();
  });

  it('sends one command for three rapid steps of 0.5', async () => {
    await openDevice(buildHeating());
    const increaseButton = screen.getByLabelText('Increase Target temperature');

    fireEvent.press(increaseButton);
    fireEvent.press(increaseButton);
    fireEvent.press(increaseButton);

    expect(await waitForCommands('heating')).toEqual([
      { command: { targetTemperature: 23.5 } },
    ]);
  });

  it('cannot be increased above the maximum', async () => {
    await openDevice(
      buildHeating({ state: { power: true, targetTemperature: 40 } }),
    );

    expect(screen.getByLabelText('Increase Target temperature')).toBeDisabled();
  });

  it('reverts to the confirmed temperature after a timeout', async () => {
    await openDevice(buildHeating());
    fakes.apiServer.setResponse('POST /devices/:deviceId/commands', {
      result: 'timeout',
      device: buildHeating(),
    });

    await pressLabel('Increase Target temperature');
    await screen.findByText('Device did not respond');

    expect(await screen.findByText('22°C')).toBeVisible();
    expect(screen.queryByText('22.5°C')).not.toBeOnTheScreen();
  });
});

describe('ventilation', () => {
  it('marks the reported level as selected', async () => {
    await openDevice(buildVentilation({ state: { level: 'mid' } }));

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      'Mid',
    );
  });

  it('sends the selected level', async () => {
    await openDevice(buildVentilation());

    await pressText('High');

    expect(await waitForCommands('ventilation')).toEqual([
      { command: { level: 'high' } },
    ]);
  });
});

describe('gas valve', () => {
  it('locks after the user confirms', async () => {
    await openDevice(buildGasValve());

    await pressLabel('Lock');

    expect(await waitForCommands('gasValve')).toEqual([
      { command: { locked: true } },
    ]);
  });

  it('sends no command for a cancelled confirmation', async () => {
    fakes.nativeServices.requestConfirmation.mockResolvedValueOnce(false);
    await openDevice(buildGasValve());
    fakes.apiServer.deferResponse('POST /devices/:deviceId/commands');

    await pressLabel('Lock');
    await waitFor(() =>
      expect(fakes.nativeServices.requestConfirmation).toHaveBeenCalled(),
    );

    expect(screen.getByLabelText('Lock')).not.toBeBusy();
  });

  it('has no control while it is locked', async () => {
    await openDevice(buildGasValve({ state: { locked: true } }));

    expect(screen.queryByRole(/button|radio|switch/)).not.toBeOnTheScreen();
  });
});

describe('appliance', () => {
  it('sends a value of a capability that its driver declares', async () => {
    await openDevice(buildAirConditioner());

    await pressText('Dry');

    expect(await waitForCommands('airConditioner')).toEqual([
      { command: { mode: 'dry' } },
    ]);
  });
});
