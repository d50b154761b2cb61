import {
  describeDistance,
  isLocationSettled,
  LIMITS,
  pinOf,
  SECOND_MS,
} from '@doorproof/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Column, ProgressBar, Text } from '../../../components';
import { CaptureMap, LocationBlocked } from '../../../components/visits';
import { useTerms } from '../../../hooks';
import {
  selectCaptureProgress,
  selectLocationBlocker,
  useAppSelector,
  useField,
  type CaptureProgress,
} from '../../../redux';
import { SPACE } from '../../../themes';
import { CaptureResult } from './CaptureResult';
import type { StepProps } from './step-props';

export function LocationStep({ draft }: StepProps) {
  const { position, capture } = useField();
  const blocker = useAppSelector(selectLocationBlocker);
  const progress = useAppSelector(selectCaptureProgress);
  const settled = isLocationSettled(draft.record);

  useEffect(() => void position.askPermission(), [position]);
  useEffect(() => {
    if (!settled) {
      capture.begin(draft.id);
    }
  }, [capture, draft.id, settled]);

  return (
    <>
      <Column grow>
        <CaptureMap address={pinOf(draft.case)} capture={draft.record} />
      </Column>
      <ScrollView style={styles.dock} contentContainerStyle={styles.panel}>
        {blocker ? (
          <LocationBlocked blocker={blocker} />
        ) : (
          progress && <Searching {...progress} />
        )}
        {settled && !progress && <CaptureResult draft={draft} />}
      </ScrollView>
    </>
  );
}

function Searching({ attempt, secondsLeft, accuracyM }: CaptureProgress) {
  const { t } = useTranslation();
  const terms = useTerms();
  const { captures, captureMs, accuracyM: limitM } = LIMITS.gps;
  const standing = { attempt, tries: captures, seconds: secondsLeft };
  return (
    <>
      <Text variant="strong">
        {accuracyM === null
          ? t('visit.location.progressNoFix', standing)
          : t('visit.location.progress', {
              ...standing,
              accuracy: describeDistance(accuracyM, terms),
            })}
      </Text>
      <ProgressBar
        label={t('visit.location.searching')}
        tone="amber"
        value={(attempt - (secondsLeft * SECOND_MS) / captureMs) / captures}
      />
      <Text variant="small" tone="muted">
        {t('visit.location.advice', { limit: describeDistance(limitM, terms) })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  dock: { flexGrow: 0, maxHeight: '70%' },
  panel: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
});
