import type { AccountTables } from './accounts';
import type { CaseTables } from './cases';
import type { CheckTables } from './checks';
import type { GeocodingTables } from './geocoding';
import type { IntakeTables } from './intake';
import type { KeyTables } from './keys';
import type { ReportTables } from './reports';
import type { VerificationTables } from './verifications';

/** Names are camelCase here and snake_case in the database. */
export type Tables = KeyTables &
  AccountTables &
  CaseTables &
  VerificationTables &
  ReportTables &
  GeocodingTables &
  IntakeTables &
  CheckTables;
