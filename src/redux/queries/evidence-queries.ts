import type { MimeType } from '@doorproof/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { fromByteArray } from 'base64-js';
import { NOT_FOUND, type ApiResult } from '../../services/api/failure';
import type { Download } from '../../services/api/transport';
import type { StoredFile } from '../../services/vault/evidence-files';
import { serverApi, type QueryServices } from './server-api';

/** A file on the server, or one that this phone holds. */
export type EvidenceSource =
  { remoteHandle: string; size?: 'thumb' } | (StoredFile & { mime: MimeType });

async function load(
  source: EvidenceSource,
  { api, heldFiles }: QueryServices,
): Promise<ApiResult<Download>> {
  if (!('remoteHandle' in source)) {
    const bytes = await heldFiles()
      ?.read(source)
      .catch(() => undefined);
    return bytes
      ? { data: { mime: source.mime, bytes } }
      : { error: NOT_FOUND };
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
