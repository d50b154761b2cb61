import { LIMITS, MB } from '@doorproof/domain';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/universal';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { DOOR, startTestServer } from './support';

const ASHA = {
  'Application No': '00421',
  'Applicant Name': 'Asha Verma',
  'Mobile No': '+91 55123 45678',
  'Verification Type': 'RV',
  Address: '12 Neem Gali',
  City: 'Nandigarh',
  Pincode: '489001',
  'Due Date': '14/02/2031',
};
const ASHAS_CASE = {
  id: expect.any(String),
  clientReference: '00421',
  customerName: 'Asha Verma',
  customerPhone: '+91 55123 45678',
  visitType: 'residence',
  address: '12 Neem Gali, Nandigarh 489001',
  dueDate: '2031-02-14',
};

let server, agency;

beforeAll(async () => {
  server = await startTestServer();
  agency = await server.addAgency();
});
afterAll(() => server.stop());

/** Asha's row, once for each set of changes. */
function gridOf(...changes) {
  const rows = changes.map(change => ({ ...ASHA, ...change }));
  return [Object.keys(rows[0]), ...rows.map(Object.values)];
}
const csv = (grid, delimiter = ',') =>
  grid.map(row => row.join(delimiter)).join('\r\n');
const sheetOf = (...changes) => csv(gridOf(...changes));
const workbookOf = grid => writeExcelFile(grid).toBuffer();

/** A workbook with a change to the XML of one of its tabs. */
async function alteredWorkbook(content, from, to, tab = 1) {
  const parts = unzipSync(await workbookOf(content));
  const name = `xl/worksheets/sheet${tab}.xml`;
  const xml = strFromU8(parts[name]).replace(from, to);
  return zipSync({ ...parts, [name]: strToU8(xml) });
}

const preview = (content, form = {}, user = agency.supervisor) =>
  user.call('previewSheet', { form, file: Buffer.from(content) });
const rowsOf = async (...asked) => (await preview(...asked)).rows;
const codesOf = rows =>
  rows.map(row => row.problems.map(({ code }) => code).join());

