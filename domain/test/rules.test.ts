import { describe, expect, test } from 'vitest';
import {
  allows,
  assessVisit,
  BLANK_ANSWERS,
  BLANK_CAPTURE,
  CASE_STATUSES,
  caseDetailsSchema,
  check,
  contactSchema,
  compareAttempts,
  describeAnswer,
  describeDistance,
  describeDuration,
  describeFlag,
  evidenceTypeOf,
  fields,
  haversineM,
  MB,
  MINUTE_MS,
  Refusal,
  retryDelayMs,
  ROUTES,
  TRANSITIONS,
  validateVisit,
  withoutOtherCase,
} from '../src';

const site = {
  customerName: 'Meera Nair',
  visitType: 'residence',
  address: '14 Neem Lane',
  addrLat: 0,
  addrLon: 0,
  pinPrecision: 'building',
};
const photo = {
  kind: 'photo',
  docType: null,
  mime: 'image/jpeg',
  sizeBytes: 8 * MB,
};
const document = {
  kind: 'document',
  docType: 'id_proof',
  mime: 'application/pdf',
  sizeBytes: 15 * MB,
};
const NOON = '2027-01-05T12:00:00.000Z';
const visit = {
  ...BLANK_ANSWERS,
  ...BLANK_CAPTURE,
  personMet: 'Meera Nair',
  relation: 'Self',
  phoneConfirmed: false,
  yearsAtAddress: 0,
  ownership: 'owned',
  outcome: 'positive',
  remarks: 'x'.repeat(10),
  gpsLat: 0,
  gpsLon: 0,
  gpsAccuracyM: 50,
  capturedAt: NOON,
  gpsFixAt: NOON,
  deviceRooted: false,
  caseSeen: null,
  attachments: [photo, photo],
};

const away = metres => ({ gpsLat: ((metres / 6_371_000) * 180) / Math.PI });
const files = (photos, documents = 0, ...more) => ({
  attachments: [
    ...Array(photos).fill(photo),
    ...Array(documents).fill(document),
    ...more,
  ],
});
const remarks = (length, letter = 'x') => ({
  remarks: ` ${letter.repeat(length)} `,
});

describe('a visit', () => {
  test.each([
    ['every value at its limit', {}],
    ['10 photos and 5 documents', files(10, 5)],
    ['1,000 emoji as remarks', remarks(1000, '🙂')],
    ['short remarks at 500.0 m', away(500)],
    ['20 characters at 500.1 m', { ...away(500.1), ...remarks(20) }],
    ['120 years at the address', { yearsAtAddress: 120 }],
    ['no fix after three captures', { ...BLANK_CAPTURE, failedCaptures: 3 }],
    [
      'nobody met, when it is Untraceable',
      {
        ...BLANK_ANSWERS,
        ...remarks(10),
        outcome: 'untraceable',
        reasonCode: 'door_locked',
      },
    ],
  ])('passes with %s', (_, changes) => {
    expect(validateVisit({ ...visit, ...changes }, site)).toEqual([]);
  });

  test.each([
    ['contact', 'required', { personMet: '  ' }],
    ['contact', 'years_range', { yearsAtAddress: 120.5 }],
    ['contact', 'years_range', { yearsAtAddress: -1 }],
    ['contact', 'years_range', { yearsAtAddress: NaN }],
    [
      'location',
      'location_inaccurate',
      { gpsAccuracyM: 50.1, failedCaptures: 2 },
    ],
    ['location', 'location_missing', BLANK_CAPTURE],
    ['photos', 'too_few_photos', files(1, 1)],
    ['photos', 'too_many_photos', files(11)],
    [
      'photos',
      'photo_too_large',
      files(1, 0, { ...photo, sizeBytes: 8 * MB + 1 }),
    ],
    ['photos', 'photo_not_jpeg', files(1, 0, { ...photo, mime: 'image/png' })],
    ['documents', 'too_many_documents', files(2, 6)],
    [
      'documents',
      'document_too_large',
      files(2, 0, { ...document, sizeBytes: 15 * MB + 1 }),
    ],
    [
      'documents',
      'document_type_missing',
      files(2, 0, { ...document, docType: null }),
    ],
    ['outcome', 'outcome_missing', { outcome: null }],
    ['outcome', 'reason_missing', { outcome: 'negative' }],
    [
      'outcome',
      'reason_unfit',
      { outcome: 'negative', reasonCode: 'demolished' },
    ],
    ['outcome', 'reason_unfit', { reasonCode: 'other' }],
    ['outcome', 'too_short', remarks(9, '🙂')],
    ['outcome', 'too_long', remarks(1001)],
    ['outcome', 'mismatch_unexplained', { ...away(500.1), ...remarks(19) }],
  ])('fails on the %s step with %s', (step, code, changes) => {
    expect(validateVisit({ ...visit, ...changes }, site)).toMatchObject([
      { step, code },
    ]);
  });

  test('to an office also needs the business', () => {
    expect(
      validateVisit(visit, { ...site, visitType: 'office' }),
    ).toMatchObject([{ field: 'businessName' }, { field: 'businessNature' }]);
  });
});

