import { selectDraft, selectFinishedVisit, useAppSelector } from '../../redux';
import type { StackProps } from '../../types/routes';
import { VisitEnded } from './VisitEnded';
import { Wizard } from './Wizard';

export function VisitScreen({ route, navigation }: StackProps<'Visit'>) {
  const { caseId } = route.params;
  const draftId = useAppSelector(state => selectDraft(state, caseId)?.id);
  const finished = useAppSelector(state => selectFinishedVisit(state, caseId));

  if (draftId !== undefined) {
    return <Wizard visitId={draftId} onLeave={() => navigation.pop()} />;
  }
  // A discarded draft is gone a moment before its screen is.
  return (
    finished && (
      <VisitEnded
        visit={finished}
        onDone={() => navigation.popTo('Tabs', { screen: 'Cases' })}
      />
    )
  );
}
