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
  private readonly barriers = new Map<PushData['type'], Promise<void>>();

  async send(
    token: string,
    title: string,
    body: string,
    data: PushData,
  ): Promise<void> {
    this.messages.push({ token, title, body, data });
    await this.barriers.get(data.type);
    if (this.failingTokens.has(token)) {
      throw new Error('Token is in FakePushSender.failingTokens');
    }
  }

  /** Sends of this type stay in progress until the returned function is called. */
  blockSends(type: PushData['type']): () => void {
    let releaseSends = () => {};
    this.barriers.set(
      type,
      new Promise(resolve => {
        releaseSends = resolve;
      }),
    );
    return releaseSends;
  }

  getMessagesFor({ pushToken }: { pushToken: string }): RecordedPush[] {
    return this.messages.filter(message => message.token === pushToken);
  }

  reset(): void {
    this.messages = [];
    this.failingTokens.clear();
  }
}
