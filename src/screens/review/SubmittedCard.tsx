import type { Case } from '@doorproof/domain';
import { Card, Column, Row, Text } from '../../components';
import { CaseMarks } from '../../components/case-lists';
import { useDates, useTerms } from '../../hooks';
import type { Tone } from '../../themes';

interface SubmittedCardProps {
  item: Case;
  selected?: boolean;
  onPress: () => unknown;
}

function toneOf({ flagCodes, checksPending }: Case): Tone {
  if (flagCodes.length > 0) {
    return 'amber';
  }
  return checksPending ? 'blue' : 'green';
}

export function SubmittedCard({ item, selected, onPress }: SubmittedCardProps) {
  const terms = useTerms();
  const dates = useDates();
  return (
    <Card bar={toneOf(item)} selected={selected} onPress={onPress}>
      <Column>
        <Text variant="strong" numberOfLines={2}>
          {item.customerName}
        </Text>
        <Text variant="caption" tone="muted">
          {terms(`visitType.${item.visitType}`)} · {item.reference}
        </Text>
        <Text variant="caption" tone="muted">
          {item.assigneeName} · {dates.ago(item.statusChangedAt)}
        </Text>
      </Column>
      <Row wrap gap="xs">
        <CaseMarks item={item} />
      </Row>
    </Card>
  );
}
