import type { ServiceDependencies } from './dependencies.ts';
import { deleteExpiredVerificationCodes } from './features/auth/verificationCodes.ts';
import { RunExecutor } from './features/automations/RunExecutor.ts';
import {
  deleteExpiredRuns,
  recoverUnfinishedRuns,
} from './features/automations/runMaintenance.ts';
import { triggerDueAutomations } from './features/automations/timeTriggers.ts';
import { expirePendingCommands } from './features/controlLogs/controlLogs.ts';
import { deleteExpiredVisitorImages } from './features/events/visitorImages.ts';
import { deleteUnusedUploads } from './features/feed/postImages.ts';
import { deleteExpiredReceipts } from './features/gatewayReports/processReportBatch.ts';
import {
  enqueueGatewayPolls,
  pollGateway,
  syncConcurrency,
} from './features/gatewaySync/pollGateway.ts';
import { syncHousehold } from './features/gatewaySync/syncHousehold.ts';
import { announceNotice } from './features/notices/noticeChanges.ts';
import {
  sendComplexPush,
  sendHouseholdPush,
} from './features/push/sendPush.ts';
import { deleteExpiredSessions } from './features/users/sessions.ts';
import {
  deleteExpiredDeliveries,
  deliverReservation,
} from './features/visitorCars/deliveries.ts';
import { closeDueVotes } from './features/votes/closeDueVotes.ts';
import { deleteAbandonedJobs } from './jobs/deleteAbandonedJobs.ts';
import type { JobHandlers } from './jobs/JobWorker.ts';
import { PerComplexQueue } from './jobs/PerComplexQueue.ts';

export const crontab = [
  '* * * * * runScheduler ?max=1&priority=-10',
  '17 * * * * deleteExpiredData ?max=1&priority=10',
].join('\n');

type PeriodicStep = (dependencies: ServiceDependencies) => Promise<void>;

/** Each step handles everything that is due, so a tick after downtime needs no backfill. */
const schedulerSteps: PeriodicStep[] = [
  recoverUnfinishedRuns,
  triggerDueAutomations,
  closeDueVotes,
  expirePendingCommands,
  enqueueGatewayPolls,
];

const retentionSteps: PeriodicStep[] = [
  deleteExpiredVisitorImages,
  deleteUnusedUploads,
  deleteExpiredSessions,
  deleteExpiredVerificationCodes,
  deleteExpiredDeliveries,
  deleteExpiredReceipts,
  deleteExpiredRuns,
  deleteAbandonedJobs,
  ({ rateLimiter }) => rateLimiter.deleteExpiredCounters(),
];

async function runSteps(
  dependencies: ServiceDependencies,
  steps: PeriodicStep[],
): Promise<void> {
  for (const runStep of steps) {
    try {
      await runStep(dependencies);
    } catch (error) {
      dependencies.logger.error(
        { err: error, stepName: runStep.name },
        'Periodic step failed',
      );
    }
  }
}

export function createJobHandlers(
  dependencies: ServiceDependencies,
): JobHandlers {
  const runExecutor = new RunExecutor(dependencies);
  const gatewayQueue = new PerComplexQueue(
    syncConcurrency,
    dependencies.logger,
  );
  return {
    runScheduler: () => runSteps(dependencies, schedulerSteps),
    deleteExpiredData: () => runSteps(dependencies, retentionSteps),
    disconnectSockets: ({ room }) => dependencies.realtime.disconnectRoom(room),
    pollGateway: ({ complexId }, signal) =>
      pollGateway(dependencies, complexId, signal),
    syncHousehold: ({ complexId, householdId }, signal) =>
      gatewayQueue.runTasks(
        complexId,
        [() => syncHousehold(dependencies, householdId)],
        signal,
      ),
    deliverVisitorCar: ({ complexId, reservationId }, signal) =>
      gatewayQueue.runTasks(
        complexId,
        [() => deliverReservation(dependencies, reservationId)],
        signal,
      ),
    announceNotice: ({ noticeId }) => announceNotice(dependencies, noticeId),
    sendHouseholdPush: payload => sendHouseholdPush(dependencies, payload),
    sendComplexPush: payload => sendComplexPush(dependencies, payload),
    executeAutomationRuns: ({ complexId }, signal) =>
      runExecutor.executeQueuedRuns(complexId, signal),
  };
}
