import fc from 'fast-check';
import { expect, it } from 'vitest';
import { generateSlots } from '../../src/features/facilities/generateSlots.ts';
import { buildFacilityInput } from '../support/communityFactories.ts';
import { getLocalTime, zonedDateArbitrary } from './calendarArbitraries.ts';
import { propertyOptions } from './propertyOptions.ts';

const facilityArbitrary = fc
  .record({
    openHour: fc.integer({ min: 0, max: 23 }),
    closeHour: fc.integer({ min: 1, max: 24 }),
    slotMinutes: fc.oneof(
      fc.constantFrom(30, 60),
      fc.integer({ min: 10, max: 240 }),
    ),
  })
  .filter(
    ({ openHour, closeHour, slotMinutes }) =>
      slotMinutes <= (closeHour - openHour) * 60,
  )
  .map(buildFacilityInput);

function assertSlotProperty(checkSlots) {
  fc.assert(
    fc.property(
      facilityArbitrary,
      zonedDateArbitrary,
      (facility, { calendarDate, timeZone }) => {
        const slots = generateSlots(facility, calendarDate, timeZone);
        fc.pre(slots.length > 0);
        checkSlots(slots, { ...facility, calendarDate, timeZone });
      },
    ),
    propertyOptions,
  );
}

it('generates slots that last slotMinutes', () => {
  assertSlotProperty((slots, { slotMinutes }) => {
    expect(
      new Set(slots.map(({ start, end }) => (end - start) / 60_000)),
    ).toEqual(new Set([slotMinutes]));
  });
});

it('leaves no gap or overlap between slots', () => {
  assertSlotProperty(slots => {
    expect(slots.slice(1).map(slot => slot.start)).toEqual(
      slots.slice(0, -1).map(slot => slot.end),
    );
  });
});

it('keeps the slots within the local opening hours of the date', () => {
  assertSlotProperty(
    (slots, { openHour, closeHour, calendarDate, timeZone }) => {
      for (const instant of [slots[0].start, new Date(slots.at(-1).end - 1)]) {
        const localTime = getLocalTime(instant, timeZone);
        expect(localTime.calendarDate).toBe(calendarDate);
        expect(localTime.minuteOfDay).toBeGreaterThanOrEqual(openHour * 60);
        expect(localTime.minuteOfDay).toBeLessThan(closeHour * 60);
      }
    },
  );
});

it('leaves less than one slot of the opening hours unused in Seoul', () => {
  fc.assert(
    fc.property(
      facilityArbitrary,
      zonedDateArbitrary,
      (facility, { calendarDate }) => {
        const { openHour, closeHour, slotMinutes } = facility;
        const slots = generateSlots(facility, calendarDate, 'Asia/Seoul');
        expect(
          (closeHour - openHour) * 60 - slots.length * slotMinutes,
        ).toBeLessThan(slotMinutes);
      },
    ),
    propertyOptions,
  );
});

it('generates no slot on a closed date', () => {
  fc.assert(
    fc.property(
      facilityArbitrary,
      zonedDateArbitrary,
      (facility, { calendarDate, timeZone }) => {
        expect(
          generateSlots(
            { ...facility, closedDates: [calendarDate] },
            calendarDate,
            timeZone,
          ),
        ).toEqual([]);
      },
    ),
    propertyOptions,
  );
});

it.each([
  [23, '2024-03-10'],
  [25, '2024-11-03'],
])(
  'generates %i hourly slots on %s in New York',
  (expectedCount, calendarDate) => {
    const facility = buildFacilityInput({ openHour: 0, closeHour: 24 });

    expect(
      generateSlots(facility, calendarDate, 'America/New_York'),
    ).toHaveLength(expectedCount);
  },
);
