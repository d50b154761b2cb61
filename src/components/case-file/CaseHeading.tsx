import type { Case } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { useTerms } from '../../hooks';
import { STATUS_TONES } from '../../themes';
import { Card } from '../cards';
import { CaseMarks } from '../case-lists';
import { StatusChip } from '../chips';
import { Column, Row } from '../layout';
import { Text } from '../text';

interface CaseHeadingProps {
  item: Case;
}

export function CaseHeading({ item }: CaseHeadingProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const facts = [
    terms(`visitType.${item.visitType}`),
    item.reference,
    item.client,
  ];

  return (
    <Column gap="sm">
      <Row wrap>
        <StatusChip status={item.status} />
        <CaseMarks item={item} brief />
        <Text selectable variant="caption" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <Text selectable variant="small">
        {item.address}
      </Text>
      {item.reviewNote !== null && (
        <Card quiet bar={STATUS_TONES[item.status]}>
          <Column>
            <Text variant="caption" tone="muted">
              {t('review.case.note')}
            </Text>
            <Text selectable variant="small">
              {item.reviewNote}
            </Text>
          </Column>
        </Card>
      )}
    </Column>
  );
}
