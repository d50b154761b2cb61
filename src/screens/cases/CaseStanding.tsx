import { awaitsVisit, type Case } from '@doorproof/domain';
import { FlagChip, OutcomeChip, Row, StatusChip, Text } from '../../components';
import { useDates } from '../../hooks';

interface CaseStandingProps {
  item: Case;
}

/** The status, with the result once there is one and the deadline until then. */
export function CaseStanding({ item }: CaseStandingProps) {
  const dates = useDates();
  const { status, outcome, flagCodes, dueDate } = item;
  return (
    <Row wrap>
      <StatusChip status={status} />
      {status === 'submitted' && (
        <>
          {outcome && <OutcomeChip outcome={outcome} />}
          {flagCodes.map(code => (
            <FlagChip key={code} code={code} />
          ))}
        </>
      )}
      {awaitsVisit(status) && (
        <Text variant="caption" tone={dueDate < dates.today ? 'red' : 'muted'}>
          {dates.due(dueDate)}
        </Text>
      )}
    </Row>
  );
}
