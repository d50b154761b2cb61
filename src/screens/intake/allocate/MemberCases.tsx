import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dropdown, IconButton, Row, Text } from '../../../components';
import { Table } from '../../../components/tables';
import type { AllocationChoices, Assignment, Member } from '../useAllocation';
import { useEntryColumns } from '../useEntryColumns';
import { MemberName } from './MemberName';

interface MemberCasesProps {
  member: Member;
  team: readonly Member[];
  cases: readonly Assignment[];
  /** The case that was pressed on the map. It comes first, already ticked. */
  pressedKey?: string;
  onMove: AllocationChoices['move'];
  onClose: () => void;
}

export function MemberCases({
  member,
  team,
  cases,
  pressedKey,
  onMove,
  onClose,
}: MemberCasesProps) {
  const { t } = useTranslation();
  const columns = useEntryColumns();
  const [ticked, setTicked] = useState<ReadonlySet<string>>(
    new Set(pressedKey ? [pressedKey] : []),
  );
  const isPressed = ({ key }: Assignment) => Number(key === pressedKey);

  function move(assigneeId: string) {
    onMove(ticked, assigneeId);
    onClose();
  }

  return (
    <>
      <Row spread>
        <MemberName {...member} />
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </Row>
      <Table
        scroll
        label={t('intake.allocate.casesOf', { name: member.name })}
        rows={[...cases].sort((a, b) => isPressed(b) - isPressed(a))}
        keyOf={({ key }) => key}
        columns={columns}
        selection={{
          keys: ticked,
          onChange: setTicked,
          nameOf: ({ row }) => row.case.customerName ?? '',
        }}
      />
      {ticked.size > 0 ? (
        <Dropdown
          label={t('intake.allocate.move', { count: ticked.size })}
          options={team
            .filter(other => other !== member)
            .map(({ id, name }) => ({ value: id, label: name }))}
          value={null}
          onChange={move}
        />
      ) : (
        <Text variant="small" tone="muted">
          {t(
            cases.length > 0 ? 'intake.allocate.tick' : 'intake.allocate.none',
          )}
        </Text>
      )}
    </>
  );
}
