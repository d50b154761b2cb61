import { createRoot } from 'react-dom/client';
import App from '../App';
import type { Platform } from '../src/platform';

export function mountApp(platform: Platform): void {
  createRoot(document.getElementById('root')!).render(
    <App platform={platform} />,
  );
}
