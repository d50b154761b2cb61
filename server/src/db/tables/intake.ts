export type IntakeTables = object;
