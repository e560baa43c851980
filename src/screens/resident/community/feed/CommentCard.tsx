import { StyleSheet } from 'react-native';
import { api, type PostComment } from '../../../../api';
import { Card, Typography } from '../../../../components';
import { useFormatters } from '../../../../hooks';
import { AuthorRow } from './AuthorRow';
import { ContentMenu } from './ContentMenu';

export function CommentCard({ comment }: { comment: PostComment }) {
  const { formatDateTime } = useFormatters();
  const [deleteComment] = api.useDeleteCommentMutation();
  return (
    <Card style={styles.card}>
      <AuthorRow
        author={comment.author}
        detail={formatDateTime(comment.createdAt)}
        menu={
          <ContentMenu
            contentType="comment"
            content={comment}
            onDelete={() => deleteComment({ commentId: comment.id }).unwrap()}
          />
        }
      />
      <Typography selectable>{comment.text}</Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 10 },
});
