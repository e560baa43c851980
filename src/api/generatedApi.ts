// Generated from server/openapi.json by `npm run generate:api`.
import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    sendDeviceCommand: build.mutation<
      SendDeviceCommandApiResponse,
      SendDeviceCommandApiArg
    >({
      query: queryArg => ({
        url: `/devices/${queryArg.deviceId}/commands`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
      query: () => ({ url: `/dashboard` }),
    }),
    listDeviceHistory: build.query<
      ListDeviceHistoryApiResponse,
      ListDeviceHistoryApiArg
    >({
      query: queryArg => ({ url: `/devices/${queryArg.deviceId}/history` }),
    }),
    listControlHistory: build.query<
      ListControlHistoryApiResponse,
      ListControlHistoryApiArg
    >({
      query: queryArg => ({
        url: `/control-logs`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: queryArg => ({
        url: `/auth/session`,
        method: 'POST',
        body: queryArg.credentials,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/session`, method: 'DELETE' }),
    }),
    requestVerificationCode: build.mutation<
      RequestVerificationCodeApiResponse,
      RequestVerificationCodeApiArg
    >({
      query: queryArg => ({
        url: `/auth/verification-codes`,
        method: 'POST',
        body: queryArg.verificationRequest,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: queryArg => ({
        url: `/auth/sign-up`,
        method: 'POST',
        body: queryArg.signUpInput,
      }),
    }),
    resetPassword: build.mutation<
      ResetPasswordApiResponse,
      ResetPasswordApiArg
    >({
      query: queryArg => ({
        url: `/auth/password-reset`,
        method: 'POST',
        body: queryArg.passwordResetInput,
      }),
    }),
    changePassword: build.mutation<
      ChangePasswordApiResponse,
      ChangePasswordApiArg
    >({
      query: queryArg => ({
        url: `/me/password`,
        method: 'PUT',
        body: queryArg.passwordChange,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateAccount: build.mutation<
      UpdateAccountApiResponse,
      UpdateAccountApiArg
    >({
      query: queryArg => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.accountUpdate,
      }),
    }),
    getConsentDocument: build.query<
      GetConsentDocumentApiResponse,
      GetConsentDocumentApiArg
    >({
      query: () => ({ url: `/consent` }),
    }),
    acceptConsent: build.mutation<
      AcceptConsentApiResponse,
      AcceptConsentApiArg
    >({
      query: queryArg => ({
        url: `/consent`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: queryArg => ({
        url: `/me/deletion`,
        method: 'POST',
        body: queryArg.accountDeletion,
      }),
    }),
    searchComplexes: build.query<
      SearchComplexesApiResponse,
      SearchComplexesApiArg
    >({
      query: queryArg => ({
        url: `/complexes`,
        params: {
          search: queryArg.search,
        },
      }),
    }),
    linkHousehold: build.mutation<
      LinkHouseholdApiResponse,
      LinkHouseholdApiArg
    >({
      query: queryArg => ({
        url: `/households/link`,
        method: 'POST',
        body: queryArg.linkInput,
      }),
    }),
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: () => ({ url: `/household/members` }),
    }),
    approveMember: build.mutation<
      ApproveMemberApiResponse,
      ApproveMemberApiArg
    >({
      query: queryArg => ({
        url: `/household/members/${queryArg.membershipId}/approval`,
        method: 'PUT',
      }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: queryArg => ({
        url: `/household/members/${queryArg.membershipId}`,
        method: 'DELETE',
      }),
    }),
    transferHeadRole: build.mutation<
      TransferHeadRoleApiResponse,
      TransferHeadRoleApiArg
    >({
      query: queryArg => ({
        url: `/household/members/${queryArg.membershipId}/head-role`,
        method: 'PUT',
      }),
    }),
    leaveHousehold: build.mutation<
      LeaveHouseholdApiResponse,
      LeaveHouseholdApiArg
    >({
      query: queryArg => ({
        url: `/households/leave`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    searchHouseholds: build.query<
      SearchHouseholdsApiResponse,
      SearchHouseholdsApiArg
    >({
      query: queryArg => ({
        url: `/manager/households`,
        params: {
          search: queryArg.search,
          filter: queryArg.filter,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getManagedHousehold: build.query<
      GetManagedHouseholdApiResponse,
      GetManagedHouseholdApiArg
    >({
      query: queryArg => ({
        url: `/manager/households/${queryArg.householdId}`,
      }),
    }),
    reissueRegistrationCode: build.mutation<
      ReissueRegistrationCodeApiResponse,
      ReissueRegistrationCodeApiArg
    >({
      query: queryArg => ({
        url: `/manager/households/${queryArg.householdId}/registration-code`,
        method: 'POST',
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    terminateOccupancy: build.mutation<
      TerminateOccupancyApiResponse,
      TerminateOccupancyApiArg
    >({
      query: queryArg => ({
        url: `/manager/households/${queryArg.householdId}/move-out`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listApplianceDrivers: build.query<
      ListApplianceDriversApiResponse,
      ListApplianceDriversApiArg
    >({
      query: () => ({ url: `/appliance-drivers` }),
    }),
    setSecurityMode: build.mutation<
      SetSecurityModeApiResponse,
      SetSecurityModeApiArg
    >({
      query: queryArg => ({
        url: `/security-mode`,
        method: 'PUT',
        body: queryArg.body,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    callElevator: build.mutation<CallElevatorApiResponse, CallElevatorApiArg>({
      query: queryArg => ({
        url: `/elevator-calls`,
        method: 'POST',
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    getReservationOverview: build.query<
      GetReservationOverviewApiResponse,
      GetReservationOverviewApiArg
    >({
      query: () => ({ url: `/visitor-cars` }),
    }),
    createReservation: build.mutation<
      CreateReservationApiResponse,
      CreateReservationApiArg
    >({
      query: queryArg => ({
        url: `/visitor-cars`,
        method: 'POST',
        body: queryArg.reservationInput,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    listPastReservations: build.query<
      ListPastReservationsApiResponse,
      ListPastReservationsApiArg
    >({
      query: queryArg => ({
        url: `/visitor-cars/history`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    cancelReservation: build.mutation<
      CancelReservationApiResponse,
      CancelReservationApiArg
    >({
      query: queryArg => ({
        url: `/visitor-cars/${queryArg.reservationId}`,
        method: 'DELETE',
      }),
    }),
    listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
      query: queryArg => ({
        url: `/events`,
        params: {
          cursor: queryArg.cursor,
          type: queryArg['type'],
        },
      }),
    }),
    markEventsRead: build.mutation<
      MarkEventsReadApiResponse,
      MarkEventsReadApiArg
    >({
      query: queryArg => ({
        url: `/events/${queryArg.eventId}/read`,
        method: 'PUT',
      }),
    }),
    getVisitorImage: build.query<
      GetVisitorImageApiResponse,
      GetVisitorImageApiArg
    >({
      query: queryArg => ({
        url: `/visitor-images/${queryArg.imageId}`,
        params: {
          size: queryArg.size,
          sessionId: queryArg.sessionId,
          signature: queryArg.signature,
        },
      }),
    }),
    getEnergyUsage: build.query<
      GetEnergyUsageApiResponse,
      GetEnergyUsageApiArg
    >({
      query: () => ({ url: `/energy` }),
    }),
    listNotices: build.query<ListNoticesApiResponse, ListNoticesApiArg>({
      query: queryArg => ({
        url: `/notices`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getNotice: build.query<GetNoticeApiResponse, GetNoticeApiArg>({
      query: queryArg => ({ url: `/notices/${queryArg.noticeId}` }),
    }),
    markNoticeRead: build.mutation<
      MarkNoticeReadApiResponse,
      MarkNoticeReadApiArg
    >({
      query: queryArg => ({
        url: `/notices/${queryArg.noticeId}/read`,
        method: 'PUT',
      }),
    }),
    createNotice: build.mutation<CreateNoticeApiResponse, CreateNoticeApiArg>({
      query: queryArg => ({
        url: `/manager/notices`,
        method: 'POST',
        body: queryArg.noticeInput,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    updateNotice: build.mutation<UpdateNoticeApiResponse, UpdateNoticeApiArg>({
      query: queryArg => ({
        url: `/manager/notices/${queryArg.noticeId}`,
        method: 'PUT',
        body: queryArg.noticeInput,
      }),
    }),
    deleteNotice: build.mutation<DeleteNoticeApiResponse, DeleteNoticeApiArg>({
      query: queryArg => ({
        url: `/manager/notices/${queryArg.noticeId}`,
        method: 'DELETE',
      }),
    }),
    listAutomations: build.query<
      ListAutomationsApiResponse,
      ListAutomationsApiArg
    >({
      query: () => ({ url: `/automations` }),
    }),
    createAutomation: build.mutation<
      CreateAutomationApiResponse,
      CreateAutomationApiArg
    >({
      query: queryArg => ({
        url: `/automations`,
        method: 'POST',
        body: queryArg.automationInput,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    updateAutomation: build.mutation<
      UpdateAutomationApiResponse,
      UpdateAutomationApiArg
    >({
      query: queryArg => ({
        url: `/automations/${queryArg.automationId}`,
        method: 'PUT',
        body: queryArg.automationInput,
      }),
    }),
    deleteAutomation: build.mutation<
      DeleteAutomationApiResponse,
      DeleteAutomationApiArg
    >({
      query: queryArg => ({
        url: `/automations/${queryArg.automationId}`,
        method: 'DELETE',
      }),
    }),
    setAutomationEnabled: build.mutation<
      SetAutomationEnabledApiResponse,
      SetAutomationEnabledApiArg
    >({
      query: queryArg => ({
        url: `/automations/${queryArg.automationId}/enabled`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    runAutomation: build.mutation<
      RunAutomationApiResponse,
      RunAutomationApiArg
    >({
      query: queryArg => ({
        url: `/automations/${queryArg.automationId}/runs`,
        method: 'POST',
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    listAutomationRuns: build.query<
      ListAutomationRunsApiResponse,
      ListAutomationRunsApiArg
    >({
      query: queryArg => ({
        url: `/automations/${queryArg.automationId}/runs`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listPosts: build.query<ListPostsApiResponse, ListPostsApiArg>({
      query: queryArg => ({
        url: `/posts`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>({
      query: queryArg => ({
        url: `/posts`,
        method: 'POST',
        body: queryArg.postInput,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    getPost: build.query<GetPostApiResponse, GetPostApiArg>({
      query: queryArg => ({ url: `/posts/${queryArg.postId}` }),
    }),
    updatePost: build.mutation<UpdatePostApiResponse, UpdatePostApiArg>({
      query: queryArg => ({
        url: `/posts/${queryArg.postId}`,
        method: 'PUT',
        body: queryArg.postInput,
      }),
    }),
    deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>({
      query: queryArg => ({
        url: `/posts/${queryArg.postId}`,
        method: 'DELETE',
      }),
    }),
    setPostLiked: build.mutation<SetPostLikedApiResponse, SetPostLikedApiArg>({
      query: queryArg => ({
        url: `/posts/${queryArg.postId}/like`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    uploadPostImage: build.mutation<
      UploadPostImageApiResponse,
      UploadPostImageApiArg
    >({
      query: queryArg => ({
        url: `/post-images`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getPostImage: build.query<GetPostImageApiResponse, GetPostImageApiArg>({
      query: queryArg => ({
        url: `/post-images/${queryArg.imageId}`,
        params: {
          size: queryArg.size,
          sessionId: queryArg.sessionId,
          signature: queryArg.signature,
        },
      }),
    }),
    listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
      query: queryArg => ({
        url: `/posts/${queryArg.postId}/comments`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    createComment: build.mutation<
      CreateCommentApiResponse,
      CreateCommentApiArg
    >({
      query: queryArg => ({
        url: `/posts/${queryArg.postId}/comments`,
        method: 'POST',
        body: queryArg.body,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    deleteComment: build.mutation<
      DeleteCommentApiResponse,
      DeleteCommentApiArg
    >({
      query: queryArg => ({
        url: `/comments/${queryArg.commentId}`,
        method: 'DELETE',
      }),
    }),
    listBlockedUsers: build.query<
      ListBlockedUsersApiResponse,
      ListBlockedUsersApiArg
    >({
      query: () => ({ url: `/blocked-users` }),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: queryArg => ({
        url: `/blocked-users/${queryArg.userId}`,
        method: 'PUT',
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: queryArg => ({
        url: `/blocked-users/${queryArg.userId}`,
        method: 'DELETE',
      }),
    }),
    createAbuseReport: build.mutation<
      CreateAbuseReportApiResponse,
      CreateAbuseReportApiArg
    >({
      query: queryArg => ({
        url: `/abuse-reports`,
        method: 'POST',
        body: queryArg.abuseReportInput,
      }),
    }),
    listReportedContent: build.query<
      ListReportedContentApiResponse,
      ListReportedContentApiArg
    >({
      query: queryArg => ({
        url: `/manager/reported-content`,
        params: {
          status: queryArg.status,
          cursor: queryArg.cursor,
        },
      }),
    }),
    reviewContent: build.mutation<
      ReviewContentApiResponse,
      ReviewContentApiArg
    >({
      query: queryArg => ({
        url: `/manager/content-reviews`,
        method: 'POST',
        body: queryArg.reviewInput,
      }),
    }),
    listFacilities: build.query<
      ListFacilitiesApiResponse,
      ListFacilitiesApiArg
    >({
      query: () => ({ url: `/facilities` }),
    }),
    listSlots: build.query<ListSlotsApiResponse, ListSlotsApiArg>({
      query: queryArg => ({
        url: `/facilities/${queryArg.facilityId}/slots`,
        params: {
          date: queryArg.date,
        },
      }),
    }),
    listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
      query: queryArg => ({
        url: `/bookings`,
        params: {
          cursor: queryArg.cursor,
          period: queryArg.period,
        },
      }),
    }),
    createBooking: build.mutation<
      CreateBookingApiResponse,
      CreateBookingApiArg
    >({
      query: queryArg => ({
        url: `/bookings`,
        method: 'POST',
        body: queryArg.bookingInput,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    cancelBooking: build.mutation<
      CancelBookingApiResponse,
      CancelBookingApiArg
    >({
      query: queryArg => ({
        url: `/bookings/${queryArg.bookingId}`,
        method: 'DELETE',
      }),
    }),
    createFacility: build.mutation<
      CreateFacilityApiResponse,
      CreateFacilityApiArg
    >({
      query: queryArg => ({
        url: `/manager/facilities`,
        method: 'POST',
        body: queryArg.facilityInput,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    updateFacility: build.mutation<
      UpdateFacilityApiResponse,
      UpdateFacilityApiArg
    >({
      query: queryArg => ({
        url: `/manager/facilities/${queryArg.facilityId}`,
        method: 'PUT',
        body: queryArg.facilityInput,
        params: {
          affectedBookingsHash: queryArg.affectedBookingsHash,
        },
      }),
    }),
    listVotes: build.query<ListVotesApiResponse, ListVotesApiArg>({
      query: queryArg => ({
        url: `/votes`,
        params: {
          cursor: queryArg.cursor,
          status: queryArg.status,
        },
      }),
    }),
    getVote: build.query<GetVoteApiResponse, GetVoteApiArg>({
      query: queryArg => ({ url: `/votes/${queryArg.voteId}` }),
    }),
    castBallot: build.mutation<CastBallotApiResponse, CastBallotApiArg>({
      query: queryArg => ({
        url: `/votes/${queryArg.voteId}/ballot`,
        method: 'PUT',
        body: queryArg.ballotInput,
      }),
    }),
    createVote: build.mutation<CreateVoteApiResponse, CreateVoteApiArg>({
      query: queryArg => ({
        url: `/manager/votes`,
        method: 'POST',
        body: queryArg.voteInput,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    updateVote: build.mutation<UpdateVoteApiResponse, UpdateVoteApiArg>({
      query: queryArg => ({
        url: `/manager/votes/${queryArg.voteId}`,
        method: 'PUT',
        body: queryArg.voteInput,
      }),
    }),
    deleteVote: build.mutation<DeleteVoteApiResponse, DeleteVoteApiArg>({
      query: queryArg => ({
        url: `/manager/votes/${queryArg.voteId}`,
        method: 'DELETE',
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type SendDeviceCommandApiResponse =
  /** status 200 Success */ DeviceCommandResponse;
export type SendDeviceCommandApiArg = {
  deviceId: string;
  /** Created once per user action. A repeated key returns the first result. */
  'idempotency-key': string;
  body: {
    /** Values by capability key. */
    command: {
      [key: string]: CapabilityValue;
    };
  };
};
export type GetDashboardApiResponse = /** status 200 Success */ Dashboard;
export type GetDashboardApiArg = void;
export type ListDeviceHistoryApiResponse =
  /** status 200 Success */ ControlLog[];
export type ListDeviceHistoryApiArg = {
  deviceId: string;
};
export type ListControlHistoryApiResponse =
  /** status 200 Success */ ControlLogPage;
export type ListControlHistoryApiArg = {
  cursor?: string;
};
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type SignInApiResponse = /** status 200 Success */ SessionGrant;
export type SignInApiArg = {
  credentials: Credentials;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RequestVerificationCodeApiResponse = unknown;
export type RequestVerificationCodeApiArg = {
  /** Created once per user action. A repeated key returns the first result. */
  'idempotency-key': string;
  verificationRequest: VerificationRequest;
};
export type SignUpApiResponse = /** status 200 Success */ SessionGrant;
export type SignUpApiArg = {
  signUpInput: SignUpInput;
};
export type ResetPasswordApiResponse = /** status 200 Success */ SessionGrant;
export type ResetPasswordApiArg = {
  passwordResetInput: PasswordResetInput;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  /** Created once per user action. A repeated key returns the first result. */
  'idempotency-key': string;
  passwordChange: PasswordChange;
};
export type GetAccountApiResponse = /** status 200 Success */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Success */ Account;
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate;
};
export type GetConsentDocumentApiResponse =
  /** status 200 Success */ ConsentDocument;
export type GetConsentDocumentApiArg = void;
export type AcceptConsentApiResponse = /** status 200 Success */ Account;
export type AcceptConsentApiArg = {
  body: {
    version: string;
  };
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  accountDeletion: AccountDeletion;
};
export type SearchComplexesApiResponse =
  /** status 200 Success */ ComplexSummary[];
export type SearchComplexesApiArg = {
  search?: string;
};
export type LinkHouseholdApiResponse = /** status 200 Success */ Account;
export type LinkHouseholdApiArg = {
  linkInput: LinkInput;
};
export type ListMembersApiResponse =
  /** status 200 Success */ HouseholdMember[];
export type ListMembersApiArg = void;
export type ApproveMemberApiResponse = unknown;
export type ApproveMemberApiArg = {
  membershipId: string;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  membershipId: string;
};
export type TransferHeadRoleApiResponse = unknown;
export type TransferHeadRoleApiArg = {
  membershipId: string;
};
export type LeaveHouseholdApiResponse = /** status 200 Success */ Account;
export type LeaveHouseholdApiArg = {
  body: {
    confirmMoveOut: boolean;
  };
};
export type SearchHouseholdsApiResponse =
  /** status 200 Success */ HouseholdPage;
export type SearchHouseholdsApiArg = {
  search?: string;
  filter?: 'all' | 'occupied' | 'withoutCode';
  cursor?: string;
};
export type GetManagedHouseholdApiResponse =
  /** status 200 Success */ HouseholdDetail;
export type GetManagedHouseholdApiArg = {
  householdId: string;
};
export type ReissueRegistrationCodeApiResponse = /** status 200 Success */ {
  registrationCode: string;
};
export type ReissueRegistrationCodeApiArg = {
  householdId: string;
  /** Created once per user action. A repeated key returns the first result. */
  'idempotency-key': string;
};
export type TerminateOccupancyApiResponse = unknown;
export type TerminateOccupancyApiArg = {
  householdId: string;
  body: {
    occupancyIndex: number;
  };
};
export type ListApplianceDriversApiResponse =
  /** status 200 Success */ ApplianceDriver[];
export type ListApplianceDriversApiArg = void;
export type SetSecurityModeApiResponse = /** status 200 Success */ {
  result: CommandResult;
};
export type SetSecurityModeApiArg = {
  /** Created once per user action. A repeated key returns the first result. */
  'idempotency-key': string;
  body: {
    mode: SecurityMode;
  };
};
export type CallElevatorApiResponse = /** status 200 Success */ {
  result: CommandResult;
};
export type CallElevatorApiArg = {
  /** Created once per user action. A repeated key returns the first result. */
  'idempotency-key': string;
};
export type GetReservationOverviewApiResponse =
  /** status 200 Success */ ReservationOverview;
export type GetReservationOverviewApiArg = void;
export type CreateReservationApiResponse =
  /** status 200 Success */ VisitorCarReservation;
export type CreateReservationApiArg = {
  /** Created once per user action. A repeated key returns the first result. */
  'idempotency-key': string;
  reservationInput: ReservationInput;
};
export type ListPastReservationsApiResponse =
  /** status 200 Success */ ReservationPage;
export type ListPastReservationsApiArg = {
  cursor?: string;
};
export type CancelReservationApiResponse = unknown;
export type CancelReservationApiArg = {
  reservationId: string;
};
export type ListEventsApiResponse = /** status 200 Success */ EventPage;
export type ListEventsApiArg = {
  cursor?: string;
  type: EventType;
};
export type MarkEventsReadApiResponse = unknown;
export type MarkEventsReadApiArg = {
  eventId: string;
};
export type GetVisitorImageApiResponse = /** status 200 Success */ Blob;
export type GetVisitorImageApiArg = {
  imageId: string;
  size: 'full' | 'thumbnail';
  sessionId: string;
  signature: string;
};
export type GetEnergyUsageApiResponse =
  /** status 200 Success */ UtilityUsage[];
export type GetEnergyUsageApiArg = void;
export type ListNoticesApiResponse = /** status 200 Success */ NoticePage;
export type ListNoticesApiArg = {
  cursor?: string;
};
export type GetNoticeApiResponse = /** status 200 Success */ Notice;
export type GetNoticeApiArg = {
  noticeId: string;
};
export type MarkNoticeReadApiResponse = unknown;
export type MarkNoticeReadApiArg = {
  noticeId: string;
};
export type CreateNoticeApiResponse = /** status 200 Success */ Notice;
export type CreateNoticeApiArg = {
  /** Created once per user action. A repeated key returns the first result. */
  'idempotency-key': string;
  noticeInput: NoticeInput;
};
export type UpdateNoticeApiResponse = /** status 200 Success */ Notice;
export type UpdateNoticeApiArg = {
  noticeId: string;
  noticeInput: NoticeInput;
};
export type DeleteNoticeApiResponse = unknown;
export type DeleteNoticeApiArg = {
  noticeId: string;
};
export type ListAutomationsApiResponse = /** status 200 Success */ Automation[];
export type ListAutomationsApiArg = void;
export type CreateAutomationApiResponse = /** status 200 Success */ Automation;
export type CreateAutomationApiArg = {
  /** Created once per user action. A repeated key returns the first result. */
  'idempotency-key': string;
  automationInput: AutomationInput;
};
export type UpdateAutomationApiResponse = /** status 200 Success */ Automation;
export type UpdateAutomationApiArg = {
  automationId: string;
  automationInput: AutomationInput;
};
export type DeleteAutomationApiResponse = unknown;
export type DeleteAutomationApiArg = {
  automationId: string;
};
export type SetAutomationEnabledApiResponse =
  /** status 200 Success */ Automation;
export type SetAutomationEnabledApiArg = {
  automationId: string;
  body: {
    enabled: boolean;
  };
};
export type RunAutomationApiResponse = /** status 200 Success */ Automation;
export type RunAutomationApiArg = {
  automationId: string;
  /** Created once per user action. A repeated key returns the first result. */
  'idempotency-key': string;
};
export type ListAutomationRunsApiResponse =
  /** status 200 Success */ AutomationRunPage;
export type ListAutomationRunsApiArg = {
  automationId: string;
  cursor?: string;
};
export type ListPostsApiResponse = /** status 200 Success */ PostPage;
export type ListPostsApiArg = {
  cursor?: string;
};
export type CreatePostApiResponse = /** status 200 Success */ Post;
export type CreatePostApiArg = {
  /** Created once per user action. A repeated key returns the first result. */
  'idempotency-key': string;
  postInput: PostInput;
};
export type GetPostApiResponse = /** status 200 Success */ Post;
export type GetPostApiArg = {
  postId: string;
};
export type UpdatePostApiResponse = /** status 200 Success */ Post;
export type UpdatePostApiArg = {
  postId: string;
  postInput: PostInput;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  postId: string;
};
export type SetPostLikedApiResponse = /** status 200 Success */ Post;
export type SetPostLikedApiArg = {
  postId: string;
  body: {
    liked: boolean;
  };
};
export type UploadPostImageApiResponse = /** status 200 Success */ SignedImage;
export type UploadPostImageApiArg = {
  body: {
    file: Blob;
  };
};
export type GetPostImageApiResponse = /** status 200 Success */ Blob;
export type GetPostImageApiArg = {
  imageId: string;
  size: 'full' | 'thumbnail';
  sessionId: string;
  signature: string;
};
export type ListCommentsApiResponse = /** status 200 Success */ CommentPage;
export type ListCommentsApiArg = {
  postId: string;
  cursor?: string;
};
export type CreateCommentApiResponse = /** status 200 Success */ PostComment;
export type CreateCommentApiArg = {
  postId: string;
  /** Created once per user action. A repeated key returns the first result. */
  'idempotency-key': string;
  body: {
    text: string;
  };
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  commentId: string;
};
export type ListBlockedUsersApiResponse = /** status 200 Success */ Author[];
export type ListBlockedUsersApiArg = void;
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type CreateAbuseReportApiResponse = unknown;
export type CreateAbuseReportApiArg = {
  abuseReportInput: AbuseReportInput;
};
export type ListReportedContentApiResponse =
  /** status 200 Success */ ReportedContentPage;
export type ListReportedContentApiArg = {
  status?: 'unreviewed' | 'keptHidden';
  cursor?: string;
};
export type ReviewContentApiResponse = unknown;
export type ReviewContentApiArg = {
  reviewInput: ReviewInput;
};
export type ListFacilitiesApiResponse = /** status 200 Success */ Facility[];
export type ListFacilitiesApiArg = void;
export type ListSlotsApiResponse = /** status 200 Success */ SlotList;
export type ListSlotsApiArg = {
  facilityId: string;
  date?: string;
};
export type ListBookingsApiResponse = /** status 200 Success */ BookingPage;
export type ListBookingsApiArg = {
  cursor?: string;
  period?: 'upcoming' | 'past';
};
export type CreateBookingApiResponse = /** status 200 Success */ Booking;
export type CreateBookingApiArg = {
  /** Created once per user action. A repeated key returns the first result. */
  'idempotency-key': string;
  bookingInput: BookingInput;
};
export type CancelBookingApiResponse = unknown;
export type CancelBookingApiArg = {
  bookingId: string;
};
export type CreateFacilityApiResponse = /** status 200 Success */ Facility;
export type CreateFacilityApiArg = {
  /** Created once per user action. A repeated key returns the first result. */
  'idempotency-key': string;
  facilityInput: FacilityInput;
};
export type UpdateFacilityApiResponse =
  /** status 200 Success */ FacilityUpdateResult;
export type UpdateFacilityApiArg = {
  facilityId: string;
  affectedBookingsHash?: string;
  facilityInput: FacilityInput;
};
export type ListVotesApiResponse = /** status 200 Success */ VotePage;
export type ListVotesApiArg = {
  cursor?: string;
  status: 'open' | 'closed';
};
export type GetVoteApiResponse = /** status 200 Success */ Vote;
export type GetVoteApiArg = {
  voteId: string;
};
export type CastBallotApiResponse = /** status 200 Success */ Vote;
export type CastBallotApiArg = {
  voteId: string;
  ballotInput: BallotInput;
};
export type CreateVoteApiResponse = /** status 200 Success */ Vote;
export type CreateVoteApiArg = {
  /** Created once per user action. A repeated key returns the first result. */
  'idempotency-key': string;
  voteInput: VoteInput;
};
export type UpdateVoteApiResponse = /** status 200 Success */ Vote;
export type UpdateVoteApiArg = {
  voteId: string;
  voteInput: VoteInput;
};
export type DeleteVoteApiResponse = unknown;
export type DeleteVoteApiArg = {
  voteId: string;
};
export type CommandResult = 'ok' | 'failed' | 'timeout';
export type DeviceKind =
  'light' | 'heating' | 'ventilation' | 'gasValve' | 'appliance';
export type LocalizedText = {
  ko: string;
  en: string;
};
export type BooleanCapability = {
  type: 'boolean';
  key: string;
  label: LocalizedText;
  writable: boolean;
  trueLabel: LocalizedText;
  falseLabel: LocalizedText;
};
export type RangeCapability = {
  type: 'range';
  key: string;
  label: LocalizedText;
  writable: boolean;
  min: number;
  max: number;
  step: number;
  unit: LocalizedText;
};
export type EnumCapability = {
  type: 'enum';
  key: string;
  label: LocalizedText;
  writable: boolean;
  options: {
    value: string;
    label: LocalizedText;
  }[];
};
export type Capability =
  | ({
      type: 'boolean';
    } & BooleanCapability)
  | ({
      type: 'range';
    } & RangeCapability)
  | ({
      type: 'enum';
    } & EnumCapability);
export type CapabilityValue = boolean | number | string;
export type StatusRule = {
  key: string;
  activeValues: CapabilityValue[];
  detailKeys: string[];
};
export type DeviceState = {
  [key: string]: CapabilityValue;
};
export type Device = {
  id: string;
  kind: DeviceKind;
  driver: string;
  room: string;
  name: string;
  englishRoom: string | null;
  englishName: string | null;
  capabilities: Capability[];
  statusRule: StatusRule;
  state: DeviceState;
  online: boolean;
  updatedAt: string;
  version: number;
};
export type DeviceCommandResponse = {
  result: CommandResult;
  device: Device;
};
export type ErrorCode =
  | 'validation_failed'
  | 'malformed_request'
  | 'payload_too_large'
  | 'not_found'
  | 'rate_limited'
  | 'service_unavailable'
  | 'internal_error'
  | 'required'
  | 'too_long'
  | 'invalid_value'
  | 'unauthenticated'
  | 'consent_required'
  | 'membership_required'
  | 'approval_required'
  | 'head_required'
  | 'manager_required'
  | 'author_required'
  | 'home_control_unavailable'
  | 'feature_unavailable'
  | 'invalid_email'
  | 'password_too_short'
  | 'invalid_code_format'
  | 'invalid_credentials'
  | 'invalid_password'
  | 'invalid_verification_code'
  | 'mail_unavailable'
  | 'consent_not_published'
  | 'consent_version_outdated'
  | 'invalid_registration_code'
  | 'already_linked'
  | 'complex_mismatch'
  | 'head_transfer_required'
  | 'move_out_confirmation_required'
  | 'device_offline'
  | 'capability_unsupported'
  | 'value_out_of_range'
  | 'gas_unlock_forbidden'
  | 'invalid_plate'
  | 'date_in_past'
  | 'hours_reversed'
  | 'hours_in_past'
  | 'reservation_limit_reached'
  | 'reservation_overlaps'
  | 'reservation_not_cancellable'
  | 'too_many_conditions'
  | 'too_many_actions'
  | 'conditions_required'
  | 'actions_required'
  | 'weekdays_required'
  | 'multiple_instant_conditions'
  | 'contradictory_conditions'
  | 'manual_condition_combined'
  | 'automation_limit_reached'
  | 'automation_needs_edit'
  | 'automation_running'
  | 'run_interval_not_elapsed'
  | 'too_many_images'
  | 'invalid_image'
  | 'image_too_large'
  | 'image_unavailable'
  | 'slot_full'
  | 'slot_in_past'
  | 'slot_not_offered'
  | 'slot_already_booked'
  | 'slot_exceeds_opening_hours'
  | 'weekly_limit_reached'
  | 'booking_started'
  | 'vote_closed'
  | 'vote_has_ballots'
  | 'invalid_option'
  | 'invalid_option_count'
  | 'duplicate_options'
  | 'close_time_in_past';
export type FieldError = {
  path: string;
  code: ErrorCode;
  message: string;
};
export type ErrorBody = {
  code: ErrorCode;
  message: string;
  fields?: FieldError[];
  retryAfterSeconds?: number;
};
export type Weather = {
  condition:
    | 'clear'
    | 'partlyCloudy'
    | 'cloudy'
    | 'rain'
    | 'snow'
    | 'fog'
    | 'thunderstorm';
  temperatureCelsius: number;
  humidityPercent?: number;
  airQuality?: 'good' | 'moderate' | 'bad' | 'veryBad';
};
export type SecurityMode = 'off' | 'away' | 'night';
export type SecurityState = {
  /** Null until the gateway reports a mode. */
  mode: SecurityMode | null;
  changedAt: string | null;
  changedByName: string | null;
  changeSource: ('app' | 'wallpad') | null;
};
export type ElevatorCall = {
  status: 'called' | 'moving' | 'arrived';
  currentFloor: number | null;
  direction: ('up' | 'down') | null;
  /** After this time the status is outdated and must not be shown. */
  expiresAt: string;
};
export type ElevatorState = {
  floor: number;
  call: ElevatorCall | null;
};
export type EventSummary = {
  unreadCount: number;
  latestAt: string | null;
};
export type ParcelPayload = {
  type: 'parcel';
  locker: string;
  carrier?: string;
};
export type VisitorPayload = {
  type: 'visitor';
  location: 'frontDoor' | 'lobby';
};
export type VehicleEntryPayload = {
  type: 'vehicleEntry';
  plate: string;
  hasReservation: boolean;
};
export type EmergencyKind =
  'fire' | 'gasLeak' | 'intrusion' | 'waterLeak' | 'panic' | 'other';
export type EmergencyPayload = {
  type: 'emergency';
  kind: EmergencyKind;
  room?: string;
  englishRoom?: string;
};
export type EventPayload =
  | ({
      type: 'parcel';
    } & ParcelPayload)
  | ({
      type: 'visitor';
    } & VisitorPayload)
  | ({
      type: 'vehicleEntry';
    } & VehicleEntryPayload)
  | ({
      type: 'emergency';
    } & EmergencyPayload);
export type SignedImage = {
  id: string;
  /** Relative to the API address, and valid only for this session. */
  url: string;
  thumbnailUrl: string;
};
export type HouseholdEvent = {
  id: string;
  payload: EventPayload;
  image: SignedImage | null;
  at: string;
  collectedAt: string | null;
  /** For an emergency, whether this user acknowledged it. */
  read: boolean;
};
export type Dashboard = {
  weather: Weather | null;
  gatewayOnline: boolean;
  deviceSyncPending: boolean;
  devices: Device[];
  unreadNoticeCount: number;
  pendingMemberCount: number;
  security: SecurityState | null;
  elevator: ElevatorState | null;
  waitingParcelCount: number | null;
  visitors: EventSummary | null;
  vehicleEntries: EventSummary | null;
  unacknowledgedEmergencies: HouseholdEvent[] | null;
};
export type ControlLog = {
  id: string;
  target: 'device' | 'security' | 'elevator';
  deviceId: string | null;
  command: DeviceState;
  source: 'app' | 'automation' | 'wallpad';
  userName: string | null;
  automationName: string | null;
  result: 'ok' | 'failed' | 'timeout' | 'pending';
  at: string;
};
export type ControlLogPage = {
  items: ControlLog[];
  nextCursor: string | null;
  /** The devices of this page, removed ones included. */
  devices: Device[];
};
export type Locale = 'ko' | 'en';
export type NotificationSettings = {
  parcel: boolean;
  visitor: boolean;
  notice: boolean;
};
export type FeatureKey =
  | 'security'
  | 'elevator'
  | 'visitorCar'
  | 'parcel'
  | 'visitorImage'
  | 'energy'
  | 'vehicleEntry'
  | 'emergency'
  | 'appliance';
export type Account = {
  id: string;
  email: string;
  displayName: string;
  locale: Locale;
  notificationSettings: NotificationSettings;
  hasCurrentConsent: boolean;
  isManager: boolean;
  complex: {
    id: string;
    name: string;
    timeZone: string;
    homeControlAvailable: boolean;
    features: FeatureKey[];
  } | null;
  membership: {
    id: string;
    role: 'head' | 'member' | 'manager';
    status: 'pending' | 'active' | 'removed';
    building: string;
    unit: string;
  } | null;
};
export type SessionGrant = {
  token: string;
  account: Account;
};
export type Credentials = {
  email: string;
  password: string;
};
export type VerificationPurpose = 'signUp' | 'passwordReset';
export type VerificationRequest = {
  email: string;
  purpose: VerificationPurpose;
  locale: Locale;
};
export type SignUpInput = {
  email: string;
  verificationCode: string;
  password: string;
  displayName: string;
  locale: Locale;
};
export type PasswordResetInput = {
  email: string;
  verificationCode: string;
  password: string;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type AccountUpdate = {
  displayName?: string;
  locale?: Locale;
  notificationSettings?: {
    parcel?: boolean;
    visitor?: boolean;
    notice?: boolean;
  };
};
export type ConsentDocument = {
  version: string;
  terms: LocalizedText;
  privacy: LocalizedText;
};
export type AccountDeletion = {
  currentPassword: string;
  confirmMoveOut: boolean;
};
export type ComplexSummary = {
  id: string;
  name: string;
  address: string;
  homeControlAvailable: boolean;
};
export type LinkInput = {
  complexId: string;
  building: string;
  unit: string;
  registrationCode: string;
};
export type HouseholdMember = {
  membershipId: string;
  displayName: string;
  maskedEmail: string;
  isHead: boolean;
  isPending: boolean;
};
export type HouseholdSummary = {
  id: string;
  building: string;
  unit: string;
  floor: number;
  memberCount: number;
  hasRegistrationCode: boolean;
};
export type HouseholdPage = {
  items: HouseholdSummary[];
  nextCursor: string | null;
};
export type HouseholdDetail = {
  id: string;
  building: string;
  unit: string;
  floor: number;
  memberCount: number;
  hasRegistrationCode: boolean;
  occupancyIndex: number;
  members: HouseholdMember[];
};
export type ApplianceDriver = {
  name: LocalizedText;
  capabilities: Capability[];
};
export type VisitorCarReservation = {
  id: string;
  plate: string;
  date: string;
  fromHour: number;
  toHour: number;
  status: 'booked' | 'entered' | 'expired' | 'cancelled';
  /** The gateway has not yet received the reservation or its cancellation. */
  deliveryPending: boolean;
};
export type ReservationOverview = {
  today: string;
  activeReservations: VisitorCarReservation[];
  recentPlates: string[];
};
export type ReservationInput = {
  plate: string;
  date: string;
  fromHour: number;
  toHour: number;
};
export type ReservationPage = {
  items: VisitorCarReservation[];
  nextCursor: string | null;
};
export type EventPage = {
  items: HouseholdEvent[];
  nextCursor: string | null;
};
export type EventType = 'parcel' | 'visitor' | 'vehicleEntry' | 'emergency';
export type Utility = 'electric' | 'water' | 'gas' | 'heat';
export type EnergyReading = {
  amount: number;
  unit: string;
};
export type EnergyComparison = {
  reading: EnergyReading | null;
  /** Null if a reading is missing, the earlier one is 0 or the units differ. */
  changePercent: number | null;
};
export type EnergyMonth = {
  month: string;
  isPartial: boolean;
  reading: EnergyReading | null;
  previousMonth: EnergyComparison;
  previousYear: EnergyComparison;
};
export type UtilityUsage = {
  utility: Utility;
  months: EnergyMonth[];
};
export type Notice = {
  id: string;
  title: string;
  body: string;
  englishTitle: string | null;
  englishBody: string | null;
  pinned: boolean;
  publishedAt: string;
  editedAt: string | null;
  read: boolean;
};
export type NoticePage = {
  items: Notice[];
  nextCursor: string | null;
  unreadCount: number;
};
export type NoticeInput = {
  title: string;
  body: string;
  pinned: boolean;
};
export type TimeCondition = {
  type: 'time';
  time: string;
  /** 1 is Monday and 7 is Sunday. */
  weekdays: number[];
};
export type DeviceCondition = {
  type: 'deviceState';
  deviceId: string;
  key: string;
  value: CapabilityValue;
};
export type SecurityCondition = {
  type: 'securityMode';
  /** Null matches any change. */
  mode: SecurityMode | null;
};
export type ManualCondition = {
  type: 'manual';
};
export type AutomationCondition =
  | ({
      type: 'time';
    } & TimeCondition)
  | ({
      type: 'deviceState';
    } & DeviceCondition)
  | ({
      type: 'securityMode';
    } & SecurityCondition)
  | ({
      type: 'manual';
    } & ManualCondition);
export type AutomationAction = {
  deviceId: string;
  /** Values by capability key. */
  command: {
    [key: string]: CapabilityValue;
  };
};
export type SkipReason =
  | 'conditionNotMet'
  | 'conditionDeviceOffline'
  | 'minRunInterval'
  | 'alreadyRunning'
  | 'maxChainDepth'
  | 'automationChanged';
export type ActionResult =
  'ok' | 'failed' | 'timeout' | 'offline' | 'unavailable';
export type AutomationRun = {
  id: string;
  trigger: AutomationCondition;
  triggeredAt: string;
  status:
    'queued' | 'running' | 'completed' | 'skipped' | 'missed' | 'interrupted';
  skipReason: SkipReason | null;
  unmetCondition: DeviceCondition | null;
  actions: AutomationAction[];
  /** One for each finished action, in order. */
  actionResults: ActionResult[];
};
export type Automation = {
  id: string;
  name: string;
  enabled: boolean;
  /** A removed device disabled this automation. */
  needsEdit: boolean;
  conditions: AutomationCondition[];
  actions: AutomationAction[];
  nextRunAt: string | null;
  lastRunAt: string | null;
  secondsUntilRunnable: number;
  lastResult: string | null;
  lastRun: AutomationRun | null;
};
export type AutomationInput = {
  name: string;
  conditions: AutomationCondition[];
  actions: AutomationAction[];
};
export type AutomationRunPage = {
  items: AutomationRun[];
  nextCursor: string | null;
  devices: Device[];
};
export type Author = {
  id: string;
  displayName: string;
  isManager: boolean;
};
export type Post = {
  id: string;
  author: Author;
  text: string;
  createdAt: string;
  images: SignedImage[];
  likeCount: number;
  liked: boolean;
  commentCount: number;
  editedAt: string | null;
};
export type PostPage = {
  items: Post[];
  nextCursor: string | null;
};
export type PostInput = {
  text: string;
  imageIds: string[];
};
export type PostComment = {
  id: string;
  author: Author;
  text: string;
  createdAt: string;
};
export type CommentPage = {
  items: PostComment[];
  nextCursor: string | null;
};
export type AbuseReason =
  'spam' | 'harassment' | 'privacy' | 'inappropriate' | 'other';
export type AbuseReportInput = {
  contentType: 'post' | 'comment';
  contentId: string;
  reason: AbuseReason;
};
export type ReportedContent = {
  id: string;
  contentType: 'post' | 'comment';
  authorName: string;
  text: string;
  images: SignedImage[];
  createdAt: string;
  hidden: boolean;
  reasonCounts: {
    reason: AbuseReason;
    reportCount: number;
  }[];
};
export type ReportedContentPage = {
  items: ReportedContent[];
  nextCursor: string | null;
};
export type ReviewInput = {
  contentType: 'post' | 'comment';
  contentId: string;
  decision: 'restore' | 'hide';
};
export type Facility = {
  name: string;
  description: string;
  slotMinutes: number;
  openHour: number;
  closeHour: number;
  capacity: number;
  maxBookingsPerWeek: number;
  closedDates: string[];
  isOpen: boolean;
  id: string;
};
export type FacilitySlot = {
  start: string;
  end: string;
  remainingCapacity: number;
  status: 'available' | 'full' | 'past' | 'bookedByHousehold';
};
export type SlotList = {
  date: string;
  today: string;
  slots: FacilitySlot[];
  /** Null for a caller who cannot book. */
  remainingWeeklyBookings: number | null;
};
export type Booking = {
  id: string;
  facilityName: string;
  start: string;
  end: string;
  status: 'booked' | 'cancelled';
  cancelledByManager: boolean;
  isCancellable: boolean;
};
export type BookingPage = {
  items: Booking[];
  nextCursor: string | null;
};
export type BookingInput = {
  facilityId: string;
  start: string;
};
export type FacilityInput = {
  name: string;
  description: string;
  slotMinutes: number;
  openHour: number;
  closeHour: number;
  capacity: number;
  maxBookingsPerWeek: number;
  closedDates: string[];
  isOpen: boolean;
};
export type FacilityUpdateResult = {
  isSaved: boolean;
  affectedBookings: {
    id: string;
    start: string;
    building: string;
    unit: string;
  }[];
  /** Repeat the request with this value to save and cancel affectedBookings. */
  affectedBookingsHash: string;
};
export type Ballot = {
  optionIndex: number;
  castByName: string | null;
  castAt: string;
};
export type Vote = {
  id: string;
  title: string;
  description: string;
  options: string[];
  closesAt: string;
  closeDate: string;
  closeTime: string;
  status: 'open' | 'closed';
  householdCount: number;
  totalBallotCount: number;
  /** Ballots per option. Null until closesAt. */
  ballotCounts: number[] | null;
  ballot: Ballot | null;
  hasPreviousOccupantBallot: boolean;
};
export type VotePage = {
  items: Vote[];
  nextCursor: string | null;
};
export type BallotInput = {
  optionIndex: number;
  /** Rejects the ballot if a manager has edited the option meanwhile. */
  optionText?: string;
};
export type VoteInput = {
  title: string;
  description: string;
  options: string[];
  /** In the complex's time zone. */
  closeDate: string;
  closeTime: string;
};