describe('reading a sheet', () => {
  it.each([
    ['as plain CSV', () => sheetOf({})],
    [
      'with semicolons and a byte order mark',
      () => `\uFEFF${csv(gridOf({}), ';')}`,
    ],
    ['with tabs', () => csv(gridOf({}), '\t')],
    [
      'with its columns reversed',
      () => csv(gridOf({}).map(row => row.reverse())),
    ],
    ['with a total', () => `${sheetOf({})}\nTotal,1`],
    [
      'with a reference kept as text',
      () => sheetOf({ 'Application No': '="00421"' }),
    ],
    [
      'with other headings',
      () =>
        csv([
          [
            'APP_ID',
            'Name of the Applicant',
            'contact no.',
            'FI TYPE',
            'Addr 1',
            'Town',
            'PIN',
            'Deadline',
          ],
          Object.values(ASHA),
        ]),
    ],
    [
      'as Excel, with a true date and number',
      () =>
        workbookOf(
          gridOf({
            Pincode: 489001,
            'Due Date': { value: new Date('2031-02-14'), format: 'dd/mm/yyyy' },
          }),
        ),
    ],
  ])('reads the same case %s', async (_, save) => {
    expect(await rowsOf(await save())).toMatchObject([
      { line: 2, case: ASHAS_CASE, problems: [] },
    ]);
  });

  it('numbers lines as a spreadsheet does, past titles, gaps and repeated headings', async () => {
    const [headings, one, two] = gridOf(
      { Address: '"12\nNeem Gali"' },
      { 'Application No': '7' },
    );
    const rows = await rowsOf(
      csv([['Daily cases'], [], headings, one, ['', ''], headings, two]),
    );
    expect(rows.map(row => row.line)).toEqual([4, 7]);
  });

  it.each([
    '14-Feb-31',
    '2031-02-14 09:30',
    '14.2.31',
    'February 14th 2031',
    '2/14/2031',
    '47893',
  ])('reads the date %s', async date => {
    expect((await rowsOf(sheetOf({ 'Due Date': date })))[0].case).toEqual(
      ASHAS_CASE,
    );
  });

  it('asks about a date that reads both ways, unless its column settles it', async () => {
    const unclear = { 'Due Date': '03/04/2031' };
    const dueOf = async (...asked) => (await rowsOf(...asked))[0].case.dueDate;
    expect(codesOf(await rowsOf(sheetOf(unclear)))).toEqual(['date_ambiguous']);
    expect(await dueOf(sheetOf(unclear), { dateOrder: 'mdy' })).toBe(
      '2031-03-04',
    );
    expect(await dueOf(sheetOf(unclear, {}))).toBe('2031-04-03');
  });

  it.each(['Both', 'RV+OV', 'Resi & Business'])(
    'makes two cases of %s, each at its own address',
    async type => {
      const rows = await rowsOf(
        sheetOf({ 'Verification Type': type, 'Office Address': '4 Mill Road' }),
      );
      expect(rows).toMatchObject([
        { line: 2, case: ASHAS_CASE },
        { line: 2, case: { visitType: 'office', address: '4 Mill Road' } },
      ]);
    },
  );

  it.each([
    ['Mobile No', '5.51235E+09', 'number_ruined'],
    ['Mobile No', '-100710', 'number_ruined'],
    ['Mobile No', '551', 'invalid_phone'],
    ['Applicant Name', '??? ?????', 'letters_ruined'],
    ['Applicant Name', 'N/A', 'required'],
    ['City', '#REF!', 'cell_error'],
    ['Verification Type', 'TVR', 'visit_type_unknown'],
    ['Due Date', '31/02/2031', 'date_unreadable'],
    ['Executive', 'Nobody', 'assignee_unknown'],
  ])('names the column when %s is "%s"', async (column, text, code) => {
    const [row] = await rowsOf(sheetOf({ [column]: text }));
    expect(row.problems).toMatchObject([
      { column, code, message: expect.any(String) },
    ]);
  });

  it('notices a comma that has split a cell', async () => {
    const [row] = await rowsOf(sheetOf({ Address: '12, Neem Gali' }));
    expect(row.problems[0]).toMatchObject({
      code: 'row_too_wide',
      column: 'I',
    });
  });

  it("finds the sheet's assignee by name or email", async () => {
    const { id, name, email } = agency.executive;
    const rows = await rowsOf(
      sheetOf({ FE: name.toUpperCase() }, { FE: email }, { FE: '' }),
    );
    expect(rows.map(row => row.case.assigneeId)).toEqual([id, id, undefined]);
  });

  it("gives the sheet's client and due date to rows without their own", async () => {
    const form = { client: 'Kaveri Bank', dueDate: '2031-03-01' };
    expect(await rowsOf(sheetOf({ 'Due Date': '' }, {}), form)).toMatchObject([
      { case: form },
      { case: { dueDate: '2031-02-14' } },
    ]);
  });

  it('reads the tab that has cases, or the one asked for', async () => {
    const workbook = await workbookOf([
      { sheet: 'Notes', data: [['Sent by', 'Credit desk']] },
      { sheet: 'East', data: gridOf({}) },
      { sheet: 'West', data: gridOf({}, {}) },
    ]);
    expect(await preview(workbook)).toMatchObject({
      tab: 'East',
      tabs: ['Notes', 'East', 'West'],
    });
    expect(await rowsOf(workbook, { tab: 'West' })).toHaveLength(2);
  });

  it.each([
    ['000000', 451, '000451'],
    ['000\\-0000;@', 451, '000-0451'],
    ['\\P\\L00000', 451, 'PL00451'],
    ['0#####', 451, '0451'],
    ['#,##0.00', 4510, '4510'],
    ['000000', 45.1, '45.1'],
  ])(
    'keeps the zeros, and no more, that the format %s gives %d',
    async (format, value, clientReference) => {
      const cell = { value, format };
      const rows = await rowsOf(
        await workbookOf(gridOf({ 'Application No': cell, Pincode: 489001 })),
      );
      expect(rows[0].case).toEqual({ ...ASHAS_CASE, clientReference });
    },
  );

  it("names a workbook's cell that holds an error", async () => {
    const workbook = await alteredWorkbook(
      gridOf({}),
      /<c r="F2".*?<\/c>/,
      '<c r="F2" t="e"><v>#REF!</v></c>',
    );
    expect((await rowsOf(workbook))[0].problems).toMatchObject([
      { column: 'City', code: 'cell_error' },
    ]);
  });

  it("leaves out and counts a tab's hidden rows, unless asked for them", async () => {
    const data = gridOf({}, {}, {});
    const workbook = await alteredWorkbook(
      ['East', 'West'].map(sheet => ({ sheet, data })),
      '<row r="3"',
      '$& hidden="1"',
      2,
    );
    const all = {
      hiddenRows: 0,
      rows: [{ line: 2 }, { line: 3 }, { line: 4 }],
    };
    expect(await preview(workbook, { tab: 'West' })).toMatchObject({
      hiddenRows: 1,
      rows: [{ line: 2 }, { line: 4 }],
    });
    expect(await preview(workbook, { tab: 'East' })).toMatchObject(all);
    expect(
      await preview(workbook, { tab: 'West', hidden: 'include' }),
    ).toMatchObject(all);
  });

  it.each(['hidden', 'veryHidden'])(
    'passes over a tab that is %s, whatever its headings',
    async state => {
      const parts = unzipSync(
        await workbookOf([
          { sheet: 'Old', data: gridOf({ Remarks: 'From last month' }) },
          { sheet: 'New', data: gridOf({}) },
        ]),
      );
      const xml = strFromU8(parts['xl/workbook.xml']).replace(
        'name="Old"',
        `$& state="${state}"`,
      );
      expect(
        await preview(zipSync({ ...parts, 'xl/workbook.xml': strToU8(xml) })),
      ).toMatchObject({ tab: 'New', tabs: ['New'] });
    },
  );

  describe('with hidden columns', () => {
    const [headings, cells] = gridOf({});
    const grid = [
      ['Mobile', 'Landmark', ...headings],
      ['5500000000', 'Old Mill', ...cells],
      ['', 'A formula filled down'],
    ];
    const workbook = () =>
      alteredWorkbook(
        grid,
        '<sheetData',
        '<cols><col min="1" max="2" hidden="1"/><col min="11" max="16384" hidden="1"/></cols>$&',
      );

    it('names them and uses none, also when the lines are read again', async () => {
      const first = await preview(await workbook());
      expect(first).toMatchObject({
        hiddenColumns: [0, 1],
        rows: [{ case: ASHAS_CASE }],
      });
      const body = {
        headings: first.headings,
        hiddenColumns: first.hiddenColumns,
        lines: first.rows,
      };
      expect(
        (await agency.supervisor.call('previewLines', { body })).rows,
      ).toEqual(first.rows);
    });

    it('uses one that is chosen', async () => {
      const { rows } = await preview(await workbook(), {
        mapping: 'customerPhone',
      });
      expect(rows[0].case.customerPhone).toBe('5500000000');
    });

    it('remembers nothing of them for a sheet that shows them', async () => {
      const { supervisor } = await server.addAgency();
      const client = 'Trident';
      const first = await preview(await workbook(), {}, supervisor);
      await supervisor.call('rememberMapping', { body: { ...first, client } });
      const { mapping } = await preview(csv(grid), { client }, supervisor);
      expect([first.mapping[1], mapping[1]]).toEqual(['unused', 'address']);
    });
  });

  it('knows every heading of its own template', async () => {
    const [headings] = await readSheet(
      await agency.supervisor.call('sheetTemplate'),
    );
    const { mapping } = await preview(await workbookOf([headings, ['1']]));
    expect(mapping).not.toContain('unused');
  });

  it("remembers a client's mapping, within the organisation", async () => {
    const headings = ['Party', 'Reach on', 'Where'];
    const mapping = ['customerName', 'customerPhone', 'address'];
    await agency.supervisor.call('rememberMapping', {
      body: { client: 'Trident', headings, mapping },
    });
    const grid = [headings, ['Asha', '5512345678', '12 Neem Gali']];
    const other = await server.addAgency();

    expect(await preview(csv(grid))).toMatchObject({
      mapping,
      usualClient: 'Trident',
    });
    expect((await preview(csv(grid), {}, other.supervisor)).mapping).toEqual(
      Array(3).fill('unused'),
    );
    const reordered = await preview(csv(grid.map(row => row.toReversed())), {
      client: 'TRIDENT',
    });
    expect(reordered.mapping).toEqual(mapping.toReversed());
  });
});

