import {
  SHEET_FIELDS,
  type SheetField,
  type SheetMapping,
} from '@doorproof/domain';

// Each list has the surest heading first, which wins when a sheet has two of them.
const USUAL_HEADINGS: Partial<Record<SheetField, string>> = {
  customerName: `applicantname customername nameapplicant namecustomer borrowername nameborrower
    custname candidatename insuredname fullname name applicant customer borrower नाम आवेदककानाम`,
  customerPhone: `customerphone mobile mob phone contact cell telephone tel ph mobile1 phone1
    contact1 mobilephone contactdetails मोबाइल मोबाइलनंबर फोन`,
  visitType: `verificationtype visittype typeverification typevisit fitype typefi cpvtype checktype
    addresstype casetype verification visit activity type`,
  clientReference: `clientreference clientref application app appl applicationref loanapplication
    bankreference bankref los lan loanaccount loanac loan proposal file lead policy reference ref case`,
  client: 'client clientname bank bankname lender',
  dueDate: 'duedate due dueby dueon deadline targetdate tatdate completeby',
  assigneeId: `assigneeemail executiveemail assignee assignedto assignto executive executivename
    fieldexecutive fe fename allocatedto verifier verifiername`,
  instructions:
    'instructions instruction specialinstructions remarks remark notes note comments',
  addrLat: 'addrlat latitude lat',
  addrLon: 'addrlon longitude lon lng long',
};

const KNOWN = new Map(
  SHEET_FIELDS.flatMap(field =>
    (USUAL_HEADINGS[field]?.split(/\s+/) ?? []).map((key, rank) => [
      key,
      { field, rank },
    ]),
  ),
);

/** In the order in which an address is written. */
const ADDRESS_PARTS = [
  /^(house|flat|door|plot|h)$/,
  /^(full|complete|postal|visit)?(address|addr|add)(line)?\d?$/,
  /^(street|road)$/,
  /^landmark$/,
  /^(area|locality|colony|sector|village)$/,
  /^(city|town|citytown)$/,
  /^(district|state)$/,
  /^(pin|zip|post|postal)(code)?$/,
];

const NAME_PART = /^((first|middle|last)name|surname)$/;
const OF_THE_CUSTOMER = /^(applicant|customer|borrower|cust)s?(?=.)/;
const OF_THE_HOME = /^(residence|residential|resi|res|home|current|present)/;
const OF_THE_OFFICE = /^(office|off|business|work|company|employer)/;

/** "Mobile No." and "mobile_number" are both `mobile`. */
const headingKey = (heading: string): string =>
  heading
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/\([^()]*\)/g, '')
    .split(/[^\p{L}\p{M}\d]+/u)
    .filter(word => !/^(no|num|number|id|of|the)$/.test(word))
    .join('')
    .replace(/^पता$/, 'address');

/** Where a column comes in an address, or -1 if its heading names no part of one. */
export function addressRank(heading: string): number {
  const part = [OF_THE_CUSTOMER, OF_THE_HOME, OF_THE_OFFICE].reduce(
    (key, owner) => key.replace(owner, ''),
    headingKey(heading),
  );
  return ADDRESS_PARTS.findIndex(pattern => pattern.test(part));
}

export function recognise(
  heading: string,
): { field: SheetField; rank?: number } | undefined {
  const key = headingKey(heading);
  const bare = key.replace(OF_THE_CUSTOMER, '').replace(/(no|number|id)$/, '');
  if (addressRank(heading) >= 0) {
    if (OF_THE_OFFICE.test(bare)) return { field: 'officeAddress' };
    return { field: OF_THE_HOME.test(bare) ? 'residenceAddress' : 'address' };
  }
  if (NAME_PART.test(bare)) return { field: 'customerName' };
  const known = KNOWN.get(key) ?? KNOWN.get(bare);
  // "Customer ID" is no name, and "Customer Type" no type of visit.
  const isNumbered = /[\s_](id|no|number)\W*$/i.test(heading);
  const isName = known?.field === 'customerName' || known?.field === 'client';
  return (isName && isNumbered) || (bare === 'type' && key !== bare)
    ? undefined
    : known;
}

/** Beside an office's address, a plain "Address" is the home's and a second "City" the office's. */
function splitAddresses(
  headings: string[],
  mapping: SheetMapping,
): SheetMapping {
  const office = mapping.indexOf('officeAddress');
  const keys = headings.map(headingKey);
  return mapping.map((field, column) => {
    if (field !== 'address' || office < 0) return field;
    if (column < office) return 'residenceAddress';
    return keys.slice(0, office).includes(keys[column] ?? '')
      ? 'officeAddress'
      : field;
  });
}

export function guessMapping(headings: string[]): SheetMapping {
  const guesses = headings.map(recognise);
  const mapping = guesses.map((guess, column) => {
    const rank = guess?.rank ?? Infinity;
    const isBeaten = guesses.some(
      (other, at) =>
        other?.rank !== undefined &&
        other.field === guess?.field &&
        (other.rank < rank || (other.rank === rank && at < column)),
    );
    return guess && !isBeaten ? guess.field : 'unused';
  });
  return splitAddresses(headings, mapping);
}
