import type { CaseFile, Verification } from '@doorproof/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDates } from '../../hooks';
import { SPACE } from '../../themes';
import { Touchable } from '../buttons';
import { Card } from '../cards';
import { Icon } from '../icons';
import { Column, Section } from '../layout';
import { Text } from '../text';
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
  const [open, setOpen] = useState(false);
  const { state, attempt, incomplete } = visit;

  return (
    <>
      <Card flush bar={BARS[state]}>
        <Touchable
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.summary}
        >
          <Column grow>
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
          </Column>
          <Icon icon={open ? ChevronUp : ChevronDown} tone="muted" />
        </Touchable>
      </Card>
      {open && <VisitEvidence file={file} visit={visit} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    outlineOffset: -2,
  },
});
