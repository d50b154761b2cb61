export const verifications = `
-- Takes the columns that may change, so a column added later is frozen without further work.
create function refuse_change_except() returns trigger language plpgsql as $$
begin
  if to_jsonb(new) - tg_argv <> to_jsonb(old) - tg_argv then
    raise exception 'UPDATE on % is refused: collected data is kept as it is', tg_table_name
      using errcode = 'restrict_violation';
  end if;
  return new;
end $$;

create table verifications (
  id uuid primary key,
  org_id uuid not null,
  position bigint generated always as identity,
  case_id uuid not null references cases,
  executive_id uuid not null references users,
  state text not null,
  attempt integer,
  person_met text,
  relation text,
  phone_confirmed boolean,
  years_at_address double precision,
  ownership text,
  business_name text,
  business_nature text,
  designation text,
  neighbour_name text,
  neighbour_confirmed boolean,
  outcome text,
  reason_code text,
  remarks text not null,
  gps_lat double precision,
  gps_lon double precision,
  gps_accuracy_m double precision,
  captured_at timestamptz,
  gps_fix_at timestamptz,
  failed_captures integer not null,
  gps_mocked boolean not null,
  started_at timestamptz not null,
  submitted_at timestamptz,
  device_id text not null,
  device_rooted boolean not null,
  submitted_offline boolean not null,
  incomplete boolean not null,
  case_seen jsonb,
  distance_m double precision,
  location_mismatch boolean not null,
  geocoded_address text,
  flags jsonb not null,
  checks_pending boolean not null,
  flags_mac bytea not null,
  received_at timestamptz not null,
  content_hash bytea not null,
  unique (case_id, attempt)
);

create trigger kept before delete or truncate on verifications execute function refuse_change();
create trigger frozen before update on verifications for each row
  execute function refuse_change_except('state', 'attempt', 'flags', 'checks_pending', 'flags_mac');
create trigger settled before update on verifications for each row
  when (
    not new.flags @> old.flags or
    (old.state <> 'receiving' and (new.state, new.attempt) is distinct from (old.state, old.attempt))
  )
  execute function refuse_change();

create table attachments (
  id uuid primary key,
  verification_id uuid not null references verifications,
  position smallint not null,
  kind text not null,
  doc_type text,
  caption text,
  mime text not null,
  size_bytes integer not null,
  sha256 text not null,
  lat double precision,
  lon double precision,
  accuracy_m double precision,
  taken_at timestamptz not null,
  received_bytes integer not null default 0,
  remote_handle uuid generated always as (case when received_bytes = size_bytes then id end) stored
) with (fillfactor = 80);

create index attachments_by_verification on attachments (verification_id, position);

create trigger kept before delete or truncate on attachments execute function refuse_change();
create trigger frozen before update on attachments for each row
  execute function refuse_change_except('received_bytes', 'remote_handle');
create trigger settled before update on attachments for each row
  when (old.received_bytes = old.size_bytes) execute function refuse_change();

create table attachment_pieces (
  attachment_id uuid not null references attachments,
  start_byte integer not null,
  object_key text not null,
  primary key (attachment_id, start_byte)
);

create function is_whole(attachment_id uuid) returns boolean language sql stable
  return (select received_bytes = size_bytes from attachments where id = attachment_id);

create trigger kept before update or truncate on attachment_pieces
  execute function refuse_change();
create trigger settled before delete on attachment_pieces for each row
  when (is_whole(old.attachment_id)) execute function refuse_change();

create table thumbnails (
  attachment_id uuid primary key references attachments,
  object_key text not null
);
`;
