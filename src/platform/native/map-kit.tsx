import * as fs from '@dr.pogodin/react-native-fs';
import {
  useEffect,
  useImperativeHandle,
  useReducer,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { MapKit } from '../platform';
import type { MapFrameProps } from '../views';

async function readBundled(
  name: string,
  encoding: 'utf8' | 'base64',
): Promise<string | null> {
  if (Platform.OS === 'android') {
    const asset = `map/${name}`;
    return (await fs.existsAssets(asset))
      ? fs.readFileAssets(asset, encoding)
      : null;
  }
  const path = `${fs.MainBundlePath}/map/${name}`;
  return (await fs.exists(path)) ? fs.readFile(path, encoding) : null;
}

// An address outside this list would open in the system's browser, so all pass it and are refused after.
const EVERY_ORIGIN = ['*'];

function MapWebView({ ref, label, onMessage }: MapFrameProps) {
  const webView = useRef<WebView>(null);
  const [html, setHtml] = useState<string | null>(null);
  const [life, restart] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    void readBundled('page.html', 'utf8').then(setHtml);
  }, []);

  useImperativeHandle(
    ref,
    () => ({ post: message => webView.current?.postMessage(message) }),
    [],
  );

  return html === null ? null : (
    <WebView
      key={life}
      ref={webView}
      accessibilityLabel={label}
      containerStyle={StyleSheet.absoluteFill}
      style={styles.page}
      source={{ html }}
      nestedScrollEnabled
      bounces={false}
      cacheEnabled={false}
      setSupportMultipleWindows={false}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={() => restart()}
      onContentProcessDidTerminate={() => restart()}
    />
  );
}

export const mapKit: MapKit = {
  Frame: MapWebView,
  readPackFile: path => readBundled(path, 'base64'),
};

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
