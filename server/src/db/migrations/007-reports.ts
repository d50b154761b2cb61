const each = (names: string, isCounted: (name: string) => string) =>
  Object.fromEntries(
    names.split(/\s+/).map(name => [name, `(${isCounted(name)})::int`]),
  );

/** Each column of a tally, and what one case adds to it. A new status or flag needs a new column. */
const MEASURES = {
  ...each(
    'assigned in_progress pending_sync submitted referred_back approved rejected cancelled',
    status => `status = '${status}'`,
  ),
  ...each('positive negative untraceable', outcome => `outcome = '${outcome}'`),
  ...each(
    `location_mismatch low_accuracy clock_mismatch rooted_device case_changed mock_location
     reused_photo photo_elsewhere impossible_travel same_spot short_visit`,
    flag => `'${flag}' = any(flag_codes)`,
  ),
  approximate_mismatch: `(
    'location_mismatch' = any(flag_codes) and pin_precision in ('locality', 'postcode', 'city'))::int`,
  on_time: 'is_on_time(submitted_at, due_date, time_zone)::int',
  turnaround_ms: 'turnaround_ms(changed.created_at, submitted_at)',
};

const listed = (write: (column: string, amount: string) => string) =>
  Object.entries(MEASURES)
    .map(([column, amount]) => write(column, amount))
    .join(', ');

// Sorted, so that two bulk changes lock their tallies in one order and can't deadlock.
const addToTallies = (signedCases: string) => `
  insert into case_tallies as tally
  select org_id, heading, (status_changed_at at time zone time_zone)::date, assignee_id,
    ${listed((_, amount) => `coalesce(sum(sign * ${amount}), 0)`)}
  from (${signedCases}) as changed
    join organisations on organisations.id = org_id
    cross join lateral (values (''), (nullif(client, ''))) as headings (heading)
  where heading is not null
  group by 1, 2, 3, 4
  order by 1, 2, 3, 4
  on conflict on constraint case_tallies_pkey do update
  set ${listed(column => `${column} = tally.${column} + excluded.${column}`)}`;

export const reports = `
create function is_on_time(submitted_at timestamptz, due_date date, time_zone text)
  returns boolean language sql immutable
  return submitted_at at time zone time_zone < due_date + 1;

create function turnaround_ms(created_at timestamptz, submitted_at timestamptz)
  returns bigint language sql immutable
  return date_part('epoch', submitted_at - created_at) * 1000;

-- A running count of the cases table, so that a report reads a row for each executive and day
-- and not one for each case. A case is counted under its client, and again under '' for all.
create table case_tallies (
  org_id uuid not null,
  client text not null,
  day date not null,
  assignee_id uuid not null,
  ${listed(column => `${column} ${column.endsWith('_ms') ? 'bigint' : 'integer'} not null`)},
  primary key (org_id, client, day, assignee_id)
) with (fillfactor = 80);

create function tally_cases() returns trigger language plpgsql set jit = off as $$
begin
  if not exists (select from new_cases) then
    return null;
  elsif tg_op = 'INSERT' then
    ${addToTallies('select 1 as sign, * from new_cases')};
  else
    ${addToTallies('select 1 as sign, * from new_cases union all select -1, * from old_cases')};
  end if;
  return null;
end $$;

create trigger tallied_when_added after insert on cases
  referencing new table as new_cases execute function tally_cases();
create trigger tallied_when_changed after update on cases
  referencing old table as old_cases new table as new_cases execute function tally_cases();
`;
