import Mail from 'lucide-react-native/icons/mail';

export const EMAIL_INPUT = {
  icon: Mail,
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
