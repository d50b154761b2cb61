import { useTranslation } from 'react-i18next';
import { Card, ChoiceChips } from '../../../components';
import type { Reading } from '../useReading';

interface DateQuestionProps {
  reading: Reading;
}

const ORDERS = ['dmy', 'mdy'] as const;

/** Asked only when the sheet's own dates don't settle it. */
export function DateQuestion({
  reading: { rows, settings, change },
}: DateQuestionProps) {
  const { t } = useTranslation();
  const doubt = rows
    .flatMap(row => row.problems)
    .find(({ code }) => code === 'date_ambiguous');
  if (!doubt && !settings.dateOrder) return null;
  return (
    <Card bar={settings.dateOrder ? undefined : 'amber'}>
      <ChoiceChips
        label={t('intake.dates.question')}
        hint={doubt && t('intake.dates.example', { text: doubt.values?.text })}
        options={ORDERS.map(value => ({
          value,
          label: t(`intake.dates.${value}`),
        }))}
        value={settings.dateOrder}
        onChange={dateOrder => change({ dateOrder })}
      />
    </Card>
  );
}
