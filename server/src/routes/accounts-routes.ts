import type { ACCOUNT_ROUTES } from '@doorproof/domain';
import type { Handlers } from '../http/router';

export const accountRoutes: Handlers<typeof ACCOUNT_ROUTES> = {};
