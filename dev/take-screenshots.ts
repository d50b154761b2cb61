// Makes the README's pictures from a running `npm run dev`.
import { mkdir } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { steer } from './built-preview';
import { launchChromium } from './chromium';
import { LOGINS, TEST_PASSWORD, type TestLogin } from './logins';

const FOLDER = 'docs/screenshots';
const DRAWING_MS = 3000;

const browser = await launchChromium();

const press = (
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' | 'tab' = 'button',
) => page.getByRole(role, { name, exact: true }).first().click();

async function signIn(
  login: TestLogin,
  path: string,
  width: number,
  height: number,
): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width, height },
    timezoneId: 'Asia/Kolkata',
  });
  await page.goto(`http://127.0.0.1:${process.env.PORT ?? 4000}${path}`);
  await page.getByLabel('Email', { exact: true }).fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await press(page, 'Sign in');
  return page;
}

async function shoot(page: Page): Promise<Buffer> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(DRAWING_MS);
  return page.screenshot();
}

async function visitPictures(): Promise<Buffer[]> {
  const phone = await signIn(LOGINS.executive, '/phone/screen', 390, 780);
  const pictures = [await shoot(phone)];
  await press(phone, /Overdue by/);
  await steer(phone, { position: 40, airplaneMode: true });
  await press(phone, 'Start verification');
  for (const choice of ['Self', 'Yes', 'Owned']) {
    await press(phone, choice, 'radio');
  }
  await phone.getByLabel('Years at address').fill('6');
  pictures.push(await shoot(phone));
  await press(phone, 'Next');
  pictures.push(await shoot(phone));
  await press(phone, 'Next');
  await press(phone, 'Take photo');
  return [...pictures, await shoot(phone)];
}

async function reviewPicture(): Promise<Buffer> {
  const desk = await signIn(LOGINS.supervisor, '/desk/review', 1620, 920);
  await press(desk, /Reused photo/);
  return shoot(desk);
}

await mkdir(FOLDER, { recursive: true });
await sharp(await visitPictures(), {
  join: { across: 4, shim: 20, background: '#444' },
})
  .png({ palette: true })
  .toFile(`${FOLDER}/phone.png`);
await sharp(await reviewPicture())
  .png({ palette: true })
  .toFile(`${FOLDER}/desk.png`);
await browser.close();
