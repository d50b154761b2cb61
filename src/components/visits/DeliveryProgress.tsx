import { describeDuration, MB, SECOND_MS } from '@doorproof/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText, useOnline, usePlatform, useTerms } from '../../hooks';
import type { OutboxItem } from '../../redux';
import type { Visit } from '../../services';
import { ProgressBar } from '../feedback';
import { Column, Row } from '../layout';
import { Text } from '../text';

interface DeliveryProgressProps {
  item: OutboxItem;
}

const KB = 1024;

export function DeliveryProgress({ item }: DeliveryProgressProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { visit, sentBytes, totalBytes } = item;
  const sending = item.state === 'sending';
  const waiting = online ? 'sync.queued' : 'sync.noSignal';

  const size = (bytes: number) =>
    totalBytes < MB
      ? t('sync.kilobytes', { value: Math.ceil(bytes / KB) })
      : t('sync.megabytes', { value: (bytes / MB).toFixed(1) });

  return (
    <Column gap="sm">
      {totalBytes > 0 && (
        <Row>
          <Column grow>
            <ProgressBar
              label={t('sync.progress', { name: visit.case.customerName })}
              value={sentBytes / totalBytes}
              tone={sending ? 'green' : 'amber'}
            />
          </Column>
          <Text variant="caption" tone="muted">
            {t('sync.bytes', {
              sent: size(sentBytes),
              total: size(totalBytes),
            })}
          </Text>
        </Row>
      )}
      {visit.retry && online && !sending ? (
        <NextTry {...visit.retry} />
      ) : (
        <Text variant="label" tone={sending ? 'green' : 'amber'}>
          {t(sending ? 'sync.sending' : waiting)}
        </Text>
      )}
    </Column>
  );
}

function useTickingNow(): number {
  const { clock } = usePlatform();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    let stop = clock.after(SECOND_MS, function tick() {
      setNow(clock.now());
      stop = clock.after(SECOND_MS, tick);
    });
    return () => stop();
  }, [clock]);
  return now;
}

function NextTry({ at, because }: NonNullable<Visit['retry']>) {
  const { t } = useTranslation();
  const terms = useTerms();
  const failureText = useFailureText();
  const now = useTickingNow();

  const wait = describeDuration(Math.max(0, at - now), terms);
  return (
    <Column>
      <Text variant="label" tone="amber">
        {t('sync.nextTry', { wait })}
      </Text>
      <Text variant="small" tone="muted">
        {failureText(because)}
      </Text>
    </Column>
  );
}
