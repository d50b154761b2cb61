import { SECOND_MS } from '@doorproof/domain';
import { useGetCaseQuery } from '../../redux/queries/case-queries';

const PENDING_POLL_MS = 2 * SECOND_MS;

/** The case with its attempts and history, asked for again until its checks have finished. */
export function useCaseFile(caseId: string) {
  const request = { params: { id: caseId } };
  const query = useGetCaseQuery(request);
  useGetCaseQuery(request, {
    skip: !query.currentData?.case.checksPending,
    pollingInterval: PENDING_POLL_MS,
    refetchOnMountOrArgChange: false,
  });
  return query;
}
