import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../control-props';

function removeQueryAndFragment(url: string): string {
  return url.replace(/[?#].*$/, '');
}

/** Shows one page. Every other destination, such as a map, a song or a PDF, opens in the system browser. */
export function NativeWebView({ url, accessibilityLabel, onLoad, onError, style }: WebViewProps): ReactNode {
  function handleNavigation(request: { url: string }): boolean {
    const isSamePage = removeQueryAndFragment(request.url) === removeQueryAndFragment(url);
    if (!isSamePage) void Linking.openURL(request.url);
    return isSamePage;
  }

  return (
    <WebView
      source={{ uri: url }}
      onShouldStartLoadWithRequest={handleNavigation}
      onOpenWindow={(event) => void Linking.openURL(event.nativeEvent.targetUrl)}
      allowsInlineMediaPlayback
      accessibilityLabel={accessibilityLabel}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      containerStyle={style}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
