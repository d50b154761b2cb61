import type { INTAKE_ROUTES } from '@doorproof/domain';
import type { Handlers } from '../http/router';
import { rememberMapping } from '../services/intake/mappings';
import { previewLines, previewSheet } from '../services/intake/preview';
import { sheetTemplate } from '../services/intake/template';
import { listWorkloads } from '../services/intake/workloads';

export const intakeRoutes: Handlers<typeof INTAKE_ROUTES> = {
  previewSheet: (context, { form, file }) => previewSheet(context, form, file),
  previewLines: (context, { body }) => previewLines(context, body),
  rememberMapping: (context, { body }) => rememberMapping(context, body),
  sheetTemplate: async () => ({
    content: await sheetTemplate(),
    fileName: 'doorproof-template.xlsx',
  }),
  listWorkloads: async context => ({
    executives: await listWorkloads(context),
  }),
};
