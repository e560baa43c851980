import type { Facility, FacilityInput } from '../../../../src/api';
import {
  buildFacilityDraft,
  buildFacilityInput,
} from '../../../../src/screens/manager/facilities/facilityDraft';

function parseCapacity(capacity: string): number {
  return buildFacilityInput({ ...buildFacilityDraft(), capacity }).capacity;
}

it.each([
  [' 12 ', 12],
  ['１２', 12],
  ['1,000', 1000],
  ['12명', 12],
  ['90 min', 90],
])('parses the typed number "%s" as %d', (text, expectedNumber) => {
  expect(parseCapacity(text)).toBe(expectedNumber);
});

it.each(['', '1.5', '1,5', '-3', '1e3', '2시간'])(
  'parses "%s" as NaN',
  text => {
    expect(parseCapacity(text)).toBeNaN();
  },
);

it('converts an unedited facility to the same input, without its id', () => {
  const input: FacilityInput = {
    name: 'Gym',
    description: 'Basement',
    openHour: 5,
    closeHour: 23,
    slotMinutes: 30,
    capacity: 8,
    maxBookingsPerWeek: 2,
    closedDates: ['2024-03-04'],
    isOpen: false,
  };
  const facility: Facility = { ...input, id: 'facility' };

  expect(buildFacilityInput(buildFacilityDraft(facility))).toEqual(input);
});
