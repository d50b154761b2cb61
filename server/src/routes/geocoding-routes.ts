import type { GEOCODING_ROUTES } from '@doorproof/domain';
import type { Handlers } from '../http/router';

export const geocodingRoutes: Handlers<typeof GEOCODING_ROUTES> = {};
