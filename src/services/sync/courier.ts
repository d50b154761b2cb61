import {
  retryDelayMs,
  type Verification,
  type VerificationState,
} from '@doorproof/domain';
import {
  isRefusal,
  NETWORK_FAULT,
  type ApiFailure,
  type ApiResult,
} from '../api/failure';
import type { FieldContext } from '../field-context';
import {
  isWhole,
  withFile,
  withFiles,
  type Visit,
  type VisitFile,
} from '../visits/visit';
import { requeued, submissionOf } from '../visits/visit-stages';
import { createLinkGauge } from './link-gauge';

const STAGES: Record<VerificationState, Visit['stage']> = {
  receiving: 'queued',
  accepted: 'sent',
  refused: 'refused',
  superseded: 'refused',
};

// A 401 or a 403 is about the sign-in and not the visit, which goes when its owner is back.
const willPass = (failure: ApiFailure) =>
  failure.kind === 'network' ||
  failure.status >= 500 ||
  [401, 403, 429].includes(failure.status);

const withReceipts = (visit: Visit, { attachments }: Verification) =>
  withFiles(visit, ({ id }) => ({
    receivedBytes: attachments.find(file => file.id === id)?.receivedBytes ?? 0,
  }));

/** Carries a visit to the server one request at a time. Every request is safe to repeat. */
export function createCourier({
  platform: { clock },
  api,
  ledger,
  files,
}: FieldContext) {
  const gauge = createLinkGauge();
  // Records whose byte counts are the server's own. After any failure they are asked for again.
  const inStep = new Set<string>();

  function fail({ id, record }: Visit, because: ApiFailure): void {
    inStep.delete(record.id);
    gauge.forget();
    ledger.note(id, visit => {
      const failures = (visit.retry?.failures ?? 0) + 1;
      const at = clock.now() + retryDelayMs(failures);
      return willPass(because)
        ? { ...visit, retry: { failures, at, because } }
        : { ...visit, retry: null, fault: because };
    });
  }

  function heard(visit: Visit, state: VerificationState): Visit {
    const stage = STAGES[state];
    const isDelivered =
      stage === 'sent' ||
      (stage === 'refused' && visit.record.attachments.every(isWhole));
    // A server that still had it does not start the three days afresh.
    const deliveredAt = visit.deliveredAt ?? api.serverNow();
    return isDelivered
      ? { ...visit, stage, deliveredAt, retry: null }
      : { ...visit, stage, deliveredAt: null };
  }

  async function timed<Data>(
    bytes: number,
    request: () => Promise<ApiResult<Data>>,
  ) {
    const began = clock.elapsed();
    const result = await request();
    gauge.carried(bytes, clock.elapsed() - began);
    return result;
  }

  async function sendStart(visit: Visit): Promise<void> {
    const { id, caseId, startedAt } = visit.record;
    const { error } = await api.call(
      'startCase',
      { params: { id: caseId }, body: { startedAt, verificationId: id } },
      visit.ownerId,
    );
    if (error && willPass(error)) {
      return fail(visit, error);
    }
    ledger.note(visit.id, held => ({ ...held, startOwed: false, retry: null }));
  }

  async function sendRecord(visit: Visit): Promise<void> {
    const body = submissionOf(visit);
    const { data, error } = await timed(JSON.stringify(body).length, () =>
      api.call('sendVerification', { body }, visit.ownerId),
    );
    const stored =
      error?.kind === 'refused' ? error.verification : data?.verification;
    if (!stored) {
      return fail(visit, error ?? NETWORK_FAULT);
    }
    inStep.add(body.id);
    ledger.note(visit.id, held =>
      heard(withReceipts(held, stored), stored.state),
    );
  }

  async function sendPiece(visit: Visit, file: VisitFile): Promise<void> {
    const offset = file.receivedBytes;
    const bytes = await files
      .read(file, offset, gauge.pieceBytes())
      .catch(() => null);
    if (!bytes) {
      return ledger.note(visit.id, held =>
        withFile(held, file.id, { unreadable: true }),
      );
    }
    const request = {
      form: { verificationId: visit.record.id, id: file.id, offset },
      file: { name: file.id, bytes },
    };
    const { data, error } = await timed(bytes.length, () =>
      api.call('sendAttachment', request, visit.ownerId),
    );
    if (isRefusal(error, 404)) {
      // The server has been restored to before the record came.
      ledger.note(visit.id, requeued);
      return fail(visit, NETWORK_FAULT);
    }
    if (error || data.receivedBytes === offset) {
      return fail(visit, error ?? NETWORK_FAULT);
    }
    const { receivedBytes, verificationState } = data;
    ledger.note(visit.id, held => ({
      ...heard(withFile(held, file.id, { receivedBytes }), verificationState),
      retry: null,
    }));
  }

  /** Makes the visit's next request. Afterwards it has moved on, is waiting, or has failed. */
  async function advance(visit: Visit): Promise<void> {
    if (visit.startOwed) {
      return sendStart(visit);
    }
    if (visit.stage === 'queued' && !inStep.has(visit.record.id)) {
      return sendRecord(visit);
    }
    const missing = visit.record.attachments.filter(file => !isWhole(file));
    const next = missing.find(file => !file.unreadable);
    if (next) {
      return sendPiece(visit, next);
    }
    if (missing.length === 0) {
      // The server still waits, so it holds less than it once acknowledged.
      return fail(visit, NETWORK_FAULT);
    }
    ledger.note(visit.id, held => ({
      ...held,
      retry: null,
      fault: { kind: 'unreadable_file' },
    }));
  }

  return {
    advance,

    /** After a round or a restore, both the link and what the server holds may have changed. */
    forget(): void {
      inStep.clear();
      gauge.forget();
    },
  };
}
