/** Why the API refuses a request, under the HTTP status that it replies with. */
export const ERRORS_BY_STATUS = {
  400: {
    bad_request: 'The request could not be read.',
    bad_cursor: 'This list is out of date. Load it again from the start.',
  },
  401: {
    wrong_credentials: 'Wrong email or password.',
    wrong_code: 'That code is wrong or has expired.',
    unauthenticated: 'Your sign-in has ended. Sign in again.',
  },
  403: {
    deactivated: 'This account is deactivated. Ask your admin.',
    forbidden: 'Your role does not allow this.',
  },
  404: { not_found: 'This could not be found.' },
  409: { case_not_assigned: 'Case no longer assigned to you' },
  413: {
    sheet_too_long: 'The sheet has more than {{max}} rows. Split it.',
    sheet_too_wide:
      'The sheet has more than {{max}} columns. Delete those that are not needed.',
    workbook_too_large:
      'The workbook unpacks to more than {{max}} MB. Copy the cases into a new one.',
    too_large: 'This is over the limit of {{limit}}.',
    too_many_cases:
      'This export holds at most {{max}} cases. Choose fewer days, or one client.',
  },
  422: {
    validation: 'Some details need correcting.',
    wrong_status: 'The case has moved on, and this can no longer be done.',
    stale_review: 'A newer attempt has arrived. Read it before you decide.',
    self_review: 'You made this visit, so someone else must review it.',
    evidence_damaged:
      "This case's stored evidence fails its check, so it can't be exported. Tell whoever runs your server.",
    no_reports: 'No case was approved in these days.',
    id_reused: 'This was already sent with other content.',
    file_damaged: 'A file did not arrive as it was listed. Send it again.',
    file_wrong_type: 'A file is not the PDF, JPG or PNG that it claims to be.',
    last_admin: 'The organisation needs at least one active admin.',
  },
  429: {
    too_many_tries: 'Too many tries. Wait a little, then try again.',
    too_many_requests: 'This account is asking too fast. Wait a minute.',
    codes_closed:
      'Too many wrong codes today. Use your password, or ask your admin for a fresh invitation.',
  },
  500: { internal: 'Something went wrong on the server. Try again.' },
  503: {
    unavailable: 'The server cannot do this right now. Try again shortly.',
  },
} as const;

export const ERROR_TEXTS = {
  ...ERRORS_BY_STATUS[400],
  ...ERRORS_BY_STATUS[401],
  ...ERRORS_BY_STATUS[403],
  ...ERRORS_BY_STATUS[404],
  ...ERRORS_BY_STATUS[409],
  ...ERRORS_BY_STATUS[413],
  ...ERRORS_BY_STATUS[422],
  ...ERRORS_BY_STATUS[429],
  ...ERRORS_BY_STATUS[500],
  ...ERRORS_BY_STATUS[503],
};
