import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import * as z from 'zod';

// Each message finishes a sentence that starts with the setting's name.

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` });

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number({ error })
    .int({ error })
    .min(min, { error })
    .max(max, { error });
};

const port = wholeNumber(1, 65_535);

const secret = z
  .stringFormat('secret', /^[\w+/-]{43}=?$/, {
    error:
      'must be 32 random bytes in base64, as from "openssl rand -base64 32"',
  })
  .transform(text => Buffer.from(text, 'base64'));

const fileContent = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch {
    context.addIssue(`must be a file that can be read, which ${path} is not`);
    return z.NEVER;
  }
});

const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

// To Express, true means "believe every hop", which lets a caller choose its own address.
const trustedProxies = z.union(
  [
    z.stringbool().transform(Number),
    z.stringFormat('hops', /^\d$/, { abort: true }).transform(Number),
    z
      .string()
      .transform(list => list.split(/\s*,\s*/))
      .pipe(z.array(proxyAddress)),
  ],
  {
    error:
      'must be the number of proxies in front of the server, or a list of their addresses',
  },
);

export const settingsSchema = z.object({
  DATABASE_URL: z.stringFormat('postgres', /^postgres(ql)?:\/\//, {
    error: 'must be an address like postgres://user:password@host/doorproof',
  }),
  DATABASE_POOL_SIZE: wholeNumber(4, 1000).default(10),
  DATABASE_TIMEOUT_S: wholeNumber(0, 3600).default(15),
  HOST: z.string().optional(),
  PORT: port.default(8443),
  PUBLIC_URL: url(/^https?$/, 'https://doorproof.example.com').transform(
    address => address.replace(/\/+$/, ''),
  ),
  TLS_CERT_FILE: fileContent.optional(),
  TLS_KEY_FILE: fileContent.optional(),
  TRUST_PROXY: trustedProxies.optional(),
  TOKEN_SECRET: secret,
  MEDIA_KEY: secret,
  MEDIA_DIR: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: url(
    /^https?$/,
    'https://s3.ap-south-1.amazonaws.com',
  ).optional(),
  AWS_REGION: z.string().default('us-east-1'),
  SMTP_URL: url(/^smtps?$/, 'smtp://user:password@mail.example.com:587'),
  MAIL_FROM: z.stringFormat(
    'sender',
    /^([^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
    {
      error: 'must be a sender like Doorproof <doorproof@example.com>',
    },
  ),
  APP_DOWNLOAD_URL: url(/^https?$/, 'https://example.com/app').optional(),
  PROCESSES: z
    .union(
      [z.literal('auto').transform(availableParallelism), wholeNumber(1, 256)],
      {
        error: 'must be a whole number, or "auto" for one a core',
      },
    )
    .default(1),
  MAX_REQUESTS: wholeNumber(1, 100_000).default(1000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], {
      error: 'must be debug, info, warn, error or silent',
    })
    .default('info'),
});

export type Settings = z.output<typeof settingsSchema>;
