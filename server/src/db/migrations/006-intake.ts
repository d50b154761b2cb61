export const intake = `
create table sheet_mappings (
  org_id uuid not null references organisations,
  client text not null,
  headings text[] not null,
  mapping text[] not null,
  saved_at timestamptz not null
);
create unique index sheet_mappings_by_client on sheet_mappings (org_id, lower(client));
`;
