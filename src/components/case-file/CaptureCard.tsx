import {
  describeDistance,
  describeDuration,
  describePoint,
  isAccurate,
  type Verification,
} from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { useDates, useTerms } from '../../hooks';
import { Card } from '../cards';
import { DetailRow } from '../rows';
import { Text } from '../text';
import { fixOf } from './attempts';

interface CaptureCardProps {
  visit: Verification;
  fixCarriedOver?: boolean;
}

/** Who made the visit, where and when. */
export function CaptureCard({ visit, fixCarriedOver }: CaptureCardProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const dates = useDates();
  const { attempt, capturedAt, startedAt, submittedAt } = visit;
  const fix = fixOf(visit);
  const metres = (value: number | null) =>
    value === null ? null : describeDistance(value, terms);

  return (
    <Card
      title={
        attempt !== null && attempt > 1
          ? t('review.visits.attempt', { number: attempt })
          : t('review.capture.title')
      }
    >
      <DetailRow label={t('review.capture.by')} value={visit.executiveName} />
      <DetailRow
        label={t('review.capture.distance')}
        value={metres(visit.distanceM) ?? t('review.capture.noFix')}
        tone={fix && !visit.locationMismatch ? 'text' : 'amber'}
      />
      <DetailRow
        label={t('review.capture.accuracy')}
        value={metres(visit.gpsAccuracyM)}
        tone={isAccurate(visit.gpsAccuracyM) ? 'text' : 'amber'}
      />
      <DetailRow
        label={t('review.capture.place')}
        value={visit.geocodedAddress}
      />
      <DetailRow
        label={t('field.coordinates')}
        value={fix && describePoint(fix)}
      />
      <DetailRow
        label={t('review.capture.at')}
        value={capturedAt && dates.dateTime(capturedAt)}
      />
      {fixCarriedOver && (
        <Text variant="caption" tone="muted">
          {t('review.capture.carried')}
        </Text>
      )}
      <DetailRow
        label={terms('action.start')}
        value={dates.dateTime(startedAt)}
      />
      {submittedAt !== null && (
        <>
          <DetailRow
            label={t(
              visit.submittedOffline
                ? 'review.capture.finishedOffline'
                : 'review.capture.finished',
            )}
            value={dates.dateTime(submittedAt)}
          />
          <DetailRow
            label={t('review.capture.took')}
            value={describeDuration(
              Date.parse(submittedAt) - Date.parse(startedAt),
              terms,
            )}
          />
        </>
      )}
    </Card>
  );
}
