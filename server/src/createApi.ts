import { OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { Router } from 'express';
import { registerAccountRoutes } from './features/account/routes.ts';
import { registerAccountDeletionRoutes } from './features/accountDeletion/routes.ts';
import { registerAuthRoutes } from './features/auth/routes.ts';
import { registerAutomationRoutes } from './features/automations/routes.ts';
import { registerControlHistoryRoutes } from './features/controlHistory/routes.ts';
import { registerDashboardRoutes } from './features/dashboard/routes.ts';
import { registerDeviceRoutes } from './features/devices/routes.ts';
import { registerDriverRoutes } from './features/drivers/routes.ts';
import { registerElevatorRoutes } from './features/elevator/routes.ts';
import { registerEnergyRoutes } from './features/energy/routes.ts';
import { registerEventRoutes } from './features/events/routes.ts';
import { registerFacilityRoutes } from './features/facilities/routes.ts';
import { registerBlockRoutes } from './features/feed/blockRoutes.ts';
import { registerCommentRoutes } from './features/feed/commentRoutes.ts';
import { registerPostRoutes } from './features/feed/postRoutes.ts';
import { registerGatewayReportRoutes } from './features/gatewayReports/routes.ts';
import { registerHealthRoutes } from './features/health/routes.ts';
import { registerHouseholdLinkRoutes } from './features/householdLink/routes.ts';
import { registerHouseholdManagementRoutes } from './features/householdManagement/routes.ts';
import { registerMemberRoutes } from './features/members/routes.ts';
import { registerModerationRoutes } from './features/moderation/routes.ts';
import { registerNoticeRoutes } from './features/notices/routes.ts';
import { registerOccupancyRoutes } from './features/occupancy/routes.ts';
import { registerSecurityRoutes } from './features/security/routes.ts';
import { registerVisitorCarRoutes } from './features/visitorCars/routes.ts';
import { registerVoteRoutes } from './features/votes/routes.ts';
import type { Api } from './http/routeDefinition.ts';

function createApi(routeRegistrars: ((api: Api) => void)[]): Api {
  const api = { router: Router(), openApiRegistry: new OpenAPIRegistry() };
  routeRegistrars.forEach(registerRoutes => registerRoutes(api));
  return api;
}

/** The routes in openapi.json. */
export function createClientApi(): Api {
  return createApi([
    registerDeviceRoutes,
    registerDashboardRoutes,
    registerControlHistoryRoutes,
    registerHealthRoutes,
    registerAuthRoutes,
    registerAccountRoutes,
    registerAccountDeletionRoutes,
    registerHouseholdLinkRoutes,
    registerMemberRoutes,
    registerOccupancyRoutes,
    registerHouseholdManagementRoutes,
    registerDriverRoutes,
    registerSecurityRoutes,
    registerElevatorRoutes,
    registerVisitorCarRoutes,
    registerEventRoutes,
    registerEnergyRoutes,
    registerNoticeRoutes,
    registerAutomationRoutes,
    registerPostRoutes,
    registerCommentRoutes,
    registerBlockRoutes,
    registerModerationRoutes,
    registerFacilityRoutes,
    registerVoteRoutes,
  ]);
}

/** The routes in gateway-openapi.json. */
export function createGatewayApi(): Api {
  return createApi([registerGatewayReportRoutes]);
}
