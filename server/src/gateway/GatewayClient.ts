import { Agent, request } from 'undici';
import { parseInput } from '../schemas/parseInput.ts';
import type { GatewayOperation } from './protocol.ts';
import { signBody } from './signatures.ts';

export interface GatewayEndpoint {
  url: string;
  secrets: string[];
}

export type GatewayOutcome<Response> =
  | { result: 'ok'; response: Response }
  | { result: 'failed' | 'timeout'; reason: string; statusCode?: number };

const maxResponseBytes = 1024 * 1024;

export class GatewayClient {
  // The agent keeps a separate, unbounded pool per origin, so a slow gateway blocks no other.
  private readonly agent = new Agent({ maxResponseSize: maxResponseBytes });

  constructor(private readonly timeoutMs: number) {}

  /** Never rejects: every network, status and format error is an outcome. */
  async sendRequest<Request, Response>(
    endpoint: GatewayEndpoint,
    operation: GatewayOperation<Request, Response>,
    payload: NoInfer<Request>,
    signedAt?: Date,
  ): Promise<GatewayOutcome<Response>> {
    // The signature covers the body but not the path, so the body repeats the operation name.
    const body = JSON.stringify({ operation: operation.name, ...payload });
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), this.timeoutMs);
    try {
      const response = await request(`${endpoint.url}/${operation.name}`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...signBody(endpoint.secrets, body, signedAt),
        },
        body,
        dispatcher: this.agent,
        signal: abortController.signal,
      });
      const { statusCode } = response;
      if (statusCode !== 200) {
        await response.body.dump();
        return {
          result: 'failed',
          reason: `Expected HTTP 200, received ${statusCode}`,
          statusCode,
        };
      }
      return {
        result: 'ok',
        response: parseInput(
          operation.responseSchema,
          await response.body.json(),
        ),
      };
    } catch (error) {
      return abortController.signal.aborted
        ? {
            result: 'timeout',
            reason: `No response within ${this.timeoutMs} ms`,
          }
        : { result: 'failed', reason: String(error) };
    } finally {
      clearTimeout(timer);
    }
  }

  async close(): Promise<void> {
    await this.agent.close();
  }
}
