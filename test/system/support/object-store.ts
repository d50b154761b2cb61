import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { execa } from 'execa';
import { freePort } from '../../../dev/built-server';
import { eventually } from './eventually';
import { endWithTest, scratchFolder } from './installation';

async function portFlags() {
  const flags = [];
  for (const part of ['master', 'volume', 'filer', 's3']) {
    flags.push(
      `-${part}.port=${await freePort()}`,
      `-${part}.port.grpc=${await freePort()}`,
    );
  }
  return flags;
}

/** Starts a real SeaweedFS on loopback, and gives the settings for an empty bucket in it. */
export async function startObjectStore() {
  await execa`weed version`.catch(cause => {
    throw new Error("SeaweedFS's weed must be on the PATH.", { cause });
  });
  const folder = await scratchFolder();
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identities = [
    {
      name: 'doorproof',
      credentials: [{ accessKey, secretKey }],
      actions: ['Admin'],
    },
  ];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));

  const ports = await portFlags();
  const flags = [
    ...[
      '-dir=.',
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
    ],
    ...[
      '-master.volumeSizeLimitMB=64',
      '-volume.max=30',
      '-volume.minFreeSpace=0',
    ],
    ...['-filer.localSocket=filer.sock', '-s3.localSocket=s3.sock'],
    ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', ...ports],
  ];
  endWithTest(
    execa('weed', ['server', ...flags], {
      cwd: folder,
      reject: false,
      stdio: 'ignore',
    }),
  );

  const endpoint = `http://127.0.0.1:${/-s3\.port=(\d+)/.exec(ports.join())[1]}`;
  const s3 = new S3({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
  });
  const Bucket = 'evidence';
  await eventually(() => s3.createBucket({ Bucket }).catch(() => false));
  // A new SeaweedFS holds up its first few writes for seconds.
  for (const Key of ['first', 'second', 'third']) {
    await eventually(() =>
      s3
        .putObject({ Bucket, Key, Body: Buffer.alloc(1024) })
        .catch(() => false),
    );
    await s3.deleteObject({ Bucket, Key });
  }

  return {
    settings: {
      MEDIA_DIR: '',
      S3_BUCKET: Bucket,
      S3_ENDPOINT: endpoint,
      AWS_ACCESS_KEY_ID: accessKey,
      AWS_SECRET_ACCESS_KEY: secretKey,
      AWS_EC2_METADATA_DISABLED: 'true',
    },
    keys: async () =>
      (await s3.listObjectsV2({ Bucket })).Contents.map(({ Key }) => Key),
    read: async Key =>
      Buffer.from(
        await (await s3.getObject({ Bucket, Key })).Body.transformToByteArray(),
      ),
    remove: Key => s3.deleteObject({ Bucket, Key }),
  };
}
