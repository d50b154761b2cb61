import type { ApiRequest, Case, Verification } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { useFailureText, useToast, type Failure } from '../../hooks';
import { useReviewCaseMutation } from '../../redux/queries/case-queries';

export interface Review {
  item: Case;
  /** The attempt that is on screen. The server refuses a decision on any but the latest. */
  visit: Verification;
  onDecided?: (decided: Case) => void;
}

const isOvertaken = (failure: Failure) =>
  failure.kind === 'refused' &&
  ['wrong_status', 'stale_review'].includes(failure.code);

export function useDecision({ item, visit, onDecided }: Review) {
  const { t } = useTranslation();
  const toast = useToast();
  const failureText = useFailureText();
  const [reviewCase, { isLoading, isSuccess }] = useReviewCaseMutation();

  async function decide(verdict: ApiRequest<'reviewCase'>['body']) {
    const result = await reviewCase({
      params: { id: item.id },
      body: { ...verdict, verificationId: visit.id },
    });
    if (result.data) {
      toast(
        t(`review.decision.${verdict.decision}.done`, {
          name: item.customerName,
        }),
      );
      onDecided?.(result.data);
    } else if (isOvertaken(result.error)) {
      // The case is about to reload without its dialog, which would take the reason with it.
      toast(failureText(result.error), 'failed');
    }
    return result;
  }

  return { decide, sent: isLoading || isSuccess };
}
