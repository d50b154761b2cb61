import { keys } from './001-keys';
import { accounts } from './002-accounts';
import { cases } from './003-cases';
import { verifications } from './004-verifications';
import { geocoding } from './005-geocoding';
import { intake } from './006-intake';
import { reports } from './007-reports';
import { checks } from './008-checks';
import { speed } from './009-speed';
import { placeKeys } from './010-place-keys';

/** The SQL of each migration, applied in the order of the names. */
export const MIGRATIONS = {
  '001-keys': keys,
  '002-accounts': accounts,
  '003-cases': cases,
  '004-verifications': verifications,
  '005-geocoding': geocoding,
  '006-intake': intake,
  '007-reports': reports,
  '008-checks': checks,
  '009-speed': speed,
  '010-place-keys': placeKeys,
};
