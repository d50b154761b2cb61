import { createSecureContext } from 'node:tls';
import { OperatorError } from './operator-error';
import { settingsSchema, type Settings } from './settings-schema';

type Environment = Record<string, string | undefined>;

function faultsBetween(given: Environment): string[] {
  const { TLS_CERT_FILE, TLS_KEY_FILE, MEDIA_DIR, S3_BUCKET, TOKEN_SECRET } =
    given;
  const hasProxy =
    settingsSchema.shape.TRUST_PROXY.safeParse(given.TRUST_PROXY ?? '0')
      .data !== 0;
  return [
    TLS_CERT_FILE &&
      !TLS_KEY_FILE &&
      'TLS_KEY_FILE is not set. TLS_CERT_FILE needs it.',
    TLS_KEY_FILE &&
      !TLS_CERT_FILE &&
      'TLS_CERT_FILE is not set. TLS_KEY_FILE needs it.',
    !TLS_CERT_FILE &&
      !TLS_KEY_FILE &&
      !hasProxy &&
      'Set TLS_CERT_FILE and TLS_KEY_FILE to serve TLS, or TRUST_PROXY behind a proxy that does.',
    !MEDIA_DIR &&
      !S3_BUCKET &&
      'Set MEDIA_DIR, or S3_BUCKET with S3_ENDPOINT, to say where files go.',
    MEDIA_DIR && S3_BUCKET && 'Set only one of MEDIA_DIR and S3_BUCKET.',
    S3_BUCKET &&
      !given.S3_ENDPOINT &&
      'S3_ENDPOINT is not set. S3_BUCKET needs it.',
    TOKEN_SECRET &&
      TOKEN_SECRET === given.MEDIA_KEY &&
      'TOKEN_SECRET and MEDIA_KEY must differ.',
  ].filter((fault): fault is string => Boolean(fault));
}

function assertCertificateFitsKey({
  TLS_CERT_FILE: cert,
  TLS_KEY_FILE: key,
}: Settings) {
  try {
    createSecureContext({ cert, key });
  } catch {
    throw new OperatorError(
      'TLS_CERT_FILE and TLS_KEY_FILE must hold a certificate and its private key, in PEM.',
    );
  }
}

/** Throws one line for each setting that is missing or wrong. No line repeats a secret. */
export function readSettings(environment: Environment): Settings {
  const given: Environment = Object.fromEntries(
    Object.keys(settingsSchema.shape).map(name => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );
  const { data, error } = settingsSchema.safeParse(given);
  const faults = new Set([
    ...(error?.issues ?? []).map(({ path, message }) => {
      const name = String(path[0]);
      return given[name]
        ? `${name} ${message}`
        : `${name} is not set. It ${message}`;
    }),
    ...faultsBetween(given),
  ]);
  if (!data || faults.size > 0) {
    throw new OperatorError([...faults].join('\n'));
  }
  assertCertificateFitsKey(data);
  return data;
}
