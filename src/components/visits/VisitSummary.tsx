import {
  assessVisit,
  CONTACT_FIELDS,
  describeDistance,
  describeFlag,
  isShownToExecutives,
} from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { useDates, useTerms } from '../../hooks';
import { filesOf, type Visit } from '../../services';
import { Card } from '../cards';
import { FlagChip } from '../chips';
import { AnswersCard, EvidenceGrid } from '../evidence';
import { Column } from '../layout';
import { Text } from '../text';
import { heldFile } from './held-file';

interface VisitSummaryProps {
  visit: Visit;
}

const OUTCOME_FIELDS = ['outcome', 'reasonCode', 'remarks'] as const;
const FILE_KINDS = ['photo', 'document'] as const;

/** All that a visit on this phone holds, read-only. */
export function VisitSummary({ visit }: VisitSummaryProps) {
  const { t } = useTranslation();
  const { record } = visit;
  return (
    <Column gap="md">
      <AnswersCard
        title={t('visit.step.contact')}
        answers={record}
        fields={CONTACT_FIELDS}
      />
      <Card title={t('visit.step.location')}>
        <CapturedPosition visit={visit} />
      </Card>
      {FILE_KINDS.map(kind => {
        const files = filesOf(visit, kind);
        return (
          files.length > 0 && (
            <Card key={kind} title={t(`visit.step.${kind}s`)}>
              <EvidenceGrid files={files.map(heldFile)} columns={3} />
            </Card>
          )
        );
      })}
      <AnswersCard
        title={t('visit.step.outcome')}
        answers={record}
        fields={OUTCOME_FIELDS}
      />
    </Column>
  );
}

function CapturedPosition({ visit }: VisitSummaryProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const dates = useDates();
  const { capturedAt, failedCaptures } = visit.record;
  const { distanceM, flags } = assessVisit(visit.record, visit.case);

  if (capturedAt === null && failedCaptures === 0) {
    return (
      <Text variant="small" tone="muted">
        {t('visit.location.notCaptured')}
      </Text>
    );
  }
  return (
    <>
      {distanceM !== null && capturedAt !== null && (
        <Column>
          <Text variant="label">
            {t('visit.location.distance', {
              distance: describeDistance(distanceM, terms),
            })}
          </Text>
          <Text variant="small" tone="muted">
            {t('visit.location.capturedAt', {
              time: dates.dateTime(capturedAt),
            })}
          </Text>
        </Column>
      )}
      {flags
        .filter(flag => isShownToExecutives(flag.code))
        .map(flag => (
          <Column key={flag.code} gap="xs">
            <FlagChip code={flag.code} />
            <Text variant="small" tone="muted">
              {describeFlag(flag, terms)}
            </Text>
          </Column>
        ))}
    </>
  );
}
