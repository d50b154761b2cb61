import { describeProblem, type SheetRow } from '@doorproof/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormFailure, TextField } from '../../../components';
import { useFailureText, useTerms } from '../../../hooks';
import { useColumnName } from '../useColumnName';
import type { Reading } from '../useReading';

interface CellEditorProps {
  row: SheetRow;
  reading: Reading;
  onTyped: (unsaved: boolean) => void;
}

/** The cells of one line, those at fault first. */
export function CellEditor({ row, reading, onTyped }: CellEditorProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const failureText = useFailureText();
  const nameOf = useColumnName(reading.headings);
  const width = Math.max(row.cells.length, reading.headings.length);
  const [cells, setCells] = useState(() =>
    Array.from({ length: width }, (_, at) => row.cells[at] ?? ''),
  );
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  const changed = cells.some((cell, at) => cell !== (row.cells[at] ?? ''));
  useEffect(() => {
    onTyped(changed);
    return () => onTyped(false);
  }, [changed, onTyped]);

  async function save() {
    setBusy(true);
    const { error } = await reading.correct({ line: row.line, cells });
    setFailure(error && failureText(error));
    setBusy(false);
  }

  const columns = cells.map((text, index) => ({
    text,
    index,
    problem: row.problems.find(({ columnIndex }) => columnIndex === index),
  }));
  const faulty = columns.filter(({ problem }) => problem);
  const others = columns.filter(
    ({ index, problem }) => !problem && reading.mapping[index] !== 'unused',
  );

  const field = ({ text, index, problem }: (typeof columns)[number]) => (
    <TextField
      key={index}
      label={nameOf(index)}
      value={text}
      error={problem && describeProblem(problem, terms)}
      autoFocus={index === faulty[0]?.index}
      selectTextOnFocus={problem !== undefined}
      autoComplete="off"
      onChange={typed =>
        setCells(cells.map((cell, at) => (at === index ? typed : cell)))
      }
      onSubmitEditing={() => void save()}
    />
  );

  return (
    <>
      {(faulty.length > 0 ? faulty : others).map(field)}
      <FormFailure message={failure} />
      <Button
        compact
        label={t('intake.rows.save')}
        busy={busy}
        disabled={!changed}
        onPress={save}
      />
      {faulty.length > 0 && others.map(field)}
    </>
  );
}
