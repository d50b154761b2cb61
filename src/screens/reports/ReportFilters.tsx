import { messagesByField } from '@doorproof/domain';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import {
  ChoiceChips,
  Column,
  DateField,
  Dropdown,
  Row,
} from '../../components';
import { useClientChoices, useTerms } from '../../hooks';
import { PERIODS, type useReportRange } from './useReportRange';

export function ReportFilters({
  range,
  period,
  problems,
  choosePeriod,
  change,
}: ReturnType<typeof useReportRange>) {
  const { t } = useTranslation();
  const errors = messagesByField(problems, useTerms());
  const clients = useClientChoices();

  return (
    <Column gap="md">
      <Row wrap gap="md">
        <Column basis={680}>
          <ChoiceChips
            label={t('common.period')}
            labelHidden
            oneLine
            options={PERIODS.map(value => ({
              value,
              label: t(`reports.period.${value}`),
            }))}
            value={period}
            onChange={choosePeriod}
          />
        </Column>
        {clients.length > 0 && (
          <Column basis={200}>
            <Dropdown
              label={t('field.client')}
              labelHidden
              icon={Landmark}
              options={[
                { value: undefined, label: t('reports.allClients') },
                ...clients,
              ]}
              value={range.client}
              onChange={client => change({ client })}
            />
          </Column>
        )}
      </Row>
      {period === 'custom' && (
        <Row wrap gap="md" align="flex-start">
          {(['from', 'to'] as const).map(end => (
            <Column key={end} basis={160}>
              <DateField
                label={t(`reports.${end}`)}
                value={range[end]}
                error={errors[end]}
                onChange={date => change({ [end]: date })}
              />
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}
