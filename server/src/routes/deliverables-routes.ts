import type { DELIVERABLE_ROUTES } from '@doorproof/domain';
import type { Handlers } from '../http/router';

export const deliverableRoutes: Handlers<typeof DELIVERABLE_ROUTES> = {};
