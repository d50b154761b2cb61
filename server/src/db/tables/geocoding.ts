import type { PinPrecision, Point } from '@doorproof/domain';
import type { Generated } from 'kysely';

interface PlaceId {
  regionId: number;
  serial: number;
}

export interface GeocodingTables {
  regions: {
    id: Generated<number>;
    name: string;
    importedAt: Generated<string>;
  };
  places: PlaceId &
    Point & {
      radiusM: number;
      prominence: number;
      kind: PinPrecision;
      label: string;
      name: string;
      doorNumber: string | null;
      locality: string | null;
      town: string | null;
      postcode: string | null;
      /** In Mercator degrees, and only for a place that a point may be described by. */
      spot: string | null;
      course: string | null;
    };
  placeKeys: PlaceId & { cell: number; rank: number; key: string };
  placeSpellings: { regionId: number; variant: string; word: string };
  /** What an organisation's visits have taught it, a row for each key of a door. */
  doors: Point & {
    orgId: string;
    key: string;
    identity: string;
    address: string;
    /** The words of the address that name a town or a state. */
    towns: string[];
    visitedAt: string;
  };
}
