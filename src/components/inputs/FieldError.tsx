import { useAnnouncement } from '../../hooks';
import { Text } from '../text';

interface FieldErrorProps {
  id?: string;
  message: string | undefined;
}

export function FieldError({ id, message }: FieldErrorProps) {
  useAnnouncement(message);
  return message ? (
    <Text id={id} role="alert" variant="small" tone="red">
      {message}
    </Text>
  ) : null;
}
