import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  ChoiceChips,
  Column,
  LinkButton,
  Row,
} from '../../../components';
import {
  useConfirm,
  useDiscardQuestion,
  useNumbers,
  useWide,
} from '../../../hooks';
import { STANDINGS, type Entry, type Standing } from '../entries';
import { LookupStatus } from '../LookupStatus';
import { StepFrame, type StepProps } from '../StepFrame';
import { EntryMap } from './EntryMap';
import { EntryPane } from './EntryPane';
import { EntryTable } from './EntryTable';

const NONE: Entry[] = [];

function groupsOf(entries: Entry[]): Map<Standing, Entry[]> {
  return new Map(
    STANDINGS.map(
      standing =>
        [
          standing,
          entries.filter(entry => entry.standing === standing),
        ] as const,
    ).filter(([, group]) => group.length > 0),
  );
}

export function RowsStep({ intake, onBack, onNext }: StepProps) {
  const { t } = useTranslation();
  const numbers = useNumbers();
  const wide = useWide();
  const confirm = useConfirm();
  const discardQuestion = useDiscardQuestion();
  const groups = useMemo(() => groupsOf(intake.entries), [intake.entries]);
  const [view, setView] = useState<{ standing?: Standing; key?: string }>({});
  const [typed, setTyped] = useState(false);

  // When a row or a whole list has been dealt with, the next one takes its place.
  const standing =
    view.standing && groups.has(view.standing)
      ? view.standing
      : [...groups.keys()][0];
  const listed = (standing && groups.get(standing)) ?? NONE;
  const needsEach = wide && (standing === 'problem' || standing === 'unplaced');
  const isOpen = needsEach || (view.key && view.standing === standing);
  const current = isOpen
    ? (listed.find(({ key }) => key === view.key) ?? listed[0])
    : undefined;
  // The map would be drawn afresh for each batch of addresses, so it waits for the last.
  const showsMap = wide && !groups.has('locating');
  const doubtful = groups.get('doubtful');
  const { linesLeftOut, bringBack, revive } = intake.reading;
  const revivable = current ? [current] : listed;
  const ready = groups.get('ready')?.length ?? 0;

  async function unlessTyped(go: () => unknown) {
    if (!typed || (await confirm(discardQuestion))) go();
  }
  const open = (key?: string) => unlessTyped(() => setView({ standing, key }));

  return (
    <StepFrame
      back={{
        label: t('intake.rows.back'),
        onPress: () => unlessTyped(onBack),
      }}
      next={{
        label: t('intake.rows.next', { count: ready }),
        disabled: ready === 0,
        onPress: () => unlessTyped(onNext),
      }}
      status={<LookupStatus {...intake.lookups} />}
    >
      <Row wrap>
        <Column basis={280}>
          <ChoiceChips
            labelHidden
            label={t('intake.rows.show')}
            options={[...groups].map(([value, { length }]) => ({
              value,
              label: t(`intake.standing.${value}`, {
                number: numbers.count(length),
              }),
            }))}
            value={standing}
            onChange={chosen =>
              void unlessTyped(() => setView({ standing: chosen }))
            }
          />
        </Column>
        {linesLeftOut > 0 && (
          <LinkButton
            label={t('intake.rows.leftOut', { count: linesLeftOut })}
            onPress={() => unlessTyped(bringBack)}
          />
        )}
        {standing === 'cancelled' && (
          <Button
            compact
            label={t('intake.rows.revive', { count: revivable.length })}
            onPress={() => revive(revivable.map(({ row }) => row))}
          />
        )}
        {standing === 'doubtful' && doubtful && (
          <Button
            compact
            label={t('intake.rows.acceptAll', { count: doubtful.length })}
            onPress={() => intake.settle(doubtful)}
          />
        )}
      </Row>
      <Row gap="lg" align="stretch" style={styles.fill}>
        {(wide || !current) && (
          <Column style={styles.list}>
            <EntryTable
              key={standing}
              entries={listed}
              headings={intake.reading.headings}
              currentKey={current?.key}
              onOpen={open}
            />
          </Column>
        )}
        {(showsMap || current) && (
          <Column style={styles.pane}>
            {current ? (
              <EntryPane
                entry={current}
                intake={intake}
                onTyped={setTyped}
                onClose={needsEach ? undefined : () => open()}
              />
            ) : (
              <EntryMap entries={listed} fitKey={standing} onOpen={open} />
            )}
          </Column>
        )}
      </Row>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { flex: 3 },
  pane: { flex: 2 },
});
