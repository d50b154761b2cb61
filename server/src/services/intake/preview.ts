import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type {
  ApiReply,
  ParsedRequest,
  SheetField,
  SheetMapping,
  SheetReading,
  SheetRow,
} from '@doorproof/domain';
import { chunk, sortBy } from 'es-toolkit';
import type { Context } from '../../container';
import { activeExecutives } from '../cases/assignees';
import { assigneeReader, tidy } from './cells';
import { orderShownBy } from './dates';
import { markDuplicates } from './duplicates';
import { addressRank } from './headings';
import { recallMapping } from './mappings';
import { openSheet } from './open-sheet';
import { readLine, type Layout } from './read-line';

// Other requests get their turn between one run of lines and the next.
const LINES_A_TURN = 250;

/** Gives a field's columns, with an address's in the order of writing whatever the sheet's. */
function columnFinder(
  headings: string[],
  mapping: SheetMapping,
): Layout['columnsOf'] {
  const columns = sortBy(
    headings.map((heading, index) => {
      const rank = addressRank(heading);
      const number = rank < 0 ? 0 : Number(/\d/.exec(heading) ?? 0);
      return { index, rank: rank < 0 ? addressRank('Address') : rank, number };
    }),
    ['rank', 'number', 'index'],
  ).map(column => column.index);
  return (...fields: SheetField[]) =>
    columns.filter(column => fields.some(field => field === mapping[column]));
}

/** Reads a sheet's lines into cases and problems, and stores nothing. */
export async function previewLines(
  context: Context,
  {
    headings,
    hiddenColumns,
    lines,
    ...settings
  }: ParsedRequest<'previewLines'>['body'],
): Promise<SheetReading> {
  const recalled = await recallMapping(
    context,
    { headings, hiddenColumns },
    settings.client,
  );
  const mapping = settings.mapping ?? recalled.mapping;
  const columnsOf = columnFinder(headings, mapping);
  const dates = columnsOf('dueDate').flatMap(column =>
    lines.map(({ cells }) => tidy(cells[column] ?? '')),
  );
  const executives = await activeExecutives(context.db, context.caller.orgId)
    .select(['id', 'name', 'email'])
    .execute();
  const layout: Layout = {
    ...settings,
    headings,
    columnsOf,
    dateOrder: settings.dateOrder ?? orderShownBy(dates),
    readAssignee: assigneeReader(executives),
  };

  const rows: SheetRow[] = [];
  for (const run of chunk(lines, LINES_A_TURN)) {
    rows.push(...run.flatMap(line => readLine(line, layout)));
    await nextTurn();
  }
  await markDuplicates(context, rows);
  return {
    rows,
    headings,
    hiddenColumns,
    mapping,
    dateOrder: layout.dateOrder,
    usualClient: recalled.usualClient,
  };
}

export async function previewSheet(
  context: Context,
  settings: ParsedRequest<'previewSheet'>['form'],
  chunks: AsyncIterable<Buffer>,
): Promise<ApiReply<'previewSheet'>> {
  const { tab, tabs, hiddenRows, ...table } = await openSheet(
    await buffer(chunks),
    settings,
  );
  const reading = await previewLines(context, { ...settings, ...table });
  return { ...reading, tab, tabs, hiddenRows };
}
