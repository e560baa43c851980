import { signatureHeadersSchema } from '../../gateway/signatures.ts';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { processReportBatch } from './processReportBatch.ts';
import {
  requireGatewaySignature,
  signedBodyFormat,
} from './requireGatewaySignature.ts';
import {
  batchResultSchema,
  complexParamsSchema,
  reportBatchSchema,
} from './schemas.ts';

export function registerGatewayReportRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'sendReports',
    summary: 'Send Maru a batch of up to 500 reports and 16 MB',
    method: 'post',
    path: '/gateway/complexes/{complexId}/reports',
    authorize: requireGatewaySignature,
    params: complexParamsSchema,
    headers: signatureHeadersSchema,
    body: reportBatchSchema,
    bodyFormat: signedBodyFormat,
    response: batchResultSchema,
    handle: (dependencies, complex, { body }) =>
      processReportBatch(dependencies, complex, body.reports),
  });
}
