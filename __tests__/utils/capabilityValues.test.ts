import { getInitialValue, snapToRange } from '../../src/utils/capabilityValues';
import {
  buildHeating,
  buildVentilation,
  levelCapability,
  temperatureCapability,
} from '../support/deviceBuilders';

describe('snapToRange', () => {
  it.each([
    [22.2, 22],
    [22.3, 22.5],
    [-1, 5],
    [41, 40],
  ])('maps %d to %d in the range 5 to 40, step 0.5', (value, expectedValue) => {
    expect(snapToRange(temperatureCapability, value)).toBe(expectedValue);
  });

  it('counts steps from the minimum', () => {
    expect(snapToRange({ ...temperatureCapability, step: 2 }, 8.2)).toBe(9);
  });
});

describe('getInitialValue', () => {
  it('snaps a reported number that is between two steps', () => {
    const heating = buildHeating({ state: { targetTemperature: 21.4 } });

    expect(getInitialValue(heating, temperatureCapability)).toBe(21.5);
  });

  it('selects the first option if the device has reported none', () => {
    expect(
      getInitialValue(buildVentilation({ state: {} }), levelCapability),
    ).toBe('off');
  });
});
