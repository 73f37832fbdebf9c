import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { WebView } from 'react-native-webview';
import { openLink } from './links';

export interface MapHostHandle {
  postMessage: (message: string) => void;
}

/** The props of a component that shows a map page and exchanges text messages with it. */
export interface MapHostProps {
  ref: Ref<MapHostHandle>;
  pageUrl: string;
  onMessage: (message: string) => void;
  /** The page could not be loaded, or its process ended. */
  onError: () => void;
}

export function WebViewMapHost({ ref, pageUrl, onMessage, onError }: MapHostProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      testID="map-web-view"
      source={{ uri: pageUrl }}
      // The library hands any URL outside this list to the system without asking the callback below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === pageUrl}
      // The providers' attribution links open a new window.
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (targetUrl.startsWith('https://')) void openLink(targetUrl);
      }}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={() => onError()}
      onHttpError={() => onError()}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      allowsLinkPreview={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
    />
  );
}
