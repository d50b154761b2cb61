import { createRoot } from 'react-dom/client';
import App from '../App';
import type { Platform } from '../src/platform';
import { keepModalsDescribed } from './modal-labels';
import { pressOnSpace } from './space-key';

export function mountApp(platform: Platform): void {
  window.addEventListener('keydown', pressOnSpace, true);
  keepModalsDescribed();
  createRoot(document.getElementById('root')!).render(
    <App platform={platform} />,
  );
}
