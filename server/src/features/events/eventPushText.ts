import type { PushMessage } from '../../jobs/enqueueJob.ts';
import type { LocalizedText } from '../../schemas/text.ts';
import type { EmergencyKind, EventPayload } from './schemas.ts';

const emergencyTitles: Record<EmergencyKind, LocalizedText> = {
  fire: { ko: '화재 감지', en: 'Fire detected' },
  gasLeak: { ko: '가스 누출 감지', en: 'Gas leak detected' },
  intrusion: { ko: '침입 감지', en: 'Intrusion detected' },
  waterLeak: { ko: '누수 감지', en: 'Water leak detected' },
  panic: { ko: '비상 버튼 눌림', en: 'Panic button pressed' },
  other: { ko: '비상 경보', en: 'Emergency alarm' },
};

const visitorTexts = {
  frontDoor: {
    ko: '세대 현관에서 벨을 눌렀어요.',
    en: 'Someone rang at your front door.',
  },
  lobby: {
    ko: '공동 현관에서 호출했어요.',
    en: 'Someone rang from the lobby.',
  },
};

/** Returns undefined for an event type that sends no push. */
export function buildEventPushMessage(
  id: string,
  payload: EventPayload,
): PushMessage | undefined {
  switch (payload.type) {
    case 'parcel':
      return {
        title: { ko: '택배가 도착했어요', en: 'A parcel has arrived' },
        body: {
          ko: `무인택배함 ${payload.locker}에 보관 중이에요.`,
          en: `It is waiting in locker ${payload.locker}.`,
        },
        data: { type: 'parcel', id },
      };
    case 'visitor':
      return {
        title: { ko: '방문자가 있어요', en: 'You have a visitor' },
        body: visitorTexts[payload.location],
        data: { type: 'visitor', id },
      };
    case 'emergency':
      return {
        title: emergencyTitles[payload.kind],
        body: {
          ko: '지금 바로 집 상태를 확인해 주세요.',
          en: 'Check your home now.',
        },
        data: { type: 'emergency', id },
      };
    case 'vehicleEntry':
      return undefined;
  }
}
