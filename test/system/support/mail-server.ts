import { buffer } from 'node:stream/consumers';
import getPort from 'get-port';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { eventually } from './eventually';

/** A real SMTP server on loopback, which can be taken down and brought back. */
export async function startMailServer() {
  const port = await getPort({ host: '127.0.0.1' });
  let server;

  const smtp = {
    url: `smtp://127.0.0.1:${port}`,
    inbox: [],
    /** While true, a mail is read but neither accepted nor refused. */
    stalling: false,
    stalled: 0,

    async up() {
      server = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onData,
      });
      server.on('error', () => {});
      await new Promise(resolve => server.listen(port, '127.0.0.1', resolve));
    },
    down: () => new Promise(resolve => server.close(resolve)),

    /** Waits for a mail, and takes it out of the inbox. */
    take: (address: string, subject: RegExp) =>
      eventually(() => {
        const index = smtp.inbox.findIndex(
          mail => mail.to[0].address === address && subject.test(mail.subject),
        );
        return index >= 0 && smtp.inbox.splice(index, 1)[0];
      }),
  };

  async function onData(stream, _session, accept) {
    const mail = await PostalMime.parse(await buffer(stream));
    if (smtp.stalling) {
      smtp.stalled++;
    } else {
      smtp.inbox.push(mail);
      accept();
    }
  }

  await smtp.up();
  onTestFinished(smtp.down);
  return smtp;
}
