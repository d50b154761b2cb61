import {
  pinOf,
  pointOf,
  type Flag,
  type FlagCode,
  type Point,
  type Verification,
} from '@doorproof/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDates, useTerms } from '../../hooks';
import { LinkButton } from '../buttons';
import { EvidenceGrid, uploadedFile } from '../evidence';
import { DetailRow } from '../rows';
import { fixOf } from './attempts';
import { MapPanel } from './MapPanel';

export interface ProofProps<Code extends FlagCode = FlagCode> {
  flag: Extract<Flag, { code: Code }>;
  visit: Verification;
  address: Point;
}

/** What lets the reviewer judge a flag by eye. For most, the sentence holds it all. */
export function proofOf({ flag, ...scene }: ProofProps) {
  switch (flag.code) {
    case 'reused_photo':
      return <BothPhotos flag={flag} {...scene} />;
    case 'photo_elsewhere':
      return <StrayPhoto flag={flag} {...scene} />;
    case 'impossible_travel':
    case 'same_spot':
      return <BothVisits flag={flag} {...scene} />;
    case 'case_changed':
      return <CaseAsSeen flag={flag} {...scene} />;
    default:
      return null;
  }
}

function BothPhotos({
  flag: { attachmentId, other },
  visit,
}: ProofProps<'reused_photo'>) {
  const { t } = useTranslation();
  const photo = visit.attachments.find(({ id }) => id === attachmentId);
  if (!photo || !other) {
    return null;
  }
  const { remoteHandle, reference } = other;
  return (
    <>
      <EvidenceGrid
        files={[
          { ...uploadedFile(photo), caption: t('review.proof.thisVisit') },
          {
            id: remoteHandle,
            kind: 'photo',
            mime: photo.mime,
            caption: t('review.proof.otherCase', { reference }),
            source: { remoteHandle },
          },
        ]}
      />
      <OtherCaseLink {...other} />
    </>
  );
}

function StrayPhoto({ flag, visit, address }: ProofProps<'photo_elsewhere'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const photo = visit.attachments.find(({ id }) => id === flag.attachmentId);
  if (!photo) {
    return null;
  }
  const takenAt = pointOf(photo.lat, photo.lon);
  return (
    <>
      <EvidenceGrid
        files={[
          { ...uploadedFile(photo), caption: dates.dateTime(photo.takenAt) },
        ]}
      />
      {takenAt && flag.distanceM !== null && (
        <MapPanel
          address={address}
          fix={fixOf(visit)}
          other={{ ...takenAt, label: t('review.proof.photoPlace') }}
        />
      )}
    </>
  );
}

function BothVisits({
  flag: { other },
  visit,
  address,
}: ProofProps<'impossible_travel' | 'same_spot'>) {
  if (!other) {
    return null;
  }
  const { lat, lon, reference } = other;
  return (
    <>
      <MapPanel
        address={address}
        fix={fixOf(visit)}
        other={{ lat, lon, label: reference }}
      />
      <OtherCaseLink {...other} />
    </>
  );
}

function CaseAsSeen({
  flag: { fields },
  visit,
  address,
}: ProofProps<'case_changed'>) {
  const { t } = useTranslation();
  const terms = useTerms();
  const seen = visit.caseSeen;
  if (!seen) {
    return null;
  }
  return (
    <>
      {fields.includes('customerName') && (
        <DetailRow
          label={t('review.proof.nameSeen')}
          value={seen.customerName}
        />
      )}
      {fields.includes('visitType') && (
        <DetailRow
          label={t('review.proof.typeSeen')}
          value={terms(`visitType.${seen.visitType}`)}
        />
      )}
      {fields.includes('address') && (
        <DetailRow label={t('review.proof.addressSeen')} value={seen.address} />
      )}
      {(fields.includes('addrLat') || fields.includes('addrLon')) && (
        <MapPanel
          address={address}
          fix={fixOf(visit)}
          other={{ ...pinOf(seen), label: t('review.proof.pinSeen') }}
        />
      )}
    </>
  );
}

function OtherCaseLink({
  caseId,
  reference,
}: {
  caseId: string;
  reference: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkButton
      label={t('review.proof.open', { reference })}
      onPress={() =>
        navigation.dispatch(StackActions.push('CaseFile', { caseId }))
      }
    />
  );
}
