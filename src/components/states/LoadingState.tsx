import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../hooks';
import { Text } from '../text';
import { StateFrame } from './StateFrame';

interface LoadingStateProps {
  message?: string;
}

export function LoadingState({ message }: LoadingStateProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <StateFrame>
      <ActivityIndicator
        size="large"
        color={colors.green}
        aria-label={t('common.loading')}
      />
      {message ? (
        <Text variant="small" tone="muted" centred>
          {message}
        </Text>
      ) : null}
    </StateFrame>
  );
}
