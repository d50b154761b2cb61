import type { Case } from '@doorproof/domain';
import { useWide } from '../../hooks';
import { Button } from '../buttons';
import { Row } from '../layout';
import { ActionRow } from './ActionRow';
import { useCaseActions } from './useCaseActions';

interface CaseActionsProps {
  item: Case;
}

/** The likeliest action, for the foot of a case that is not up for review. */
export function MainCaseAction({ item }: CaseActionsProps) {
  const wide = useWide();
  const {
    actions: [main],
    dialog,
  } = useCaseActions(item);
  return (
    <ActionRow>
      {main && <Button {...main} compact={wide} grow={!wide} />}
      {dialog}
    </ActionRow>
  );
}

/** Those that the foot does not hold. */
export function OtherCaseActions({ item }: CaseActionsProps) {
  const { actions, dialog } = useCaseActions(item);
  return (
    <Row wrap>
      {actions.slice(item.status === 'submitted' ? 0 : 1).map(action => (
        <Button
          key={action.label}
          {...action}
          compact
          grow
          kind={action.danger ? 'danger' : 'outline'}
        />
      ))}
      {dialog}
    </Row>
  );
}