describe('flags', () => {
  const fixEarlierBy = ms => ({
    gpsFixAt: new Date(Date.parse(NOON) - ms).toISOString(),
  });

  test('are not raised at exactly 500 m, 50 m and 10 minutes', () => {
    const atLimits = {
      ...visit,
      ...away(500),
      ...fixEarlierBy(10 * MINUTE_MS),
    };
    expect(assessVisit(atLimits, site, -10 * MINUTE_MS)).toEqual({
      distanceM: 500,
      locationMismatch: false,
      flags: [],
    });
  });

  test.each([
    ['location_mismatch', away(500.6), '501 m from the address'],
    ['low_accuracy', { gpsAccuracyM: 120 }, 'only 120 m'],
    ['low_accuracy', BLANK_CAPTURE, 'no GPS fix'],
    ['clock_mismatch', fixEarlierBy(10 * MINUTE_MS + 1), 'GPS time by 10 min'],
    ['clock_mismatch', fixEarlierBy(-11 * MINUTE_MS), 'GPS time by 11 min'],
    ['rooted_device', { deviceRooted: true }, 'rooted'],
    ['mock_location', { gpsMocked: true }, 'mock location'],
    ['case_changed', { caseSeen: { ...site, address: 'Old' } }, 'was edited'],
  ])('include %s, with a sentence that says why', (code, changes, words) => {
    const { flags } = assessVisit({ ...visit, ...changes }, site);
    expect(flags).toMatchObject([{ code }]);
    expect(describeFlag(flags[0])).toContain(words);
  });

  test('say when a mismatched pin was only approximate', () => {
    const { flags } = assessVisit(
      { ...visit, ...away(2000) },
      { ...site, pinPrecision: 'postcode' },
    );
    expect(describeFlag(flags[0])).toContain('only approximate');
  });

  test('leave the agency with nothing of another case', () => {
    const flag = { code: 'reused_photo', attachmentId: 'a' };
    expect(withoutOtherCase({ ...flag, other: { reference: 'DP-1' } })).toEqual(
      flag,
    );
  });
});

test('each status leads only where the table says', () => {
  const next = status =>
    Object.keys(TRANSITIONS)
      .filter(move => allows(status, move))
      .map(move => TRANSITIONS[move].to);
  expect(
    Object.fromEntries(CASE_STATUSES.map(status => [status, next(status)])),
  ).toEqual({
    assigned: ['in_progress', 'cancelled'],
    in_progress: ['pending_sync', 'submitted', 'assigned'],
    pending_sync: ['submitted', 'assigned'],
    submitted: ['approved', 'rejected', 'referred_back'],
    referred_back: ['in_progress', 'assigned'],
    approved: [],
    rejected: [],
    cancelled: [],
  });
});

test('the distance holds across the date line and to the far side of the earth', () => {
  expect(
    haversineM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }),
  ).toBeCloseTo(111_195, 0);
  expect(haversineM({ lat: 30, lon: 0 }, { lat: -30, lon: 180 })).toBeCloseTo(
    20_015_087,
    0,
  );
});

