import { Refusal } from '@doorproof/domain';
import { screen } from '@testing-library/react-native';
import {
  problemAt,
  readLine,
} from '../../server/src/services/intake/read-line';
import {
  choose,
  createStage,
  pickFrom,
  tap,
  type,
} from '../acceptance/support';

import { createFakeDesk } from '../supervising/fake-desk';

const headings = ['Name', 'Reach on', 'Type', 'Address', 'Due'];
const GUESSED = ['customerName', 'unused', 'visitType', 'address', 'dueDate'];
const LINES = [
  ['Asha Verma', '5512345678', 'RV', '14 Neem Lane', '03/04/2031'],
  ['Ravi Nair', '5.51235E+09', 'OV', 'Mill Road', '03/04/2031'],
  ['Usha Gill', '5512345670', 'RV', 'Ward 160099', '03/04/2031'],
  ['Imran Khan', '5512345671', 'RV', 'Nowhere', '03/04/2031'],
].map((cells, at) => ({ line: at + 2, cells }));

function read({ lines = LINES, mapping = GUESSED, ...settings }) {
  const columnsOf = (...fields) =>
    [...mapping.keys()].filter(at => fields.includes(mapping[at]));
  const rows = lines.flatMap(line =>
    readLine(line, { ...settings, headings, columnsOf }),
  );
  return {
    rows,
    headings,
    mapping,
    dateOrder: settings.dateOrder,
    hiddenColumns: settings.hiddenColumns ?? [],
    usualClient: null,
  };
}

async function openImport() {
  const stage = createStage();
  const { api } = stage;
  api.override('previewSheet', () => ({
    ...read({}),
    tab: '',
    tabs: [''],
    hiddenRows: 0,
  }));
  api.override('previewLines', ({ body }) => read(body));
  api.override('rememberMapping', () => undefined);
  api.override('listWorkloads', () => ({
    executives: [{ ...stage.executive, open: 0, centre: null }],
  }));
  api.override('geocodeBatch', ({ body }) => ({
    matches: body.addresses.map(
      q =>
        api.call(stage.supervisor, 'geocode', { query: { q } }).results[0] ??
        null,
    ),
    regionLoaded: true,
  }));
  const { opening } = createFakeDesk();
  opening.platform.desk.chooseFile = async () => ({
    name: 'bank.csv',
    sizeBytes: 1,
    read: async () => new Uint8Array(1),
  });
  await stage.signIn(stage.supervisor, opening);
  await tap('Import sheet');
  return stage;
}

it('takes a sheet to the executives, and keeps back the row that is not ready', async () => {
  const stage = await openImport();
  await tap('Choose a file');
  expect(
    screen.getByText('Choose the column that holds the phone number.'),
  ).toBeOnTheScreen();
  await pickFrom('Reach on (column B)', 'Phone');
  await choose('The day');
  await screen.findByRole('button', {
    name: 'Check the cases',
    disabled: false,
  });
  await tap('Check the cases');

  await tap('Leave this line out');
  expect(screen.queryByText('Ravi Nair')).toBeNull();
  await tap('Bring back 1 line');
  await type('Reach on (column B)', '5512345679');
  await tap('Save line');
  await choose('Doubtful pins (1)');
  await tap('Accept it as approximate');
  await tap('Allocate 3 cases');

  stage.api.refuseNext('createCases', new Refusal('bad_request'));
  await tap('Send 3 cases');
  expect(
    screen.getByText(new Refusal('bad_request').message),
  ).toBeOnTheScreen();
  await tap('Send 3 cases');

  expect(
    screen.getByText('1 case of this sheet still waits for you.'),
  ).toBeOnTheScreen();
  const query = { sort: 'customerName', order: 'asc' };
  expect(
    stage.api.call(stage.supervisor, 'searchCases', { query }).cases,
  ).toMatchObject([
    {
      customerName: 'Asha Verma',
      dueDate: '2031-04-03',
      pinPrecision: 'building',
    },
    { customerName: 'Ravi Nair', customerPhone: '5512345679' },
    { customerName: 'Usha Gill', pinPrecision: 'postcode' },
  ]);
});

it('says that rows were hidden, and includes them when asked', async () => {
  const stage = await openImport();
  stage.api.override('previewSheet', ({ form }) => {
    const lines = form.hidden ? LINES : LINES.slice(0, 1);
    const hiddenRows = LINES.length - lines.length;
    return { ...read({ lines }), tab: 'East', tabs: ['East'], hiddenRows };
  });
  await tap('Choose a file');
  expect(screen.getByText(/3 rows are hidden/)).toBeOnTheScreen();
  await tap('Include');
  expect(screen.getByText('This sheet holds 4 cases.')).toBeOnTheScreen();
  expect(screen.queryByText(/hidden/)).toBeNull();
});

it('names a hidden column until it is put to use', async () => {
  const stage = await openImport();
  stage.api.override('previewSheet', () => ({
    ...read({ hiddenColumns: [1] }),
    tab: 'East',
    tabs: ['East'],
    hiddenRows: 0,
  }));
  await tap('Choose a file');
  await choose('The day');
  expect(
    screen.getByText(/hidden in Excel.*Reach on \(column B\)/),
  ).toBeOnTheScreen();
  await pickFrom('Reach on (column B)', 'Phone');
  expect(screen.queryByText(/hidden/)).toBeNull();
});

it('keeps back a case that was cancelled, until it is taken as a new one', async () => {
  const stage = await openImport();
  const reading = read({
    lines: LINES.slice(0, 1),
    mapping: GUESSED.with(1, 'customerPhone'),
    dateOrder: 'dmy',
  });
  reading.rows[0].problems.push(
    problemAt({
      field: 'row',
      code: 'case_cancelled',
      values: { reference: 'DP-7' },
    }),
  );
  stage.api.override('previewSheet', () => ({
    ...reading,
    tab: '',
    tabs: [''],
    hiddenRows: 0,
  }));
  await tap('Choose a file');
  await tap('Check the cases');
  expect(screen.getByText(/DP-7, and was cancelled/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Allocate 0 cases' }),
  ).toBeDisabled();
  await tap('Take it as a new case');
  expect(screen.getByRole('button', { name: 'Allocate 1 case' })).toBeEnabled();
});

it('says why a file was refused', async () => {
  const stage = await openImport();
  stage.api.refuseNext(
    'previewSheet',
    Refusal.invalid({ field: 'file', code: 'sheet_not_utf8' }),
  );
  await tap('Choose a file');
  expect(screen.getByText(/not UTF-8/)).toBeOnTheScreen();
});
