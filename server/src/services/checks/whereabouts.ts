import { METRES_PER_DEGREE } from '@doorproof/domain';
import { sql, type NotNull } from 'kysely';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import type { Finding } from './finding';
import { THRESHOLDS } from './thresholds';
import {
  impossibleTravel,
  sameSpot,
  type PairRule,
  type Sighting,
} from './visit-rules';

// An office tower may have had thousands of visits, and the latest tell enough.
const MOST_NEARBY = 200;

const fixTime = sql<string>`coalesce(gps_fix_at, captured_at)`;

const sightings = (db: Db) =>
  db
    .selectFrom('verifications')
    .innerJoin('cases', 'cases.id', 'verifications.caseId')
    .select([
      'verifications.id as verificationId',
      'verifications.orgId',
      'executiveId',
      'caseId',
    ])
    .select([
      'gpsLat as lat',
      'gpsLon as lon',
      'gpsAccuracyM as accuracyM',
      fixTime.as('at'),
    ])
    .select(['reference', 'addrLat', 'addrLon', 'pinPrecision'])
    .where('state', '=', sql.lit('accepted'))
    .where('gpsLat', 'is not', null)
    .where('gpsLon', 'is not', null)
    .where(fixTime, 'is not', null)
    .$narrowType<{ lat: NotNull; lon: NotNull }>();

const sightingOf = prepared((db, { id }: Slots<{ id: string }>) =>
  sightings(db).where('verifications.id', '=', id),
);

const neighbourOnTrail = (side: '<=' | '>', order: 'asc' | 'desc') =>
  prepared(
    (db, visit: Slots<{ executiveId: string; caseId: string; at: string }>) =>
      sightings(db)
        .where('executiveId', '=', visit.executiveId)
        .where('caseId', '<>', visit.caseId)
        .where(fixTime, side, visit.at)
        .orderBy(fixTime, order)
        .limit(sql.lit(1)),
  );
const visitBefore = neighbourOnTrail('<=', 'desc');
const visitAfter = neighbourOnTrail('>', 'asc');

const visitsAround = prepared(
  (
    db,
    {
      orgId,
      caseId,
      lat,
      lon,
      degrees,
    }: Slots<{
      orgId: string;
      caseId: string;
      lat: number;
      lon: number;
      degrees: number;
    }>,
  ) =>
    sightings(db)
      .where(
        sql<boolean>`point(gps_lon, gps_lat) <@ circle(point(${lon}, ${lat}), ${degrees})`,
      )
      .where('verifications.orgId', '=', orgId)
      .where('caseId', '<>', caseId)
      .orderBy('position', 'desc')
      .limit(sql.lit(MOST_NEARBY)),
);

/** Applies a rule both ways round, so that the order in which visits arrive does not matter. */
const findingsOf = (
  rule: PairRule,
  own: Sighting,
  others: Sighting[],
): Finding[] =>
  others
    .flatMap(other => [[own, other] as const, [other, own] as const])
    .flatMap(([visit, witness]) => {
      const flag = rule(visit, witness);
      return flag
        ? { caseId: visit.caseId, verificationId: visit.verificationId, flag }
        : [];
    });

/** Compares where a visit was made with the executive's trail, and with other visits from that spot. */
export async function checkWhereabouts(
  db: Db,
  verificationId: string,
): Promise<Finding[]> {
  const [own] = await sightingOf(db, { id: verificationId });
  if (!own) {
    return [];
  }
  const trail = [
    ...(await visitBefore(db, own)),
    ...(await visitAfter(db, own)),
  ];
  const degrees =
    (THRESHOLDS.spotM + 1) /
    METRES_PER_DEGREE /
    Math.cos((own.lat * Math.PI) / 180);
  const nearby = await visitsAround(db, { ...own, degrees });
  return [
    ...findingsOf(impossibleTravel, own, trail),
    ...findingsOf(sameSpot, own, nearby),
  ];
}
