import type { RealtimeServer } from './RealtimeServer.ts';
import type { PushData } from './socketEvents.ts';

export interface PushSender {
  send(
    token: string,
    title: string,
    body: string,
    data: PushData,
  ): Promise<void>;
}

/** Delivers over Maru's own socket connection, so it reaches only an app that is running. */
export function createSocketPushSender(realtime: RealtimeServer): PushSender {
  return {
    async send(token, title, body, data) {
      // A large batch would otherwise queue in front of emergencies and device states.
      await realtime.waitForPublishCapacity();
      realtime.emitEvent(`push:${token}`, 'push:message', {
        title,
        body,
        data,
      });
    },
  };
}
