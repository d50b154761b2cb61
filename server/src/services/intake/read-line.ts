import {
  caseDetailsSchema,
  check,
  columnLetter,
  describeProblem,
  type CaseDetails,
  type CellProblem,
  type Problem,
  type SheetField,
  type SheetLine,
  type SheetRow,
  type SheetSettings,
  type VisitType,
} from '@doorproof/domain';
import {
  damageTo,
  joinAddress,
  readDate,
  readDegrees,
  readPhone,
  readVisitTypes,
  tidy,
  withoutNumberFormat,
  type Read,
} from './cells';

/** All that is known of a sheet before its lines are read. */
export interface Layout extends Omit<SheetSettings, 'mapping'> {
  headings: string[];
  /** In the order in which their cells are joined. */
  columnsOf(...fields: SheetField[]): number[];
  readAssignee(text: string): Read<string>;
}

type Field = SheetField & keyof CaseDetails;

export const problemAt = (
  problem: Problem,
  column?: { index: number; heading?: string },
): CellProblem => ({
  ...problem,
  message: describeProblem(problem),
  column: column ? column.heading || columnLetter(column.index) : null,
  columnIndex: column?.index ?? null,
});

/** Builds one case from a line's cells, and notes each cell that it can't use. */
class CaseReader {
  readonly details: SheetRow['case'] = {};
  readonly problems: CellProblem[] = [];

  constructor(
    private readonly texts: string[],
    private readonly layout: Layout,
  ) {}

  filled(columns: number[]): string[] {
    return columns.flatMap(column => this.texts[column] || []);
  }

  fault(problem: Problem, index?: number): void {
    const column =
      index === undefined
        ? undefined
        : { index, heading: this.layout.headings[index] };
    this.problems.push(problemAt(problem, column));
  }

  /** Returns false when the field's cells are empty. */
  read(
    field: Field,
    meaning: (text: string, parts: string[]) => Read<unknown> = value => ({
      value,
    }),
    columns = this.layout.columnsOf(field),
  ): boolean {
    const parts = this.filled(columns);
    if (parts.length === 0) return false;
    const damaged = parts.find(damageTo);
    const text = damaged ?? parts.join(' ');
    const column = columns.find(at => this.texts[at] === (damaged ?? parts[0]));
    const { value, fault } = meaning(text, parts);
    const code = damageTo(text) ?? fault;
    const checked = check(caseDetailsSchema.shape[field], value);
    if (code)
      this.fault({ field, code, values: { text: text.slice(0, 60) } }, column);
    else if (checked.ok)
      Object.assign(this.details, { [field]: checked.value });
    else
      checked.problems
        .slice(0, 1)
        .forEach(problem => this.fault({ ...problem, field }, column));
    return true;
  }

  miss(field: Field, [column] = this.layout.columnsOf(field)): void {
    this.fault(
      { field, code: column === undefined ? 'column_missing' : 'required' },
      column,
    );
  }
}

function readCustomer(reader: CaseReader): void {
  const oneLine = (text: string) => ({ value: text.replaceAll('\n', ' ') });
  if (!reader.read('customerName', oneLine)) reader.miss('customerName');
  if (!reader.read('customerPhone', readPhone)) reader.miss('customerPhone');
}

function readPlace(
  reader: CaseReader,
  layout: Layout,
  visitType: VisitType,
): void {
  const own = layout.columnsOf(`${visitType}Address`);
  const all = layout.columnsOf(`${visitType}Address`, 'address');
  if (own.length > 0 && reader.filled(own).length === 0)
    reader.miss('address', own);
  else if (
    !reader.read('address', (_, parts) => ({ value: joinAddress(parts) }), all)
  ) {
    reader.miss('address');
  }
  const hasLat = reader.read('addrLat', readDegrees);
  const hasLon = reader.read('addrLon', readDegrees);
  if (hasLat !== hasLon) reader.miss(hasLat ? 'addrLon' : 'addrLat');
}

function readOrder(reader: CaseReader, layout: Layout): void {
  const { details } = reader;
  reader.read('clientReference', text => ({
    value: withoutNumberFormat(text),
  }));
  reader.read('instructions');
  reader.read('assigneeId', layout.readAssignee);
  if (!reader.read('client') && layout.client) details.client = layout.client;
  if (reader.read('dueDate', text => readDate(text, layout.dateOrder))) return;
  if (layout.dueDate) details.dueDate = layout.dueDate;
  // With no such column, the date is left to the caller like the pin and the assignee.
  else if (layout.columnsOf('dueDate').length > 0) reader.miss('dueDate');
}

/** One row for each visit that a line asks for. */
export function readLine(
  { line, cells }: SheetLine,
  layout: Layout,
): SheetRow[] {
  const texts = cells.map(tidy);
  const asked = layout
    .columnsOf('visitType')
    .map(column => texts[column])
    .join(' ')
    .trim();
  const types = readVisitTypes(asked || (layout.visitType ?? ''));
  const overflow = texts.findIndex(
    (text, column) => text && column >= layout.headings.length,
  );

  return (types.value ?? [undefined]).map(visitType => {
    const reader = new CaseReader(texts, layout);
    if (overflow >= 0)
      reader.fault({ field: 'row', code: 'row_too_wide' }, overflow);
    readCustomer(reader);
    if (visitType) reader.details.visitType = visitType;
    else if (!reader.read('visitType', () => types)) reader.miss('visitType');
    readPlace(reader, layout, visitType ?? 'residence');
    readOrder(reader, layout);
    return { line, cells, case: reader.details, problems: reader.problems };
  });
}
