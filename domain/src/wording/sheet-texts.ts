/** What can be wrong with an imported sheet, or with one of its cells. */
export const SHEET_TEXTS = {
  sheet_empty: 'The sheet has no rows of cases.',
  sheet_unreadable:
    'This file is damaged, or is not a CSV or Excel (.xlsx) sheet.',
  sheet_old_or_locked:
    'This is an old .xls file, or it has a password. Open it in Excel and save it as .xlsx without one.',
  sheet_not_utf8:
    'The text in this file is not UTF-8, so names could be misread. In Excel, save it as .xlsx or as "CSV UTF-8".',
  sheet_open_quote: 'A quotation mark on line {{line}} is never closed.',
  sheet_no_headings:
    'No row of headings was found. Add one above the cases, like that of the template.',
  column_missing: 'No column of the sheet gives this.',
  row_too_wide:
    'This row has more cells than there are headings. A comma may have split a cell in two.',
  row_repeated: 'This is the same case as line {{line}}.',
  case_exists: 'This case is already here, as {{reference}}.',
  case_cancelled: 'This case was here as {{reference}}, and was cancelled.',
  cell_error: 'The spreadsheet left the error {{text}} here. Type the value.',
  number_ruined:
    'A spreadsheet turned this number into {{text}} and lost digits. Type it in full.',
  letters_ruined:
    'Letters were lost when this was saved or opened as something other than UTF-8. Type it again.',
  date_unreadable: '"{{text}}" is not a date. Write it like 14-Feb-2031.',
  date_ambiguous:
    '"{{text}}" could have the day or the month first. Say which.',
  visit_type_unknown:
    '"{{text}}" is not a type of visit. Write RV, OV or Both.',
  assignee_unknown: 'No active executive is called "{{text}}".',
  assignee_ambiguous:
    'More than one executive is called "{{text}}". Write their email address.',
} as const;
