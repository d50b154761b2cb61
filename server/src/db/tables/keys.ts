export interface KeyTables {
  storedKeys: { name: string; wrapped: Buffer };
}