describe('refusing a file', () => {
  function withCellAt(row, column) {
    const stray = `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row></sheetData>`;
    return alteredWorkbook(gridOf({}), '</sheetData>', stray);
  }

  it.each([
    [
      'is in Latin-1',
      422,
      'not UTF-8',
      () => Buffer.from(sheetOf({ City: 'Mahé' }), 'latin1'),
    ],
    [
      'is in UTF-16',
      422,
      'not UTF-8',
      () => Buffer.from(sheetOf({}), 'utf16le'),
    ],
    [
      'is an old .xls',
      422,
      'save it as .xlsx',
      () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    ],
    [
      'is cut off',
      422,
      'damaged',
      async () => (await workbookOf(gridOf({}))).subarray(0, 900),
    ],
    ['is empty', 422, 'no rows', () => ''],
    ['has no headings', 422, 'headings', () => csv(gridOf({}, {}).slice(1))],
    [
      'leaves a quote open',
      422,
      'line 3',
      () => sheetOf({}, { Address: '"12 Neem Gali' }),
    ],
    [
      'has too many rows',
      413,
      '10,000 rows',
      () => `Name,Mobile${'\na,1'.repeat(LIMITS.importRows + 1)}`,
    ],
    [
      'has a cell far down',
      413,
      '10,000 rows',
      () => withCellAt(1_000_000, 'A'),
    ],
    ['has a cell far across', 413, '200 columns', () => withCellAt(3, 'XFD')],
    [
      'unpacks too large',
      413,
      '50 MB',
      () => zipSync({ 'a.xml': new Uint8Array(51 * MB) }, { level: 1 }),
    ],
  ])('says why, when it %s', async (_, status, cause, save) => {
    const reply = await agency.supervisor.send('previewSheet', {
      file: Buffer.from(await save()),
    });
    expect(reply).toMatchObject({
      status,
      body: { error: { message: expect.stringContaining(cause) } },
    });
  });
});

