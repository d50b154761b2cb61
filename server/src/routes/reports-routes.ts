import type { REPORT_ROUTES } from '@doorproof/domain';
import type { Handlers } from '../http/router';

export const reportRoutes: Handlers<typeof REPORT_ROUTES> = {};
