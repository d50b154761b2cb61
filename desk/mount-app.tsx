import { createRoot } from 'react-dom/client';
import App, { type AppProps } from '../App';
import { keepModalsDescribed } from './modal-labels';
import { pressOnSpace } from './space-key';

export function mountApp(props: AppProps): void {
  window.addEventListener('keydown', pressOnSpace, true);
  keepModalsDescribed();
  createRoot(document.getElementById('root')!).render(<App {...props} />);
}
