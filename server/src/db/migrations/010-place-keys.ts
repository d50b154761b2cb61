export const placeKeys = `
-- With every column in the index, a lookup reads a key's first rows and not all of them.
drop index place_keys_anywhere, place_keys_by_cell;
create index place_keys_anywhere on place_keys (key, rank desc, serial, region_id);
create index place_keys_by_cell on place_keys (key, cell, rank desc, serial, region_id);
`;
