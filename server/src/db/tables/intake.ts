import type { SheetMapping } from '@doorproof/domain';

export interface IntakeTables {
  sheetMappings: {
    orgId: string;
    /** Empty for sheets that name no client. */
    client: string;
    headings: string[];
    mapping: SheetMapping;
    savedAt: string;
  };
}
