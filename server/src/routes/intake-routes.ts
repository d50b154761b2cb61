import { buffer } from 'node:stream/consumers';
import type { INTAKE_ROUTES } from '@doorproof/domain';
import type { Handlers } from '../http/router';
import { rememberMapping } from '../services/intake/mappings';
import { openSheet } from '../services/intake/open-sheet';
import { previewLines } from '../services/intake/preview';
import { sheetTemplate } from '../services/intake/template';
import { listWorkloads } from '../services/intake/workloads';

export const intakeRoutes: Handlers<typeof INTAKE_ROUTES> = {
  async previewSheet(context, { form, file }) {
    const { tab, tabs, ...table } = await openSheet(
      await buffer(file.chunks),
      form.tab,
    );
    return {
      ...(await previewLines(context, { ...form, ...table })),
      tab,
      tabs,
    };
  },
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
