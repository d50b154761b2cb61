import { LIMITS, VISIT_TYPES } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChoiceChips, DateField, Row } from '../../../components';
import { ClientInput } from '../../../components/clients';
import { useDates, useTerms } from '../../../hooks';
import type { Reading } from '../useReading';

interface SheetDefaultsProps {
  reading: Reading;
}

const USUAL_DAYS = [0, 1, 2];

export function SheetDefaults({ reading }: SheetDefaultsProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const dates = useDates();
  const { settings, mapping, usualClient, change } = reading;

  return (
    <Card title={t('intake.defaults.title')}>
      <ClientInput
        maxLength={LIMITS.text.name}
        likeliest={usualClient}
        value={settings.client ?? ''}
        onChange={client => change({ client })}
      />
      <DateField
        label={t('field.dueDate')}
        optional={mapping.includes('dueDate')}
        value={settings.dueDate ?? ''}
        onChange={dueDate => change({ dueDate: dueDate || undefined })}
      />
      <Row wrap>
        {USUAL_DAYS.map(dates.fromToday).map(dueDate => (
          <Button
            key={dueDate}
            compact
            kind="outline"
            label={dates.due(dueDate)}
            onPress={() => change({ dueDate })}
          />
        ))}
      </Row>
      {!mapping.includes('visitType') && (
        <ChoiceChips
          label={t('field.visitType')}
          options={VISIT_TYPES.map(value => ({
            value,
            label: terms(`visitType.${value}`),
          }))}
          value={settings.visitType}
          onChange={visitType => change({ visitType })}
        />
      )}
    </Card>
  );
}
