import { awaitsVisit, type Case } from '@doorproof/domain';
import Building from 'lucide-react-native/icons/building-2';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDates, useTerms } from '../../hooks';
import { SIZE, SPACE, STATUS_TONES } from '../../themes';
import { StatusChip } from '../chips';
import { Icon } from '../icons';
import { Column, Divider, Row } from '../layout';
import { Text } from '../text';
import { Card } from './Card';

interface CaseCardProps {
  item: Pick<
    Case,
    | 'reference'
    | 'customerName'
    | 'visitType'
    | 'address'
    | 'dueDate'
    | 'status'
  >;
  /** One more line, such as the assignee or the distance. */
  note?: string;
  selected?: boolean;
  onPress: () => unknown;
  /** More chips, after the status. */
  children?: ReactNode;
}

export function CaseCard({
  item,
  note,
  selected,
  onPress,
  children,
}: CaseCardProps) {
  const terms = useTerms();
  const dates = useDates();
  const { status } = item;
  const overdue = awaitsVisit(status) && item.dueDate < dates.today;

  return (
    <Card
      bar={STATUS_TONES[status]}
      selected={selected}
      onPress={onPress}
      style={styles.card}
    >
      <Column align="center" style={styles.date}>
        <Text variant="subtitle" tone={overdue ? 'red' : 'text'}>
          {dates.day(item.dueDate)}
        </Text>
        <Text variant="caption" tone="muted">
          {dates.month(item.dueDate)}
        </Text>
      </Column>
      <Divider upright />
      <Column grow gap="xs">
        <Text variant="strong" numberOfLines={2}>
          {item.customerName}
        </Text>
        <Row gap="xs">
          <Icon
            icon={item.visitType === 'office' ? Building : House}
            tone="muted"
            size={SIZE.smallIcon}
          />
          <Text variant="caption" tone="muted">
            {terms(`visitType.${item.visitType}`)} · {item.reference}
          </Text>
        </Row>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {item.address}
        </Text>
        {note ? <Text variant="small">{note}</Text> : null}
        <Row wrap style={styles.chips}>
          <StatusChip status={status} />
          {children}
          {awaitsVisit(status) && (
            <Text variant="caption" tone={overdue ? 'red' : 'muted'}>
              {dates.due(item.dueDate)}
            </Text>
          )}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: SPACE.md },
  date: { minWidth: 36, justifyContent: 'center' },
  chips: { marginTop: SPACE.xs },
});
