import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import { SECOND_MS } from '@doorproof/domain';
import type { MediaStore } from './media-store';

interface Bucket {
  name: string;
  endpoint?: string;
  region: string;
}

/** Keeps each object in an S3-compatible bucket. The AWS SDK finds the credentials as it always does. */
export function s3Store({ name, endpoint, region }: Bucket): MediaStore {
  const s3 = new S3({
    endpoint,
    region,
    forcePathStyle: true,
    // The request's signature covers the bytes going in, and our encryption those coming out.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // A stalled store gets the phone a 503 before its own 20 s are up.
    maxAttempts: 2,
    requestHandler: {
      connectionTimeout: 2 * SECOND_MS,
      socketTimeout: 4 * SECOND_MS,
    },
  });
  const at = (key: string) => ({ Bucket: name, Key: key });

  return {
    async put(key, parts) {
      await s3.putObject({ ...at(key), Body: Buffer.concat(parts) });
    },
    async get(key) {
      try {
        const { Body } = await s3.getObject(at(key));
        return (await Body?.transformToByteArray()) ?? null;
      } catch (error) {
        if (error instanceof NoSuchKey) {
          return null;
        }
        throw error;
      }
    },
    async delete(key) {
      await s3.deleteObject(at(key));
    },
  };
}
