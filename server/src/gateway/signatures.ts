import { randomUUID } from 'node:crypto';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { z } from 'zod';

export const signatureHeadersSchema = z.object({
  'webhook-id': z.string().meta({ description: 'Unique for each request.' }),
  'webhook-timestamp': z.string().meta({
    description: 'Unix time in seconds, within 5 minutes of the receiver.',
  }),
  'webhook-signature': z
    .string()
    .meta({ description: 'Space-separated Standard Webhooks v1 signatures.' }),
});

/** Signs with every secret, so that a receiver that has either one accepts it during a rotation. */
export function signBody(
  secrets: string[],
  body: string,
  signedAt = new Date(),
) {
  const messageId = randomUUID();
  return {
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
    'webhook-signature': secrets
      .map(secret => new Webhook(secret).sign(messageId, signedAt, body))
      .join(' '),
  };
}

export function hasValidSignature(
  secrets: string[],
  body: Uint8Array,
  headers: unknown,
): boolean {
  const signatureHeaders = signatureHeadersSchema.safeParse(headers).data;
  if (!signatureHeaders) {
    return false;
  }
  return secrets.some(secret => {
    try {
      new Webhook(secret).verify(body, signatureHeaders, { jsonParse: false });
      return true;
    } catch (error) {
      if (error instanceof WebhookVerificationError) {
        return false;
      }
      throw error;
    }
  });
}
