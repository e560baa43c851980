import type { Locale, LocalizedText } from '../../schemas/text.ts';
import {
  getAvailableFeatures,
  isHomeControlAvailable,
} from '../complexes/availability.ts';
import type { FeatureKey } from '../complexes/schemas.ts';
import type { Complex } from '../complexes/tables.ts';

type ServiceKey = FeatureKey | 'homeControl';

const serviceNames: Record<ServiceKey, LocalizedText> = {
  homeControl: { ko: '우리 집 기기 제어', en: 'Home control' },
  security: { ko: '방범 모드', en: 'Security mode' },
  elevator: { ko: '엘리베이터 호출', en: 'Elevator call' },
  visitorCar: { ko: '방문 차량 예약', en: 'Visitor vehicle reservations' },
  parcel: { ko: '택배 알림', en: 'Parcels' },
  visitorImage: { ko: '방문자 사진', en: 'Visitor images' },
  energy: { ko: '에너지 사용량', en: 'Energy usage' },
  vehicleEntry: { ko: '입차 내역', en: 'Vehicle entries' },
  emergency: { ko: '비상 알림', en: 'Emergency alerts' },
  appliance: { ko: '스마트 가전 제어', en: 'Smart appliances' },
};

const addedHeading: LocalizedText = {
  ko: '새로 이용할 수 있는 서비스입니다.',
  en: 'These services are now available:',
};
const endedHeading: LocalizedText = {
  ko: '제공이 종료된 서비스입니다.',
  en: 'These services have ended:',
};

function listServices(complex: Complex): ServiceKey[] {
  return isHomeControlAvailable(complex)
    ? ['homeControl', ...getAvailableFeatures(complex)]
    : [];
}

/** Returns undefined if residents have the same services as before. */
export function buildServiceNotice(previousComplex: Complex, complex: Complex) {
  const previousKeys = listServices(previousComplex);
  const currentKeys = listServices(complex);
  const sections = [
    {
      heading: addedHeading,
      keys: currentKeys.filter(key => !previousKeys.includes(key)),
    },
    {
      heading: endedHeading,
      keys: previousKeys.filter(key => !currentKeys.includes(key)),
    },
  ].filter(({ keys }) => keys.length > 0);
  if (sections.length === 0) {
    return undefined;
  }

  const formatBody = (locale: Locale) =>
    sections
      .map(({ heading, keys }) =>
        [
          heading[locale],
          ...keys.map(key => `• ${serviceNames[key][locale]}`),
        ].join('\n'),
      )
      .join('\n\n');
  return {
    title: '단지 서비스 변경 안내',
    body: formatBody('ko'),
    englishTitle: 'Changes to services in your complex',
    englishBody: formatBody('en'),
  };
}
