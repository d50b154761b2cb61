import { ROUTES } from '@doorproof/domain';
import { toByteArray } from 'base64-js';
import { THEMES } from '../../src/themes';
import { checkBundle } from './check-bundle';
import { verdictCard, type Finding } from './verdict-card';

const chooser = document.querySelector('input');
const verdicts = document.querySelector('#verdict');

/** Always the key that this server publishes, and never one from inside a bundle. */
async function publishedKey(): Promise<CryptoKey> {
  const pem = await (await fetch(ROUTES.evidenceKey.path)).text();
  const der = new Uint8Array(toByteArray(pem.replace(/-----.+?-----|\s/g, '')));
  return crypto.subtle.importKey('spki', der, 'Ed25519', false, ['verify']);
}

async function check(files: File[]) {
  // Each verdict takes the place of its own card, so a slow one can't land on a later file.
  const cards = new Map(
    files.map(file => [file, verdictCard(file.name, { kind: 'checking' })]),
  );
  verdicts?.replaceChildren(...cards.values());
  const key = await publishedKey().catch(() => null);
  for (const [file, card] of cards) {
    const finding: Finding = key
      ? await checkBundle(file, key)
      : { kind: 'no_key' };
    card.replaceWith(verdictCard(file.name, finding));
  }
}

const { colors } =
  THEMES[matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light'];
for (const [name, color] of Object.entries(colors)) {
  document.documentElement.style.setProperty(`--${name}`, color);
}

chooser?.addEventListener('change', () => {
  void check(Array.from(chooser.files ?? []));
  chooser.value = '';
});

for (const type of ['dragover', 'dragleave', 'drop'] as const) {
  window.addEventListener(type, event => {
    event.preventDefault();
    document.body.classList.toggle('dragging', type === 'dragover');
    if (type === 'drop')
      void check(Array.from(event.dataTransfer?.files ?? []));
  });
}
