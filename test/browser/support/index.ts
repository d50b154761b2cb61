import {
  PREVIEW_DESK_PATH,
  PREVIEW_PATH,
  servePreview,
  steer,
} from '../../../dev/built-preview';
import { PREVIEW_FOLDER } from './global-setup';

export { launchChromium } from '../../../dev/chromium';

/** A page with storage of its own. `complaints` collects its console's warnings and errors. */
async function open(browser, address, options) {
  const context = await browser.newContext({
    ignoreHTTPSErrors: true,
    timezoneId: 'Asia/Kolkata',
    ...options,
  });
  await servePreview(context, PREVIEW_FOLDER);
  const page = await context.newPage();
  const complaints = [];
  page.on('pageerror', error => complaints.push(error.message));
  page.on('console', message => {
    if (['warning', 'error'].includes(message.type())) {
      complaints.push(message.text());
    }
  });
  await page.goto(address);

  async function signIn({ email, password }) {
    await page.getByLabel('Email', { exact: true }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  }
  return { page, complaints, signIn };
}

export async function openPhone(browser, serverUrl, options = {}) {
  const viewport = { width: 390, height: 844 };
  const phone = await open(browser, serverUrl + PREVIEW_PATH, {
    viewport,
    ...options,
  });
  return { ...phone, steer: change => steer(phone.page, change) };
}

const DESK = { viewport: { width: 1280, height: 800 } };

/** The development build, in which React warns. Any server will do. */
export const openDevDesk = (browser, serverUrl, options = {}) =>
  open(browser, serverUrl + PREVIEW_DESK_PATH, { ...DESK, ...options });

/** The server must be one that serves the desk. */
export const openDesk = (browser, serverUrl, options = {}) =>
  open(browser, `${serverUrl}/desk/`, {
    ...DESK,
    ...options,
  });
