import { useTranslation } from 'react-i18next';
import { Banner, Column, ProgressBar, Text } from '../../components';
import { useFailureText, useNumbers } from '../../hooks';
import type { Lookups } from './useLookups';

interface TallyProps {
  of: 'lookup' | 'sending';
  done: number;
  total: number;
}

export function Tally({ of, done, total }: TallyProps) {
  const { t } = useTranslation();
  const { count } = useNumbers();
  const label = t(`intake.progress.${of}`, {
    done: count(done),
    total: count(total),
  });
  return (
    <Column gap="xs">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <ProgressBar label={label} value={done / total} />
    </Column>
  );
}

export function LookupStatus({
  done,
  total,
  failure,
  retry,
  regionLoaded,
}: Lookups) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  if (failure) {
    return (
      <Banner
        tone="red"
        title={t('intake.lookup.stopped')}
        message={failureText(failure)}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (done < total) return <Tally of="lookup" done={done} total={total} />;
  return (
    !regionLoaded && (
      <Banner tone="amber" message={t('intake.lookup.noRegion')} />
    )
  );
}
