export const checks = `
create table photo_prints (
  attachment_id uuid primary key references attachments,
  org_id uuid not null,
  bucket integer not null,
  miniature bytea not null
);

create index photo_prints_by_bucket on photo_prints (bucket);

create index verifications_by_trail on verifications (executive_id, coalesce(gps_fix_at, captured_at))
  where state = 'accepted' and gps_lat is not null and gps_lon is not null;
create index verifications_by_spot on verifications using gist (point(gps_lon, gps_lat))
  where state = 'accepted';
`;
