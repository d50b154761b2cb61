import { selectVisitOfCase, useAppSelector } from '../../redux';
import type { StackProps } from '../../types/routes';
import { VisitEnded } from './VisitEnded';
import { Wizard } from './Wizard';

export function VisitScreen({ route, navigation }: StackProps<'Visit'>) {
  const visit = useAppSelector(state =>
    selectVisitOfCase(state, route.params.caseId),
  );

  // A discarded draft is gone a moment before its screen is.
  if (!visit) {
    return null;
  }
  return visit.stage === 'draft' ? (
    <Wizard draft={visit} onLeave={() => navigation.pop()} />
  ) : (
    <VisitEnded
      visit={visit}
      onDone={() => navigation.popTo('Tabs', { screen: 'Cases' })}
    />
  );
}
