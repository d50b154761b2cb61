import { BLANK_ANSWERS, type Answers } from '@doorproof/domain';

/** Whether a problem's field is one that the executive knows by a label. */
export const isAnswerField = (field: string): field is keyof Answers =>
  field in BLANK_ANSWERS;
