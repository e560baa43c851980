import { useTranslation } from 'react-i18next';
import { api, pagedQueryOptions } from '../../../../api';
import {
  EmptyState,
  FloatingButton,
  GroupedList,
  IconDisc,
  ListRow,
} from '../../../../components';
import { useAccount, useFormatters, useLocale } from '../../../../hooks';
import type { ScreenProps } from '../../../../navigation/routeParams';
import { selectLocalizedText } from '../../../../utils/text';

export function NoticeListScreen({ navigation }: ScreenProps<'Notices'>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { isManager } = useAccount();
  const { formatDay, formatTime, formatDateTime } = useFormatters();
  const query = api.useNoticePagesInfiniteQuery(undefined, pagedQueryOptions);
  return (
    <>
      <GroupedList
        query={query}
        getGroupTitle={notice =>
          notice.pinned ? t('notices.pinned') : formatDay(notice.publishedAt)
        }
        emptyState={
          <EmptyState
            icon="bullhorn-outline"
            title={t('notices.emptyTitle')}
            message={t('notices.emptyMessage')}
          />
        }
        renderItem={notice => (
          <ListRow
            isUnread={!notice.read}
            leading={
              notice.pinned ? (
                <IconDisc icon="pin-outline" tone="warning" />
              ) : (
                <IconDisc icon="bullhorn-outline" />
              )
            }
            title={selectLocalizedText(
              locale,
              notice.title,
              notice.englishTitle,
            )}
            subtitle={
              notice.pinned
                ? formatDateTime(notice.publishedAt)
                : formatTime(notice.publishedAt)
            }
            onPress={() =>
              navigation.navigate('NoticeDetail', {
                noticeId: notice.id,
                cachedNotice: notice,
              })
            }
          />
        )}
      />
      {isManager && (
        <FloatingButton
          label={t('manager.writeNotice')}
          onPress={() => navigation.navigate('NoticeEditor', {})}
        />
      )}
    </>
  );
}
