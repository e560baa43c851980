import { useAnnouncement } from '../hooks';
import { IconLabel } from './IconLabel';

export function ErrorText({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <IconLabel
      accessible
      role="alert"
      icon="alert-circle-outline"
      color="danger"
      text={message}
    />
  );
}
