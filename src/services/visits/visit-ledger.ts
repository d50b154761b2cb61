import { BLANK_ANSWERS } from '@doorproof/domain';
import { Mutex } from 'async-mutex';
import * as z from 'zod';
import type { EvidenceFolder, OpenStore } from '../../platform';
import type { AppStore } from '../../redux/create-store';
import {
  selectSaveState,
  visitChanged,
  visitRemoved,
  visitsLoaded,
} from '../../redux/slices/visits-slice';
import { parseJson } from '../parse-json';
import type { Visit } from './visit';

const FORMAT = 1;
const KEY_PREFIX = 'visit:';

const storedSchema = z.object({
  format: z.literal(FORMAT),
  visit: z.custom<Visit>(Boolean),
});

/** Must be pure. It returns the visit it was given to change nothing. */
type Change = (visit: Visit) => Visit;

const fileNamesOf = (visit: Visit) =>
  visit.record.attachments.map(file => file.storedAs);

/**
 * The only writer of visits. Each has its own key, because redux-persist would rewrite them all
 * for one keystroke, and can't say when a write is durable.
 */
export function createVisitLedger(
  { dispatch, getState }: AppStore,
  storage: OpenStore,
  folder: EvidenceFolder,
) {
  const turn = new Mutex();
  const all = () => Object.values(getState().visits.byId);
  const get = (id: string) => getState().visits.byId[id];

  const write = (visit: Visit) =>
    storage.setItem(
      KEY_PREFIX + visit.id,
      JSON.stringify({ format: FORMAT, visit }),
    );

  /** Deletes those of the files that no visit lists. What it misses goes at the next start. */
  async function release(names: string[]): Promise<void> {
    const listed = new Set(all().flatMap(fileNamesOf));
    await Promise.allSettled(
      names.filter(name => !listed.has(name)).map(name => folder.remove(name)),
    );
  }

  const save = (id: string) =>
    turn.runExclusive(async () => {
      const visit = get(id);
      if (!visit || selectSaveState(getState(), id) === 'saved') {
        return;
      }
      const saveState = await write(visit).then(
        () => 'saved' as const,
        () => 'failed' as const,
      );
      if (get(id) === visit) {
        dispatch(visitChanged({ visit, saveState }));
      }
    });

  async function load(): Promise<void> {
    const keys = (await storage.keys()).filter(key =>
      key.startsWith(KEY_PREFIX),
    );
    const visits: Visit[] = [];
    let damaged = 0;
    for (const text of await Promise.all(
      keys.map(key => storage.getItem(key)),
    )) {
      const { data } = storedSchema.safeParse(parseJson(text));
      if (data) {
        // An update of the app can add a question.
        const record = { ...BLANK_ANSWERS, ...data.visit.record };
        visits.push({ ...data.visit, record });
      } else {
        damaged += 1;
      }
    }
    dispatch(visitsLoaded({ visits, damaged }));
    // A file that looks stray may belong to a visit that could not be read.
    if (damaged === 0) {
      await release(await folder.list());
    }
  }

  /** Shows the change at once and stores it next: for typing, and for progress that is safe to lose. */
  function note(id: string, change: Change): void {
    const before = get(id);
    const visit = before && change(before);
    if (visit && visit !== before) {
      dispatch(visitChanged({ visit, saveState: 'saving' }));
      void save(id);
    }
  }

  /** Stores the change and only then shows it. When it rejects, the visit is as it was. */
  const commit = (id: string, change: Change) =>
    turn.runExclusive(async () => {
      const before = get(id);
      const stored = before && change(before);
      if (!stored || stored === before) {
        return;
      }
      await write(stored);
      // What was typed during the write is kept, unless the write froze the record.
      const meanwhile = get(id) ?? before;
      dispatch(
        meanwhile === before || stored.stage !== before.stage
          ? visitChanged({ visit: stored, saveState: 'saved' })
          : visitChanged({ visit: change(meanwhile), saveState: 'saving' }),
      );
      await release(fileNamesOf(before));
    });

  /** For a change that empties a visit, when there is no room to store it: deletes first, and stores what is left next. */
  async function shed(id: string, change: Change): Promise<void> {
    await turn.runExclusive(async () => {
      const before = get(id);
      const visit = before && change(before);
      if (visit && visit !== before) {
        await storage.removeItem(KEY_PREFIX + id);
        dispatch(visitChanged({ visit, saveState: 'saving' }));
        await release(fileNamesOf(before));
      }
    });
    await save(id);
  }

  const add = (create: (sequence: number) => Visit | undefined) =>
    turn.runExclusive(async () => {
      const visit = create(
        Math.max(0, ...all().map(held => held.sequence)) + 1,
      );
      if (visit) {
        await write(visit);
        dispatch(visitChanged({ visit, saveState: 'saved' }));
      }
    });

  const removeWhere = (isSpent: (visit: Visit) => boolean) =>
    turn.runExclusive(async () => {
      for (const visit of all().filter(isSpent)) {
        await storage.removeItem(KEY_PREFIX + visit.id);
        dispatch(visitRemoved(visit.id));
        await release(fileNamesOf(visit));
      }
    });

  /** Waits for the writes under way, and tries again those that failed. False when one still does. */
  async function flush(): Promise<boolean> {
    await Promise.all(all().map(({ id }) => save(id)));
    return all().every(
      ({ id }) => selectSaveState(getState(), id) !== 'failed',
    );
  }

  return { get, load, add, note, commit, shed, removeWhere, release, flush };
}

export type VisitLedger = ReturnType<typeof createVisitLedger>;
