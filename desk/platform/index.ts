export { browserPlatform } from './browser-platform';
export { deskKit } from './desk-kit';
