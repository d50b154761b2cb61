import { existsSync } from 'node:fs';
import { Launcher } from 'chrome-launcher';
import { chromium, type Browser } from 'playwright-core';

// On macOS the launcher looks only for Google Chrome.
const MAC_CHROMIUM = '/Applications/Chromium.app/Contents/MacOS/Chromium';

/** Headless Chromium, from CHROMIUM_PATH or the usual places. */
export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    [...Launcher.getInstallations(), MAC_CHROMIUM].find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH.',
    );
  }
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
  });
}
