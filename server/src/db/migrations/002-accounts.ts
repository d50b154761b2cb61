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
`;
