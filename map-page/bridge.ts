import type { FromPage, ToPage } from '../src/components/maps/map-messages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
  interface DocumentEventMap {
    message: MessageEvent;
  }
}

/** The page lives in a phone's WebView or in a browser's iframe. */
export function send(message: FromPage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

export function listen(receive: (message: ToPage) => void): void {
  const onMessage = ({ data, source }: MessageEvent<unknown>) => {
    const isFromApp = source === null || source === window.parent;
    if (isFromApp && typeof data === 'string')
      receive(JSON.parse(data) as ToPage);
  };
  // Android's WebView delivers to the document, and everything else to the window.
  document.addEventListener('message', onMessage);
  window.addEventListener('message', onMessage);
}
