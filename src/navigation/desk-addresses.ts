import { ROUTES } from '@doorproof/domain';
import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
  type Router,
  type TabNavigationState,
} from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import type { StackRoutes, TabRoutes } from '../types/routes';

// An address can be typed by hand, so a filter that the server would refuse is left out.
const VALID_FILTERS = Object.fromEntries(
  Object.entries(ROUTES.searchCases.query.shape).map(([name, schema]) => [
    name,
    (text: string) => (schema.safeParse(text).success ? text : undefined),
  ]),
);

/** The tab that lies under a page which was opened by its address. */
const HOME_TABS: Partial<Record<string, keyof TabRoutes>> = {
  CaseFile: 'Cases',
  CaseForm: 'Cases',
  Import: 'Cases',
  Password: 'Profile',
  Users: 'Profile',
  User: 'Profile',
  Activity: 'Profile',
} satisfies Partial<Record<keyof StackRoutes, keyof TabRoutes>>;

/** A browser keeps these in its history, so they hold ids and filters, and never a customer's details. */
export const deskAddresses = (
  basePath: string,
): LinkingOptions<StackRoutes> => ({
  prefixes: [],
  config: {
    path: basePath,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: 'today',
          Cases: { path: 'cases', parse: VALID_FILTERS },
          Map: 'map',
          Review: { path: 'review', parse: VALID_FILTERS },
          Reports: { path: 'reports', parse: VALID_FILTERS },
          Profile: 'profile',
        },
      },
      CaseFile: 'cases/:caseId',
      CaseForm: 'case-form',
      Import: 'import',
      Password: 'password',
      Users: 'users',
      User: 'users/:userId',
      Activity: 'activity',
    },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const page = state?.routes[1];
    const name = page && HOME_TABS[page.name];
    return name
      ? {
          ...state,
          routes: [{ name: 'Tabs', state: { routes: [{ name }] } }, page],
        }
      : state;
  },
  // The steps of signing in have no address of their own.
  getPathFromState: (state, config) =>
    state.routes[0]?.name === 'Tabs'
      ? getPathFromState(state, config)
      : `${basePath}/`,
});

type TabRouter<Action extends NavigationAction> = Router<
  TabNavigationState<TabRoutes>,
  Action
>;

/** Makes navigating within a tab a step that Back undoes. By itself the router counts only a change of tab. */
export const everyStepInHistory = <Action extends NavigationAction>(
  router: TabRouter<Action>,
): Partial<TabRouter<Action>> => ({
  getStateForAction(state, action, options) {
    const next = router.getStateForAction(state, action, options);
    const left = state.routes[state.index];
    if (
      action.type !== 'NAVIGATE' ||
      next?.stale !== false ||
      next.index !== state.index ||
      !left ||
      shallowEqual(left.params ?? {}, next.routes[next.index]?.params ?? {})
    ) {
      return next;
    }
    const step = { type: 'route', key: left.key, params: left.params } as const;
    return {
      ...next,
      history: [...next.history.slice(0, -1), step, ...next.history.slice(-1)],
    };
  },
});
