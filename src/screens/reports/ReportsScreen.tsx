import ChartColumn from 'lucide-react-native/icons/chart-column';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconButton,
  Loaded,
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
import { useReportRange } from './useReportRange';

export function ReportsScreen({ navigation }: TabProps<'Reports'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const filters = useReportRange();
  const { range } = filters;
  const valid = filters.problems.length === 0;
  const report = useGetReportQuery({ query: range }, { skip: !valid });
  const [executiveId, setExecutiveId] = useState<string>();
  const [exporting, setExporting] = useState(false);
  const executive = report.currentData?.executives.find(
    ({ id }) => id === executiveId,
  );
  const refresh = () => valid && report.refetch();
  useRefetchOnReturn(refresh);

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
      onBack={executive && (() => setExecutiveId(undefined))}
      onRefresh={refresh}
      actions={
        <IconButton
          icon={RefreshCw}
          label={t('common.refresh')}
          busy={report.isFetching}
          onPress={refresh}
        />
      }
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
              />
            ) : (
              <>
                <StaleBanner query={report} />
                <Row spread>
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
                    onOpen={setExecutiveId}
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
