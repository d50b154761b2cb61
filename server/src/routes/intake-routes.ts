import type { INTAKE_ROUTES } from '@doorproof/domain';
import type { Handlers } from '../http/router';

export const intakeRoutes: Handlers<typeof INTAKE_ROUTES> = {};
