export const accounts = `
create table organisations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  time_zone text not null,
  created_at timestamptz not null default now()
);

create table users (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  auth_subject text not null unique default gen_random_uuid(),
  name text not null,
  email text not null unique,
  role text not null check (role in ('executive', 'supervisor', 'admin')),
  active boolean not null default true,
  password_hash text
);
create index users_by_name on users (org_id, lower(name), id);

create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  generation integer not null default 0,
  used_token_id uuid,
  refreshed_at timestamptz not null,
  code_verified_at timestamptz,
  device_rooted boolean not null
);
create index sign_ins_by_user on sign_ins (user_id);

create table sign_in_codes (
  user_id uuid primary key references users,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

create table familiar_origins (
  fingerprint text primary key,
  seen_at timestamptz not null
);

-- The columns are the ones that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table job_leases (
  worker_id text primary key,
  ends_at timestamptz not null
);

create table activity (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  org_id uuid not null references organisations,
  kind text not null,
  actor_id uuid references users,
  subject_id uuid references users,
  details jsonb not null,
  at timestamptz not null
);
create index activity_by_org on activity (org_id, position);
create index activity_by_kind on activity (org_id, kind, position);
`;
