import type * as Api from '../../src/api';

/** The success response of each route that the tests script. */
export interface ResponseBodies {
  'GET /health': Api.CheckHealthApiResponse;
  'POST /auth/session': Api.SignInApiResponse;
  'DELETE /auth/session': Api.SignOutApiResponse;
  'GET /me': Api.GetAccountApiResponse;
  'PATCH /me': Api.UpdateAccountApiResponse;
  'GET /consent': Api.GetConsentDocumentApiResponse;
  'POST /consent': Api.AcceptConsentApiResponse;
  'GET /complexes': Api.SearchComplexesApiResponse;
  'POST /households/link': Api.LinkHouseholdApiResponse;
  'GET /household/members': Api.ListMembersApiResponse;
  'GET /dashboard': Api.GetDashboardApiResponse;
  'GET /devices/:deviceId/history': Api.ListDeviceHistoryApiResponse;
  'POST /devices/:deviceId/commands': Api.SendDeviceCommandApiResponse;
  'PUT /security-mode': Api.SetSecurityModeApiResponse;
  'GET /visitor-cars': Api.GetReservationOverviewApiResponse;
  'POST /visitor-cars': Api.CreateReservationApiResponse;
  'GET /events': Api.ListEventsApiResponse;
  'GET /energy': Api.GetEnergyUsageApiResponse;
  'GET /notices': Api.ListNoticesApiResponse;
  'GET /automations': Api.ListAutomationsApiResponse;
  'POST /automations': Api.CreateAutomationApiResponse;
  'GET /automations/:automationId/runs': Api.ListAutomationRunsApiResponse;
  'GET /posts': Api.ListPostsApiResponse;
  'POST /posts': Api.CreatePostApiResponse;
  'GET /posts/:postId': Api.GetPostApiResponse;
  'GET /votes': Api.ListVotesApiResponse;
  'GET /votes/:voteId': Api.GetVoteApiResponse;
}

export type Route = keyof ResponseBodies;
