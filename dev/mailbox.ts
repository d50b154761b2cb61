import { randomUUID } from 'node:crypto';
import type { Mailer } from '../server/src/services/mail/mailer';
import type { Letter } from './letter';

const KEPT = 20;

/** Stands in for SMTP. The panel shows its letters, newest first. */
export function createMailbox(): Mailer & { letters: Letter[] } {
  const letters: Letter[] = [];
  return {
    letters,
    async send({ to, subject, text, attachments = [] }) {
      const files = attachments.map(({ filename, content }) => ({
        name: filename,
        url: `data:application/octet-stream;base64,${content.toString('base64')}`,
      }));
      letters.unshift({ id: randomUUID(), to, subject, text, files });
      letters.splice(KEPT);
      console.log(`Mail to ${to}: ${subject}`);
    },
  };
}
