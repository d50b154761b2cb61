import { useAnnouncement } from '../../hooks';
import { Text } from '../text';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="small" tone="red">
      {message}
    </Text>
  ) : null;
}
