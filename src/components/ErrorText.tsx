import { useAnnouncement } from '../hooks';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

export function ErrorText({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row accessible role="alert" gap={6}>
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <Column fill>
        <Typography variant="label" color="danger">
          {message}
        </Typography>
      </Column>
    </Row>
  );
}
