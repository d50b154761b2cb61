import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, LinkButton, Text } from '../../../components';
import { useWide } from '../../../hooks';
import { SPACE } from '../../../themes';
import { DotMap } from '../DotMap';
import type { AllocationChoices, Assignment, Member } from '../useAllocation';
import { MemberCases } from './MemberCases';
import { TeamTable } from './TeamTable';

interface AllocationBoardProps {
  assignments: readonly Assignment[];
  team: readonly Member[];
  choices: AllocationChoices;
}

export function AllocationBoard({
  assignments,
  team,
  choices,
}: AllocationBoardProps) {
  const { t } = useTranslation();
  const wide = useWide();
  const [focus, setFocus] = useState<{ memberId?: string; caseKey?: string }>(
    {},
  );
  const member = team.find(({ id }) => id === focus.memberId);

  const pins = useMemo(() => {
    const members = new Map(team.map(one => [one.id, one]));
    return assignments.map(({ key, pin, row, assigneeId }) => ({
      id: key,
      lat: pin.lat,
      lon: pin.lon,
      label: t('intake.allocate.pin', {
        customer: row.case.customerName,
        executive: members.get(assigneeId)?.name,
      }),
      series: members.get(assigneeId)?.series,
    }));
  }, [assignments, team, t]);

  const focusCase = (caseKey: string) =>
    setFocus({
      caseKey,
      memberId: assignments.find(({ key }) => key === caseKey)?.assigneeId,
    });

  return (
    <View style={[styles.board, wide && styles.sideBySide]}>
      <Column gap="sm" style={styles.lists}>
        {member ? (
          <MemberCases
            key={`${member.id} ${focus.caseKey}`}
            member={member}
            team={team}
            cases={assignments.filter(
              ({ assigneeId }) => assigneeId === member.id,
            )}
            pressedKey={focus.caseKey}
            onMove={choices.move}
            onClose={() => setFocus({})}
          />
        ) : (
          <>
            <Text variant="small" tone="muted">
              {t('intake.allocate.help')}
            </Text>
            <TeamTable
              team={team}
              choices={choices}
              onOpen={({ id }) => setFocus({ memberId: id })}
            />
            {choices.moved.size > 0 && (
              <LinkButton
                label={t('intake.allocate.undo')}
                onPress={choices.undoMoves}
              />
            )}
          </>
        )}
      </Column>
      <Column style={styles.map}>
        <DotMap
          label={t('intake.allocate.map')}
          pins={pins}
          selectedId={focus.caseKey}
          onPinPress={focusCase}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, gap: SPACE.lg },
  sideBySide: { flexDirection: 'row' },
  lists: { flex: 2 },
  map: { flex: 3 },
});