describe('duplicates', () => {
  it('makes one case when two supervisors send the same sheet at once', async () => {
    const { admin, supervisor, executive } = await server.addAgency();
    const extras = {
      addrLat: DOOR.lat,
      addrLon: DOOR.lon,
      assigneeId: executive.id,
    };
    const previews = await Promise.all(
      [admin, supervisor].map(user => rowsOf(sheetOf({}), {}, user)),
    );
    await Promise.all(
      [admin, supervisor].map((user, at) =>
        user.call('createCases', {
          body: { cases: [{ ...previews[at][0].case, ...extras }] },
        }),
      ),
    );

    expect(await supervisor.call('listWorkloads')).toMatchObject({
      executives: [{ id: executive.id, open: 1, centre: DOOR }],
    });
    const again = sheetOf(
      { 'Applicant Name': 'ASHA  VERMA' },
      { 'Application No': '9' },
    );
    expect(codesOf(await rowsOf(again, {}, admin))).toEqual([
      'case_exists',
      '',
    ]);
    expect(codesOf(await rowsOf(again))).toEqual(['', '']);
  });

  it('says that a case was cancelled, and lets it go out again only once', async () => {
    const { supervisor, executive } = await server.addAgency();
    const read = async () => (await rowsOf(sheetOf({}), {}, supervisor))[0];
    const send = row =>
      supervisor.call('createCases', {
        body: {
          cases: [
            {
              ...row.case,
              addrLat: DOOR.lat,
              addrLon: DOOR.lon,
              assigneeId: executive.id,
            },
          ],
        },
      });
    const references = new Set();

    for (let round = 0; round < 3; round++) {
      const row = await read();
      await send(row);
      await send(row);
      const [{ code, values }, ...others] = (await read()).problems;
      expect([code, others]).toEqual(['case_exists', []]);
      expect(await supervisor.call('listWorkloads')).toMatchObject({
        executives: [{ open: 1 }],
      });
      references.add(values.reference);

      await supervisor.call('changeCases', {
        body: { action: 'cancel', caseIds: [row.case.id], note: 'Withdrawn' },
      });
      expect((await read()).problems).toMatchObject([
        { code: 'case_cancelled', values },
      ]);
    }
    expect(references.size).toBe(3);
  });

  it('finds a case that was typed in, and a line that is repeated', async () => {
    const { reference } = await agency.addCase({
      ...ASHAS_CASE,
      id: undefined,
      client: null,
      clientReference: '77',
    });
    const rows = await rowsOf(sheetOf({ 'Application No': '77' }, {}, {}));
    expect(rows.map(row => row.problems[0]?.values)).toEqual([
      { reference },
      undefined,
      { line: 3 },
    ]);
  });
});
