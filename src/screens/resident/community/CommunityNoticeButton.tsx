import { api, pagedQueryOptions } from '../../../api';
import { NoticeButton } from '../../../components';

/** Reads the count from the notice list, because a user of the community tabs has no dashboard. */
export function CommunityNoticeButton() {
  const { currentData } = api.useNoticePagesInfiniteQuery(
    undefined,
    pagedQueryOptions,
  );
  return <NoticeButton unreadCount={currentData?.pages[0]?.unreadCount} />;
}
