import { normalizeIdentifier } from '../../schemas/text.ts';

const platePattern =
  /^(서울|부산|대구|인천|광주|대전|울산|세종|경기|강원|충북|충남|전북|전남|경북|경남|제주)?\d{2,3}[가-힣]\d{4}$/;

/** `12가 3456`, `12-가-3456` and `１２가３４５６` all become `12가3456`. */
export function normalizePlate(text: string): string {
  return normalizeIdentifier(text.replace(/\p{Dash}/gu, ''));
}

export function isValidPlate(plate: string): boolean {
  return platePattern.test(plate);
}

/** Residents and plate readers both omit the region prefix at times, so a missing prefix matches any. */
export function arePlatesEquivalent(first: string, second: string): boolean {
  const removeRegion = (plate: string) => plate.replace(/^[가-힣]{2}/, '');
  return (
    first === second ||
    removeRegion(first) === second ||
    first === removeRegion(second)
  );
}
