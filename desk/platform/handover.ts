import type { Handover } from '../../src/platform';

// A browser does not say when a download has read its blob.
const DOWNLOAD_GRACE_MS = 60_000;

function follow(link: { href: string; download?: string }): void {
  Object.assign(document.createElement('a'), link).click();
}

export const handover: Handover = {
  call: async phoneNumber => follow({ href: `tel:${phoneNumber}` }),
  directions: async destination =>
    follow({ href: `geo:0,0?q=${encodeURIComponent(destination)}` }),
  async shareFile({ name, mime, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mime }));
    follow({ href, download: name });
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  },
};
