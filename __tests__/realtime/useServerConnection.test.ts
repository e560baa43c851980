import { screen, waitFor } from '@testing-library/react-native';
import {
  buildAutomation,
  buildDashboard,
  buildPage,
  buildPost,
  changeAppState,
  pressLabel,
  pressText,
  renderAppWithSession,
  renderDashboard,
  setUpFakes,
} from '../support';

const fakes = setUpFakes();

function setWaitingParcelCount(waitingParcelCount: number) {
  fakes.apiServer.setResponse(
    'GET /dashboard',
    buildDashboard({ waitingParcelCount }),
  );
}

describe('socket', () => {
  it('sends the bearer token on the handshake', async () => {
    const { token } = fakes.apiServer.accountService.createSession('head');

    await renderAppWithSession(fakes, { token });

    const { handshake } = await fakes.socketServer.waitForConnection();
    expect(handshake.auth).toEqual({ authorization: `Bearer ${token}` });
  });

  it('reconnects after the server disconnects it', async () => {
    await renderDashboard(fakes);
    const firstSocket = await fakes.socketServer.waitForConnection();

    firstSocket.disconnect();

    const secondSocket = await fakes.socketServer.waitForConnection();
    expect(secondSocket.id).not.toBe(firstSocket.id);
  });

  it('closes in the background', async () => {
    await renderDashboard(fakes);
    const socket = await fakes.socketServer.waitForConnection();

    changeAppState('background');

    await waitFor(() => expect(socket.connected).toBe(false));
  });
});

describe('refetch', () => {
  it('follows a return to the foreground', async () => {
    await renderDashboard(fakes);
    changeAppState('background');
    setWaitingParcelCount(3);

    changeAppState('active');

    expect(await screen.findByLabelText('Parcels waiting 3')).toBeVisible();
  });

  it('follows a network reconnection', async () => {
    await renderDashboard(fakes);
    fakes.nativeServices.setNetworkConnected(false);
    setWaitingParcelCount(3);

    fakes.nativeServices.setNetworkConnected(true);

    expect(await screen.findByLabelText('Parcels waiting 3')).toBeVisible();
  });
});

describe('without a network', () => {
  it('shows the offline banner', async () => {
    await renderDashboard(fakes);

    fakes.nativeServices.setNetworkConnected(false);

    expect(
      screen.getByText('You’re offline. Showing saved information.'),
    ).toBeVisible();
  });

  it.each([
    ['Home', 'Living room light'],
    ['Home', 'Call elevator, To floor 12'],
    ['Automations', 'Good morning'],
    ['Automations', 'Run now'],
    ['Community', 'Write a post'],
    ['Community', '0 likes'],
  ])('disables the %s control "%s"', async (tabLabel, controlLabel) => {
    fakes.apiServer.setResponse('GET /automations', [buildAutomation()]);
    fakes.apiServer.setResponse('GET /posts', buildPage([buildPost()]));
    await renderDashboard(fakes);
    await pressLabel(tabLabel);
    expect(await screen.findByLabelText(controlLabel)).toBeEnabled();

    fakes.nativeServices.setNetworkConnected(false);

    expect(screen.getByLabelText(controlLabel)).toBeDisabled();
  });

  it('opens Device Detail with disabled controls', async () => {
    await renderDashboard(fakes);
    fakes.nativeServices.setNetworkConnected(false);

    await pressText('Living room light off');

    expect(await screen.findByText('On')).toBeDisabled();
    expect(screen.getByLabelText('Increase Brightness')).toBeDisabled();
  });
});

describe('with an unreachable server', () => {
  beforeEach(async () => {
    await renderDashboard(fakes);
    changeAppState('background');
    fakes.apiServer.isReachable = false;
    changeAppState('active');
    await screen.findByText('Can’t reach Maru. Showing saved information.');
  });

  it('disables write controls', () => {
    expect(screen.getByLabelText('Living room light')).toBeDisabled();
  });

  it('enables write controls when the server responds again', async () => {
    fakes.apiServer.isReachable = true;

    await waitFor(() =>
      expect(screen.getByLabelText('Living room light')).toBeEnabled(),
    );
  });
});
