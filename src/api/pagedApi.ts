import type { CacheTag } from './baseApi';
import {
  generatedApi,
  type AutomationRunPage,
  type BookingPage,
  type CommentPage,
  type ControlLogPage,
  type EventPage,
  type HouseholdPage,
  type ListBookingsApiArg,
  type ListEventsApiArg,
  type ListReportedContentApiArg,
  type ListVotesApiArg,
  type NoticePage,
  type PostPage,
  type ReportedContentPage,
  type ReservationPage,
  type SearchHouseholdsApiArg,
  type VotePage,
} from './generatedApi';

/** Opening a list or pulling to refresh requests only its first page. An invalidation requests every loaded page. */
export const pagedQueryOptions = { refetchCachedPages: false };

/** The code generator has no infinite queries, so each cursor-paginated list is declared here with its generated types. */
export const pagedApi = generatedApi.injectEndpoints({
  endpoints: build => {
    function definePagedQuery<
      Page extends { nextCursor: string | null },
      Argument = void,
    >(
      tag: CacheTag,
      buildRequest: (argument: Argument) => { url: string; params?: object },
    ) {
      return build.infiniteQuery<Page, Argument, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: page => page.nextCursor,
        },
        query: ({ queryArg, pageParam }) => {
          const { url, params } = buildRequest(queryArg);
          return { url, params: { ...params, cursor: pageParam ?? undefined } };
        },
        providesTags: (_result, _error, argument) => [
          { type: tag, id: typeof argument === 'string' ? argument : 'list' },
        ],
      });
    }

    return {
      controlLogPages: definePagedQuery<ControlLogPage>(
        'ControlHistory',
        () => ({ url: '/control-logs' }),
      ),
      eventPages: definePagedQuery<EventPage, ListEventsApiArg>(
        'Events',
        params => ({ url: '/events', params }),
      ),
      pastReservationPages: definePagedQuery<ReservationPage>(
        'VisitorCars',
        () => ({ url: '/visitor-cars/history' }),
      ),
      noticePages: definePagedQuery<NoticePage>('Notices', () => ({
        url: '/notices',
      })),
      automationRunPages: definePagedQuery<AutomationRunPage, string>(
        'Automations',
        automationId => ({ url: `/automations/${automationId}/runs` }),
      ),
      postPages: definePagedQuery<PostPage>('Posts', () => ({ url: '/posts' })),
      commentPages: definePagedQuery<CommentPage, string>(
        'Comments',
        postId => ({ url: `/posts/${postId}/comments` }),
      ),
      bookingPages: definePagedQuery<BookingPage, ListBookingsApiArg>(
        'Facilities',
        params => ({ url: '/bookings', params }),
      ),
      votePages: definePagedQuery<VotePage, ListVotesApiArg>(
        'Votes',
        params => ({ url: '/votes', params }),
      ),
      householdPages: definePagedQuery<HouseholdPage, SearchHouseholdsApiArg>(
        'Households',
        params => ({ url: '/manager/households', params }),
      ),
      reportedContentPages: definePagedQuery<
        ReportedContentPage,
        ListReportedContentApiArg
      >('Moderation', params => ({ url: '/manager/reported-content', params })),
    };
  },
});
