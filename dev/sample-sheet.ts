import { writeFile } from 'node:fs/promises';
import { stringify } from 'csv-stringify/sync';
import { addDays, format } from 'date-fns';
import writeExcelFile from 'write-excel-file/node';
import { sampleAddresses, seededChance, type Town } from './town';

const FIRST_NAMES =
  `Aarti Abdul Ajay Amit Anita Asha Balwinder Deepak Divya Farhan Geeta Imran Jyoti
  Kiran Lakshmi Manoj Meena Naveen Neha Pooja Prakash Rahul Rekha Ritu Sanjay Shabnam Simran Sunil
  Thomas Usha Vijay`.split(/\s+/);
const SURNAMES =
  `Agarwal Ansari Bhatia Chauhan Das Fernandes Gill Gupta Jain Joshi Kaur Khan Kulkarni
  Mishra Nair Pandey Patel Reddy Saxena Sharma Singh Tiwari Verma Yadav`.split(
    /\s+/,
  );
const VISIT_TYPES = ['RV', 'RV', 'RV', 'Resi', 'OV', 'BV'];
const PRODUCTS = [
  'Personal Loan',
  'Home Loan',
  'Two-wheeler Loan',
  'Credit Card',
];
const REMARKS = [
  'Call before the visit',
  'At home after 6 pm',
  'Priority customer',
];

const HEADINGS = [
  'Sr No',
  'Application No',
  'Applicant Name',
  'Mobile No',
  'Product',
  'Verification Type',
  'Address 1',
  'Address 2',
  'City',
  'Pincode',
  'Due Date',
  'Remarks',
] as const;
type Row = Record<(typeof HEADINGS)[number], string>;

/** What a real sheet gets wrong, by row. */
const SLIPS: Record<number, Partial<Row>> = {
  6: { 'Mobile No': '9.87654E+09' },
  18: { 'Verification Type': 'TVR' },
  41: { 'Applicant Name': '' },
};

interface SheetOptions {
  rows?: number;
  due?: Date;
  /** Adds three rows to fix, and some addresses that give only a locality. */
  untidy?: boolean;
}

/** A bank's morning sheet for the sample town, one case a row, under two title rows. */
export function sampleSheet(
  town: Town,
  {
    rows = 300,
    due = addDays(new Date(), 2),
    untidy = false,
  }: SheetOptions = {},
): string[][] {
  const chance = seededChance(7);
  const cases = sampleAddresses(town, rows, { seed: 7 }).map(
    ({ address, locality, postcode }, at) => {
      const isVague = untidy && at % 15 === 9;
      const parts = address.split(', ').slice(0, -1);
      const row: Row = {
        'Sr No': String(at + 1),
        'Application No': String(4_210_000 + 7 * at).padStart(9, '0'),
        'Applicant Name': `${chance.pick(FIRST_NAMES)} ${chance.pick(SURNAMES)}`,
        'Mobile No': `${chance.pick(['', '', '+91 '])}55${chance.whole(10_000_000, 99_999_999)}`,
        Product: chance.pick(PRODUCTS),
        'Verification Type': chance.pick(VISIT_TYPES),
        'Address 1': isVague
          ? 'Near the water tank'
          : parts.slice(0, 2).join(', '),
        'Address 2': isVague ? locality : parts.slice(2).join(', '),
        City: town.name,
        Pincode: postcode,
        'Due Date': format(due, 'dd-MMM-yy'),
        Remarks: chance.odds(0.1) ? chance.pick(REMARKS) : '',
        ...(untidy && SLIPS[at]),
      };
      return HEADINGS.map(heading => row[heading]);
    },
  );
  return [
    [`Sonali Co-operative Bank, ${town.name}: cases for verification`],
    [],
    [...HEADINGS],
    ...cases,
  ];
}

/** Saves as Excel or as CSV, by the file's ending. */
export const saveSheet = (grid: string[][], file: string): Promise<void> =>
  file.endsWith('.xlsx')
    ? writeExcelFile(grid).toFile(file)
    : writeFile(file, stringify(grid, { bom: true }));
