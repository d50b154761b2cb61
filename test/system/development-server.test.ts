import { rm } from 'node:fs/promises';
import { execa } from 'execa';
import getPort from 'get-port';
import { expect, it, onTestFinished } from 'vitest';
import { queryOnce } from '../../dev/postgres';
import { createTestDatabase } from '../../server/test/support';
import { launchChromium } from '../../dev/chromium';

const runDev = env =>
  execa({
    env: { NODE_ENV: 'development', ...env },
    reject: false,
    all: true,
  })`${process.execPath} --import tsx dev/main.ts`;

async function ownDatabase() {
  const database = await createTestDatabase();
  onTestFinished(async () => {
    await database.drop();
    await rm(`.dev/${database.name}`, { recursive: true, force: true });
  });
  return database;
}

it('serves the phone beside its panel, on an agency with cases in every status', async () => {
  const [database, port] = await Promise.all([ownDatabase(), getPort()]);
  const dev = runDev({ DATABASE_URL: database.url, PORT: String(port) });
  const browser = await launchChromium();
  onTestFinished(async () => {
    dev.kill();
    await Promise.all([dev, browser.close()]);
  });
  const url = `http://127.0.0.1:${port}`;
  await expect
    .poll(async () => (await fetch(`${url}/health`)).status, {
      timeout: 120_000,
      interval: 500,
    })
    .toBe(200);

  const page = await browser.newPage();
  page.setDefaultTimeout(90_000);
  await page.goto(url);
  const phone = page.frameLocator('iframe[title=Phone]');
  await phone.getByRole('button', { name: 'Sign in', exact: true }).waitFor();
  await page.getByRole('button', { name: 'Use Nisha Rawat' }).click();
  await phone.getByText('No cases assigned').waitFor();

  expect(
    await queryOnce(database.url, 'select distinct status from cases'),
  ).toHaveLength(8);
});

it('leaves alone a database that holds other data', async () => {
  const { url } = await ownDatabase();
  await queryOnce(url, 'create table ledger (amount int)');

  const { exitCode, all } = await runDev({ DATABASE_URL: url });

  expect({ exitCode, all }).toEqual({
    exitCode: 1,
    all: expect.stringContaining('holds other data'),
  });
  expect(
    await queryOnce(url, 'select relname from pg_stat_user_tables'),
  ).toEqual([{ relname: 'ledger' }]);
});

it('says in one line what to set when PostgreSQL cannot be reached', async () => {
  const { all } = await runDev({
    DATABASE_URL: `postgres://127.0.0.1:${await getPort()}/postgres`,
  });
  expect(all).toMatch(/^Cannot use PostgreSQL .* set DATABASE_URL=.*$/);
});
