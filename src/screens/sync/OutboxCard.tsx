import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconButton, Row, Text } from '../../components';
import { Delivery } from '../../components/visits';
import type { OutboxItem } from '../../redux';

interface OutboxCardProps {
  item: OutboxItem;
}

export const OutboxCard = memo(function Outgoing({ item }: OutboxCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: caseId, customerName, reference } = item.visit.case;
  const { attachments, incomplete } = item.visit.record;
  const kind = incomplete ? 'unfinished' : item.kind;

  return (
    <Card bar={item.refused || item.state === 'failed' ? 'red' : 'amber'}>
      <Row>
        <Column grow>
          <Text variant="strong">{customerName}</Text>
          <Text variant="caption" tone="muted">
            {reference} · {t(`sync.${kind}`, { count: attachments.length })}
          </Text>
        </Column>
        <IconButton
          icon={ChevronRight}
          tone="muted"
          label={t('sync.open', { name: customerName })}
          onPress={() => navigation.navigate('CaseDetail', { caseId })}
        />
      </Row>
      <Delivery item={item} />
    </Card>
  );
});
