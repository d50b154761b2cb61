import { FLAG_CODES, type Figures, type FlagCode } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import {
  BarList,
  Card,
  Column,
  DetailRow,
  Divider,
  Text,
} from '../../components';
import { useNumbers, useTerms } from '../../hooks';

interface FlagsCardProps {
  figures: Figures;
  onOpen: (flag: FlagCode) => void;
}

export function FlagsCard({ figures, onOpen }: FlagsCardProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const numbers = useNumbers();
  const { flagged, approximate } = figures.locationMismatch;
  const raised = FLAG_CODES.map(code => ({
    label: terms(`flag.${code}`),
    count: figures.byFlag[code] ?? 0,
    tone: 'amber' as const,
    onPress: () => onOpen(code),
  })).filter(({ count }) => count > 0);

  return (
    <Card title={t('reports.flags')}>
      {raised.length > 0 ? (
        <BarList slices={raised} />
      ) : (
        <Text variant="small" tone="muted">
          {t('reports.noFlags')}
        </Text>
      )}
      {flagged > 0 && (
        <>
          <Divider />
          <Column gap="sm">
            <DetailRow
              label={t('reports.exactPins')}
              value={numbers.count(flagged - approximate)}
            />
            <DetailRow
              label={t('reports.approximatePins')}
              value={numbers.count(approximate)}
            />
          </Column>
        </>
      )}
    </Card>
  );
}
