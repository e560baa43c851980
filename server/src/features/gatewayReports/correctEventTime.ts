import { addDuration } from '../../clock.ts';
import { eventReportSchemas } from '../events/schemas.ts';
import type { GatewayReport } from './schemas.ts';

const maxEventClockSkew = { minutes: 1 };

const eventReportTypes: string[] = eventReportSchemas.map(
  schema => schema.shape.type.value,
);

/**
 * Replaces an event's future observedAt with receivedAt, so that a wrong gateway clock loses no alarm.
 * A state report keeps its observedAt, which orders it against the other reports from that clock.
 */
export function correctEventTime(
  report: GatewayReport,
  receivedAt: Date,
): GatewayReport {
  const isFutureEvent =
    eventReportTypes.includes(report.type) &&
    report.observedAt > addDuration(receivedAt, maxEventClockSkew);
  return isFutureEvent ? { ...report, observedAt: receivedAt } : report;
}
