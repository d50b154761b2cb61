import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useColumnName } from '../useColumnName';
import type { Reading } from '../useReading';

interface HiddenColumnsProps {
  reading: Reading;
}

const MOST_NAMED = 5;

/** Names the columns that the workbook hides, until they are put to use. */
export function HiddenColumns({ reading }: HiddenColumnsProps) {
  const { t } = useTranslation();
  const nameOf = useColumnName(reading.headings);
  const mapping = reading.settings.mapping ?? reading.mapping;
  const unused = reading.hiddenColumns.filter(at => mapping[at] === 'unused');
  const count = unused.length;
  const names = unused
    .slice(0, MOST_NAMED)
    .map(nameOf)
    .concat(count > MOST_NAMED ? '…' : [])
    .join(', ');
  return (
    count > 0 && (
      <Banner
        tone="amber"
        title={t('intake.sheet.hiddenColumns', { count, names })}
        message={t('intake.sheet.useHiddenColumn')}
      />
    )
  );
}
