import { LIMITS } from '@doorproof/domain';
import { syncStatusChanged } from '../redux/slices/sync-status-slice';
import type { FieldContext } from './field-context';
import { createCaptureService } from './location/capture-service';
import { createPositionWatch } from './location/position-watch';
import { createOutboxService } from './sync/outbox-service';
import { createEvidenceFiles } from './vault/evidence-files';
import type { Vault } from './vault/storage-keys';
import { createAttachmentService } from './visits/attachment-service';
import { createDraftService } from './visits/draft-service';
import { createVisitLedger } from './visits/visit-ledger';

const LARGEST_VISIT_BYTES =
  LIMITS.photo.max * LIMITS.photo.bytes +
  LIMITS.document.max * LIMITS.document.bytes;

/** All that only a phone does. Rejects, having started nothing, when its visits can't be read. */
export async function openFieldServices(
  base: Omit<FieldContext, 'ledger' | 'files'>,
  vault: Vault,
) {
  const { platform, kit, store } = base;
  const ledger = createVisitLedger(store, vault.store, kit.folder);
  await Promise.all([
    ledger.load(),
    kit.folder.sweepLooseFiles().catch(platform.reportCrash),
  ]);

  const files = createEvidenceFiles(kit, vault.fileKey);
  const context = { ...base, ledger, files };
  const outbox = createOutboxService(context);
  const position = createPositionWatch(context);

  async function checkSpace(): Promise<void> {
    const freeBytes = await kit.folder.freeBytes().catch(() => Infinity);
    store.dispatch(
      syncStatusChanged({ lowSpace: freeBytes < LARGEST_VISIT_BYTES }),
    );
  }

  return {
    kit,
    files,
    outbox,
    position,
    checkSpace,
    capture: createCaptureService(context, position),
    attachments: createAttachmentService(context, position),
    drafts: createDraftService(context, () => void outbox.send()),
  };
}

export type FieldServices = Awaited<ReturnType<typeof openFieldServices>>;
