const FILTERS = [
  'outcome',
  'client',
  'assignee_id',
  'created_at',
  'status_changed_at',
  'due_date',
];

/** Holds all that a list filters by, so that a list passes over other cases without reading them. */
const listIndex = (name: string, ...order: string[]) => `
create index ${name} on cases (${[...new Set(['org_id', ...order, 'id', 'status', ...FILTERS])].join(', ')})
  include (flag_codes, search_text);`;

export const cases = `
create extension if not exists pg_trgm;
create extension if not exists btree_gin;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % is refused: collected data is kept as it is', tg_op, tg_table_name
    using errcode = 'restrict_violation';
end $$;

create table cases (
  id uuid primary key,
  org_id uuid not null references organisations,
  reference text not null,
  customer_name text not null,
  customer_phone text not null,
  visit_type text not null,
  address text not null,
  addr_lat double precision not null,
  addr_lon double precision not null,
  pin_precision text not null,
  due_date date not null,
  assignee_id uuid not null references users,
  created_by uuid not null references users,
  status text not null,
  review_note text,
  client text,
  client_reference text,
  instructions text,
  latest_verification_id uuid,
  outcome text,
  flag_codes text[] not null default '{}',
  checks_pending boolean not null default false,
  created_at timestamptz not null,
  status_changed_at timestamptz not null,
  updated_at timestamptz not null,
  submitted_at timestamptz,
  chain_head bytea not null,
  search_text text generated always as (lower(
    ' ' || customer_name || ' ' || reference || ' ' || coalesce(client_reference, '') || ' ' ||
    translate(customer_phone, ' ().-', '') || ' '
  )) stored,
  constraint cases_reference_key unique (org_id, reference)
) with (fillfactor = 90);

-- An index alone can answer only for the rows that a vacuum has seen.
alter table cases set (autovacuum_vacuum_scale_factor = 0.02);

-- The planner must tell a common name, found by reading the newest cases, from a rare one.
alter table cases alter search_text set statistics 1000;

${listIndex('cases_by_age', 'created_at')}
-- Any other list reads one run of an index for each status, so its order has the status first.
${listIndex('cases_by_creation', 'status', 'created_at')}
${listIndex('cases_by_status_change', 'status', 'status_changed_at', 'id', 'reference')}
${listIndex('cases_by_due_date', 'status', 'due_date')}
${listIndex('cases_by_customer', 'status', 'customer_name')}
${listIndex('cases_by_reference', 'status', 'reference')}
create index cases_by_assignee on cases (assignee_id, status, created_at, id);
create index cases_by_client on cases (org_id, client, status, created_at, id)
  where client is not null;
create index cases_by_flag on cases using gin (status, flag_codes) with (fastupdate = off)
  where flag_codes <> '{}';
create index cases_by_text on cases using gin (search_text gin_trgm_ops)
  with (gin_pending_list_limit = 512);

create trigger kept before delete or truncate on cases execute function refuse_change();

create table audit_events (
  case_id uuid not null references cases,
  position bigint generated always as identity,
  id uuid not null,
  actor_id uuid not null references users,
  action text not null,
  from_status text,
  to_status text not null,
  note text,
  verification_id uuid,
  at timestamptz not null,
  subject_hash bytea not null,
  mac bytea not null,
  primary key (case_id, position)
);

create trigger kept before update or delete or truncate on audit_events
  execute function refuse_change();

create table case_counters (
  org_id uuid primary key references organisations,
  last_change bigint not null default 0,
  last_reference bigint not null default 0
) with (fillfactor = 10);

create table case_holders (
  case_id uuid not null references cases,
  user_id uuid not null references users,
  org_id uuid not null,
  change_number bigint not null,
  primary key (case_id, user_id)
);

create index case_holders_by_user on case_holders (user_id, change_number);
create index case_holders_by_org on case_holders (org_id, change_number);

create table phone_syncs (
  user_id uuid primary key references users,
  synced_at timestamptz not null,
  unsent_visits integer not null
) with (fillfactor = 50);

create table sync_epoch (epoch uuid primary key);
insert into sync_epoch values (gen_random_uuid());
`;
