import type { CaseStatus, Submission, VisitType } from '@doorproof/domain';

/** What became of one made-up case. */
export interface Story {
  customerName: string;
  status: CaseStatus;
  visitType?: VisitType;
  instructions?: string;
  /** How the visit differed from a plain, positive one. */
  visit?: Partial<Submission>;
  metresAway?: number;
  /** The customer at whose door the executive really stood. */
  madeAt?: string;
  /** The supervisor moved the pin, or cancelled the case, while the phone had no signal. */
  unheardOf?: boolean;
  /** Visits with the same number show the same doorway. */
  doorway?: number;
  /** The note with which the first attempt was sent back. */
  referral?: string;
  verdict?: string;
}

const plain = (status: CaseStatus, ...names: string[]): Story[] =>
  names.map((customerName, index) => ({
    customerName,
    status,
    visitType: index % 4 === 1 ? 'office' : 'residence',
  }));

const NOBODY_MET = {
  personMet: null,
  relation: null,
  phoneConfirmed: null,
  yearsAtAddress: null,
  ownership: null,
};

/** The most recent first. */
export const STORIES: Story[] = [
  ...plain('pending_sync', 'Harish Chandra'),
  ...plain('submitted', 'Kavita Deshmukh', 'Mohammed Irfan', 'राजेश कुमार शर्मा'),
  {
    customerName: 'Suresh Patil',
    status: 'submitted',
    metresAway: 820,
    visit: {
      remarks:
        'The family has moved to their new house across the main road. Met them there.',
    },
  },
  {
    customerName: 'Deepa Menon',
    status: 'submitted',
    unheardOf: true,
    visit: {
      ...NOBODY_MET,
      outcome: 'negative',
      reasonCode: 'shifted',
      neighbourName: 'Mrs Kulkarni, next door',
      neighbourConfirmed: false,
      remarks: 'The neighbour says that the customer left for Pune in March.',
    },
  },
  {
    customerName: 'Anil Thakur',
    status: 'referred_back',
    referral: 'Neither photo shows the name plate. Please take one that does.',
  },
  {
    customerName: 'Rohit Bansal',
    status: 'submitted',
    doorway: 7,
    madeAt: 'Kavita Deshmukh',
    visit: { gpsMocked: true },
  },
  {
    customerName: 'Lakshmi Narayanan',
    status: 'submitted',
    referral: 'Say in the remarks whose name is on the electricity bill.',
  },
  ...plain('in_progress', 'Pooja Saxena', 'Joseph Mathew', 'Balwinder Kaur'),
  ...plain(
    'approved',
    'Sunita Yadav',
    'Amitabh Ghosh',
    'Rukhsana Begum',
    'Naveen Reddy',
  ),
  { customerName: 'Manoj Tiwari', status: 'approved', doorway: 7 },
  {
    customerName: 'Imtiaz Sheikh',
    status: 'referred_back',
    visitType: 'office',
    visit: { gpsAccuracyM: 140, failedCaptures: 3 },
    referral: 'Step outside the shop and capture the location again.',
  },
  {
    customerName: 'Geeta Bisht',
    status: 'approved',
    visit: {
      ...NOBODY_MET,
      outcome: 'untraceable',
      reasonCode: 'door_locked',
      remarks: 'Locked on two visits, and the phone is switched off.',
    },
  },
  {
    customerName: 'Tarun Malhotra',
    status: 'rejected',
    verdict: 'The photos are of the house next door.',
  },
  ...plain('approved', 'Shalini Pillai', 'Dinesh Agarwal', 'Zoya Ansari'),
  {
    customerName: 'Prakash Jha',
    status: 'rejected',
    visit: { deviceRooted: true },
    verdict: 'Made on a rooted phone. It will be verified again.',
  },
  {
    customerName: 'Ananya Bose',
    status: 'assigned',
    instructions: 'At home only after 5 pm. Call before you go.',
  },
  ...plain(
    'assigned',
    'Vivek Chauhan',
    'Fatima Qureshi',
    'Sandeep Gill',
    'Revathi Lakshmi Narasimha Subramanian Venkataraghavan Iyer',
    'Kiran Joshi',
    'Alok Verma',
    'Maria Fernandes',
    'Yusuf Pathan',
    'Bhavna Shah',
    'Nitin Gaikwad',
    'Tenzin Dolma',
    'Omkar Naik',
    'Seema Rathore',
  ),
  { customerName: 'Gautam Sen', status: 'cancelled', unheardOf: true },
  ...plain('cancelled', 'Ritu Kapoor'),
];
