import { expect, it } from 'vitest';
import { releaseBlockers } from '../../scripts/release-checklist';

const ready = {
  hasTilePack: true,
  appSettings: { API_URL: 'https://api.example' },
  environment: { APPLE_TEAM_ID: 'TEAM' },
};

it('lets a prepared release go ahead', () => {
  expect([...releaseBlockers('ios', ready)]).toEqual([]);
});

it.each([
  ['without a tile pack', { hasTilePack: false }, 'npm run build:tiles'],
  [
    'without TLS',
    { appSettings: { API_URL: 'http://api.example' } },
    'https://',
  ],
  [
    'with a secret in .env',
    { appSettings: { ...ready.appSettings, MEDIA_KEY: 'x' } },
    'MEDIA_KEY',
  ],
  ['that cannot be signed', { environment: {} }, 'APPLE_TEAM_ID'],
])('stops a release %s', (_, change, advice) => {
  expect([...releaseBlockers('ios', { ...ready, ...change })]).toEqual([
    expect.stringContaining(advice),
  ]);
});
