import type { DELIVERABLE_ROUTES } from '@doorproof/domain';
import type { Handlers } from '../http/router';
import { approvedReports } from '../services/deliverables/approved-reports';
import {
  caseEvidence,
  caseReport,
} from '../services/deliverables/case-deliverables';
import { publicKeyPem } from '../services/deliverables/seal';

export const deliverableRoutes: Handlers<typeof DELIVERABLE_ROUTES> = {
  caseReport: (context, { params }) => caseReport(context, params.id),
  caseEvidence: (context, { params }) => caseEvidence(context, params.id),
  approvedReports: (context, { query }) => approvedReports(context, query),
  evidenceKey: async container => ({ content: await publicKeyPem(container) }),
};
