/** Names the columns that may change, so a column added later is frozen without further work. */
const freezeExcept = (table: string, ...columns: string[]) => `
create function freeze_${table}() returns trigger language plpgsql as $$
begin
  ${columns.map(column => `old.${column} = new.${column};`).join(' ')}
  if old *<> new then
    raise exception 'UPDATE on % is refused: collected data is kept as it is', tg_table_name
      using errcode = 'restrict_violation';
  end if;
  return new;
end $$;

create or replace trigger frozen before update on ${table} for each row
  execute function freeze_${table}();`;

export const speed = `
-- Rows are compared as they are stored, which costs far less than comparing them as JSON.
${freezeExcept('verifications', 'state', 'attempt', 'flags', 'checks_pending', 'flags_mac')}
${freezeExcept('attachments', 'received_bytes', 'remote_handle')}
drop function refuse_change_except;

drop index cases_by_assignee, cases_by_client;

-- These hold every sort key, so that a list reads only the cases on its page.
create index cases_by_assignee on cases (assignee_id, status, created_at, id)
  include (org_id, status_changed_at, due_date, customer_name, reference);
create index cases_by_client on cases (org_id, client, status, created_at, id, outcome, status_changed_at)
  include (due_date, customer_name, reference) where client is not null;
`;
