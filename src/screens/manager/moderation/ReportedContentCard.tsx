import { useTranslation } from 'react-i18next';
import { api, type ReportedContent, type ReviewInput } from '../../../api';
import {
  Avatar,
  ButtonRow,
  Card,
  Row,
  StatusBadge,
  ThumbnailGrid,
  TitleRow,
  Typography,
  WriteButton,
} from '../../../components';
import { useFormatters, useToast, useWriteAction } from '../../../hooks';
import { joinDetails } from '../../../utils/text';

export function ReportedContentCard({
  content,
  isReviewed,
}: {
  content: ReportedContent;
  isReviewed: boolean;
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { showSuccess } = useToast();
  const [reviewContent, { isLoading }] = api.useReviewContentMutation();
  const { id: contentId, contentType, hidden } = content;

  async function submitDecision(decision: ReviewInput['decision']) {
    await reviewContent({
      reviewInput: { contentType, contentId, decision },
    }).unwrap();
    showSuccess(t(`moderation.decisions.${decision}`));
  }

  const restoreAction = useWriteAction(() => submitDecision('restore'));
  const hideAction = useWriteAction(() => submitDecision('hide'));

  return (
    <Card>
      <TitleRow
        leading={<Avatar name={content.authorName} />}
        titleVariant="rowTitle"
        title={content.authorName}
        subtitle={joinDetails([
          t(`feed.${contentType}.name`),
          formatDateTime(content.createdAt),
        ])}
        trailing={
          <StatusBadge
            tone={hidden ? 'danger' : 'brand'}
            label={t(hidden ? 'moderation.hidden' : 'moderation.visible')}
          />
        }
      />
      {content.text !== '' && (
        <Typography selectable>{content.text}</Typography>
      )}
      <ThumbnailGrid images={content.images} />
      <Row wrap gap={6}>
        {content.reasonCounts.map(({ reason, reportCount }) => (
          <StatusBadge
            key={reason}
            tone="warning"
            label={`${t(`moderation.reasons.${reason}`)} ${reportCount}`}
          />
        ))}
      </Row>
      <ButtonRow>
        <WriteButton
          variant="tinted"
          isCompact
          label={t(hidden ? 'moderation.restore' : 'moderation.keepVisible')}
          disabled={isLoading}
          action={restoreAction}
        />
        {!isReviewed && (
          <WriteButton
            variant="danger"
            isCompact
            label={t(hidden ? 'moderation.keepHidden' : 'moderation.hide')}
            disabled={isLoading}
            action={hideAction}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
