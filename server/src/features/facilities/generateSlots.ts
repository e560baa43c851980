import { getInstantAt } from '../complexes/calendar.ts';
import type { FacilityInput } from './schemas.ts';

export interface TimeRange {
  start: Date;
  end: Date;
}

/** Returns consecutive slots from openHour. A remainder shorter than slotMinutes is not a slot. */
export function generateSlots(
  facility: FacilityInput,
  calendarDate: string,
  timeZone: string,
): TimeRange[] {
  if (!facility.isOpen || facility.closedDates.includes(calendarDate)) {
    return [];
  }
  const opensAtMs = getInstantAt(
    calendarDate,
    facility.openHour * 60,
    timeZone,
  ).getTime();
  const closesAtMs = getInstantAt(
    calendarDate,
    facility.closeHour * 60,
    timeZone,
  ).getTime();
  const slotMs = facility.slotMinutes * 60_000;
  return Array.from(
    { length: Math.floor((closesAtMs - opensAtMs) / slotMs) },
    (_, index) => ({
      start: new Date(opensAtMs + index * slotMs),
      end: new Date(opensAtMs + (index + 1) * slotMs),
    }),
  );
}
