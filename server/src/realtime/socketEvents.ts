import { z } from 'zod';
import { allowNull } from '../schemas/common.ts';
import { deviceStateSchema, eventTypeSchema } from '../schemas/state.ts';
import { weatherSchema } from '../schemas/weather.ts';

export type Room =
  | 'all'
  | `${'session' | 'user' | 'push' | 'household' | 'complex' | 'managers'}:${string}`;

const emptyPayloadSchema = z.object({});
const postPayloadSchema = z.object({ postId: z.uuid() });
const noticePayloadSchema = z.object({ noticeId: z.uuid() });
const votePayloadSchema = z.object({ voteId: z.uuid() });

const pushDataSchema = z
  .object({
    type: z.enum(['parcel', 'visitor', 'emergency', 'notice', 'booking']),
    id: z.uuid(),
  })
  .meta({ id: 'PushData' });

/** Payloads by event name. Most carry only ids, and each client fetches what it may see. */
export const socketEventsSchema = z
  .object({
    'session:ready': emptyPayloadSchema,
    'push:message': z.object({
      title: z.string(),
      body: z.string(),
      data: pushDataSchema,
    }),
    'members:changed': emptyPayloadSchema,
    'gateway:status': emptyPayloadSchema,
    'weather:changed': z.object({ weather: allowNull(weatherSchema) }),
    'devices:changed': emptyPayloadSchema,
    'device:state': z.object({
      deviceId: z.uuid(),
      state: deviceStateSchema,
      online: z.boolean(),
      updatedAt: z.iso.datetime(),
      version: z.int(),
    }),
    'command:failed': emptyPayloadSchema,
    'security:changed': emptyPayloadSchema,
    'elevator:changed': emptyPayloadSchema,
    'visitorCars:changed': emptyPayloadSchema,
    'energy:changed': emptyPayloadSchema,
    'event:new': z.object({ eventId: z.uuid(), type: eventTypeSchema }),
    'event:changed': emptyPayloadSchema,
    'notice:new': noticePayloadSchema,
    'notice:changed': noticePayloadSchema,
    'automations:changed': emptyPayloadSchema,
    'post:new': postPayloadSchema,
    'post:changed': postPayloadSchema,
    'post:removed': postPayloadSchema,
    'feed:changed': emptyPayloadSchema,
    'moderation:changed': emptyPayloadSchema,
    'facilities:changed': emptyPayloadSchema,
    'vote:changed': votePayloadSchema,
    'vote:closed': votePayloadSchema,
  })
  .meta({ id: 'SocketEvents' });

export type SocketEvents = z.infer<typeof socketEventsSchema>;
export type PushData = z.infer<typeof pushDataSchema>;
