import type {
  SheetLine,
  SheetReading,
  SheetRow,
  SheetSettings,
} from '@doorproof/domain';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useDebounced } from '../../hooks';
import { useRuntime } from '../../redux';
import type { ApiFailure } from '../../services';

const linesOf = (rows: SheetRow[]): SheetLine[] => [
  ...new Map(rows.map(({ line, cells }) => [line, { line, cells }])).values(),
];

/** The sheet as the server reads it, read again when a setting or a cell changes. */
export function useReading(first: SheetReading) {
  const { api } = useRuntime();
  const [reading, setReading] = useState(first);
  const [settings, setSettings] = useState<SheetSettings>({});
  const [applied, setApplied] = useState(settings);
  const [failure, setFailure] = useState<ApiFailure>();
  const [leftOut, setLeftOut] = useState<ReadonlySet<number>>(new Set());
  const wanted = useDebounced(settings);
  const { headings, hiddenColumns, mapping, dateOrder } = reading;
  const kept = useMemo(
    () => reading.rows.filter(row => !leftOut.has(row.line)),
    [reading.rows, leftOut],
  );

  const readAll = useEffectEvent(() =>
    api.call('previewLines', {
      body: {
        ...wanted,
        headings,
        hiddenColumns,
        lines: linesOf(reading.rows),
      },
    }),
  );

  useEffect(() => {
    if (wanted === applied) return;
    let overtaken = false;
    void readAll().then(({ data, error }) => {
      if (overtaken) return;
      setFailure(error);
      if (error) return;
      setReading(data);
      setApplied(wanted);
    });
    return () => {
      overtaken = true;
    };
  }, [wanted, applied]);

  const replaceLine = (line: number, rows: SheetRow[]) =>
    setReading(now => ({
      ...now,
      rows: [...now.rows.filter(row => row.line !== line), ...rows].sort(
        (a, b) => a.line - b.line,
      ),
    }));

  async function correct(line: SheetLine) {
    const body = { ...applied, headings, mapping, dateOrder, lines: [line] };
    const result = await api.call('previewLines', { body });
    if (result.data) replaceLine(line.line, result.data.rows);
    return result;
  }

  /** Lets rows whose only fault is a cancelled case go out as new cases. */
  function revive(rows: readonly SheetRow[]) {
    const chosen = new Set(rows);
    setReading(now => ({
      ...now,
      rows: now.rows.map(row =>
        chosen.has(row) ? { ...row, problems: [] } : row,
      ),
    }));
  }

  return {
    ...reading,
    rows: kept,
    settings,
    /** The rows don't show the latest settings yet. */
    stale: settings !== applied,
    failure,
    change: (changes: SheetSettings) =>
      setSettings(now => ({ ...now, ...changes })),
    correct,
    revive,
    linesLeftOut: leftOut.size,
    leaveOut: (line: number) => setLeftOut(now => new Set(now).add(line)),
    bringBack: () => setLeftOut(new Set()),
  };
}

export type Reading = ReturnType<typeof useReading>;
