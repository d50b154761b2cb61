import type { CaseFile, Verification } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../hooks';
import { Card } from '../cards';
import { Section } from '../layout';
import { Text } from '../text';
import { Fold } from './Fold';
import { VisitEvidence } from './VisitEvidence';

interface OtherVisitsProps {
  file: CaseFile;
}

/** Earlier attempts, and the records that were refused, replaced or are still arriving. */
export function OtherVisits({ file }: OtherVisitsProps) {
  const { t } = useTranslation();
  const visits = file.verifications
    .filter(({ id }) => id !== file.case.latestVerificationId)
    .reverse();

  return visits.length === 0 ? null : (
    <Section title={t('review.visits.title')}>
      {visits.map(visit => (
        <FoldedVisit key={visit.id} file={file} visit={visit} />
      ))}
    </Section>
  );
}

const BARS = {
  accepted: 'violet',
  receiving: 'amber',
  refused: 'red',
  superseded: 'muted',
} as const;

function FoldedVisit({
  file,
  visit,
}: OtherVisitsProps & { visit: Verification }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { state, attempt, incomplete } = visit;
  const summary = (
    <>
      <Text variant="label">
        {state === 'accepted'
          ? t('review.visits.attempt', { number: attempt })
          : t(`review.visits.${incomplete ? 'incomplete' : state}`)}
      </Text>
      <Text variant="caption" tone="muted">
        {visit.executiveName} · {dates.dateTime(visit.receivedAt)}
      </Text>
      {state !== 'accepted' && (
        <Text variant="small" tone="muted">
          {t(`review.visits.why.${state}`)}
        </Text>
      )}
    </>
  );

  return (
    <Card quiet bar={BARS[state]}>
      <Fold summary={summary}>
        <VisitEvidence file={file} visit={visit} />
      </Fold>
    </Card>
  );
}
