import {
  assessVisit,
  describeDistance,
  describePoint,
  isAccurate,
  isApproximate,
  pointOf,
  type Point,
} from '@doorproof/domain';
import Crosshair from 'lucide-react-native/icons/crosshair';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  Column,
  FlagChip,
  IconButton,
  Row,
  Text,
} from '../../../components';
import { useAnnouncement, useDates, useOnline, useTerms } from '../../../hooks';
import { useField } from '../../../redux';
import { usePlaceNameQuery } from '../../../redux/queries/place-name-query';
import type { StepProps } from './step-props';

export function CaptureResult({ draft }: Pick<StepProps, 'draft'>) {
  const { t } = useTranslation();
  const terms = useTerms();
  const dates = useDates();
  const { capture } = useField();
  const { gpsLat, gpsLon, gpsAccuracyM, capturedAt, startedAt } = draft.record;
  const { distanceM, locationMismatch } = assessVisit(draft.record, draft.case);
  const point = pointOf(gpsLat, gpsLon);
  const accurate = isAccurate(gpsAccuracyM);
  const headline =
    distanceM === null
      ? t('visit.location.noFix')
      : t('visit.location.distance', {
          distance: describeDistance(distanceM, terms),
        });
  useAnnouncement(headline);

  return (
    <>
      <Row>
        <Column grow>
          <Text variant="strong">{headline}</Text>
          {point && <PlaceName {...point} />}
        </Column>
        <IconButton
          raised
          icon={RotateCw}
          label={t('visit.location.again')}
          onPress={() => capture.begin(draft.id)}
        />
      </Row>
      <Row wrap>
        {gpsAccuracyM !== null && (
          <Chip
            icon={Crosshair}
            tone={accurate ? 'green' : 'amber'}
            label={t('visit.location.accuracy', {
              accuracy: describeDistance(gpsAccuracyM, terms),
            })}
          />
        )}
        {!accurate && <FlagChip code="low_accuracy" />}
        {locationMismatch && <FlagChip code="location_mismatch" />}
      </Row>
      {capturedAt !== null && capturedAt < startedAt && (
        <Text variant="small">
          {t('visit.location.carriedOver', {
            time: dates.dateTime(capturedAt),
          })}
        </Text>
      )}
      {!accurate && (
        <Text variant="small">{t('visit.location.mayProceed')}</Text>
      )}
      {locationMismatch && (
        <Text variant="small">
          {t(
            isApproximate(draft.case.pinPrecision)
              ? 'visit.location.farFromRoughPin'
              : 'visit.location.far',
          )}
        </Text>
      )}
    </>
  );
}

function PlaceName(point: Point) {
  const { t } = useTranslation();
  const online = useOnline();
  const { currentData, isError } = usePlaceNameQuery(
    { query: point },
    { skip: !online },
  );
  return (
    <Text variant="small" tone="muted">
      {online && !isError
        ? (currentData?.address ?? describePoint(point))
        : t('visit.location.addressLater')}
    </Text>
  );
}
