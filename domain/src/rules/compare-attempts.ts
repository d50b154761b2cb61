import { answersSchema, type Answers } from '../model/answers';
import type { Verification } from '../model/verification';

export interface AttemptChanges {
  changedAnswers: (keyof Answers)[];
  fixCarriedOver: boolean;
  /** Ids of the later attempt's files that the earlier one also had. */
  carriedFileIds: string[];
}

export function compareAttempts(
  earlier: Verification,
  later: Verification,
): AttemptChanges {
  const earlierHashes = new Set(earlier.attachments.map(file => file.sha256));
  return {
    changedAnswers: answersSchema
      .keyof()
      .options.filter(field => earlier[field] !== later[field]),
    fixCarriedOver:
      later.capturedAt !== null && later.capturedAt === earlier.capturedAt,
    carriedFileIds: later.attachments
      .filter(file => earlierHashes.has(file.sha256))
      .map(file => file.id),
  };
}
