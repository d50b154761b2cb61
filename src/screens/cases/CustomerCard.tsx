import { isApproximate, type Case } from '@doorproof/domain';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, DetailRow, Divider, Row, Text } from '../../components';
import { useDates, usePlatform, useTerms, useToast } from '../../hooks';

interface CustomerCardProps {
  item: Case;
  /** Chips, under the name. */
  children: ReactNode;
}

export function CustomerCard({ item, children }: CustomerCardProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const dates = useDates();
  const toast = useToast();
  const { handover } = usePlatform();
  const approximate = isApproximate(item.pinPrecision);

  const call = () =>
    handover
      .call(item.customerPhone.replace(/[^+\d]/g, ''))
      .catch(() => toast(t('cases.detail.noDialler'), 'failed'));

  const showDirections = () =>
    handover
      .directions(
        approximate ? item.address : `${item.addrLat},${item.addrLon}`,
      )
      .catch(() => toast(t('cases.detail.noMaps'), 'failed'));

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="subtitle">
        {item.customerName}
      </Text>
      {children}
      <Text selectable>{item.address}</Text>
      {approximate && (
        <Text variant="small" tone="amber">
          {t('cases.detail.approximatePin')}
        </Text>
      )}
      <Row wrap>
        <Button
          compact
          grow
          kind="outline"
          icon={Phone}
          label={t('cases.detail.call')}
          onPress={call}
        />
        <Button
          compact
          grow
          kind="outline"
          icon={Navigation}
          label={t('cases.detail.directions')}
          onPress={showDirections}
        />
      </Row>
      <Divider />
      <DetailRow
        label={t('field.visitType')}
        value={terms(`visitType.${item.visitType}`)}
      />
      <DetailRow label={t('field.dueDate')} value={dates.date(item.dueDate)} />
      <DetailRow label={t('field.customerPhone')} value={item.customerPhone} />
      <DetailRow label={t('field.client')} value={item.client} />
      <DetailRow
        label={t('field.clientReference')}
        value={item.clientReference}
      />
    </Card>
  );
}
