import { useEffect, useRef } from 'react';
import { api, pagedQueryOptions, type EventType } from '../../../../api';
import { getPagedItems } from '../../../../components';
import { useAppDispatch } from '../../../../store/storeHooks';

/** Marks the events as read when the screen closes, so that they stay highlighted while it is open. */
export function useEventPages(type: EventType) {
  const dispatch = useAppDispatch();
  const query = api.useEventPagesInfiniteQuery({ type }, pagedQueryOptions);
  // An emergency counts as read only when the user acknowledges it.
  const unreadEventId =
    type === 'emergency'
      ? undefined
      : getPagedItems(query).find(event => !event.read)?.id;
  const newestUnreadId = useRef(unreadEventId);

  useEffect(() => {
    newestUnreadId.current = unreadEventId;
  }, [unreadEventId]);
  useEffect(
    () => () => {
      if (newestUnreadId.current) {
        dispatch(
          api.endpoints.markEventsRead.initiate(
            { eventId: newestUnreadId.current },
            { track: false },
          ),
        );
      }
    },
    [dispatch],
  );

  return query;
}
