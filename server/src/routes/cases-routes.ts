import type { CASE_ROUTES } from '@doorproof/domain';
import type { Handlers } from '../http/router';
import { readCaseFile } from '../services/cases/case-file';
import { pullCases } from '../services/cases/change-feed';
import { listClients } from '../services/cases/clients';
import { createCase, createCases } from '../services/cases/create-cases';
import { noteSync } from '../services/cases/phone-syncs';
import { changeCases, reassignCase } from '../services/cases/reassign-cases';
import { reviewCase } from '../services/cases/review-case';
import { searchCases } from '../services/cases/search-cases';
import { startCase } from '../services/cases/start-case';
import { readToday } from '../services/cases/today';
import { updateCase } from '../services/cases/update-case';

export const caseRoutes: Handlers<typeof CASE_ROUTES> = {
  async pullCases(context, { query }) {
    await noteSync(context, query.unsent);
    return pullCases(context, query.since);
  },
  searchCases: (context, { query }) => searchCases(context, query),
  getCase: (context, { params }) => readCaseFile(context, params.id),
  createCase: (context, { body }) => createCase(context, body),
  createCases: async (context, { body }) => ({
    cases: await createCases(context, body.cases),
  }),
  updateCase: (context, { params, body }) =>
    updateCase(context, params.id, body),
  startCase: (context, { params, body }) => startCase(context, params.id, body),
  reassignCase: (context, { params, body }) =>
    reassignCase(context, params.id, body),
  reviewCase: (context, { params, body }) =>
    reviewCase(context, params.id, body),
  changeCases: (context, { body }) => changeCases(context, body),
  listClients,
  getToday: readToday,
};
