import {
  removePost,
  storeAccount,
  storeDeviceUpdate,
  storePost,
  storeVote,
  type ApiDispatch,
} from './cacheUpdates';
import type {
  Account,
  Dashboard,
  DeletePostApiArg,
  DeviceCommandResponse,
  Post,
  Vote,
} from './generatedApi';
import { pagedApi } from './pagedApi';

export type * from './generatedApi';
export { inputLimits } from './inputLimits';
export { pagedQueryOptions } from './pagedApi';

/** Endpoint options that write a successful response to the cache. The caller handles a failure. */
function updateCacheOnSuccess<Result, Argument>(
  updateCache: (
    dispatch: ApiDispatch,
    result: Result,
    argument: Argument,
  ) => unknown,
) {
  return {
    async onQueryStarted(
      argument: Argument,
      lifecycle: {
        dispatch: ApiDispatch;
        queryFulfilled: Promise<{ data: Result }>;
      },
    ) {
      const response = await lifecycle.queryFulfilled.catch(() => undefined);
      if (response) {
        updateCache(lifecycle.dispatch, response.data, argument);
      }
    },
  };
}

/** A device:state event can overtake a dashboard response that was read before it. */
function mergeDashboard(cached: Dashboard, received: Dashboard): void {
  const devices = received.devices.map(
    device =>
      cached.devices.find(
        ({ id, version }) => id === device.id && version > device.version,
      ) ?? device,
  );
  Object.assign(cached, received, { devices });
}

const storesAccount = updateCacheOnSuccess((dispatch, account: Account) =>
  dispatch(storeAccount(account)),
);
const storesPost = updateCacheOnSuccess((dispatch, post: Post) =>
  dispatch(storePost(post)),
);

export const api = pagedApi.enhanceEndpoints({
  endpoints: {
    getAccount: { providesTags: ['Account'] },
    updateAccount: storesAccount,
    getConsentDocument: { providesTags: ['Consent'] },
    acceptConsent: { ...storesAccount, invalidatesTags: ['Consent'] },
    searchComplexes: { providesTags: ['ReferenceData'] },
    listApplianceDrivers: { providesTags: ['ReferenceData'] },

    linkHousehold: storesAccount,
    leaveHousehold: storesAccount,
    listMembers: { providesTags: ['Members'] },
    approveMember: { invalidatesTags: ['Members', 'Dashboard'] },
    removeMember: { invalidatesTags: ['Members', 'Dashboard'] },
    transferHeadRole: { invalidatesTags: ['Members', 'Account'] },
    getManagedHousehold: { providesTags: ['Households'] },
    reissueRegistrationCode: { invalidatesTags: ['Households'] },
    terminateOccupancy: { invalidatesTags: ['Households'] },

    getDashboard: { providesTags: ['Dashboard'], merge: mergeDashboard },
    listDeviceHistory: { providesTags: ['ControlHistory'] },
    sendDeviceCommand: {
      ...updateCacheOnSuccess((dispatch, { device }: DeviceCommandResponse) =>
        dispatch(storeDeviceUpdate(device)),
      ),
      invalidatesTags: (_result, error) =>
        error ? ['Dashboard'] : ['ControlHistory'],
    },
    setSecurityMode: { invalidatesTags: ['Dashboard'] },
    callElevator: { invalidatesTags: ['Dashboard'] },
    getReservationOverview: { providesTags: ['VisitorCars'] },
    createReservation: { invalidatesTags: ['VisitorCars'] },
    cancelReservation: { invalidatesTags: ['VisitorCars'] },
    markEventsRead: { invalidatesTags: ['Dashboard', 'Events'] },
    getEnergyUsage: { providesTags: ['Energy'] },

    getNotice: { providesTags: ['Notices'] },
    markNoticeRead: { invalidatesTags: ['Notices', 'Dashboard'] },
    createNotice: { invalidatesTags: ['Notices'] },
    updateNotice: { invalidatesTags: ['Notices'] },
    deleteNotice: { invalidatesTags: ['Notices'] },

    listAutomations: { providesTags: ['Automations'] },
    createAutomation: { invalidatesTags: ['Automations'] },
    updateAutomation: { invalidatesTags: ['Automations'] },
    setAutomationEnabled: { invalidatesTags: ['Automations'] },
    deleteAutomation: { invalidatesTags: ['Automations'] },
    runAutomation: { invalidatesTags: ['Automations'] },

    getPost: {
      providesTags: (_result, _error, { postId }) => [
        { type: 'Posts', id: postId },
      ],
    },
    createPost: storesPost,
    updatePost: storesPost,
    setPostLiked: storesPost,
    deletePost: updateCacheOnSuccess(
      (dispatch, _result, { postId }: DeletePostApiArg) =>
        dispatch(removePost(postId)),
    ),
    createComment: { invalidatesTags: ['Comments'] },
    deleteComment: { invalidatesTags: ['Comments'] },
    listBlockedUsers: { providesTags: ['BlockedUsers'] },
    blockUser: { invalidatesTags: ['BlockedUsers', 'Posts', 'Comments'] },
    unblockUser: { invalidatesTags: ['BlockedUsers', 'Posts', 'Comments'] },
    reviewContent: { invalidatesTags: ['Moderation'] },

    listFacilities: { providesTags: ['Facilities'] },
    listSlots: { providesTags: ['Facilities'] },
    createBooking: { invalidatesTags: ['Facilities'] },
    cancelBooking: { invalidatesTags: ['Facilities'] },
    createFacility: { invalidatesTags: ['Facilities'] },
    updateFacility: { invalidatesTags: ['Facilities'] },

    getVote: { providesTags: ['Votes'] },
    castBallot: {
      ...updateCacheOnSuccess((dispatch, vote: Vote) =>
        dispatch(storeVote(vote)),
      ),
      invalidatesTags: ['Votes'],
    },
    createVote: { invalidatesTags: ['Votes'] },
    updateVote: { invalidatesTags: ['Votes'] },
    deleteVote: { invalidatesTags: ['Votes'] },
  },
});
