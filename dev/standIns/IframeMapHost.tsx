import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type { MapHostProps } from '@/native/WebViewMapHost';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '/') };
</script>`;

/** Downloads the page and adds the object that a WebView injects, which a cross-origin frame cannot get. */
async function fetchBridgedPage(pageUrl: string): Promise<string> {
  const response = await fetch(pageUrl);
  if (!response.ok) throw new Error(`${pageUrl} returned status ${response.status}`);
  return (await response.text()).replace(
    '<head>',
    `<head><base href="${pageUrl}">${BRIDGE_SCRIPT}`,
  );
}

/** Stands in for the WebView in the browser preview. */
export function IframeMapHost({ ref, pageUrl, onMessage, onError }: MapHostProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string | null>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (data) =>
      frameRef.current?.contentWindow?.dispatchEvent(new MessageEvent('message', { data })),
  }));

  const handleError = useEffectEvent(onError);
  useEffect(() => {
    let isMounted = true;
    fetchBridgedPage(pageUrl).then(setHtml, () => isMounted && handleError());
    return () => {
      isMounted = false;
    };
  }, [pageUrl]);

  const handleMessage = useEffectEvent((event: MessageEvent) => {
    if (event.source === frameRef.current?.contentWindow) onMessage(String(event.data));
  });
  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    html && <iframe ref={frameRef} title="Карта" srcDoc={html} style={{ flex: 1, border: 0 }} />
  );
}
