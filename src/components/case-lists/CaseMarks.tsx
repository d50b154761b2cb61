import type { Case } from '@doorproof/domain';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { Chip, FlagChip, OutcomeChip } from '../chips';

interface CaseMarksProps {
  item: Case;
  /** Counts the flags, where there is no room to name them. */
  brief?: boolean;
}

/** Chips for what the latest attempt found. They go in a wrapping row. */
export function CaseMarks({ item, brief }: CaseMarksProps) {
  const { t } = useTranslation();
  const count = item.flagCodes.length;
  return (
    <>
      {item.outcome && <OutcomeChip outcome={item.outcome} />}
      {brief && count > 0 ? (
        <Chip
          icon={Flag}
          tone="amber"
          label={t('review.flags.count', { count })}
        />
      ) : (
        item.flagCodes.map(code => <FlagChip key={code} code={code} />)
      )}
      {item.checksPending && (
        <Chip icon={Hourglass} tone="blue" label={t('review.flags.pending')} />
      )}
    </>
  );
}