test('retries wait 30 s, doubling to 15 minutes', () => {
  expect(
    [1, 2, 5, 6, 5000].map(failures => retryDelayMs(failures) / 1000),
  ).toEqual([30, 60, 480, 900, 900]);
});

test.each([
  ['ffd8ffe0', 'image/jpeg'],
  ['89504e470d0a1a0a', 'image/png'],
  ['255044462d', 'application/pdf'],
  ['ffd8', null],
  ['', null],
])('a file that begins with "%s" is %s', (hex, mime) => {
  expect(evidenceTypeOf(Buffer.from(hex, 'hex'))).toBe(mime);
});

test('two attempts are compared by answers, fix and file hashes', () => {
  const earlier = { ...visit, attachments: [{ id: '1', sha256: 'a' }] };
  const later = {
    ...visit,
    relation: 'Wife',
    attachments: [
      { id: '2', sha256: 'a' },
      { id: '3', sha256: 'b' },
    ],
  };
  expect(compareAttempts(earlier, later)).toEqual({
    changedAnswers: ['relation'],
    fixCarriedOver: true,
    carriedFileIds: ['2'],
  });
});

describe('input', () => {
  test.each([
    ['customerName', ' ', 'required'],
    ['customerName', 'x'.repeat(121), 'too_long'],
    ['customerPhone', '12345', 'invalid_phone'],
    ['customerPhone', '1'.repeat(16), 'invalid_phone'],
    ['addrLat', 90.01, 'too_big'],
    ['addrLon', -180.01, 'too_small'],
    ['dueDate', '2027-02-29', 'invalid_date'],
    ['dueDate', '0027-01-01', 'invalid_date'],
    ['assigneeId', null, 'required'],
    ['visitType', 'shop', 'invalid'],
  ])('for %s of %j is %s', (field, value, code) => {
    expect(
      check(caseDetailsSchema.partial(), { [field]: value }).problems[0],
    ).toMatchObject({ field, code });
  });

  test('is not asked for 0 or more where 0 is refused', () => {
    const { gpsAccuracyM, failedCaptures } = ROUTES.sendVerification.body.shape;
    expect(check(gpsAccuracyM, 0).problems).toMatchObject([
      { code: 'invalid' },
    ]);
    expect(check(failedCaptures, -1).problems).toMatchObject([
      { code: 'too_small', values: { min: 0 } },
    ]);
  });

  test('loses what a database cannot store, and keeps the rest', () => {
    expect(fields.text(5).parse(' क\0\ud800🙂\nb ')).toBe('क🙂\nb');
  });

  test('gives each instant one spelling', () => {
    expect(fields.instant.parse('2027-01-05T17:30:00+05:30')).toBe(NOON);
    expect(check(fields.instant, 'Jan 5 2027').ok).toBe(false);
  });

  test('needs a note to reject or refer back, but not to approve', () => {
    const passes = decision =>
      check(ROUTES.reviewCase.body, { decision, note: ' ' }).ok;
    expect(['approve', 'reject', 'refer_back'].map(passes)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('that is refused gets the first message for each field', () => {
    const refusal = Refusal.invalid(
      { field: 'remarks', code: 'too_short', values: { min: 10 } },
      { field: 'remarks', code: 'required' },
    );
    expect([refusal.status, refusal.body.error.fields]).toEqual([
      422,
      { remarks: 'Use at least 10 characters.' },
    ]);
  });
});

test('numbers and answers are put in plain words', () => {
  expect([999.4, 999.5, 1250].map(metres => describeDistance(metres))).toEqual([
    '999 m',
    '1 km',
    '1.3 km',
  ]);
  expect(
    [1, 2, -120, 2880].map(minutes => describeDuration(minutes * MINUTE_MS)),
  ).toEqual(['60 s', '2 min', '2 hours', '2 days']);
  expect(
    ['phoneConfirmed', 'yearsAtAddress', 'ownership', 'reasonCode'].map(field =>
      describeAnswer(visit, field),
    ),
  ).toEqual(['No', '0', 'Owned', null]);
});

test('a Contact field that is left out is null, so a new one changes no older hash', () => {
  expect(new Set(Object.values(contactSchema.parse({})))).toEqual(
    new Set([null]),
  );
});
