export const geocoding = `
create table regions (
  id integer generated always as identity primary key,
  name text not null unique,
  imported_at timestamptz not null default now()
);

-- A region's rows come and go together, so they carry no foreign keys to slow an import.
create table places (
  region_id integer not null,
  serial integer not null,
  lat double precision not null,
  lon double precision not null,
  radius_m real not null,
  prominence real not null,
  kind text not null,
  label text not null,
  name text not null,
  door_number text,
  locality text,
  town text,
  postcode text,
  spot point,
  course path,
  primary key (region_id, serial)
);
create index buildings_by_spot on places using gist (spot) where kind = 'building' and spot is not null;
create index landmarks_by_spot on places using gist (spot) where kind = 'landmark' and spot is not null;
create index streets_by_spot on places using gist (spot) where kind = 'street' and spot is not null;
create index localities_by_spot on places using gist (spot) where kind = 'locality' and spot is not null;
create index cities_by_spot on places using gist (spot) where kind = 'city' and spot is not null;

create table place_keys (
  region_id integer not null,
  serial integer not null,
  cell integer not null,
  rank real not null,
  key text collate "C" not null
);
create index place_keys_anywhere on place_keys (key, rank desc);
create index place_keys_by_cell on place_keys (key, cell, rank desc);

create table place_spellings (
  region_id integer not null,
  variant text collate "C" not null,
  word text collate "C" not null,
  primary key (variant, word, region_id)
);

create table doors (
  org_id uuid not null references organisations,
  key text not null,
  identity uuid not null,
  address text not null,
  towns text[] not null,
  lat double precision not null,
  lon double precision not null,
  visited_at timestamptz not null,
  primary key (org_id, key, identity)
);
`;
