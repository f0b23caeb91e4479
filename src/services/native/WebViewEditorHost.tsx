import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { EDITOR_PAGE_HTML } from '../../../editor/generated/page';
import type { EditorHostProps } from '../EditorHost';

const SOURCE = { html: EDITOR_PAGE_HTML };
// iOS zooms in on a focused field whose text is under 16 px, as it is at a small font scale.
const DISABLE_ZOOM_SCRIPT = `document.querySelector('meta[name=viewport]').content += ', maximum-scale=1'; true;`;

export function WebViewEditorHost({
  ref,
  onMessage,
  onTerminate,
}: EditorHostProps) {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(
    ref,
    () => ({
      // WebView.postMessage dispatches on different targets on Android and iOS.
      postMessage: message =>
        webViewRef.current?.injectJavaScript(
          `window.receiveHostMessage(${JSON.stringify(message)}); true;`,
        ),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );
  return (
    <WebView
      ref={webViewRef}
      source={SOURCE}
      style={styles.webView}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => request.url === 'about:blank'}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      injectedJavaScript={DISABLE_ZOOM_SCRIPT}
      // By default iOS rewrites phone numbers in the page as links.
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      // The screen already shortens the view for the keyboard; WebKit would add the height again.
      removeIosKeyboardObserver
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      setSupportMultipleWindows={false}
      // The page applies the system font scale itself, on both platforms.
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
