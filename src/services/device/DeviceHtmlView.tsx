import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../types';

export function DeviceHtmlView({ html, label, onMessage, onError }: HtmlViewProps): ReactElement {
  return (
    <WebView
      aria-label={label}
      style={styles.webView}
      source={{ html }}
      // A URL outside the allow list would open in the browser, so allow all and refuse below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      setDisplayZoomControls={false}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
