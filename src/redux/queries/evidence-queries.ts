import type { MimeType } from '@doorproof/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { fromByteArray } from 'base64-js';
import type { ApiResult } from '../../services/api/failure';
import type { Download } from '../../services/api/transport';
import { serverApi, type QueryServices } from './server-api';

/** A file on the server, or one that this phone holds. */
export type EvidenceSource =
  | { remoteHandle: string; size?: 'thumb' }
  | { storedAs: string; sizeBytes: number; mime: MimeType };

async function load(
  source: EvidenceSource,
  { api }: QueryServices,
): Promise<ApiResult<Download>> {
  if (!('remoteHandle' in source)) {
    throw new Error('This device holds no evidence');
  }
  const { remoteHandle, size } = source;
  return api.call('getAttachment', {
    params: { remoteHandle },
    query: { size },
  });
}

const dataUri = ({ mime, bytes }: Download) =>
  `data:${mime};base64,${fromByteArray(bytes)}`;

const { useEvidenceUriQuery, useEvidenceBytesQuery } =
  serverApi.injectEndpoints({
    endpoints: build => ({
      evidenceUri: build.query<string, EvidenceSource>({
        query: source => services => load(source, services),
        transformResponse: dataUri,
        keepUnusedDataFor: 20,
      }),
      evidenceBytes: build.query<Uint8Array, EvidenceSource>({
        query: source => services => load(source, services),
        transformResponse: ({ bytes }: Download) => bytes,
        keepUnusedDataFor: 0,
      }),
    }),
  });

// Evidence never changes, so a copy in the cache is always good.
const ONCE = { refetchOnMountOrArgChange: false, refetchOnReconnect: false };

/** A `data:` URI, because an image loaded by address would be cached on disk in the clear. */
export const useEvidenceUri = (source: EvidenceSource | null) =>
  useEvidenceUriQuery(source ?? skipToken, ONCE);

export const useEvidenceBytes = (source: EvidenceSource | null) =>
  useEvidenceBytesQuery(source ?? skipToken, ONCE);
