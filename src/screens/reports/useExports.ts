import {
  EXPORT_LIMITS,
  exportFileName,
  type ReportRange,
} from '@doorproof/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText, useToast } from '../../hooks';
import { selectUser, useAppSelector, useRuntime } from '../../redux';
import type { ApiResult } from '../../services';

const EXTENSIONS = {
  exportCsv: 'csv',
  exportSheet: 'xlsx',
  approvedReports: 'zip',
} as const;

export function useExports(
  range: ReportRange,
  cases: number,
  onDone: () => void,
) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const toast = useToast();
  const failureText = useFailureText();
  const email = useAppSelector(selectUser)?.email;
  const [state, setState] = useState<{
    busy?: boolean;
    failure?: string;
    tooLargeForMail?: boolean;
  }>({});

  async function run(
    request: Promise<ApiResult<unknown>>,
    doneMessage?: string,
  ) {
    setState({ busy: true });
    const { error } = await request;
    if (error) {
      setState({ failure: failureText(error) });
      return;
    }
    if (doneMessage) {
      toast(doneMessage);
    }
    onDone();
  }

  return {
    ...state,
    download: (route: keyof typeof EXTENSIONS) =>
      run(
        api.share(
          route,
          { query: range },
          exportFileName(range, EXTENSIONS[route]),
        ),
      ),
    mail: () =>
      cases > EXPORT_LIMITS.mail
        ? setState({ tooLargeForMail: true })
        : run(
            api.call('mailExport', { body: range }),
            t('reports.export.mailed', { email }),
          ),
  };
}
