export const MB = 1_048_576;

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Every limit is inclusive, and lengths count code points after trimming. */
export const LIMITS = {
  gps: { accuracyM: 50, captureMs: 30 * SECOND_MS, captures: 3 },
  mismatchDistanceM: 500,
  clockOffsetMs: 10 * MINUTE_MS,
  photo: { min: 2, max: 10, bytes: 8 * MB, longEdgePx: 1600 },
  document: { max: 5, bytes: 15 * MB },
  remarks: { min: 10, minOnMismatch: 20, max: 1000 },
  yearsAtAddress: 120,
  /** From one sender, counting those that were refused or superseded. */
  recordsPerCase: 100,
  text: { name: 120, reference: 60, address: 500, caption: 200, note: 1000 },
  password: { min: 10, max: 256 },
  code: { digits: 6, lifeMs: 10 * MINUTE_MS, resendMs: 2 * MINUTE_MS },
  offlineSessionMs: 7 * DAY_MS,
  keepSentVisitMs: 3 * DAY_MS,
  requestBytes: MB / 4,
  requestTimeoutMs: 20 * SECOND_MS,
  retry: { firstMs: 30 * SECOND_MS, longestMs: 15 * MINUTE_MS },
  page: { usual: 50, max: 200, users: 10_000 },
  importRows: 10_000,
  changedAtOnce: 1000,
} as const;
