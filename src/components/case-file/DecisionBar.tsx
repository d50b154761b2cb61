import type { Decision } from '@doorproof/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeys, useOutcomeToast, useTerms, useWide } from '../../hooks';
import { selectUser, useAppSelector } from '../../redux';
import { Button } from '../buttons';
import { Banner } from '../feedback';
import { ActionRow } from './ActionRow';
import { DecisionDialog } from './DecisionDialog';
import { useDecision, type Review } from './useDecision';
import { useGlance } from './useGlance';

export function DecisionBar(review: Review) {
  const terms = useTerms();
  const user = useAppSelector(selectUser);
  return review.visit.executiveId === user?.id ? (
    <Banner message={terms('error.self_review')} />
  ) : (
    <Decisions {...review} />
  );
}

const CHOICES = [
  { decision: 'reject', shortcut: 'x', kind: 'danger' },
  { decision: 'refer_back', shortcut: 'b', kind: 'outline' },
  { decision: 'approve', shortcut: 'a', kind: 'primary' },
] as const;

function Decisions(review: Review) {
  const { t } = useTranslation();
  const tell = useOutcomeToast();
  const wide = useWide();
  const glance = useGlance(wide);
  const { decide, sent } = useDecision(review);
  const [asking, setAsking] = useState<Decision>();
  const { flags, checksPending } = review.visit;
  // A thumb can slip, and a flag deserves a note. Otherwise one press approves.
  const approvesAtOnce = wide && flags.length === 0 && !checksPending;

  async function choose(decision: Decision) {
    if (!glance.seen) {
      glance.restart();
    } else if (decision === 'approve' && approvesAtOnce) {
      tell(await decide({ decision }));
    } else {
      setAsking(decision);
    }
  }

  useKeys(
    Object.fromEntries(
      CHOICES.map(({ shortcut, decision }) => [
        shortcut,
        () => sent || choose(decision),
      ]),
    ),
  );

  return (
    <ActionRow>
      {CHOICES.map(({ decision, ...button }) => (
        <Button
          key={decision}
          {...button}
          compact
          grow={!wide}
          label={t(`review.decision.${decision}.label`)}
          disabled={!glance.seen || sent}
          onPress={() => choose(decision)}
        />
      ))}
      {asking && (
        <DecisionDialog
          {...review}
          decision={asking}
          decide={decide}
          onClose={() => setAsking(undefined)}
        />
      )}
    </ActionRow>
  );
}
