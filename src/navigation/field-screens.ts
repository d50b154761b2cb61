import { CaseDetailScreen, CasesScreen } from '../screens/cases';
import { SyncScreen } from '../screens/sync';
import { VisitScreen } from '../screens/visit';

/** The screens that only a phone shows. Its entry point hands them in, so the desk never loads them. */
export const FIELD_SCREENS = {
  Cases: CasesScreen,
  CaseDetail: CaseDetailScreen,
  Visit: VisitScreen,
  Sync: SyncScreen,
};

export type FieldScreens = typeof FIELD_SCREENS;
