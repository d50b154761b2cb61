import type { VERIFICATION_ROUTES } from '@doorproof/domain';
import type { Handlers } from '../http/router';
import { openAttachment } from '../services/attachments/open-attachment';
import { receiveAttachment } from '../services/attachments/receive-attachment';
import { releasedAfterUse } from '../services/media/release-bytes';
import { receiveVerification } from '../services/verifications/receive-verification';

export const verificationRoutes: Handlers<typeof VERIFICATION_ROUTES> = {
  sendVerification: (context, { body, http }) =>
    receiveVerification(context, body, http.get('X-Device-Time')),
  sendAttachment: (context, { form, file }) =>
    receiveAttachment(context, form, releasedAfterUse(file)),
  getAttachment: (context, { params, query }) =>
    openAttachment(context, params.remoteHandle, query.size),
};
