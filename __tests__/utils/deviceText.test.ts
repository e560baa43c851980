import {
  describeDeviceStatus,
  describeValues,
  getQualifiedDeviceName,
} from '../../src/utils/deviceText';
import {
  buildAirConditioner,
  buildHeating,
  buildLight,
  buildVentilation,
} from '../support/deviceBuilders';

describe('describeDeviceStatus', () => {
  it('lists the details of an active device', () => {
    expect(describeDeviceStatus(buildAirConditioner(), 'ko')).toBe(
      '냉방 · 24°C',
    );
  });

  it('omits the details of an inactive device', () => {
    const heating = buildHeating({
      state: { power: false, targetTemperature: 22 },
    });

    expect(describeDeviceStatus(heating, 'en')).toBe('Off');
  });

  it('falls back to the main value if no detail was reported', () => {
    expect(
      describeDeviceStatus(buildHeating({ state: { power: true } }), 'en'),
    ).toBe('On');
  });

  it('shows an undeclared option as reported', () => {
    expect(
      describeDeviceStatus(
        buildVentilation({ state: { level: 'turbo' } }),
        'en',
      ),
    ).toBe('turbo');
  });
});

describe('getQualifiedDeviceName', () => {
  it('prefixes the room', () => {
    expect(getQualifiedDeviceName(buildHeating(), 'en')).toBe(
      'Living room heating',
    );
  });

  it('does not repeat a room that the name contains', () => {
    expect(getQualifiedDeviceName(buildLight(), 'ko')).toBe('거실 조명');
  });
});

it('describeValues labels each value except the main control', () => {
  expect(
    describeValues(buildLight(), { power: true, brightness: 0 }, 'en'),
  ).toBe('On · Brightness 0%');
});
