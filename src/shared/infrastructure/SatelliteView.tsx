import { WebView } from 'react-native-webview';

import type { SatelliteViewProps } from '../services';

export function SatelliteView({ url, onLoad, onError }: SatelliteViewProps) {
  const html = `<meta name="viewport" content="width=device-width">
    <body style="margin: 0">
      <img src="${url.replaceAll('&', '&amp;').replaceAll('"', '&quot;')}" style="width: 100%" alt=""
        onload="ReactNativeWebView.postMessage('load')"
        onerror="ReactNativeWebView.postMessage('error')">
    </body>`;
  return (
    <WebView
      source={{ html }}
      originWhitelist={['about:*']}
      // Google's terms forbid storing the image.
      cacheEnabled={false}
      scrollEnabled={false}
      onMessage={event => (event.nativeEvent.data === 'load' ? onLoad() : onError())}
      onError={onError}
    />
  );
}
