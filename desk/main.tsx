import { mountApp } from './mount-app';
import { browserPlatform, deskKit } from './platform';

mountApp({ ...browserPlatform('desk'), desk: deskKit });
