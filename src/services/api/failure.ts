import {
  Refusal,
  type ErrorBody,
  type ErrorCode,
  type Verification,
} from '@doorproof/domain';

/** The API itself turned the request down. A 409 also brings the record as it was stored. */
type ApiRefusal = ErrorBody['error'] & {
  kind: 'refused';
  status: number;
  verification?: Verification;
};

/** `network` is anything but the API's own reply: no signal, a timeout, a proxy or a portal's page. */
export type ApiFailure = { kind: 'network' } | ApiRefusal;

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiFailure };

export const NETWORK_FAULT: ApiFailure = { kind: 'network' };

function refusalOf(code: ErrorCode): ApiFailure {
  const { status, message } = new Refusal(code);
  return { kind: 'refused', status, code, message };
}

export const NOT_SIGNED_IN = refusalOf('unauthenticated');
export const NOT_FOUND = refusalOf('not_found');

/** Whether the API refused with that HTTP status, or with that code. */
export const isRefusal = (
  failure: ApiFailure | undefined,
  statusOrCode: number | ErrorCode,
): boolean =>
  failure?.kind === 'refused' &&
  (failure.status === statusOrCode || failure.code === statusOrCode);
