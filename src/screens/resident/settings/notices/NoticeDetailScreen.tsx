import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../../api';
import {
  Card,
  EditHeaderButton,
  QueryContent,
  ScrollScreen,
  TitleRow,
  Typography,
} from '../../../../components';
import { useFormatters, useIsOffline, useLocale } from '../../../../hooks';
import type { ScreenProps } from '../../../../navigation/routeParams';
import { joinDetails, selectLocalizedText } from '../../../../utils/text';

export function NoticeDetailScreen({
  route,
  navigation,
}: ScreenProps<'NoticeDetail'>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const isOffline = useIsOffline();
  const { formatDateTime } = useFormatters();
  const { noticeId, cachedNotice } = route.params;
  const query = api.useGetNoticeQuery({ noticeId });
  const [markNoticeRead] = api.useMarkNoticeReadMutation();
  const isUnread = query.currentData?.read === false;

  useEffect(() => {
    if (isUnread && !isOffline) {
      markNoticeRead({ noticeId });
    }
  }, [isUnread, isOffline, markNoticeRead, noticeId]);

  return (
    <ScrollScreen onRefresh={query.refetch}>
      <QueryContent query={query} cachedData={cachedNotice}>
        {notice => (
          <Card>
            <EditHeaderButton
              onPress={() => navigation.navigate('NoticeEditor', { notice })}
            />
            <TitleRow
              titleVariant="heading"
              title={selectLocalizedText(
                locale,
                notice.title,
                notice.englishTitle,
              )}
              subtitle={joinDetails([
                notice.pinned && t('notices.pinned'),
                formatDateTime(notice.publishedAt),
                notice.editedAt && t('common.edited'),
              ])}
            />
            <Typography selectable>
              {selectLocalizedText(locale, notice.body, notice.englishBody)}
            </Typography>
          </Card>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
