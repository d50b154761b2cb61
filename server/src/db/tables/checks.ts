export interface CheckTables {
  photoPrints: {
    attachmentId: string;
    orgId: string;
    bucket: number;
    miniature: Buffer;
  };
}
