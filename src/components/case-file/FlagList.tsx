import { describeFlag, type Point, type Verification } from '@doorproof/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useTerms, useWide } from '../../hooks';
import { Card } from '../cards';
import { Banner } from '../feedback';
import { Text } from '../text';
import { proofOf, type ProofProps } from './FlagProof';
import { Fold } from './Fold';

interface FlagListProps {
  visit: Verification;
  address: Point;
}

export function FlagList({ visit, address }: FlagListProps) {
  const { t } = useTranslation();
  const { state, flags, checksPending } = visit;
  // Only an accepted visit is compared with others, so only that can be called clean.
  const clean = state === 'accepted' && !checksPending && flags.length === 0;

  return (
    <>
      {checksPending && (
        <Banner
          icon={Hourglass}
          title={t('review.flags.pending')}
          message={t('review.flags.pendingWhy')}
        />
      )}
      {clean && (
        <Banner
          tone="green"
          icon={ShieldCheck}
          message={t('review.flags.none')}
        />
      )}
      {flags.length > 0 && (
        <Card bar="amber">
          {flags.map((flag, index) => (
            <RaisedFlag
              key={`${flag.code}-${index}`}
              flag={flag}
              visit={visit}
              address={address}
            />
          ))}
        </Card>
      )}
    </>
  );
}

function RaisedFlag(scene: ProofProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const wide = useWide();
  const proof = proofOf(scene);
  const sentence = (
    <Text variant="small">
      <Text variant="label" tone="amber">
        {terms(`flag.${scene.flag.code}`)}
      </Text>
      {' · '}
      <Text variant="small">{describeFlag(scene.flag, terms)}</Text>
    </Text>
  );

  return proof ? (
    <Fold
      summary={sentence}
      holds={t('review.proof.title')}
      // At the desk, several proofs would push the answers out of view.
      startsOpen={!wide || scene.visit.flags.length === 1}
    >
      {proof}
    </Fold>
  ) : (
    sentence
  );
}
