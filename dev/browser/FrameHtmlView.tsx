import { useEffect, useRef, type ReactElement } from 'react';

import type { HtmlViewProps } from '../../src/services/types';

/** Gives the page the message channel that react-native-webview gives it on a phone. */
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") };</script>';

export function FrameHtmlView({ html, label, onMessage }: HtmlViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<unknown>): void {
      if (source === frameRef.current?.contentWindow && typeof data === 'string') onMessage(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      sandbox="allow-scripts"
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{ flex: 1, border: 0 }}
    />
  );
}
