import type { SheetReading } from '@doorproof/domain';
import { useMemo, useState } from 'react';
import { useRuntime } from '../../redux';
import { useCreateCasesMutation } from '../../redux/queries/intake-queries';
import {
  caseOf,
  entriesOf,
  pinKeyOf,
  type Entry,
  type Progress,
} from './entries';
import type { Assignment } from './useAllocation';
import { useLookups } from './useLookups';
import { useReading } from './useReading';

const CASES_A_REQUEST = 500;

/** One sheet, from its first reading until its cases have gone out. */
export function useIntake(first: SheetReading) {
  const { api } = useRuntime();
  const reading = useReading(first);
  const lookups = useLookups(reading.rows);
  const [settled, setSettled] = useState<Progress['settled']>(new Map());
  const [sent, setSent] = useState<Progress['sent']>(new Set());
  const [sending, setSending] = useState<{ done: number; total: number }>();
  const [createCases, { error: sendFailure }] = useCreateCasesMutation();

  const entries = useMemo(
    () => entriesOf(reading.rows, { matches: lookups.matches, settled, sent }),
    [reading.rows, lookups.matches, settled, sent],
  );

  /** Takes these entries' pins as good enough to go out. */
  function settle(chosen: readonly Entry[]) {
    const pins = chosen.flatMap(({ row, pin }) =>
      pin ? [[pinKeyOf(row), pin] as const] : [],
    );
    setSettled(now => new Map([...now, ...pins]));
  }

  /** Resolves to how many went. A repeat is safe, since each case carries its id. */
  async function send(assignments: readonly Assignment[]): Promise<number> {
    const gone: string[] = [];
    while (gone.length < assignments.length) {
      setSending({ done: gone.length, total: assignments.length });
      const batch = assignments.slice(
        gone.length,
        gone.length + CASES_A_REQUEST,
      );
      const cases = batch.map(entry => caseOf(entry, entry.assigneeId));
      if ((await createCases({ body: { cases } })).error) break;
      gone.push(...batch.map(entry => entry.key));
    }
    setSent(now => new Set([...now, ...gone]));
    setSending(undefined);

    const { headings, hiddenColumns, mapping } = reading;
    const client = assignments[0]?.row.case.client ?? '';
    void api.call('rememberMapping', {
      body: { client, headings, hiddenColumns, mapping },
    });
    return gone.length;
  }

  return { reading, lookups, entries, settle, send, sending, sendFailure };
}

export type Intake = ReturnType<typeof useIntake>;
