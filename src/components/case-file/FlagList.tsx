import { describeFlag, type Point, type Verification } from '@doorproof/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useTerms } from '../../hooks';
import { Card } from '../cards';
import { FlagChip } from '../chips';
import { Banner } from '../feedback';
import { Column } from '../layout';
import { Text } from '../text';
import { FlagProof } from './FlagProof';

interface FlagListProps {
  visit: Verification;
  address: Point;
}

export function FlagList({ visit, address }: FlagListProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  // Only an accepted visit is compared with others, so only that can be called clean.
  const clean =
    visit.state === 'accepted' &&
    !visit.checksPending &&
    visit.flags.length === 0;

  return (
    <>
      {visit.checksPending && (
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
      {visit.flags.map((flag, index) => (
        <Card key={`${flag.code}-${index}`} bar="amber">
          <Column gap="xs">
            <FlagChip code={flag.code} />
            <Text variant="small">{describeFlag(flag, terms)}</Text>
          </Column>
          <FlagProof flag={flag} visit={visit} address={address} />
        </Card>
      ))}
    </>
  );
}
