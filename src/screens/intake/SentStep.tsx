import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components';
import { isWaiting } from './entries';
import type { StepProps } from './StepFrame';

export function SentStep({ intake: { entries }, onBack, onNext }: StepProps) {
  const { t } = useTranslation();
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
      {waiting > 0 && (
        <Button label={t('intake.sent.resume')} onPress={onBack} />
      )}
      <Button
        kind="outline"
        label={t('intake.sent.another')}
        onPress={onNext}
      />
    </EmptyState>
  );
}
