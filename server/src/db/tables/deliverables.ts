export type DeliverableTables = object;
