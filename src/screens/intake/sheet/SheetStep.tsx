import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  Banner,
  Card,
  Column,
  Dropdown,
  FormFailure,
  Row,
  Text,
} from '../../../components';
import { useFailureText } from '../../../hooks';
import { LookupStatus } from '../LookupStatus';
import { StepFrame, type StepProps } from '../StepFrame';
import type { Reading } from '../useReading';
import type { OpenedSheet, SheetFile } from '../useSheetFile';
import { ColumnTable } from './ColumnTable';
import { DateQuestion } from './DateQuestion';
import { HiddenColumns } from './HiddenColumns';
import { SheetDefaults } from './SheetDefaults';

interface SheetStepProps extends StepProps {
  opened: OpenedSheet;
  sheetFile: SheetFile;
}

const NEEDED = [
  'customerName',
  'customerPhone',
  'address',
  'visitType',
] as const;

/** What the whole sheet lacks, and so can't be mended row by row. */
function firstLack({ rows, mapping, settings }: Reading) {
  const problems = rows.flatMap(row => row.problems);
  const unmapped = NEEDED.find(
    needed =>
      rows.length > 0 &&
      rows.every(row =>
        row.problems.some(
          ({ field, code }) => field === needed && code === 'column_missing',
        ),
      ),
  );
  if (unmapped) return unmapped;
  if (problems.some(({ code }) => code === 'date_ambiguous'))
    return 'dateOrder';
  return mapping.includes('dueDate') || settings.dueDate
    ? undefined
    : 'dueDate';
}

export function SheetStep({
  intake,
  opened,
  sheetFile,
  onBack,
  onNext,
}: SheetStepProps) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const { reading } = intake;
  const { tab, tabs, hiddenRows } = opened.preview;
  const lack = firstLack(reading);

  return (
    <StepFrame
      back={{ label: t('intake.sheet.another'), onPress: onBack }}
      next={{
        label: t('intake.sheet.next'),
        busy: (reading.stale && !reading.failure) || sheetFile.busy,
        disabled: reading.stale || lack !== undefined,
        onPress: onNext,
      }}
      status={
        lack ? (
          <Banner tone="amber" message={t(`intake.lack.${lack}`)} />
        ) : (
          <LookupStatus {...intake.lookups} />
        )
      }
    >
      {reading.failure && (
        <Banner
          tone="red"
          message={failureText(reading.failure)}
          action={{
            label: t('common.retry'),
            onPress: () => reading.change({}),
          }}
        />
      )}
      {hiddenRows > 0 && (
        <Banner
          tone="amber"
          message={t('intake.sheet.hidden', { count: hiddenRows })}
          action={{
            label: t('intake.sheet.includeHidden'),
            onPress: () =>
              sheetFile.open(opened.file, { tab, hidden: 'include' }),
          }}
        />
      )}
      <HiddenColumns reading={reading} />
      <ScrollView>
        <Row wrap gap="lg" align="flex-start">
          <Column basis={320} gap="md">
            <Card title={opened.file.name}>
              <Text variant="small" tone="muted">
                {t('intake.sheet.summary', { count: reading.rows.length })}
              </Text>
              {tabs.length > 1 && (
                <Dropdown
                  label={t('intake.sheet.tab')}
                  hint={t('intake.sheet.tabHint', { count: tabs.length })}
                  options={tabs.map(name => ({ value: name, label: name }))}
                  value={tab}
                  onChange={name =>
                    void sheetFile.open(opened.file, { tab: name })
                  }
                />
              )}
              <FormFailure message={sheetFile.failure} />
            </Card>
            <DateQuestion reading={reading} />
            <SheetDefaults reading={reading} />
          </Column>
          <Column basis={520}>
            <ColumnTable reading={reading} />
          </Column>
        </Row>
      </ScrollView>
    </StepFrame>
  );
}
