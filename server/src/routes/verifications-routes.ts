import type { VERIFICATION_ROUTES } from '@doorproof/domain';
import type { Handlers } from '../http/router';

export const verificationRoutes: Handlers<typeof VERIFICATION_ROUTES> = {};
