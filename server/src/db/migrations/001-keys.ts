export const keys = `
create table stored_keys (
  name text primary key,
  wrapped bytea not null
);
`;
