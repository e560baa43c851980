// Generated from server/openapi.json by `npm run generate:api`.
export type paths = Record<string, never>;
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    InputLimits: {
      /** @enum {number} */
      minPasswordLength: 8;
      /** @enum {number} */
      displayNameLength: 20;
      /** @enum {number} */
      automationNameLength: 40;
      /** @enum {number} */
      conditionCount: 3;
      /** @enum {number} */
      actionCount: 10;
      /** @enum {number} */
      activeReservationCount: 3;
      /** @enum {number} */
      noticeTitleLength: 100;
      /** @enum {number} */
      noticeBodyLength: 5000;
      /** @enum {number} */
      postTextLength: 2000;
      /** @enum {number} */
      postImageCount: 5;
      /** @enum {number} */
      imageLongEdgePixels: 1600;
      /** @enum {number} */
      commentTextLength: 500;
      /** @enum {number} */
      facilityNameLength: 40;
      /** @enum {number} */
      facilityDescriptionLength: 200;
      /** @enum {number} */
      minSlotMinutes: 10;
      /** @enum {number} */
      slotMinutes: 1440;
      /** @enum {number} */
      facilityCapacity: 1000;
      /** @enum {number} */
      weeklyBookingCount: 100;
      /** @enum {number} */
      voteTitleLength: 100;
      /** @enum {number} */
      voteDescriptionLength: 1000;
      /** @enum {number} */
      voteOptionLength: 60;
      /** @enum {number} */
      minVoteOptionCount: 2;
      /** @enum {number} */
      voteOptionCount: 6;
    };
    SocketEvents: {
      'session:ready': Record<string, never>;
      'push:message': {
        title: string;
        body: string;
        data: components['schemas']['PushData'];
      };
      'members:changed': Record<string, never>;
      'gateway:status': Record<string, never>;
      'weather:changed': {
        weather: components['schemas']['Weather'] | null;
      };
      'devices:changed': Record<string, never>;
      'device:state': {
        /** Format: uuid */
        deviceId: string;
        state: components['schemas']['DeviceState'];
        online: boolean;
        /** Format: date-time */
        updatedAt: string;
        version: number;
      };
      'command:failed': Record<string, never>;
      'security:changed': Record<string, never>;
      'elevator:changed': Record<string, never>;
      'visitorCars:changed': Record<string, never>;
      'energy:changed': Record<string, never>;
      'event:new': {
        /** Format: uuid */
        eventId: string;
        type: components['schemas']['EventType'];
      };
      'event:changed': Record<string, never>;
      'notice:new': {
        /** Format: uuid */
        noticeId: string;
      };
      'notice:changed': {
        /** Format: uuid */
        noticeId: string;
      };
      'automations:changed': Record<string, never>;
      'post:new': {
        /** Format: uuid */
        postId: string;
      };
      'post:changed': {
        /** Format: uuid */
        postId: string;
      };
      'post:removed': {
        /** Format: uuid */
        postId: string;
      };
      'feed:changed': Record<string, never>;
      'moderation:changed': Record<string, never>;
      'facilities:changed': Record<string, never>;
      'vote:changed': {
        /** Format: uuid */
        voteId: string;
      };
      'vote:closed': {
        /** Format: uuid */
        voteId: string;
      };
    };
    PushData: {
      /** @enum {string} */
      type: 'parcel' | 'visitor' | 'emergency' | 'notice' | 'booking';
      /** Format: uuid */
      id: string;
    };
    /** @description Values by capability key. */
    DeviceState: {
      [key: string]: components['schemas']['CapabilityValue'];
    };
    CapabilityValue: boolean | number | string;
    /** @enum {string} */
    EventType: 'parcel' | 'visitor' | 'vehicleEntry' | 'emergency';
    Weather: {
      /** @enum {string} */
      condition:
        | 'clear'
        | 'partlyCloudy'
        | 'cloudy'
        | 'rain'
        | 'snow'
        | 'fog'
        | 'thunderstorm';
      temperatureCelsius: number;
      humidityPercent?: number;
      /** @enum {string} */
      airQuality?: 'good' | 'moderate' | 'bad' | 'veryBad';
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type InputLimits = components['schemas']['InputLimits'];
export type SocketEvents = components['schemas']['SocketEvents'];
export type PushData = components['schemas']['PushData'];
export type DeviceState = components['schemas']['DeviceState'];
export type CapabilityValue = components['schemas']['CapabilityValue'];
export type EventType = components['schemas']['EventType'];
export type Weather = components['schemas']['Weather'];
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
