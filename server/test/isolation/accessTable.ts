import type { CallerName } from './callers.ts';

/** The columns of accessTable. */
export const callerNames: CallerName[] = [
  'anonymous',
  'unlinked',
  'pending',
  'removed',
  'member',
  'head',
  'otherHousehold',
  'otherComplex',
  'manager',
  'otherManager',
  'outdatedConsent',
];

/** The HTTP status of a valid request, by operationId and caller. */
// prettier-ignore
export const accessTable = {
  //                                                      oth. oth.      oth. old
  //                        anon unl. pend rem. mem. head hh.  cplx mgr  mgr  consent

  // Public
  checkHealth:             [204, 204, 204, 204, 204, 204, 204, 204, 204, 204, 204],
  getConsentDocument:      [200, 200, 200, 200, 200, 200, 200, 200, 200, 200, 200],
  signIn:                  [200, 200, 200, 200, 200, 200, 200, 200, 200, 200, 200],
  requestVerificationCode: [204, 204, 204, 204, 204, 204, 204, 204, 204, 204, 204],
  signUp:                  [200, 200, 200, 200, 200, 200, 200, 200, 200, 200, 200],
  resetPassword:           [200, 200, 200, 200, 200, 200, 200, 200, 200, 200, 200],

  // The caller's account. A user who declines new terms can still sign out or delete it.
  getAccount:              [401, 200, 200, 200, 200, 200, 200, 200, 200, 200, 200],
  acceptConsent:           [401, 200, 200, 200, 200, 200, 200, 200, 200, 200, 200],
  signOut:                 [401, 204, 204, 204, 204, 204, 204, 204, 204, 204, 204],
  deleteAccount:           [401, 204, 204, 204, 204, 204, 204, 204, 204, 204, 204],
  updateAccount:           [401, 200, 200, 200, 200, 200, 200, 200, 200, 200, 403],
  changePassword:          [401, 204, 204, 204, 204, 204, 204, 204, 204, 204, 403],
  searchComplexes:         [401, 200, 200, 200, 200, 200, 200, 200, 200, 200, 403],
  listApplianceDrivers:    [401, 200, 200, 200, 200, 200, 200, 200, 200, 200, 403],
  leaveHousehold:          [401, 200, 200, 200, 200, 200, 200, 200, 200, 200, 403],
  linkHousehold:           [401, 200, 409, 200, 409, 409, 409, 409, 200, 409, 403],

  // The caller's own household: other residents succeed, with their own data.
  getDashboard:            [401, 403, 403, 403, 200, 200, 200, 200, 403, 403, 403],
  listControlHistory:      [401, 403, 403, 403, 200, 200, 200, 200, 403, 403, 403],
  listMembers:             [401, 403, 403, 403, 200, 200, 200, 200, 403, 403, 403],
  setSecurityMode:         [401, 403, 403, 403, 200, 200, 200, 200, 403, 403, 403],
  callElevator:            [401, 403, 403, 403, 200, 200, 200, 200, 403, 403, 403],
  getReservationOverview:  [401, 403, 403, 403, 200, 200, 200, 200, 403, 403, 403],
  createReservation:       [401, 403, 403, 403, 200, 200, 200, 200, 403, 403, 403],
  listPastReservations:    [401, 403, 403, 403, 200, 200, 200, 200, 403, 403, 403],
  listEvents:              [401, 403, 403, 403, 200, 200, 200, 200, 403, 403, 403],
  getEnergyUsage:          [401, 403, 403, 403, 200, 200, 200, 200, 403, 403, 403],
  listAutomations:         [401, 403, 403, 403, 200, 200, 200, 200, 403, 403, 403],
  createAutomation:        [401, 403, 403, 403, 200, 200, 200, 200, 403, 403, 403],
  listBookings:            [401, 403, 403, 403, 200, 200, 200, 200, 403, 403, 403],

  // A resource of the household
  sendDeviceCommand:       [401, 403, 403, 403, 200, 200, 404, 404, 403, 403, 403],
  listDeviceHistory:       [401, 403, 403, 403, 200, 200, 404, 404, 403, 403, 403],
  cancelReservation:       [401, 403, 403, 403, 204, 204, 404, 404, 403, 403, 403],
  markEventsRead:          [401, 403, 403, 403, 204, 204, 404, 404, 403, 403, 403],
  getVisitorImage:         [401, 403, 403, 403, 200, 200, 404, 404, 403, 403, 403],
  updateAutomation:        [401, 403, 403, 403, 200, 200, 404, 404, 403, 403, 403],
  deleteAutomation:        [401, 403, 403, 403, 204, 204, 404, 404, 403, 403, 403],
  setAutomationEnabled:    [401, 403, 403, 403, 200, 200, 404, 404, 403, 403, 403],
  runAutomation:           [401, 403, 403, 403, 200, 200, 404, 404, 403, 403, 403],
  listAutomationRuns:      [401, 403, 403, 403, 200, 200, 404, 404, 403, 403, 403],
  cancelBooking:           [401, 403, 403, 403, 204, 204, 404, 404, 403, 403, 403],
  approveMember:           [401, 403, 403, 403, 403, 204, 404, 404, 403, 403, 403],
  removeMember:            [401, 403, 403, 403, 403, 204, 404, 404, 403, 403, 403],
  transferHeadRole:        [401, 403, 403, 403, 403, 204, 404, 404, 403, 403, 403],

  // Reading the community. Read marks and blocks change only the caller's own view.
  listNotices:             [401, 403, 200, 403, 200, 200, 200, 200, 200, 200, 403],
  listPosts:               [401, 403, 200, 403, 200, 200, 200, 200, 200, 200, 403],
  listFacilities:          [401, 403, 200, 403, 200, 200, 200, 200, 200, 200, 403],
  listVotes:               [401, 403, 200, 403, 200, 200, 200, 200, 200, 200, 403],
  listBlockedUsers:        [401, 403, 200, 403, 200, 200, 200, 200, 200, 200, 403],
  unblockUser:             [401, 403, 204, 403, 204, 204, 204, 204, 204, 204, 403],
  getNotice:               [401, 403, 200, 403, 200, 200, 200, 404, 200, 404, 403],
  markNoticeRead:          [401, 403, 204, 403, 204, 204, 204, 404, 204, 404, 403],
  getPost:                 [401, 403, 200, 403, 200, 200, 200, 404, 200, 404, 403],
  getPostImage:            [401, 403, 200, 403, 200, 200, 200, 404, 200, 404, 403],
  listComments:            [401, 403, 200, 403, 200, 200, 200, 404, 200, 404, 403],
  listSlots:               [401, 403, 200, 403, 200, 200, 200, 404, 200, 404, 403],
  getVote:                 [401, 403, 200, 403, 200, 200, 200, 404, 200, 404, 403],
  blockUser:               [401, 403, 204, 403, 204, 204, 204, 404, 204, 404, 403],

  // Writing in the community. The head is the author of the post and the comment.
  createPost:              [401, 403, 403, 403, 200, 200, 200, 200, 200, 200, 403],
  uploadPostImage:         [401, 403, 403, 403, 200, 200, 200, 200, 200, 200, 403],
  setPostLiked:            [401, 403, 403, 403, 200, 200, 200, 404, 200, 404, 403],
  createComment:           [401, 403, 403, 403, 200, 200, 200, 404, 200, 404, 403],
  createAbuseReport:       [401, 403, 403, 403, 204, 204, 204, 404, 204, 404, 403],
  updatePost:              [401, 403, 403, 403, 403, 200, 403, 404, 403, 404, 403],
  deletePost:              [401, 403, 403, 403, 403, 204, 403, 404, 403, 404, 403],
  deleteComment:           [401, 403, 403, 403, 403, 204, 403, 404, 403, 404, 403],
  createBooking:           [401, 403, 403, 403, 200, 200, 200, 404, 403, 403, 403],
  castBallot:              [401, 403, 403, 403, 200, 200, 200, 404, 403, 403, 403],

  // Management
  searchHouseholds:        [401, 403, 403, 403, 403, 403, 403, 403, 200, 200, 403],
  createNotice:            [401, 403, 403, 403, 403, 403, 403, 403, 200, 200, 403],
  listReportedContent:     [401, 403, 403, 403, 403, 403, 403, 403, 200, 200, 403],
  createFacility:          [401, 403, 403, 403, 403, 403, 403, 403, 200, 200, 403],
  createVote:              [401, 403, 403, 403, 403, 403, 403, 403, 200, 200, 403],
  getManagedHousehold:     [401, 403, 403, 403, 403, 403, 403, 403, 200, 404, 403],
  reissueRegistrationCode: [401, 403, 403, 403, 403, 403, 403, 403, 200, 404, 403],
  terminateOccupancy:      [401, 403, 403, 403, 403, 403, 403, 403, 204, 404, 403],
  updateNotice:            [401, 403, 403, 403, 403, 403, 403, 403, 200, 404, 403],
  deleteNotice:            [401, 403, 403, 403, 403, 403, 403, 403, 204, 404, 403],
  reviewContent:           [401, 403, 403, 403, 403, 403, 403, 403, 204, 404, 403],
  updateFacility:          [401, 403, 403, 403, 403, 403, 403, 403, 200, 404, 403],
  updateVote:              [401, 403, 403, 403, 403, 403, 403, 403, 200, 404, 403],
  deleteVote:              [401, 403, 403, 403, 403, 403, 403, 403, 204, 404, 403],
};

export type OperationId = keyof typeof accessTable;

export function getExpectedStatuses(operationId: OperationId) {
  return Object.fromEntries(
    callerNames.map((name, index) => [name, accessTable[operationId][index]]),
  );
}

export function getAllowedCallerNames(operationId: OperationId): CallerName[] {
  const expectedStatuses = getExpectedStatuses(operationId);
  return callerNames.filter(name => Number(expectedStatuses[name]) < 300);
}
