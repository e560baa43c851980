import type {
  Automation,
  AutomationRun,
  ConsentDocument,
  Dashboard,
  EnergyMonth,
  ErrorBody,
  ErrorCode,
  Post,
  Vote,
} from '../../src/api';
import { buildLight } from './deviceBuilders';

/** Monday 4 March 2024, 07:00 in Seoul. */
export const fixedInstant = '2024-03-03T22:00:00.000Z';

export function buildErrorBody(code: ErrorCode): ErrorBody {
  return { code, message: `Scripted error ${code}` };
}

export function buildFieldErrorBody(path: string, code: ErrorCode): ErrorBody {
  return {
    ...buildErrorBody('validation_failed'),
    fields: [{ path, ...buildErrorBody(code) }],
  };
}

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
) {
  return { items, nextCursor };
}

export function buildConsentDocument(version: string): ConsentDocument {
  return {
    version,
    terms: { ko: `약관 ${version}`, en: `Terms ${version}` },
    privacy: { ko: `개인정보 ${version}`, en: `Privacy ${version}` },
  };
}

export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    weather: { condition: 'clear', temperatureCelsius: 12.4 },
    gatewayOnline: true,
    deviceSyncPending: false,
    devices: [buildLight()],
    unreadNoticeCount: 0,
    pendingMemberCount: 0,
    security: {
      mode: 'off',
      changedAt: null,
      changedByName: null,
      changeSource: null,
    },
    elevator: { floor: 12, call: null },
    waitingParcelCount: 0,
    visitors: { unreadCount: 0, latestAt: null },
    vehicleEntries: { unreadCount: 0, latestAt: null },
    unacknowledgedEmergencies: [],
    ...overrides,
  };
}

export function buildEnergyMonth(
  month: string,
  overrides: Partial<EnergyMonth> = {},
): EnergyMonth {
  return {
    month,
    isPartial: false,
    reading: { amount: 300, unit: 'kWh' },
    previousMonth: { reading: null, changePercent: null },
    previousYear: { reading: null, changePercent: null },
    ...overrides,
  };
}

export function buildAutomation(
  overrides: Partial<Automation> = {},
): Automation {
  return {
    id: 'automation',
    name: 'Good morning',
    enabled: true,
    needsEdit: false,
    conditions: [{ type: 'time', time: '07:00', weekdays: [1, 2, 3, 4, 5] }],
    actions: [{ deviceId: 'light', command: { power: true } }],
    nextRunAt: null,
    lastRunAt: null,
    secondsUntilRunnable: 0,
    lastResult: null,
    lastRun: null,
    ...overrides,
  };
}

export function buildAutomationRun(
  overrides: Partial<AutomationRun> = {},
): AutomationRun {
  return {
    id: 'run',
    trigger: { type: 'manual' },
    triggeredAt: fixedInstant,
    status: 'completed',
    skipReason: null,
    unmetCondition: null,
    actions: [{ deviceId: 'light', command: { power: true } }],
    actionResults: ['ok'],
    ...overrides,
  };
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: 'post',
    author: { id: 'author', displayName: 'Jimin', isManager: false },
    text: 'Free bookshelf',
    createdAt: fixedInstant,
    images: [],
    likeCount: 0,
    liked: false,
    commentCount: 0,
    editedAt: null,
    ...overrides,
  };
}

export function buildVote(overrides: Partial<Vote> = {}): Vote {
  return {
    id: 'vote',
    title: 'Lobby colour',
    description: '',
    options: ['Ivory', 'Grey', 'Green'],
    closesAt: '2099-01-01T09:00:00.000Z',
    closeDate: '2099-01-01',
    closeTime: '18:00',
    status: 'open',
    householdCount: 20,
    totalBallotCount: 0,
    ballotCounts: null,
    ballot: null,
    hasPreviousOccupantBallot: false,
    ...overrides,
  };
}
