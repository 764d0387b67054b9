import { useEffect, useRef, type ReactElement } from 'react';
import type { SignOnBrowserProps } from '@typings/signOn';

const FILL = { flex: 1, border: 0 };

/** A page cannot read another origin's address, so the test provider's last page posts its own. */
export function SignOnBrowser({
  url,
  redirectUri,
  onRedirect,
}: SignOnBrowserProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function receive({ source, data }: MessageEvent): void {
      if (
        source === frame.current?.contentWindow &&
        String(data).startsWith(redirectUri)
      )
        onRedirect(data);
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [redirectUri, onRedirect]);

  // localhost and 127.0.0.1 are different sites, and a frame from another site gets no cookies.
  const sameSite = new URL(url);
  sameSite.hostname = window.location.hostname;
  return (
    <iframe
      ref={frame}
      title="Identity provider"
      src={sameSite.href}
      style={FILL}
    />
  );
}
