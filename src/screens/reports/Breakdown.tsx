import { CASE_STATUSES, OUTCOMES, type Figures } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import {
  BarList,
  Card,
  Column,
  Donut,
  Row,
  SummaryCard,
} from '../../components';
import { useNumbers, useTerms } from '../../hooks';
import { OUTCOME_TONES, STATUS_TONES, WIDTH } from '../../themes';
import type { CaseFilters } from '../../types/routes';
import { FlagsCard } from './FlagsCard';
import { useRates } from './useRates';

interface BreakdownProps {
  figures: Figures;
  onOpen: (filters: CaseFilters) => void;
}

export function Breakdown({ figures, onOpen }: BreakdownProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const numbers = useNumbers();
  const rates = useRates()(figures);
  const { total, byStatus, byOutcome, locationMismatch } = figures;

  const statuses = CASE_STATUSES.map(status => ({
    label: terms(`status.${status}`),
    count: byStatus[status],
    tone: STATUS_TONES[status],
    onPress: () => onOpen({ status }),
  }));
  const outcomes = OUTCOMES.map(outcome => ({
    label: terms(`outcome.${outcome}`),
    count: byOutcome[outcome],
    tone: OUTCOME_TONES[outcome],
    onPress: () => onOpen({ outcome }),
  }));

  return (
    <>
      <Row wrap gap="lg" align="stretch">
        <Column basis={WIDTH.dialog}>
          <SummaryCard
            figures={[
              {
                label: t('reports.cases'),
                value: numbers.count(total),
                onPress: () => onOpen({}),
              },
              { label: t('reports.onTime'), value: rates.onTime },
            ]}
          />
        </Column>
        <Column basis={WIDTH.dialog}>
          <SummaryCard
            figures={[
              { label: t('reports.turnaround'), value: rates.turnaround },
              {
                label: t('reports.mismatch'),
                value: rates.mismatch,
                tone: locationMismatch.flagged > 0 ? 'amber' : 'green',
                onPress: () => onOpen({ flag: 'location_mismatch' }),
              },
            ]}
          />
        </Column>
      </Row>
      <Row wrap gap="lg" align="flex-start">
        <Column basis={WIDTH.dialog}>
          <Card title={t('reports.byStatus')}>
            <BarList slices={statuses} />
          </Card>
        </Column>
        <Column basis={WIDTH.dialog} gap="lg">
          <Card title={t('reports.byOutcome')}>
            <Donut
              slices={outcomes}
              caption={t('reports.visits', { count: locationMismatch.total })}
            />
          </Card>
          <FlagsCard figures={figures} onOpen={flag => onOpen({ flag })} />
        </Column>
      </Row>
    </>
  );
}
