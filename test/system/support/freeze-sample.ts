// Freezes a small installation of this version, for later versions to open.
// Run it once for each release: npx tsx test/system/support/freeze-sample.ts
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import sharp from 'sharp';
import { version } from '../../../package.json';
import {
  samplePdf,
  samplePhoto,
  startTestServer,
} from '../../../server/test/support';

const folder = join(import.meta.dirname, '../frozen', version);
const smallPhoto = async () => ({
  bytes: await sharp(await samplePhoto())
    .resize(64)
    .toBuffer(),
});
const document = {
  kind: 'document',
  docType: 'id_proof',
  mime: 'application/pdf',
  bytes: samplePdf(200),
};

async function freeze(server) {
  const agency = await server.addAgency();
  const visited = await agency.addCase();
  const { record } = await agency.submitVisit(visited, {
    files: [await smallPhoto(), await smallPhoto(), document],
  });
  await server.runJobs();
  await agency.review(visited, 'approve');

  const facts = {
    mediaKey: server.container.secrets.mediaKey.toString('base64'),
    sealKey: String(await server.anonymous.call('evidenceKey')),
    password: agency.admin.password,
    admin: agency.admin.email,
    executive: agency.executive.email,
    record,
  };

  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  await execa`pg_dump --format=custom --no-owner --file=${join(folder, 'doorproof.dump')} --dbname=${server.databaseUrl}`;
  await cp(server.mediaDir, join(folder, 'media'), { recursive: true });
  await writeFile(
    join(folder, 'facts.json'),
    `${JSON.stringify(facts, null, 2)}\n`,
  );
}

const running = await startTestServer();
await freeze(running).finally(running.stop);
