import writeExcelFile, { type Row } from 'write-excel-file/node';

const WIDTHS = {
  'Application No': 18,
  'Applicant Name': 26,
  'Mobile No': 18,
  'Verification Type (RV, OV or Both)': 32,
  Address: 48,
  Landmark: 24,
  City: 16,
  Pincode: 10,
  'Due Date (like 14-Feb-31)': 24,
  Executive: 22,
  Instructions: 36,
};

const PREPARED_ROWS = 500;

/** Its cells are formatted as text, so that a spreadsheet leaves long numbers and leading zeros alone. */
export function sheetTemplate(): Promise<Buffer> {
  const headings: Row = Object.keys(WIDTHS).map(value => ({
    value,
    fontWeight: 'bold',
  }));
  const blank: Row = headings.map(() => ({ type: String, format: '@' }));
  return writeExcelFile([headings, ...Array<Row>(PREPARED_ROWS).fill(blank)], {
    sheet: 'Cases',
    stickyRowsCount: 1,
    columns: Object.values(WIDTHS).map(width => ({ width })),
  }).toBuffer();
}
