import type { REPORT_ROUTES } from '@doorproof/domain';
import type { Handlers } from '../http/router';
import { queueExportMail } from '../services/reports/export-mail';
import { exportCsv, exportSheet } from '../services/reports/exports';
import { readReport } from '../services/reports/read-report';

export const reportRoutes: Handlers<typeof REPORT_ROUTES> = {
  getReport: (context, { query }) => readReport(context, query),
  exportCsv: (context, { query }) => exportCsv(context, query),
  exportSheet: (context, { query }) => exportSheet(context, query),
  async mailExport(context, { body }) {
    await queueExportMail(context, body);
    return { accepted: true };
  },
};
