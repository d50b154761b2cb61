import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components';
import { isWaiting } from './entries';
import type { StepProps } from './StepFrame';

export function SentStep({ intake: { entries }, onBack, onNext }: StepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sent = entries.filter(entry => entry.standing === 'sent').length;
  const waiting = entries.filter(isWaiting).length;
  return (
    <EmptyState
      icon={Send}
      tone="green"
      title={t('intake.sent.title', { count: sent })}
      message={
        waiting > 0
          ? t('intake.sent.waiting', { count: waiting })
          : t('intake.sent.all')
      }
    >
      {waiting > 0 ? (
        <Button label={t('intake.sent.resume')} onPress={onBack} />
      ) : (
        <Button
          label={t('intake.sent.see')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })
          }
        />
      )}
      <Button
        kind="outline"
        label={t('intake.sent.another')}
        onPress={onNext}
      />
    </EmptyState>
  );
}
