import type { PushSender } from '../../src/realtime/pushSender.ts';
import type { PushData } from '../../src/realtime/socketEvents.ts';

interface RecordedPush {
  token: string;
  title: string;
  body: string;
  data: PushData;
}

export class FakePushSender implements PushSender {
  /** Includes the attempts that failed. */
  messages: RecordedPush[] = [];
  readonly failingTokens = new Set<string>();

  send(
    token: string,
    title: string,
    body: string,
    data: PushData,
  ): Promise<void> {
    this.messages.push({ token, title, body, data });
    return this.failingTokens.has(token)
      ? Promise.reject(new Error('Token is in FakePushSender.failingTokens'))
      : Promise.resolve();
  }

  getMessagesFor({ pushToken }: { pushToken: string }): RecordedPush[] {
    return this.messages.filter(message => message.token === pushToken);
  }

  reset(): void {
    this.messages = [];
    this.failingTokens.clear();
  }
}
