import { ANY_OPEN, LIMITS } from '@doorproof/domain';
import type { ApiResult } from '../api/failure';
import type { Api } from '../api/signed-calls';

export interface HandOver {
  leaverId: string;
  assigneeId: string;
  note: string;
}

export const openCasesOf = (assigneeId: string) => ({
  assigneeId,
  status: ANY_OPEN,
  limit: LIMITS.page.max,
});

/** Reassigns all of a leaver's open cases, a page at a time, and says how many moved. */
export async function handOverCases(
  api: Api,
  { leaverId, ...change }: HandOver,
): Promise<ApiResult<number>> {
  let moved = 0;
  for (;;) {
    const open = await api.call('searchCases', {
      query: openCasesOf(leaverId),
    });
    if (open.error) {
      return open;
    }
    const caseIds = open.data.cases.map(({ id }) => id);
    if (caseIds.length === 0) {
      return { data: moved };
    }
    const changed = await api.call('changeCases', {
      body: { action: 'reassign', caseIds, ...change },
    });
    if (changed.error) {
      return changed;
    }
    moved += changed.data.cases.length;
    if (!open.data.more) {
      return { data: moved };
    }
  }
}
