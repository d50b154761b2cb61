import type { CASE_ROUTES } from '@doorproof/domain';
import type { Handlers } from '../http/router';

export const caseRoutes: Handlers<typeof CASE_ROUTES> = {};
