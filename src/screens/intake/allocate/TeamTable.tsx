import { useTranslation } from 'react-i18next';
import { Table } from '../../../components/tables';
import { useNumbers } from '../../../hooks';
import type { AllocationChoices, Member } from '../useAllocation';
import { MemberName } from './MemberName';

interface TeamTableProps {
  team: readonly Member[];
  choices: AllocationChoices;
  onOpen: (member: Member) => void;
}

const nameCell = (member: Member) => <MemberName {...member} />;

export function TeamTable({ team, choices, onOpen }: TeamTableProps) {
  const { t } = useTranslation();
  const { count } = useNumbers();
  const allBut = (ids: ReadonlySet<string>) =>
    new Set(team.map(({ id }) => id).filter(id => !ids.has(id)));
  return (
    <Table
      scroll
      label={t('intake.allocate.team')}
      rows={team}
      keyOf={({ id }) => id}
      onOpen={onOpen}
      selection={{
        keys: allBut(choices.away),
        onChange: working => choices.setAway(allBut(working)),
        nameOf: ({ name }) => name,
      }}
      columns={[
        {
          title: t('field.assigneeId'),
          width: 130,
          grow: 1,
          cell: nameCell,
        },
        {
          title: t('desk.load.open'),
          width: 72,
          numeric: true,
          optional: true,
          cell: ({ open }) => count(open),
        },
        {
          title: t('intake.allocate.added'),
          width: 72,
          numeric: true,
          cell: ({ added }) => count(added),
        },
      ]}
    />
  );
}
