import { useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { SignOnBrowserProps } from '@typings/signOn';

export function SignOnBrowser({
  url,
  redirectUri,
  onRedirect,
  onError,
}: SignOnBrowserProps): ReactElement {
  const arrived = useRef(false);

  function mayLoad(request: { url: string }): boolean {
    if (request.url.split(/[?#]/)[0] !== redirectUri) return true;
    if (!arrived.current) onRedirect(request.url);
    arrived.current = true;
    return false;
  }

  return (
    <WebView
      source={{ uri: url }}
      // The provider's cookie must not sign in the device's next user.
      incognito
      startInLoadingState
      onShouldStartLoadWithRequest={mayLoad}
      // Android may follow a posted form's redirect without asking first.
      onNavigationStateChange={mayLoad}
      onError={() => arrived.current || onError()}
    />
  );
}
