import { DomainError } from '../../errors.ts';
import type { GatewayOutcome } from '../../gateway/GatewayClient.ts';

export interface CheckResult {
  name: string;
  /** Undefined if the check passed. */
  failureReason?: string;
}

/** HTTP 200 counts only with a valid response body. */
export function checkStatusCode(
  name: string,
  outcome: GatewayOutcome<unknown>,
  expectedStatusCodes: number[],
): CheckResult {
  if (outcome.result !== 'ok' && outcome.statusCode === undefined) {
    return { name, failureReason: outcome.reason };
  }
  const statusCode = outcome.result === 'ok' ? 200 : outcome.statusCode;
  if (expectedStatusCodes.some(expectedCode => expectedCode === statusCode)) {
    return { name };
  }
  return {
    name,
    failureReason: `Expected HTTP ${expectedStatusCodes.join(' or ')}, received ${statusCode}`,
  };
}

export function runValidation(
  name: string,
  validateResponse: () => unknown,
): CheckResult {
  try {
    validateResponse();
    return { name };
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    return { name, failureReason: error.message };
  }
}
