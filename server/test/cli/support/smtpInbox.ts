import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts an SMTP server on loopback that records each message, until the test finishes. */
export async function startSmtpInbox() {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      text(stream).then(message => {
        messages.push(message);
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>(resolve => smtpServer.close(resolve)));
  const { port } = smtpServer.server.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, messages };
}
