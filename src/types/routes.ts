import type { ApiRequest, ReportRange } from '@doorproof/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type CaseFilters = Omit<
  ApiRequest<'searchCases'>['query'],
  'q' | 'dueFrom' | 'dueTo' | 'cursor' | 'limit'
> & { due?: 'overdue' | 'today' | 'tomorrow' };

export interface ReportView extends Partial<ReportRange> {
  /** A name such as `week`, so that a bookmark moves on with the days. */
  period?: string;
  /** The executive whose own figures are shown. */
  assigneeId?: string;
}

interface WithPane {
  /** The case that stands open beside the list on a wide screen. */
  open?: string;
}

export type TabRoutes = {
  Today: undefined;
  Cases: (CaseFilters & WithPane) | undefined;
  Map: undefined;
  Review: (Pick<CaseFilters, 'flag'> & WithPane) | undefined;
  Reports: ReportView | undefined;
  Sync: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  OneTimeCode: { email: string };
  SetPassword: undefined;
  PhoneOnly: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CaseDetail: { caseId: string };
  Visit: { caseId: string };
  CaseFile: { caseId: string };
  /** `caseId` edits that case, and `copyOf` starts a new one from it. */
  CaseForm: { caseId?: string; copyOf?: string } | undefined;
  Import: undefined;
  Password: undefined;
  Users: undefined;
  User: { userId: string };
  Activity: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- This is how useNavigation learns the routes.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
