import { Banner } from '../feedback';

interface FormFailureProps {
  message: string | undefined;
}

/** Why a save failed, when no single field is at fault. */
export function FormFailure({ message }: FormFailureProps) {
  return message ? <Banner tone="red" message={message} /> : null;
}
