import type { FacilityInput } from '../../../api';

type TypedNumberKey = 'slotMinutes' | 'capacity' | 'maxBookingsPerWeek';

/** Typed numbers stay text until the form is submitted. */
export type FacilityDraft = Omit<FacilityInput, TypedNumberKey> &
  Record<TypedNumberKey, string>;

const defaultInput: FacilityInput = {
  name: '',
  description: '',
  openHour: 6,
  closeHour: 22,
  slotMinutes: 60,
  capacity: 10,
  maxBookingsPerWeek: 3,
  closedDates: [],
  isOpen: true,
};

/** Accepts full-width digits, thousands separators and a trailing unit: `１,000명`. Other text gives NaN. */
function parseTypedNumber(text: string): number {
  const digits = text
    .normalize('NFKC')
    .match(/^\s*(\d+(?:,\d{3})*)\s*(?:분|명|회|세대|min|minutes)?\s*$/i)?.[1];
  return Number(digits?.replace(/,/g, ''));
}

export function buildFacilityDraft(
  input: FacilityInput = defaultInput,
): FacilityDraft {
  const { name, description, openHour, closeHour, closedDates, isOpen } = input;
  return {
    name,
    description,
    openHour,
    closeHour,
    closedDates,
    isOpen,
    slotMinutes: String(input.slotMinutes),
    capacity: String(input.capacity),
    maxBookingsPerWeek: String(input.maxBookingsPerWeek),
  };
}

export function buildFacilityInput(draft: FacilityDraft): FacilityInput {
  return {
    ...draft,
    slotMinutes: parseTypedNumber(draft.slotMinutes),
    capacity: parseTypedNumber(draft.capacity),
    maxBookingsPerWeek: parseTypedNumber(draft.maxBookingsPerWeek),
  };
}
