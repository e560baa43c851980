import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { DeviceState } from '../../src/api';
import {
  buildDashboard,
  buildHeating,
  buildLight,
  buildLights,
  buildPage,
  buildPost,
  fixedInstant,
  pressText,
  renderDashboard,
  renderSignedInApp,
  renderSignedOutApp,
  setUpFakes,
  signIn,
} from '../support';

const fakes = setUpFakes();

function emitDeviceState(
  deviceId: string,
  state: DeviceState,
  version: number,
) {
  return fakes.socketServer.emitEvent('device:state', {
    deviceId,
    state,
    version,
    online: true,
    updatedAt: fixedInstant,
  });
}

describe('session:ready', () => {
  it('refetches Home to cover a change from before the socket joined', async () => {
    await renderSignedOutApp(fakes);
    await signIn('head');
    await screen.findByText('Living room light off');
    fakes.apiServer.setResponse(
      'GET /dashboard',
      buildDashboard({ waitingParcelCount: 1 }),
    );

    await fakes.socketServer.emitEvent('session:ready', {});

    expect(await screen.findByLabelText('Parcels waiting 1')).toBeVisible();
    expect(fakes.apiServer.getRequests('GET /dashboard')).toHaveLength(2);
  });
});

describe('device:state', () => {
  it('renders exactly one of 60 tiles', async () => {
    fakes.apiServer.setResponse(
      'GET /dashboard',
      buildDashboard({ devices: buildLights(60) }),
    );
    await renderSignedOutApp(fakes);
    await signIn('head');
    const tileTitles = await screen.findAllByText(/^Light \d+ off$/);
    // Each render of a tile creates a new props object for its title.
    const previousProps = new Set(tileTitles.map(title => title.props));

    await emitDeviceState('light-42', { power: true }, 2);
    await screen.findByText('Light 42 on');

    expect(tileTitles.length).toBe(60);
    expect(
      tileTitles.filter(title => !previousProps.has(title.props)).length,
    ).toBe(1);
  });

  it.each([
    ['an older', 4],
    ['the same', 5],
  ])('is ignored with %s version', async (_description, version) => {
    fakes.apiServer.setResponse(
      'GET /dashboard',
      buildDashboard({ devices: [buildLight({ version: 5 }), buildHeating()] }),
    );
    await renderDashboard(fakes);

    await emitDeviceState('light', { power: true }, version);
    // Events arrive in order, so the second one shows that the first was handled.
    await emitDeviceState('heating', { power: false }, 2);
    await screen.findByText('Heating off');

    expect(screen.getByText('Living room light off')).toBeVisible();
  });

  it('is not overwritten by a dashboard response with an older version', async () => {
    await renderDashboard(fakes);
    await emitDeviceState('light', { power: true }, 2);
    fakes.apiServer.setResponse(
      'GET /dashboard',
      buildDashboard({ devices: [buildLight({ version: 1 })], weather: null }),
    );

    await fakes.socketServer.emitEvent('gateway:status', {});
    await screen.findByText('Weather unavailable');

    expect(screen.getByText('Living room light on')).toBeVisible();
  });
});

describe('weather:changed', () => {
  it('shows the weather of the payload on Home', async () => {
    await renderDashboard(fakes);

    await fakes.socketServer.emitEvent('weather:changed', {
      weather: { condition: 'snow', temperatureCelsius: -3 },
    });

    expect(await screen.findByText('-3°C Snow')).toBeVisible();
  });
});

describe('push:message', () => {
  beforeEach(async () => {
    await renderDashboard(fakes);
    await fakes.socketServer.emitEvent('push:message', {
      title: 'A parcel arrived',
      body: 'Locker A-12',
      data: { type: 'parcel', id: 'event' },
    });
  });

  it('is announced to screen readers', async () => {
    await screen.findByText('A parcel arrived');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'A parcel arrived. Locker A-12',
    );
  });

  it('shows a banner that opens the list of its item', async () => {
    await pressText('A parcel arrived');

    expect(
      await screen.findByText('Parcels left in the locker appear here.'),
    ).toBeVisible();
  });
});

describe('feed events', () => {
  beforeEach(async () => {
    fakes.apiServer.setResponse(
      'GET /posts',
      buildPage([buildPost({ id: 'older', text: 'Older post' })]),
    );
    await renderSignedInApp(fakes, 'communityOnly');
    await screen.findByText('Older post');
  });

  it('post:new inserts the post above older ones', async () => {
    fakes.apiServer.setResponse(
      'GET /posts/:postId',
      buildPost({
        id: 'newer',
        text: 'Newer post',
        createdAt: '2024-03-05T00:00:00.000Z',
      }),
    );

    await fakes.socketServer.emitEvent('post:new', { postId: 'newer' });
    await screen.findByText('Newer post');

    expect(screen.root).toHaveTextContent(/Newer post.*Older post/);
  });

  it('post:removed removes the post', async () => {
    await fakes.socketServer.emitEvent('post:removed', { postId: 'older' });

    expect(await screen.findByText('No posts yet')).toBeVisible();
  });
});
