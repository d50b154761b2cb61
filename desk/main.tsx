import { mountApp } from './mount-app';
import { browserPlatform, deskKit } from './platform';

mountApp({ platform: { ...browserPlatform('desk'), desk: deskKit } });
