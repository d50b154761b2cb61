import { pinOf, type Case, type CaseStatus } from '@doorproof/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Column } from '../../components';
import { PinMap } from '../../components/maps';
import { useTerms } from '../../hooks';
import { SPACE, STATUS_TONES } from '../../themes';
import { StatusLegend } from './StatusLegend';
import { useOwnPosition } from './useOwnPosition';

interface OpenCasesMapProps {
  cases: Case[];
  note?: string;
  onOpen: (caseId: string) => void;
}

export function OpenCasesMap({ cases, note, onOpen }: OpenCasesMapProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const position = useOwnPosition();
  const [chosen, setChosen] = useState<CaseStatus | null>(null);
  // The last case of the chosen status may since have moved on.
  const only = cases.some(item => item.status === chosen) ? chosen : null;
  const pins = useMemo(
    () =>
      cases
        .filter(item => only === null || item.status === only)
        .map(item => ({
          id: item.id,
          ...pinOf(item),
          label: `${item.customerName}, ${terms(`status.${item.status}`)}`,
          tone: STATUS_TONES[item.status],
        })),
    [cases, only, terms],
  );

  return (
    <>
      <StatusLegend cases={cases} only={only} onChange={setChosen} />
      <Column gap="sm" style={styles.notes}>
        {cases.length === 0 && <Banner message={t('map.cases.empty')} />}
        {note ? <Banner tone="amber" message={note} /> : null}
        {position?.obstacle === 'locating' && (
          <Banner message={t('map.cases.locating')} />
        )}
        {position?.obstacle === 'blocked' && (
          <Banner
            tone="amber"
            message={t('map.cases.blocked')}
            action={{
              label: t('common.openSettings'),
              onPress: position.openSettings,
            }}
          />
        )}
      </Column>
      <PinMap
        label={t('map.cases.label')}
        pins={pins}
        fitKey={only ?? 'all'}
        position={position?.fix}
        onPinPress={onOpen}
        onPositionWanted={position?.ask}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});
