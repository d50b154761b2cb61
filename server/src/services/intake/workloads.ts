import { OPEN_STATUSES, pointOf, type Workload } from '@doorproof/domain';
import type { Context } from '../../container';
import { activeExecutives } from '../cases/assignees';

export async function listWorkloads({
  db,
  caller,
}: Context): Promise<Workload[]> {
  const rows = await activeExecutives(db, caller.orgId)
    .leftJoin('cases', join =>
      join
        .onRef('assigneeId', '=', 'users.id')
        .on('status', 'in', OPEN_STATUSES),
    )
    .select(({ fn }) => [
      'users.id',
      'users.name',
      fn.count<number>('cases.id').as('open'),
      fn.avg<number | null>('addrLat').as('lat'),
      fn.avg<number | null>('addrLon').as('lon'),
    ])
    .groupBy('users.id')
    .orderBy('users.name')
    .execute();
  return rows.map(({ lat, lon, ...row }) => ({
    ...row,
    centre: pointOf(lat, lon),
  }));
}
