import type { ExportKind, ReportRange } from '@doorproof/domain';
import type { Context } from '../../container';
import { recordActivity } from '../accounts/activity';

export const recordExport = (
  context: Context,
  file: ExportKind,
  of: ReportRange | { reference: string },
): Promise<void> =>
  recordActivity(context, {
    orgId: context.caller.orgId,
    actorId: context.caller.id,
    kind: 'export',
    details: { file, ...of },
  });
