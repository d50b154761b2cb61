import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Loaded,
  RefreshButton,
  Row,
  Screen,
  StaleBanner,
  Text,
} from '../../components';
import { useDates, useRefetchOnReturn } from '../../hooks';
import { useGetReportQuery } from '../../redux/queries/report-queries';
import type { CaseFilters, TabProps } from '../../types/routes';
import { Breakdown } from './Breakdown';
import { ExecutiveTable } from './ExecutiveTable';
import { ExportDialog } from './ExportDialog';
import { ReportFilters } from './ReportFilters';
import { useAndroidBack } from './useAndroidBack';
import { useReportRange } from './useReportRange';

export function ReportsScreen({ route, navigation }: TabProps<'Reports'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const filters = useReportRange({ route, navigation });
  const { range } = filters;
  const valid = filters.problems.length === 0;
  const report = useGetReportQuery({ query: range }, { skip: !valid });
  const [exporting, setExporting] = useState(false);
  const executive = report.currentData?.executives.find(
    ({ id }) => id === route.params?.assigneeId,
  );
  const refresh = () => valid && report.refetch();
  useRefetchOnReturn(refresh);

  const showWeek = {
    label: t('reports.none.action'),
    onPress: () => filters.choosePeriod('week'),
  };
  const showExecutive = (assigneeId?: string) =>
    navigation.navigate('Reports', { ...route.params, assigneeId });
  const showWhole = executive && (() => showExecutive(undefined));
  useAndroidBack(showWhole);
  const openCases = (chosen: CaseFilters) =>
    navigation.navigate('Cases', {
      ...range,
      assigneeId: executive?.id,
      ...chosen,
    });

  return (
    <Screen
      title={executive?.name ?? t('common.tabs.Reports')}
      width="broad"
      scrollKey={executive?.id}
      onBack={showWhole}
      onRefresh={refresh}
      actions={<RefreshButton busy={report.isFetching} />}
    >
      <ReportFilters {...filters} />
      {valid && (
        <Loaded query={report}>
          {whole =>
            (executive ?? whole).total === 0 ? (
              <EmptyState
                icon={ChartColumn}
                title={t('reports.none.title')}
                message={t('reports.none.message')}
                action={range.from === range.to ? showWeek : undefined}
              />
            ) : (
              <>
                <StaleBanner query={report} />
                <Row spread wrap>
                  <Text variant="strong">
                    {dates.range(range.from, range.to)}
                  </Text>
                  {!executive && (
                    <Button
                      kind="outline"
                      compact
                      icon={Share}
                      label={t('reports.export.action')}
                      onPress={() => setExporting(true)}
                    />
                  )}
                </Row>
                <Breakdown figures={executive ?? whole} onOpen={openCases} />
                {!executive && (
                  <ExecutiveTable
                    executives={whole.executives}
                    onOpen={showExecutive}
                  />
                )}
                <Text variant="small" tone="muted">
                  {t('reports.method')}
                </Text>
                {exporting && (
                  <ExportDialog
                    range={range}
                    figures={whole}
                    onClose={() => setExporting(false)}
                  />
                )}
              </>
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
